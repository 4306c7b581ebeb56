import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakePushGateway, type FakePushScript } from '../../../../dev/fakes/fakePushGateway';
import { DELIVERY_TIMEOUT_MS } from '../../../queries/ringTest';
import { buildErrorResponse, buildMembership } from '../../../testing/fixtures';
import type { InstallOptions } from '../../../testing/installServices';
import { renderScreen } from '../../../testing/renderScreen';
import { router } from '../../../testing/stubRouter';
import { RingTestScreen } from '../RingTestScreen';

const TEST_RING_ROUTE = 'POST /api/v1/devices/test-ring';
const CALL_ID = 'test-call';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(10);
}

function respondWithBlocker(blocker: string | null) {
  return { [TEST_RING_ROUTE]: { callId: CALL_ID, blocker } };
}

async function renderRingTest(options: InstallOptions = {}, script: FakePushScript = {}) {
  const pushGateway = createFakePushGateway({ notificationPermission: 'granted', ...script });
  const app = await renderScreen(<RingTestScreen />, {
    ...options,
    routes: { ...respondWithBlocker(null), ...options.routes },
    services: { pushGateway },
  });
  await advanceTime(10);
  const deliverRingAfter = async (delayMs: number, callId = CALL_ID) => {
    await advanceTime(delayMs);
    pushGateway.emitRing({ callId, isTest: true });
    await advanceTime(10);
  };
  return { ...app, pushGateway, deliverRingAfter };
}

it('reports the delay from the request to the ring', async () => {
  const { deliverRingAfter } = await renderRingTest();

  await pressButton('Ring this phone');
  await deliverRingAfter(1_200);

  expect(screen.getByText('1.2 s')).toBeOnTheScreen();
  expect(screen.getByText('Visitors’ calls reach this phone.')).toBeOnTheScreen();
});

it('warns about a delay above 3 s', async () => {
  const { deliverRingAfter } = await renderRingTest();

  await pressButton('Ring this phone');
  await deliverRingAfter(4_000);

  expect(screen.getByText(/slower than usual/)).toBeOnTheScreen();
});

it('formats the delay in the selected language', async () => {
  const { deliverRingAfter } = await renderRingTest({ language: 'fr' });

  await pressButton('Faire sonner ce téléphone');
  await deliverRingAfter(1_200);

  expect(screen.getByText('1,2 s')).toBeOnTheScreen();
});

it('counts a push that arrives before the response', async () => {
  const { routes, pushGateway } = await renderRingTest();
  routes[TEST_RING_ROUTE] = () => {
    pushGateway.emitRing({ callId: CALL_ID, isTest: true });
    return { callId: CALL_ID, blocker: null };
  };

  await pressButton('Ring this phone');

  expect(screen.getByText('Your phone rang')).toBeOnTheScreen();
});

it('reports a lost push even though another call rang', async () => {
  const { deliverRingAfter } = await renderRingTest();

  await pressButton('Ring this phone');
  await deliverRingAfter(500, 'other-call');
  await advanceTime(DELIVERY_TIMEOUT_MS);

  expect(screen.getByText('The test call didn’t arrive')).toBeOnTheScreen();
});

it('opens the system settings when notifications are denied', async () => {
  const { services } = await renderRingTest({}, { notificationPermission: 'denied' });

  await pressButton('Ring this phone');
  await pressButton('Turn on notifications');

  expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
});

it('requests an undetermined permission and then rings', async () => {
  const { deliverRingAfter } = await renderRingTest({}, { notificationPermission: 'undetermined' });

  await pressButton('Ring this phone');
  await pressButton('Turn on notifications');
  await deliverRingAfter(500);

  expect(screen.getByText('Your phone rang')).toBeOnTheScreen();
});

it('opens the full-screen setting when that permission is off', async () => {
  const { pushGateway } = await renderRingTest({}, { hasFullScreenPermission: false });
  const openFullScreenSettings = jest.spyOn(pushGateway, 'openFullScreenSettings');

  await pressButton('Ring this phone');
  await pressButton('Allow full-screen calls');

  expect(openFullScreenSettings).toHaveBeenCalledTimes(1);
});

it('turns Do Not Disturb off and keeps its schedule', async () => {
  const dnd = {
    ...buildMembership().dnd,
    enabled: true,
    scheduleStart: '22:00',
    scheduleEnd: '07:00',
  };
  const { requests } = await renderRingTest({
    routes: {
      ...respondWithBlocker('do_not_disturb'),
      'GET /api/v1/memberships': [buildMembership({ dnd })],
      'PUT /api/v1/dnd': { ...dnd, enabled: false },
    },
  });

  await pressButton('Ring this phone');
  await pressButton('Turn off Do Not Disturb');

  const update = requests.find(({ method }) => method === 'PUT');
  expect(update?.body).toEqual({ ...dnd, enabled: false });
});

it('opens the schedule when it is what blocks the ring', async () => {
  await renderRingTest({ routes: respondWithBlocker('do_not_disturb') });

  await pressButton('Ring this phone');
  await pressButton('Change the schedule');

  expect(router.push).toHaveBeenCalledWith('/settings/do-not-disturb');
});

it('registers the phone again when the server has no push token', async () => {
  const { requests } = await renderRingTest(
    { routes: { ...respondWithBlocker('no_push_token'), 'POST /api/v1/devices': null } },
    { tokens: { deviceToken: 'device-token', voipToken: null } },
  );

  await pressButton('Ring this phone');
  await pressButton('Set up this phone');

  const registration = requests.find(({ path }) => path === '/api/v1/devices');
  expect(registration?.body).toMatchObject({ pushToken: 'device-token' });
});

it('refers to the property manager when the server has no push keys', async () => {
  await renderRingTest({ routes: respondWithBlocker('push_not_configured') });

  await pressButton('Ring this phone');

  expect(screen.getByText(/Ask your property manager/)).toBeOnTheScreen();
});

it('shows a refused request and allows another attempt', async () => {
  await renderRingTest({ routes: { [TEST_RING_ROUTE]: buildErrorResponse(429, 'rate_limited') } });

  await pressButton('Ring this phone');

  expect(screen.getByText(/Too many/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Ring this phone' })).toBeEnabled();
});

it('disables the test while offline', async () => {
  const { setOnline } = await renderRingTest();

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Ring this phone' })).toBeDisabled();
});
