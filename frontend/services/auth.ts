import { ApiError, unwrapResponse } from '@lintel/api-client';
import { modelName } from 'expo-device';
import { Platform } from 'react-native';

import { getLanguage } from '../locales';
import { meQuery } from '../queries/me';
import { queryClient } from '../queries/queryClient';
import { setLanguage } from '../stores/preferences';
import { dismissToast } from '../stores/toast';
import { getApi } from './api';
import { beginSession, endSession } from './session';

export type Credentials = { email: string } & ({ code: string } | { password: string });

export async function requestSignInCode(email: string): Promise<void> {
  const body = { email, language: getLanguage() };
  await unwrapResponse(getApi().POST('/api/v1/auth/code', { body }));
}

export async function signIn(credentials: Credentials): Promise<void> {
  const { token, user } = await unwrapResponse(
    getApi().POST('/api/v1/auth/verify', {
      body: {
        ...credentials,
        deviceName: modelName ?? undefined,
        platform: Platform.OS === 'ios' ? 'ios' : 'android',
      },
    }),
  );
  // A response that arrived after the previous sign-out must not reach this account.
  queryClient.removeQueries();
  queryClient.setQueryData(meQuery.queryKey, user);
  setLanguage(user.locale);
  await beginSession({ token, userId: user.id });
}

/** Rejects and keeps the session when the server is unreachable: it would still ring this phone. */
export async function signOut(): Promise<void> {
  try {
    await unwrapResponse(getApi().POST('/api/v1/auth/sign-out'));
  } catch (error) {
    if (!(error instanceof ApiError && error.status === 401)) throw error;
  }
  // The revoked token can get its 401 on the event stream first, which shows a notice.
  dismissToast();
  await endSession();
}
