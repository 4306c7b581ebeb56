import { createApiClient, unwrapResponse, type ApiClient, type Schemas } from '@lintel/api-client';

import { URLS } from '../stack/addresses';

export interface Session {
  token: string;
  userId: string;
}

/** Calls a route of dev/backend/lintel_dev/e2e_urls.py. */
export async function postFixture<Result>(name: string, body: object): Promise<Result> {
  const url = `${URLS.api}/fixtures/${name}`;
  const response = await fetch(url, { method: 'POST', body: JSON.stringify(body) });
  if (!response.ok) throw new Error(`POST ${url} returned ${response.status}; see the API's log.`);
  return (await response.json()) as Result;
}

export async function readInspector<Result>(resource: 'mails' | 'pushes'): Promise<Result> {
  return (await (await fetch(`${URLS.inspector}/${resource}`)).json()) as Result;
}

/** Creates the account too, if `email` has none. */
export function createSession(email: string): Promise<Session> {
  return postFixture('sessions', { email });
}

export function createApi(token: string): ApiClient {
  return createApiClient({ baseUrl: URLS.api, fetch, getToken: () => token, onUnauthorized() {} });
}

/** Returns the first History page as the server reports it to `account`. */
export async function fetchHistory(account: { email: string }): Promise<Schemas['HistoryEntry'][]> {
  const { token } = await createSession(account.email);
  return (await unwrapResponse(createApi(token).GET('/api/v1/history'))).results;
}
