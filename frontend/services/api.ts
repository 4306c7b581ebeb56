import { type ApiClient, type ConnectionOptions, createApiClient } from '@lintel/api-client';

import { waitForSession } from '../stores/session';
import { getServices } from './appServices';
import { handleUnauthorized } from './session';

export function getConnectionOptions(): ConnectionOptions {
  const { apiUrl, fetch } = getServices();
  return {
    baseUrl: apiUrl,
    fetch,
    getToken: async () => (await waitForSession())?.token ?? null,
    onUnauthorized: handleUnauthorized,
  };
}

export function getApi(): ApiClient {
  return createApiClient(getConnectionOptions());
}
