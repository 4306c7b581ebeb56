import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Coordinates } from '../../../services/location/locationProvider';
import { returnToForeground } from '../../../testing/appState';
import { buildUnlockEvent } from '../../../testing/fixtures';
import { renderScreen } from '../../../testing/renderScreen';
import { createStubLocation } from '../../../testing/stubAdapters';
import { createPendingResponse, type Routes } from '../../../testing/stubServer';
import { waitForTapGuard } from '../../../testing/tapGuard';
import { HomeScreen } from '../HomeScreen';

const NEAR_LOBBY = { lat: 40.713481, lng: -74.006013 };
const NEAR_GATE = { lat: 40.7127, lng: -74.006 };
const OUT_OF_RANGE_POSITION = { lat: 40.75, lng: -74.006 };
const LOBBY_BUTTON = { name: 'Open nearby entrance: Lobby door' };

async function renderAt(position: Coordinates, unlockResponse: Routes[string] = null) {
  const location = createStubLocation('granted');
  const app = await renderScreen(<HomeScreen />, {
    services: { location },
    routes: { 'POST /api/v1/entrances/entrance-lobby/unlock': unlockResponse },
  });
  await screen.findByText('Arrival shortcut');
  act(() => location.emitPosition(position));
  return { ...app, location };
}

test('the nearest entrance is pinned with its distance', async () => {
  await renderAt(NEAR_LOBBY);

  expect(screen.getByRole('button', LOBBY_BUTTON)).toBeOnTheScreen();
  expect(screen.getByText('Nearby · 20 m')).toBeOnTheScreen();
});

test('the list keeps its order while an entrance is pinned', async () => {
  await renderAt(NEAR_LOBBY);

  const listButtons = screen.getAllByLabelText(/^Open (Main gate|Lobby door)$/);
  expect(listButtons.map(({ props }) => props.accessibilityLabel)).toEqual([
    'Open Main gate',
    'Open Lobby door',
  ]);
});

test('nothing is pinned far from the property', async () => {
  await renderAt(OUT_OF_RANGE_POSITION);

  expect(screen.queryByRole('button', { name: /nearby entrance/ })).toBeNull();
});

test('the position is not read without the permission', async () => {
  const location = { ...createStubLocation('denied'), watchPosition: jest.fn() };
  await renderScreen(<HomeScreen />, { services: { location } });

  await screen.findByText('Main gate');

  expect(location.watchPosition).not.toHaveBeenCalled();
});

test('the card keeps its entrance while that entrance is opening', async () => {
  const { location } = await renderAt(NEAR_LOBBY, createPendingResponse);
  await waitForTapGuard();
  fireEvent.press(screen.getByRole('button', LOBBY_BUTTON));

  await act(async () => location.emitPosition(NEAR_GATE));

  expect(screen.getByRole('button', LOBBY_BUTTON)).toBeBusy();
});

test('a tap just after the entrance has changed unlocks nothing', async () => {
  const { location, requests } = await renderAt(NEAR_GATE, buildUnlockEvent());
  await waitForTapGuard();
  act(() => location.emitPosition(NEAR_LOBBY));

  fireEvent.press(screen.getByRole('button', LOBBY_BUTTON));
  await act(async () => undefined);

  expect(requests.filter(({ path }) => path.endsWith('/unlock'))).toEqual([]);
});

test('a position from before the app was in the background pins nothing', async () => {
  await renderAt(NEAR_LOBBY);

  await returnToForeground();

  expect(screen.queryByRole('button', LOBBY_BUTTON)).toBeNull();
});

test('no request carries a coordinate', async () => {
  const { requests } = await renderAt(NEAR_LOBBY, buildUnlockEvent());

  await waitForTapGuard();
  fireEvent.press(screen.getByRole('button', LOBBY_BUTTON));
  await screen.findAllByText('Opened');

  const sentText = JSON.stringify(
    requests.map((request) => ({ ...request, headers: [...request.headers] })),
  );
  expect(sentText).toContain('/unlock');
  expect(sentText).not.toMatch(/40\.7|74\.0|"(lat|lng|latitude|longitude)"/);
});
