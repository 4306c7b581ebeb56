import fc from 'fast-check';

import { getBackoffDelayMs, MAX_BACKOFF_DELAY_MS } from '../backoff';
import { REQUEST_TIMEOUT_MS } from '../client';
import { HEARTBEAT_TIMEOUT_MS, openEventStream } from '../eventStream';

const encodeEvent = (event: object) =>
  new TextEncoder().encode(`data: ${JSON.stringify(event)}\n\n`);

async function openTestStream(respond?: () => Promise<Response>) {
  const bodies: ReadableStreamDefaultController[] = [];
  const fetch = jest.fn(
    respond ??
      (async () => new Response(new ReadableStream({ start: (body) => bodies.push(body) }))),
  );
  const handlers = { onEvent: jest.fn(), onConnectionChange: jest.fn(), onUnauthorized: jest.fn() };
  const stream = openEventStream({
    baseUrl: 'https://api.test',
    fetch,
    getToken: () => 'token',
    ...handlers,
  });
  const sendBytes = async (bytes: Uint8Array) => {
    bodies.at(-1)?.enqueue(bytes);
    await jest.advanceTimersByTimeAsync(0);
  };
  await jest.advanceTimersByTimeAsync(0);
  return { stream, fetch, bodies, sendBytes, ...handlers };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

test('decodes an event that is split inside a multi-byte character', async () => {
  const { sendBytes, onEvent } = await openTestStream();
  const event = { type: 'guest_arrived', arrival: { passLabel: 'Zoë 🎉' } };

  for (const byte of encodeEvent(event)) await sendBytes(Uint8Array.of(byte));

  expect(onEvent.mock.calls).toEqual([[event]]);
});

test('reports a connection from the ready event until the stream ends', async () => {
  const { sendBytes, bodies, onConnectionChange } = await openTestStream();

  await sendBytes(encodeEvent({ type: 'ready' }));
  bodies[0]?.close();
  await jest.advanceTimersByTimeAsync(0);

  expect(onConnectionChange.mock.calls).toEqual([[true], [false]]);
});

test('keeps the connection while heartbeats arrive', async () => {
  const { sendBytes, fetch } = await openTestStream();

  for (let index = 0; index < 5; index++) {
    await sendBytes(encodeEvent({ type: 'heartbeat' }));
    await jest.advanceTimersByTimeAsync(HEARTBEAT_TIMEOUT_MS - 1);
  }

  expect(fetch).toHaveBeenCalledTimes(1);
});

test('reconnects when heartbeats stop', async () => {
  const { sendBytes, fetch } = await openTestStream();
  await sendBytes(encodeEvent({ type: 'ready' }));

  await jest.advanceTimersByTimeAsync(HEARTBEAT_TIMEOUT_MS + 1_000);

  expect(fetch).toHaveBeenCalledTimes(2);
});

test('reconnects when the request gets no response', async () => {
  const { fetch } = await openTestStream(() => new Promise(() => {}));

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS + 1_000);

  expect(fetch).toHaveBeenCalledTimes(2);
});

test.each([
  [401, 1],
  [503, 0],
])('status %i calls onUnauthorized %i times', async (status, expectedCallCount) => {
  const { onUnauthorized } = await openTestStream(async () => new Response(null, { status }));

  expect(onUnauthorized).toHaveBeenCalledTimes(expectedCallCount);
});

test('delivers no event after close', async () => {
  const { stream, sendBytes, onEvent } = await openTestStream();

  stream.close();
  await sendBytes(encodeEvent({ type: 'ready' }));

  expect(onEvent).not.toHaveBeenCalled();
});

test('does not reconnect after close', async () => {
  const { stream, fetch } = await openTestStream(() => Promise.reject(new Error('offline')));

  stream.close();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(fetch).toHaveBeenCalledTimes(1);
});

test('reconnect skips the backoff delay', async () => {
  const { stream, fetch } = await openTestStream(() => Promise.reject(new Error('offline')));

  stream.reconnect();
  await jest.advanceTimersByTimeAsync(0);

  expect(fetch).toHaveBeenCalledTimes(2);
});

test('the backoff delay is positive and bounded for any failure count', () => {
  fc.assert(
    fc.property(fc.nat(), (failureCount) => {
      const delayMs = getBackoffDelayMs(failureCount);
      return delayMs > 0 && delayMs <= MAX_BACKOFF_DELAY_MS;
    }),
    { seed: 1 },
  );
});

test('a successful connection resets the backoff', async () => {
  const { sendBytes, bodies, fetch } = await openTestStream();

  for (let index = 0; index < 5; index++) {
    await sendBytes(encodeEvent({ type: 'ready' }));
    bodies.at(-1)?.close();
    await jest.advanceTimersByTimeAsync(500);
  }

  expect(fetch).toHaveBeenCalledTimes(6);
});
