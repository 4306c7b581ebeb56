import '@expo/metro-runtime';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { BackHandler } from 'react-native';

import { registerApp } from '../../frontend/registerApp';
import { selectFakeServer } from '../fake-server/selectFakeServer';
import { createFakePushGateway } from '../fakes/fakePushGateway';
import { createFakeQuickActions } from '../fakes/fakeQuickActions';
import { createBrowserConnectivity } from './browserConnectivity';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { createBrowserLocationProvider } from './browserLocationProvider';
import { createBrowserSharing } from './browserSharing';
import { createBrowserMediaEngine } from './media/browserMediaEngine';

// A page needs a landmark, which a phone screen does not have.
document.getElementById('root')?.setAttribute('role', 'main');

// A browser has no Android back button, and react-native-web logs an error for each listener.
BackHandler.addEventListener = () => ({ remove() {} });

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
  sharing: createBrowserSharing(),
  DateTimePicker: BrowserDateTimePicker,
  openSystemSettings: async () => window.alert('On a phone, this opens the system settings.'),
  setNativeColorScheme: (scheme) => {
    document.documentElement.style.colorScheme = scheme === 'unspecified' ? '' : scheme;
  },
  ...selectFakeServer(window.location.search),
});
