import { fetch } from 'expo/fetch';
import Constants from 'expo-constants';
import { openSettings } from 'expo-linking';
import { Appearance } from 'react-native';

import type { AppServices } from './appServices';
import { createNetInfoConnectivity } from './connectivity/netInfoConnectivity';
import { NativeDateTimePicker } from './dateTimePicker/NativeDateTimePicker';
import { createExpoLocationProvider } from './location/expoLocationProvider';
import { createNativeMediaEngine } from './media/nativeMediaEngine';
import { createExpoQuickActions } from './quickActions/expoQuickActions';
import { createNativeSharing } from './sharing/nativeSharing';
import { createSecureTokenStore } from './storage/secureTokenStore';
import { createSqliteCacheStorage } from './storage/sqliteCacheStorage';

function getApiUrl(): string {
  const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
  if (typeof apiUrl !== 'string') throw new Error('extra.apiUrl is missing from the app config');
  return apiUrl;
}

/** The phone's adapters. The entry point adds the push gateway, which needs push credentials. */
export function createNativeServices(): Omit<AppServices, 'pushGateway'> {
  return {
    apiUrl: getApiUrl(),
    fetch,
    mediaEngine: createNativeMediaEngine(),
    tokenStore: createSecureTokenStore(),
    cacheStorage: createSqliteCacheStorage(),
    connectivity: createNetInfoConnectivity(),
    location: createExpoLocationProvider(),
    quickActions: createExpoQuickActions(),
    sharing: createNativeSharing(),
    DateTimePicker: NativeDateTimePicker,
    openSystemSettings: openSettings,
    setNativeColorScheme: Appearance.setColorScheme,
  };
}
