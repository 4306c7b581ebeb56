import type { Fetch } from '@lintel/api-client';
import type { ComponentType } from 'react';
import type { ColorSchemeName } from 'react-native';

import type { Connectivity } from './connectivity/connectivity';
import type { DateTimePickerProps } from './dateTimePicker/dateTimePicker';
import type { LocationProvider } from './location/locationProvider';
import type { MediaEngine } from './media/mediaEngine';
import type { PushGateway } from './push/pushGateway';
import type { QuickActions } from './quickActions/quickActions';
import type { Sharing } from './sharing/sharing';
import type { KeyValueStorage } from './storage/keyValueStorage';

/** Everything that differs between a phone, the browser preview and a test. */
export interface AppServices {
  /** The server's origin, without `/api/v1`. */
  apiUrl: string;
  fetch: Fetch;
  pushGateway: PushGateway;
  mediaEngine: MediaEngine;
  tokenStore: KeyValueStorage;
  cacheStorage: KeyValueStorage;
  connectivity: Connectivity;
  location: LocationProvider;
  quickActions: QuickActions;
  sharing: Sharing;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  openSystemSettings: () => Promise<void>;
  setNativeColorScheme: (scheme: ColorSchemeName) => void;
}

let boundServices: AppServices | undefined;

export function bindServices(services: AppServices): void {
  boundServices = services;
}

export function getServices(): AppServices {
  if (!boundServices) throw new Error('getServices() was called before bindServices()');
  return boundServices;
}
