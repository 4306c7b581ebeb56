import type { IncomingCall } from '../../push/pushGateway';
import type { ServerCall } from '../callTypes';

export const CALL_ID = 'call-1';
export const SECOND_CALL_ID = 'call-2';

const DETAILS = {
  entranceName: 'Lobby door',
  propertyName: 'Cedar Court',
  unitName: '4B',
  hasCamera: true,
  snapshotUrl: null,
};

export function buildIncomingCall(overrides: Partial<IncomingCall> = {}): IncomingCall {
  const ringDeadlineMs = Date.now() + 45_000;
  return { ...DETAILS, callId: CALL_ID, ringDeadlineMs, isTest: false, ...overrides };
}

export function buildServerCall(overrides: Partial<ServerCall> = {}): ServerCall {
  return {
    ...DETAILS,
    id: CALL_ID,
    entranceId: 'entrance-1',
    propertyId: 'property-1',
    unitId: 'unit-1',
    canUnlock: true,
    status: 'ringing',
    answeredBy: null,
    startedAt: '2027-01-10T12:00:00Z',
    answeredAt: null,
    endedAt: null,
    ringDeadline: '2027-01-10T12:00:45Z',
    remainingMs: 45_000,
    mediaRoom: `room-${overrides.id ?? CALL_ID}`,
    cancelReason: null,
    ...overrides,
  };
}

export function buildWonCall(overrides: Partial<ServerCall> = {}): ServerCall {
  return buildServerCall({ status: 'answered', remainingMs: 600_000, ...overrides });
}
