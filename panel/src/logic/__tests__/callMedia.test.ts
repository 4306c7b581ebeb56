import { createTestPanel, type TestPanel, unit } from '../../testing/createTestPanel';

let context: TestPanel;

beforeEach(async () => {
  jest.useFakeTimers();
  context = await createTestPanel();
  await context.panel.calls.startCall(unit);
});
afterEach(() => jest.useRealTimers());

const sendOffer = (peerId: string, connectionId = peerId) =>
  context.sendSignal({ kind: 'offer', peerId, connectionId, sdp: 'offer' });
const sendAccept = (answeredPeerId: string) =>
  context.sendCallUpdate({ status: 'answered', answeredPeerId });
const getSentStreams = (index: number) => context.peers[index]?.sendStream.mock.calls.flat();

test('answers an offer during the ring', async () => {
  await sendOffer('a', 'connection-1');

  const bodies = context.getRequestBodies('POST /media/room-1/signals');
  expect(bodies.map((body) => JSON.parse(body))).toEqual([
    { kind: 'answer', peerId: 'a', connectionId: 'connection-1', sdp: 'answer to offer' },
  ]);
});

test('sends, plays and records nothing before a phone has won', async () => {
  await sendOffer('a');

  expect(getSentStreams(0)).toEqual([]);
  expect(context.peers[0]?.playRemoteAudio).not.toHaveBeenCalled();
  expect(context.adapters.openMicrophone).not.toHaveBeenCalled();
});

test.each([
  ['offer then accept', [sendOffer, sendAccept]],
  ['accept then offer', [sendAccept, sendOffer]],
])('sends camera and microphone to the winner on %s', async (_order, steps) => {
  for (const step of steps) await step('a');

  expect(getSentStreams(0)).toContain(context.cameraStream);
  expect(getSentStreams(0)).toContain(context.microphone.stream);
});

test("closes the other phones' connections without media", async () => {
  await sendOffer('a');
  await sendOffer('b');

  await sendAccept('b');

  expect(context.peers[0]?.close).toHaveBeenCalled();
  expect(getSentStreams(0)).toEqual([]);
});

test('ignores an offer from a phone that lost', async () => {
  await sendAccept('a');

  await sendOffer('b');

  expect(context.peers).toEqual([]);
});

test('sends video without waiting for the microphone', async () => {
  context.adapters.openMicrophone.mockReturnValue(new Promise(() => {}));
  await sendOffer('a');

  await sendAccept('a');

  expect(getSentStreams(0)).toEqual([context.cameraStream]);
});

test('sends audio when the camera has failed', async () => {
  context.adapters.camera.store.setState({ status: 'failed', stream: null });
  await sendOffer('a');

  await sendAccept('a');

  expect(getSentStreams(0)).toEqual([context.microphone.stream]);
});

test('reports a microphone failure and keeps the call', async () => {
  context.adapters.openMicrophone.mockRejectedValue(new Error('NotAllowedError'));

  await sendAccept('a');

  expect(context.panel.calls.store.getState()).toMatchObject({
    phase: 'live',
    media: { hasMicrophoneFailed: true },
  });
});

test("moves media to the winner's new connection", async () => {
  await sendOffer('a', 'connection-1');
  await sendAccept('a');

  await sendOffer('a', 'connection-2');

  expect(context.peers[0]?.close).toHaveBeenCalled();
  expect(getSentStreams(1)).toContain(context.cameraStream);
});

test('applies a candidate that arrives before its offer', async () => {
  const candidate = { candidate: 'candidate:1', sdpMid: '0', sdpMLineIndex: 0 };

  await context.sendSignal({ kind: 'candidate', peerId: 'a', connectionId: 'a', candidate });
  await sendOffer('a');

  expect(context.peers[0]?.addCandidate.mock.calls).toEqual([[candidate]]);
});

test('releases the microphone and the connection when the call ends', async () => {
  await sendOffer('a');
  await sendAccept('a');

  await context.sendCallUpdate({ status: 'ended' });

  expect(context.microphone.track.stop).toHaveBeenCalled();
  expect(context.peers[0]?.close).toHaveBeenCalled();
});
