import '@expo/metro-runtime';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { registerApp } from '../../frontend/registerApp';
import { createFakePushGateway } from '../fakes/fakePushGateway';
import { createFakeQuickActions } from '../fakes/fakeQuickActions';
import { createBrowserConnectivity } from './browserConnectivity';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { createBrowserLocationProvider } from './browserLocationProvider';
import { createBrowserMediaEngine } from './media/browserMediaEngine';

registerApp({
  apiUrl: process.env.EXPO_PUBLIC_API_URL || window.location.origin,
  fetch: (request, init) => window.fetch(request, init),
  pushGateway: createFakePushGateway(),
  mediaEngine: createBrowserMediaEngine(),
  tokenStore: AsyncStorage,
  cacheStorage: AsyncStorage,
  connectivity: createBrowserConnectivity(),
  location: createBrowserLocationProvider(),
  quickActions: createFakeQuickActions(),
  DateTimePicker: BrowserDateTimePicker,
  openSystemSettings: async () => window.alert('On a phone, this opens the system settings.'),
});
