import type { Fetch, Schemas, StreamEvent } from '@lintel/api-client';
import { notifyManager } from '@tanstack/react-query';
import { act, cleanup } from '@testing-library/react-native';

import { createFakePushGateway } from '../../dev/fakes/fakePushGateway';
import { createFakeQuickActions } from '../../dev/fakes/fakeQuickActions';
import { queryClient } from '../queries/queryClient';
import { type AppServices, bindServices } from '../services/appServices';
import { startLiveEvents } from '../services/liveEvents';
import { StubMediaEngine } from '../services/media/testing/stubMediaEngine';
import { createEventChannel } from '../services/push/eventChannel';
import { startDataSync } from '../services/startDataSync';
import { startLocalization } from '../services/startLocalization';
import { useConnectionStore } from '../stores/connection';
import { resetEntranceUsage } from '../stores/entranceUsage';
import { usePreferencesStore } from '../stores/preferences';
import { useSessionStore } from '../stores/session';
import { dismissToast } from '../stores/toast';
import { resetUnlockStatuses } from '../stores/unlocks';
import { SESSION } from './fixtures';
import { createMemoryStorage, createStubLocation, StubDateTimePicker } from './stubAdapters';
import { createStubServer, type Routes } from './stubServer';

export interface InstallOptions {
  /** Read on each request, so a test can change a route by assigning to this object. */
  routes?: Routes;
  fetch?: Fetch;
  services?: Partial<AppServices>;
  isOffline?: boolean;
  isSignedIn?: boolean;
  language?: Schemas['Language'];
}

let stopFunctions: (() => void)[] = [];

function stopServices(): void {
  stopFunctions.forEach((stop) => stop());
  stopFunctions = [];
}

function resetApp(): void {
  stopServices();
  queryClient.clear();
  resetUnlockStatuses();
  resetEntranceUsage();
  dismissToast();
}

afterEach(async () => {
  cleanup();
  // A request left pending would otherwise reach its timeout during a later test.
  await act(async () => stopServices());
  resetApp();
});

const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, retry: false },
  mutations: { ...mutations, gcTime: Infinity },
});
notifyManager.setNotifyFunction((notify) => void act(notify));

/** Starts the app's services on stubs, signed in unless `isSignedIn` is false. */
export function installServices(options: InstallOptions = {}) {
  const { routes = {}, isOffline = false, isSignedIn = true, language = 'system' } = options;
  resetApp();

  const server = createStubServer(routes, options.fetch);
  const networkChanges = createEventChannel<boolean>();
  const services: AppServices = {
    apiUrl: 'https://lintel.test',
    fetch: server.fetch,
    pushGateway: createFakePushGateway({ notificationPermission: 'granted' }),
    mediaEngine: new StubMediaEngine(),
    tokenStore: createMemoryStorage(),
    cacheStorage: createMemoryStorage(),
    connectivity: { subscribe: networkChanges.subscribe },
    location: createStubLocation('denied'),
    quickActions: createFakeQuickActions(),
    DateTimePicker: StubDateTimePicker,
    openSystemSettings: jest.fn(),
    setNativeColorScheme: jest.fn(),
    sharing: {
      walletProvider: 'apple',
      shareText: jest.fn(async () => undefined),
      shareImage: jest.fn(async () => undefined),
      openWallet: jest.fn(async () => undefined),
    },
    ...options.services,
  };
  bindServices(services);

  server.isReachable = !isOffline;
  useConnectionStore.setState({ hasNetwork: !isOffline, isServerReachable: true });
  usePreferencesStore.setState({ ...usePreferencesStore.getInitialState(), language });
  useSessionStore.setState(
    isSignedIn ? { status: 'signedIn', session: SESSION } : { status: 'signedOut', session: null },
  );
  stopFunctions = [
    startLocalization(),
    startLiveEvents(),
    startDataSync(),
    server.abortPendingRequests,
  ];

  return {
    server,
    services,
    routes,
    requests: server.requests,
    setOnline: (isOnline: boolean) =>
      act(async () => {
        server.isReachable = isOnline;
        networkChanges.emit(isOnline);
      }),
    emitEvent: (event: StreamEvent) => act(async () => server.sendEvent(event)),
  };
}
