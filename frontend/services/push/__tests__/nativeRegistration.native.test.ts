import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, PermissionsAndroid, Platform } from 'react-native';

import { useOpenedMessageRoute } from '../../../hooks/useOpenedMessageRoute';
import { useOpenedMessageStore } from '../../../stores/openedMessage';
import { setLanguage } from '../../../stores/preferences';
import { useToastStore } from '../../../stores/toast';
import { buildErrorResponse, SESSION } from '../../../testing/fixtures';
import { installServices } from '../../../testing/installServices';
import { router } from '../../../testing/stubRouter';
import { beginSession } from '../../session';
import {
  callUiMocks,
  enqueueNativeEvent,
  notificationMocks,
  removeNativeListeners,
  resetNativeModules,
} from '../testing/stubNativeModules';
import { createNativePushGateway } from '../nativePushGateway';
import { startPushRegistration } from '../startPushRegistration';

jest.mock('../../../modules/call-ui', () => require('../testing/stubNativeModules'));

const isIos = Platform.OS === 'ios';
const DEVICES_ROUTE = 'POST /api/v1/devices';
const MESSAGE = {
  type: 'message',
  kind: 'pass_used',
  title: 'Ana arrived',
  body: 'Main gate',
  path: '/passes/pass-1',
  isSilent: 'false',
};

let stopRegistration = () => {};

beforeEach(async () => {
  jest.useFakeTimers();
  resetNativeModules();
  router.navigate.mockClear();
  useOpenedMessageStore.setState({ path: null });
  await AsyncStorage.clear();
});

afterEach(() => {
  stopRegistration();
  jest.useRealTimers();
});

function flushEvents() {
  return jest.advanceTimersByTimeAsync(10);
}

async function emitLibraryEvent(name: string, body: object) {
  DeviceEventEmitter.emit(name, body);
  await flushEvents();
}

function emitDeviceToken(deviceToken: string) {
  return emitLibraryEvent('remoteNotificationsRegistered', { deviceToken });
}

async function launchApp({ isSignedIn = true } = {}) {
  stopRegistration();
  removeNativeListeners();
  const pushGateway = createNativePushGateway();
  const routes = { [DEVICES_ROUTE]: null };
  const app = installServices({ isSignedIn, routes, services: { pushGateway } });
  stopRegistration = startPushRegistration();
  await flushEvents();
  const listRegistrations = () =>
    app.requests.filter(({ path }) => path === '/api/v1/devices').map(({ body }) => body);
  return { ...app, pushGateway, listRegistrations };
}

describe('device registration', () => {
  it('registers a phone without tokens, so that it rings by event stream', async () => {
    const { listRegistrations } = await launchApp();

    expect(listRegistrations()).toEqual([
      {
        platform: Platform.OS,
        pushToken: null,
        voipToken: null,
        apnsEnvironment: 'production',
        language: 'en',
      },
    ]);
  });

  it('registers a refreshed device token', async () => {
    const { listRegistrations } = await launchApp();
    await emitDeviceToken('old-token');

    await emitDeviceToken('new-token');

    expect(listRegistrations().at(-1)).toMatchObject({ pushToken: 'new-token' });
  });

  it('keeps the device token when the VoIP token changes', async () => {
    const { listRegistrations } = await launchApp();
    await emitDeviceToken('device-token');

    enqueueNativeEvent({ type: 'voip_token', token: 'voip-token' });
    await flushEvents();

    expect(listRegistrations().at(-1)).toMatchObject({
      pushToken: 'device-token',
      voipToken: 'voip-token',
    });
  });

  it('registers the previous tokens once after a restart, never null', async () => {
    callUiMocks.getVoipToken.mockResolvedValue('voip-token');
    await launchApp();
    await emitDeviceToken('device-token');

    const { listRegistrations } = await launchApp();
    await emitDeviceToken('device-token');

    expect(listRegistrations()).toMatchObject([
      { pushToken: 'device-token', voipToken: isIos ? 'voip-token' : null },
    ]);
  });

  it('registers at sign-in and not before', async () => {
    const { listRegistrations } = await launchApp({ isSignedIn: false });
    await emitDeviceToken('device-token');

    await beginSession(SESSION);
    await flushEvents();

    expect(listRegistrations()).toMatchObject([{ pushToken: 'device-token' }]);
  });

  it('registers a changed language', async () => {
    const { listRegistrations } = await launchApp();

    setLanguage('fr');
    await flushEvents();

    expect(listRegistrations().at(-1)).toMatchObject({ language: 'fr' });
  });

  it('retries a failed registration on the next stream event', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    const { listRegistrations, routes, server } = await launchApp();
    routes[DEVICES_ROUTE] = buildErrorResponse(503, 'service_unavailable');
    await emitDeviceToken('device-token');
    routes[DEVICES_ROUTE] = null;

    server.sendEvent({ type: 'heartbeat' });
    await flushEvents();

    expect(listRegistrations().slice(1)).toMatchObject([
      { pushToken: 'device-token' },
      { pushToken: 'device-token' },
    ]);
    warn.mockRestore();
  });
});

describe('permissions', () => {
  beforeEach(() => {
    notificationMocks.isRegisteredForRemoteNotifications.mockResolvedValue(false);
    jest.spyOn(PermissionsAndroid, 'request').mockClear().mockResolvedValue('denied');
  });

  it('shows no prompt at launch', async () => {
    const { pushGateway } = await launchApp();

    expect(await pushGateway.getNotificationPermission()).toBe('undetermined');
    expect(notificationMocks.requestPermissions).not.toHaveBeenCalled();
    expect(PermissionsAndroid.request).not.toHaveBeenCalled();
  });

  it('reports denied after a refused prompt', async () => {
    const { pushGateway } = await launchApp();

    expect(await pushGateway.requestNotificationPermission()).toBe('denied');
    expect(
      isIos ? callUiMocks.requestNotificationAuthorization : PermissionsAndroid.request,
    ).toHaveBeenCalledTimes(1);
  });

  it('requests the device token after a granted prompt', async () => {
    const { pushGateway } = await launchApp();
    const requestToken = notificationMocks[isIos ? 'requestPermissions' : 'refreshToken'];
    requestToken.mockClear();
    notificationMocks.isRegisteredForRemoteNotifications.mockResolvedValue(true);

    expect(await pushGateway.requestNotificationPermission()).toBe('granted');
    expect(requestToken).toHaveBeenCalledTimes(1);
  });

  it('reports a missing full-screen permission only on Android', async () => {
    callUiMocks.canUseFullScreenIntent.mockResolvedValue(false);
    const { pushGateway } = await launchApp();

    expect(await pushGateway.hasFullScreenPermission()).toBe(isIos);
  });
});

describe('messages', () => {
  it('opens the route of the notification that launched the app', async () => {
    notificationMocks.getInitialNotification.mockResolvedValue(MESSAGE);
    await launchApp();

    renderHook(useOpenedMessageRoute);

    expect(router.navigate.mock.calls).toEqual([[MESSAGE.path]]);
  });

  it('opens the route of a notification tapped while the app runs', async () => {
    await launchApp();

    await emitLibraryEvent('notificationOpened', { notification: MESSAGE });
    renderHook(useOpenedMessageRoute);

    expect(router.navigate.mock.calls).toEqual([[MESSAGE.path]]);
  });

  it('opens no route while signed out', async () => {
    notificationMocks.getInitialNotification.mockResolvedValue(MESSAGE);
    await launchApp({ isSignedIn: false });

    renderHook(useOpenedMessageRoute);

    expect(router.navigate).not.toHaveBeenCalled();
  });

  it('shows a message that arrives in the foreground as a toast', async () => {
    await launchApp();

    await emitLibraryEvent('notificationReceived', MESSAGE);

    expect(useToastStore.getState().toast?.message).toBe('Ana arrived · Main gate');
  });

  it('shows no toast for a visitor whose call is already on screen', async () => {
    await launchApp();

    await emitLibraryEvent('notificationReceived', { ...MESSAGE, kind: 'someone_at_door' });

    expect(useToastStore.getState().toast).toBeNull();
  });
});
