import { parsePushPayload } from '../pushPayload';

const ring = {
  type: 'call_ring',
  callId: 'call-1',
  entranceName: 'Lobby door',
  propertyName: 'Cedar Court',
  unitName: '4B',
  hasCamera: 'false',
  ringDeadline: '2027-01-10T12:00:45.123456+00:00',
  snapshotUrl: '',
  declineUrl: 'https://lintel.example/api/v1/call-declines/token',
  language: 'en',
  isTest: 'false',
};
const message = {
  type: 'message',
  kind: 'pass_used',
  title: 'Pass used',
  body: 'Maya opened Main gate',
  path: '/passes/1',
  isSilent: 'true',
};

it('converts the strings of a ring', () => {
  expect(parsePushPayload(ring)).toEqual({
    type: 'call_ring',
    call: {
      callId: 'call-1',
      entranceName: 'Lobby door',
      propertyName: 'Cedar Court',
      unitName: '4B',
      hasCamera: false,
      ringDeadlineMs: Date.UTC(2027, 0, 10, 12, 0, 45, 123),
      snapshotUrl: null,
      isTest: false,
    },
  });
});

it('parses a cancel with an unknown reason as ended', () => {
  const payload = parsePushPayload({ type: 'call_cancel', callId: 'call-1', reason: 'newer' });

  expect(payload).toMatchObject({ cancellation: { callId: 'call-1', reason: 'ended' } });
});

it('parses a message beside the aps dictionary', () => {
  const payload = parsePushPayload({ ...message, aps: { alert: {} } });

  expect(payload).toMatchObject({ message: { path: '/passes/1', isSilent: true } });
});

it.each([
  ['null', null],
  ['an unknown type', { type: 'newer' }],
  ['a ring without a call ID', { ...ring, callId: '' }],
  ['a ring with an invalid deadline', { ...ring, ringDeadline: 'soon' }],
  ['a message with an absolute URL', { ...message, path: 'https://example.com' }],
  ['a message with a protocol-relative URL', { ...message, path: '//example.com' }],
])('returns null for %s', (_name, rawPayload) => {
  expect(parsePushPayload(rawPayload)).toBeNull();
});
