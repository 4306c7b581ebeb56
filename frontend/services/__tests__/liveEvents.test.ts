import { membershipsQuery } from '../../queries/memberships';
import { queryClient } from '../../queries/queryClient';
import { installServices } from '../../testing/installServices';
import { eventStreamStore, subscribeToEvents, waitForEventStream } from '../liveEvents';
import { endSession } from '../session';

async function connectStream() {
  const app = installServices();
  await jest.advanceTimersByTimeAsync(0);
  await app.emitEvent({ type: 'ready' });
  return app;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('ready invalidates the queries that were fetched before it', async () => {
  const { emitEvent } = installServices();
  await queryClient.fetchQuery(membershipsQuery);

  await emitEvent({ type: 'ready' });

  expect(queryClient.getQueryState(membershipsQuery.queryKey)?.isInvalidated).toBe(true);
});

test('data_changed invalidates only its resource', async () => {
  const { emitEvent } = await connectStream();
  queryClient.setQueryData(['history', 'call'], []);
  queryClient.setQueryData(['passes'], []);

  await emitEvent({ type: 'data_changed', resource: 'history' });

  expect(queryClient.getQueryState(['history', 'call'])?.isInvalidated).toBe(true);
  expect(queryClient.getQueryState(['passes'])?.isInvalidated).toBe(false);
});

test('waitForEventStream replaces a connection that outlived a suspension', async () => {
  const { emitEvent } = await connectStream();
  jest.setSystemTime(Date.now() + 60_000);
  const onConnected = jest.fn();

  void waitForEventStream().then(onConnected);
  await jest.advanceTimersByTimeAsync(0);
  expect(onConnected).not.toHaveBeenCalled();

  await emitEvent({ type: 'ready' });
  expect(onConnected).toHaveBeenCalled();
});

test('no event is delivered after the session has ended', async () => {
  const { emitEvent } = await connectStream();
  const handler = jest.fn();
  const unsubscribe = subscribeToEvents(handler);

  await endSession();
  await emitEvent({ type: 'heartbeat' });

  expect(handler).not.toHaveBeenCalled();
  expect(eventStreamStore.getState().isConnected).toBe(false);
  unsubscribe();
});
