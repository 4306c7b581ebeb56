import { rename, rm, writeFile } from 'node:fs/promises';

import { createApiClient, type Schemas, unwrapResponse } from '@lintel/api-client';

import type { Site } from './site';

/** Stores a new token and returns the assigned entrances. A failure keeps the previous token. */
export async function pairGateway(
  { baseUrl, fetch, tokenPath }: Site,
  code: string,
): Promise<Schemas['GatewayInfo']['entrances']> {
  let token: string | null = null;
  const api = createApiClient({ baseUrl, fetch, getToken: () => token, onUnauthorized: () => {} });
  const temporaryPath = `${tokenPath}.${process.pid}.tmp`;

  // The code works once, so prove that the directory is writable before sending it.
  await writeFile(temporaryPath, '', { mode: 0o600, flag: 'wx' });
  try {
    ({ token } = await unwrapResponse(
      api.POST('/api/v1/site-devices/pair', { body: { code, kind: 'gateway' } }),
    ));
    await writeFile(temporaryPath, `${token}\n`, { flush: true });
    await rename(temporaryPath, tokenPath);
  } finally {
    await rm(temporaryPath, { force: true });
  }

  const { entrances } = await unwrapResponse(
    api.POST('/api/v1/gateway/heartbeat', { body: { entrances: [] } }),
  );
  return entrances;
}
