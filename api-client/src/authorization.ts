import type { ConnectionOptions } from './types';

/** A late 401 for an earlier token must not end the session that replaced it. */
export async function reportRejectedToken(
  { getToken, onUnauthorized }: ConnectionOptions,
  rejectedToken: string,
): Promise<void> {
  if ((await getToken()) === rejectedToken) onUnauthorized();
}
