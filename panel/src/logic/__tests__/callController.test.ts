import {
  createTestPanel,
  flushPromises,
  ringingCall,
  type TestPanel,
  unit,
} from '../../testing/createTestPanel';
import { CALL_POLL_INTERVAL_MS } from '../callController';

let context: TestPanel;

beforeEach(async () => {
  jest.useFakeTimers();
  context = await createTestPanel();
});
afterEach(() => jest.useRealTimers());

const END_ROUTE = 'POST /panel/calls/call-1/end';
const getState = () => context.panel.calls.store.getState();
const startCall = () => context.panel.calls.startCall(unit);

function delayCallResponse() {
  context.routes['POST /panel/calls'] = () =>
    new Promise((resolve) => setTimeout(resolve, 1_000, ringingCall));
}

test('rings while the snapshot is still being captured', async () => {
  context.adapters.camera.captureSnapshot.mockReturnValue(new Promise(() => {}));

  await startCall();

  expect(getState()).toMatchObject({ phase: 'live', call: { status: 'ringing' } });
});

test('uploads a snapshot for an unavailable unit', async () => {
  context.adapters.camera.captureSnapshot.mockResolvedValue(new Blob(['jpeg']));
  context.routes['POST /panel/calls'] = () => ({ ...ringingCall, status: 'unavailable' });

  await startCall();
  await flushPromises();

  expect(context.getRequestBodies('PUT /panel/calls/call-1/snapshot')).toEqual(['jpeg']);
});

test('starts one call on a double tap', async () => {
  await Promise.all([startCall(), startCall()]);

  expect(context.getRequestBodies('POST /panel/calls')).toHaveLength(1);
});

test('ends a call that was cancelled before the server created it', async () => {
  delayCallResponse();
  void startCall();

  context.panel.calls.endCall();
  await jest.advanceTimersByTimeAsync(1_000);

  expect(getState().phase).toBe('idle');
  expect(context.getRequestBodies(END_ROUTE)).toHaveLength(1);
});

test('repeats a cancellation that failed', async () => {
  context.routes[END_ROUTE] = jest.fn().mockRejectedValueOnce(new Error('offline'));
  await startCall();

  context.panel.calls.endCall();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(context.getRequestBodies(END_ROUTE)).toHaveLength(2);
});

test('applies an accept that arrives before the response to the call request', async () => {
  delayCallResponse();
  void startCall();

  await context.sendCallUpdate({ status: 'answered', answeredPeerId: 'a' });
  await jest.advanceTimersByTimeAsync(1_000);

  expect(getState()).toMatchObject({ call: { status: 'answered' } });
});

test.each(['answered', 'ended'])('a stale ringing update does not undo %s', async (status) => {
  await startCall();

  await context.sendCallUpdate({ status });
  await context.sendCallUpdate({ status: 'ringing' });

  expect(getState()).toMatchObject({ call: { status } });
});

test("ignores another call's update", async () => {
  await startCall();

  await context.sendCallUpdate({ id: 'call-0', status: 'ended' });

  expect(getState().phase).toBe('live');
});

test('learns of a lost update by polling', async () => {
  await startCall();
  context.routes['GET /panel/calls/call-1'] = () => ({ ...ringingCall, status: 'unanswered' });

  await jest.advanceTimersByTimeAsync(CALL_POLL_INTERVAL_MS);

  expect(getState()).toMatchObject({ phase: 'finished', call: { status: 'unanswered' } });
});

test.each([
  [44_000, 'live'],
  [48_000, 'failed'],
])('after %i ms without a server the call is %s', async (elapsedMs, expectedPhase) => {
  await startCall();
  context.routes['GET /panel/calls/call-1'] = () => Promise.reject(new Error('offline'));

  await jest.advanceTimersByTimeAsync(elapsedMs);

  expect(getState().phase).toBe(expectedPhase);
});

test("keeps the resident's reply after the call has finished", async () => {
  const reply = { id: 'reply-1', preset: 'on_my_way', text: '' };
  await startCall();

  await context.sendCallUpdate({ reply });
  await context.sendCallUpdate({ status: 'unanswered' });

  expect(getState()).toMatchObject({ phase: 'finished', call: { reply } });
});
