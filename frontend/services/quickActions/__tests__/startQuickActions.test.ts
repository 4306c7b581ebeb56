import { createFakeQuickActions } from '../../../../dev/fakes/fakeQuickActions';
import { entrancesQuery } from '../../../queries/entrances';
import { membershipsQuery } from '../../../queries/memberships';
import { queryClient } from '../../../queries/queryClient';
import { recordEntranceUse } from '../../../stores/entranceUsage';
import { useSessionStore } from '../../../stores/session';
import { OPENED_DURATION_MS } from '../../../stores/unlocks';
import { buildUnlockEvent } from '../../../testing/fixtures';
import { installServices } from '../../../testing/installServices';
import { endSession } from '../../session';
import { startQuickActions } from '../startQuickActions';

let stopQuickActions: () => void;

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

async function publishActions() {
  const quickActions = createFakeQuickActions();
  const { requests } = installServices({
    services: { quickActions },
    routes: { 'POST /api/v1/entrances/entrance-gate/unlock': buildUnlockEvent() },
  });
  stopQuickActions = startQuickActions();
  await queryClient.fetchQuery(membershipsQuery);
  await queryClient.fetchQuery(entrancesQuery);
  await flushPromises();
  return {
    quickActions,
    gateAction: quickActions.items[0]!,
    countUnlocks: () => requests.filter(({ path }) => path.endsWith('/unlock')).length,
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  stopQuickActions();
  jest.useRealTimers();
});

test('lists the most used entrance first', async () => {
  const { quickActions } = await publishActions();

  recordEntranceUse('entrance-lobby');
  await flushPromises();

  expect(quickActions.items.map(({ title }) => title)).toEqual([
    'Open Lobby door',
    'Open Main gate',
  ]);
});

test('a published action unlocks its entrance', async () => {
  const { quickActions, gateAction, countUnlocks } = await publishActions();

  quickActions.selectItem(gateAction);
  await flushPromises();

  expect(countUnlocks()).toBe(1);
});

test('a selection from outside the app unlocks nothing', async () => {
  const { quickActions, countUnlocks } = await publishActions();

  quickActions.selectItem({ entranceId: 'entrance-gate', nonce: 'undefined' });
  await flushPromises();

  expect(countUnlocks()).toBe(0);
});

test('a replayed selection does not unlock again', async () => {
  const { quickActions, gateAction, countUnlocks } = await publishActions();
  quickActions.selectItem(gateAction);
  await jest.advanceTimersByTimeAsync(OPENED_DURATION_MS);

  quickActions.selectItem(gateAction);
  await flushPromises();

  expect(countUnlocks()).toBe(1);
});

test('the action that is published after a use unlocks again', async () => {
  const { quickActions, gateAction, countUnlocks } = await publishActions();
  quickActions.selectItem(gateAction);
  await jest.advanceTimersByTimeAsync(OPENED_DURATION_MS);

  quickActions.selectItem(quickActions.items[0]!);
  await flushPromises();

  expect(countUnlocks()).toBe(2);
});

test.each([
  [1000, 1],
  [60_000, 0],
])(
  'a selection that waits %i ms for the session sends %i unlocks',
  async (delayMs, expectedCount) => {
    const { quickActions, gateAction, countUnlocks } = await publishActions();
    useSessionStore.setState({ status: 'unreadable' });
    quickActions.selectItem(gateAction);
    await jest.advanceTimersByTimeAsync(delayMs);

    useSessionStore.setState({ status: 'signedIn' });
    await flushPromises();

    expect(countUnlocks()).toBe(expectedCount);
  },
);

test('the end of the session removes the actions', async () => {
  const { quickActions } = await publishActions();

  await endSession();
  await flushPromises();

  expect(quickActions.items).toEqual([]);
});
