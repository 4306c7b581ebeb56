import { unwrapResponse } from '@lintel/api-client';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { getLanguage } from '../../locales';
import { getApi } from '../api';

/** Creates or updates this session's Device row. The server rings only members that have one. */
export async function registerDevice(
  deviceToken: string | null,
  voipToken: string | null = null,
): Promise<void> {
  const isSandbox = Constants.expoConfig?.extra?.apnsEnvironment === 'sandbox';
  await unwrapResponse(
    getApi().POST('/api/v1/devices', {
      body: {
        platform: Platform.OS === 'ios' ? 'ios' : 'android',
        pushToken: deviceToken,
        voipToken,
        apnsEnvironment: isSandbox ? 'sandbox' : 'production',
        language: getLanguage(),
      },
    }),
  );
}
