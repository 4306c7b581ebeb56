import { REQUEST_TIMEOUT_MS } from '@lintel/api-client/src/client';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { OPENED_DURATION_MS } from '../../../stores/unlocks';
import { buildEntrance, buildUnlockEvent } from '../../../testing/fixtures';
import { renderScreen } from '../../../testing/renderScreen';
import { createPendingResponse, type Routes } from '../../../testing/stubServer';
import { HomeScreen } from '../HomeScreen';

const UNLOCK_ROUTE = 'POST /api/v1/entrances/entrance-gate/unlock';

async function pressOpen(name = 'Open Main gate') {
  const button = await screen.findByRole('button', { name });
  await act(async () => void fireEvent.press(button));
}

async function renderAndOpen(response: Routes[string]) {
  const app = await renderScreen(<HomeScreen />, { routes: { [UNLOCK_ROUTE]: response } });
  await pressOpen();
  return { ...app, listUnlocks: () => app.requests.filter(({ method }) => method === 'POST') };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('Open is busy until the server answers', async () => {
  await renderAndOpen(createPendingResponse);

  expect(screen.getByRole('button', { name: 'Open Main gate' })).toBeBusy();
  expect(screen.queryByText('Opened')).toBeNull();
});

test('an ok result shows "Opened"', async () => {
  await renderAndOpen(buildUnlockEvent());

  expect(await screen.findByText('Opened')).toBeOnTheScreen();
});

test('a press on "Opened" sends no second unlock', async () => {
  const { listUnlocks } = await renderAndOpen(buildUnlockEvent());

  await pressOpen('Opened Main gate');

  expect(listUnlocks()).toHaveLength(1);
});

test('each unlock has its own idempotency key', async () => {
  const { listUnlocks } = await renderAndOpen(buildUnlockEvent());
  await screen.findByText('Opened');
  await act(() => jest.advanceTimersByTimeAsync(OPENED_DURATION_MS));

  await pressOpen();

  const keys = listUnlocks().map(({ headers }) => headers.get('Idempotency-Key'));
  expect(new Set(keys).size).toBe(2);
});

test.each([
  ['denied', "You don't have access to this entrance."],
  ['offline', 'This entrance is offline.'],
  ['timeout', "Entrance didn't respond"],
] as const)('a result of %s shows its toast', async (result, message) => {
  await renderAndOpen(buildUnlockEvent({ result }));

  expect(await screen.findByRole('alert', { name: message })).toBeOnTheScreen();
  expect(screen.queryByText('Opened')).toBeNull();
});

test('a request timeout shows "Entrance didn\'t respond"', async () => {
  await renderAndOpen(createPendingResponse);

  await act(() => jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS));

  expect(screen.getByText("Entrance didn't respond")).toBeOnTheScreen();
});

test('an unlock that failed on the network is not sent again after reconnecting', async () => {
  const { listUnlocks, setOnline } = await renderAndOpen(() => Promise.reject(new TypeError()));
  await setOnline(false);

  await setOnline(true);
  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(listUnlocks()).toHaveLength(1);
});

test('an offline entrance has a disabled "Offline" button', async () => {
  const routes = { 'GET /api/v1/entrances': [buildEntrance({ online: false })] };
  await renderScreen(<HomeScreen />, { routes });

  expect(await screen.findByRole('button', { name: 'Main gate is offline' })).toBeDisabled();
});
