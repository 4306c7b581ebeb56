import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakePushGateway } from '../../../../dev/fakes/fakePushGateway';
import { StubMediaEngine } from '../../../services/media/testing/stubMediaEngine';
import { useSessionStore } from '../../../stores/session';
import { buildErrorResponse, buildMembership } from '../../../testing/fixtures';
import type { InstallOptions } from '../../../testing/installServices';
import { renderScreen } from '../../../testing/renderScreen';
import { createStubLocation } from '../../../testing/stubAdapters';
import { createPendingResponse, type Routes } from '../../../testing/stubServer';
import { Text } from '../../ui';
import { OnboardingGate } from '../OnboardingGate';

const MEMBERSHIPS_ROUTE = 'GET /api/v1/memberships';
const NO_PROPERTY = 'No property linked yet — ask your property manager.';

const invitation = buildMembership({ id: 'invitation', status: 'invited', invitedByName: 'Robin' });

function renderGate(routes: Routes, options: InstallOptions = {}) {
  return renderScreen(
    <OnboardingGate>
      <Text>Tabs</Text>
    </OnboardingGate>,
    { routes, ...options },
  );
}

async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

describe('before memberships have loaded', () => {
  test('shows a skeleton', async () => {
    await renderGate({ [MEMBERSHIPS_ROUTE]: createPendingResponse });

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  test('shows Retry after a server error, not the unlinked screen', async () => {
    await renderGate({ [MEMBERSHIPS_ROUTE]: buildErrorResponse(500, 'internal_error') });

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.queryByText(NO_PROPERTY)).toBeNull();
  });

  test('says so when offline', async () => {
    await renderGate({}, { isOffline: true });

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  });
});

describe('without a membership', () => {
  test('names the address to invite', async () => {
    await renderGate({ [MEMBERSHIPS_ROUTE]: [] });

    expect(await screen.findByText(NO_PROPERTY)).toBeOnTheScreen();
    expect(await screen.findByText(/sam@example.com/)).toBeOnTheScreen();
  });

  test('shows an invitation as soon as it arrives', async () => {
    const { routes, emitEvent } = await renderGate({ [MEMBERSHIPS_ROUTE]: [] });
    await screen.findByText(NO_PROPERTY);
    routes[MEMBERSHIPS_ROUTE] = [invitation];

    await emitEvent({ type: 'data_changed', resource: 'memberships' });

    expect(await screen.findByText('From Robin')).toBeOnTheScreen();
  });

  test('can sign out', async () => {
    await renderGate({ [MEMBERSHIPS_ROUTE]: [], 'POST /api/v1/auth/sign-out': null });

    await pressButton('Sign out');

    await waitFor(() => expect(useSessionStore.getState().status).toBe('signedOut'));
  });
});

describe('with an invitation', () => {
  const ACCEPT_ROUTE = 'POST /api/v1/memberships/invitation/accept';

  test('accepting opens the tabs', async () => {
    await renderGate({
      [MEMBERSHIPS_ROUTE]: [invitation],
      [ACCEPT_ROUTE]: { ...invitation, status: 'active' },
    });

    await pressButton('Accept invitation to Cedar Court');

    expect(await screen.findByText('Tabs')).toBeOnTheScreen();
  });

  test('accepting an expired one explains the failure', async () => {
    const response = buildErrorResponse(409, 'invite_expired');
    await renderGate({ [MEMBERSHIPS_ROUTE]: [invitation], [ACCEPT_ROUTE]: response });

    await pressButton('Accept invitation to Cedar Court');

    expect(await screen.findByRole('alert', { name: /has expired/ })).toBeOnTheScreen();
  });

  test('declining after the confirmation shows the unlinked screen', async () => {
    const routes: Routes = {
      [MEMBERSHIPS_ROUTE]: [invitation],
      'POST /api/v1/memberships/invitation/decline': () => void (routes[MEMBERSHIPS_ROUTE] = []),
    };
    await renderGate(routes);
    await pressButton('Decline invitation to Cedar Court');

    fireEvent.press(screen.getByLabelText('Decline'));

    expect(await screen.findByText(NO_PROPERTY)).toBeOnTheScreen();
  });

  test('a user with a property can decide later', async () => {
    await renderGate({ [MEMBERSHIPS_ROUTE]: [buildMembership(), invitation] });

    await pressButton('Decide later');

    expect(await screen.findByText('Tabs')).toBeOnTheScreen();
  });
});

describe('permission cards', () => {
  async function renderUndetermined() {
    await AsyncStorage.clear();
    const mediaEngine = new StubMediaEngine();
    mediaEngine.permission = 'undetermined';
    const services = {
      mediaEngine,
      pushGateway: createFakePushGateway({}),
      location: createStubLocation('undetermined'),
    };
    await renderGate({}, { services });
    await screen.findByText('Never miss the door');
    return services;
  }

  test('explain before any system prompt', async () => {
    const { pushGateway } = await renderUndetermined();

    expect(await pushGateway.getNotificationPermission()).toBe('undetermined');
  });

  test('show the result of a prompt', async () => {
    await renderUndetermined();

    await pressButton('Allow Microphone');

    expect(await screen.findByText('On')).toBeOnTheScreen();
  });

  test('Continue asks for notifications and the microphone, but not for location', async () => {
    const { pushGateway, mediaEngine, location } = await renderUndetermined();

    await pressButton('Continue');

    await screen.findByText('Tabs');
    expect(await pushGateway.getNotificationPermission()).toBe('granted');
    expect(mediaEngine.permission).toBe('granted');
    expect(await location.getPermission()).toBe('undetermined');
  });

  test('are skipped when every permission is already decided', async () => {
    await renderGate({});

    expect(await screen.findByText('Tabs')).toBeOnTheScreen();
  });
});
