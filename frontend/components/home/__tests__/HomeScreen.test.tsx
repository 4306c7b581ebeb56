import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakePushGateway } from '../../../../dev/fakes/fakePushGateway';
import { membershipsQuery } from '../../../queries/memberships';
import { queryClient } from '../../../queries/queryClient';
import { returnToForeground } from '../../../testing/appState';
import {
  buildEntrance,
  buildEntrances,
  buildErrorResponse,
  buildMembership,
  buildProperty,
} from '../../../testing/fixtures';
import { installServices, renderScreen, renderWithProviders } from '../../../testing/renderScreen';
import { router } from '../../../testing/stubRouter';
import { createPendingResponse, type Routes } from '../../../testing/stubServer';
import { HomeScreen } from '../HomeScreen';

const ENTRANCES_ROUTE = 'GET /api/v1/entrances';
const MEMBERSHIPS_ROUTE = 'GET /api/v1/memberships';
const OFFLINE_BANNER = "Offline — can't open entrances";

const secondMembership = buildMembership({
  id: 'membership-pine',
  property: buildProperty({ id: 'property-pine', name: 'Pine Ridge' }),
  entranceIds: ['entrance-pine'],
});

const renderHome = (routes: Routes = {}) => renderScreen(<HomeScreen />, { routes });
const findOpenButton = () => screen.findByRole('button', { name: 'Open Main gate' });

describe('entrance list', () => {
  test('shows a skeleton while loading', async () => {
    await renderHome({ [ENTRANCES_ROUTE]: createPendingResponse });

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('paints from the cache before any request returns', async () => {
    const routes = {
      [ENTRANCES_ROUTE]: createPendingResponse,
      [MEMBERSHIPS_ROUTE]: createPendingResponse,
    };
    installServices({ routes: { ...routes, 'GET /api/v1/me': createPendingResponse } });
    queryClient.setQueryData(membershipsQuery.queryKey, [buildMembership()], { updatedAt: 1 });
    queryClient.setQueryData(['entrances'], buildEntrances(), { updatedAt: 1 });

    await renderWithProviders(<HomeScreen />);

    expect(screen.getByRole('button', { name: 'Open Main gate' })).toBeEnabled();
    expect(queryClient.isFetching({ queryKey: ['entrances'] })).toBe(1);
  });

  test('omits entrances outside the grant', async () => {
    await renderHome({
      [MEMBERSHIPS_ROUTE]: [buildMembership({ entranceIds: ['entrance-gate'] })],
    });

    await findOpenButton();
    expect(screen.queryByText('Lobby door')).toBeNull();
  });

  test('says whom to ask when the grant is empty', async () => {
    await renderHome({ [ENTRANCES_ROUTE]: [] });

    expect(await screen.findByText(/Ask your property manager/)).toBeOnTheScreen();
  });

  test('loads on Retry after a server error', async () => {
    const { routes } = await renderHome({
      [ENTRANCES_ROUTE]: buildErrorResponse(500, 'internal_error'),
    });
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    routes[ENTRANCES_ROUTE] = buildEntrances();

    fireEvent.press(retryButton);

    expect(await findOpenButton()).toBeEnabled();
  });

  test('is labelled in the chosen language', async () => {
    await renderScreen(<HomeScreen />, { language: 'fr' });

    expect(await screen.findByRole('button', { name: 'Ouvrir Main gate' })).toBeOnTheScreen();
  });

  test('follows an entrance_status event', async () => {
    const { emitEvent } = await renderHome();
    await findOpenButton();

    await emitEvent({ type: 'entrance_status', entranceId: 'entrance-gate', online: false });

    expect(await screen.findByRole('button', { name: 'Main gate is offline' })).toBeDisabled();
  });

  test('shows a newly granted entrance after a memberships event', async () => {
    const { emitEvent, routes } = await renderHome();
    await findOpenButton();
    routes[MEMBERSHIPS_ROUTE] = [buildMembership({ entranceIds: ['entrance-roof'] })];
    routes[ENTRANCES_ROUTE] = [buildEntrance({ id: 'entrance-roof', name: 'Roof door' })];

    await emitEvent({ type: 'data_changed', resource: 'memberships' });

    expect(await screen.findByText('Roof door')).toBeOnTheScreen();
  });
});

describe('property switcher', () => {
  async function switchToPineRidge() {
    const pineGate = buildEntrance({ id: 'entrance-pine', name: 'Pine gate' });
    await renderHome({
      [MEMBERSHIPS_ROUTE]: [buildMembership(), secondMembership],
      [ENTRANCES_ROUTE]: [...buildEntrances(), pineGate],
    });
    fireEvent.press(await screen.findByRole('button', { name: 'Switch property: Cedar Court' }));
    fireEvent.press(screen.getByRole('radio', { name: /Pine Ridge/ }));
  }

  test('is absent with one membership', async () => {
    await renderHome();

    await findOpenButton();
    expect(screen.queryByRole('button', { name: /Switch property/ })).toBeNull();
  });

  test("lists only the chosen property's entrances", async () => {
    await switchToPineRidge();

    expect(await screen.findByText('Pine gate')).toBeOnTheScreen();
    expect(screen.queryByText('Main gate')).toBeNull();
  });

  test('stores the choice for the next launch', async () => {
    await switchToPineRidge();

    expect(await AsyncStorage.getItem('lintel.preferences')).toContain(secondMembership.id);
  });
});

describe('offline', () => {
  test('shows the banner and disables Open and Do Not Disturb', async () => {
    const { setOnline } = await renderHome();
    await findOpenButton();

    await setOnline(false);

    expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
    expect(await findOpenButton()).toBeDisabled();
    expect(screen.getByRole('switch')).toBeDisabled();
  });

  test('includes an unreachable server on a working network', async () => {
    const { emitEvent, server } = await renderHome();
    await findOpenButton();
    server.isReachable = false;

    await emitEvent({ type: 'data_changed', resource: 'entrances' });

    expect(await screen.findByText(OFFLINE_BANNER)).toBeOnTheScreen();
  });

  test('ends by itself when the network returns', async () => {
    const { setOnline } = await renderScreen(<HomeScreen />, { isOffline: true });

    await setOnline(true);

    expect(await findOpenButton()).toBeEnabled();
    expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();
  });
});

describe('Do Not Disturb', () => {
  const dnd = {
    membershipId: 'membership-cedar',
    enabled: false,
    scheduleStart: '22:00',
    scheduleEnd: '07:00',
  };

  async function pressSwitch(response: Routes[string]) {
    const app = await renderHome({
      [MEMBERSHIPS_ROUTE]: [buildMembership({ dnd })],
      'PUT /api/v1/dnd': response,
    });
    fireEvent.press(await screen.findByRole('switch', { name: 'Do Not Disturb' }));
    return app;
  }

  test('shows the schedule', async () => {
    await renderHome({ [MEMBERSHIPS_ROUTE]: [buildMembership({ dnd })] });

    expect(await screen.findByText(/Scheduled 10:00 PM – 7:00 AM/)).toBeOnTheScreen();
  });

  test('turns on before the server answers', async () => {
    await pressSwitch(createPendingResponse);

    await waitFor(() => expect(screen.getByRole('switch')).toBeChecked());
  });

  test('keeps the schedule when the switch changes', async () => {
    const { requests } = await pressSwitch(createPendingResponse);

    await waitFor(() =>
      expect(requests.find(({ path }) => path === '/api/v1/dnd')?.body).toEqual({
        ...dnd,
        enabled: true,
      }),
    );
  });

  test('reverts with a toast when the save fails', async () => {
    await pressSwitch(buildErrorResponse(503, 'service_unavailable'));

    expect(await screen.findByRole('alert', { name: /unavailable/ })).toBeOnTheScreen();
    await waitFor(() => expect(screen.getByRole('switch')).not.toBeChecked());
  });
});

describe("calls can't ring banner", () => {
  async function renderWithDeniedNotifications() {
    const pushGateway = createFakePushGateway({ notificationPermission: 'denied' });
    const app = await renderScreen(<HomeScreen />, { services: { pushGateway } });
    await screen.findByText("Calls can't ring");
    return app;
  }

  test('opens the system settings', async () => {
    const { services } = await renderWithDeniedNotifications();

    fireEvent.press(screen.getByRole('button', { name: 'Open settings' }));

    expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test('disappears when the app returns to the foreground with the permission', async () => {
    const { services } = await renderWithDeniedNotifications();
    services.pushGateway.getNotificationPermission = async () => 'granted';

    await returnToForeground();

    await waitFor(() => expect(screen.queryByText("Calls can't ring")).not.toBeOnTheScreen());
  });

  test('asks for the full-screen permission once notifications are allowed', async () => {
    const pushGateway = createFakePushGateway({
      notificationPermission: 'granted',
      hasFullScreenPermission: false,
    });

    await renderScreen(<HomeScreen />, { services: { pushGateway } });

    expect(await screen.findByText("Calls can't fill the lock screen")).toBeOnTheScreen();
  });
});

test('a pending invitation links to the invitations screen', async () => {
  await renderHome({
    [MEMBERSHIPS_ROUTE]: [buildMembership(), { ...secondMembership, status: 'invited' }],
  });

  fireEvent.press(await screen.findByRole('button', { name: /1 invitation/ }));

  expect(router.navigate).toHaveBeenCalledWith('/invitations');
});
