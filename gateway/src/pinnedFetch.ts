import { createHash, X509Certificate } from 'node:crypto';
import { checkServerIdentity } from 'node:tls';

import type { Fetch } from '@lintel/api-client';
import { Agent } from 'undici';

/** Above the heartbeat interval, so that a claim never waits for a TLS handshake. */
const KEEP_ALIVE_TIMEOUT_MS = 30_000;

function getPublicKeyPin(certificate: Buffer): string {
  const publicKey = new X509Certificate(certificate).publicKey;
  return createHash('sha256')
    .update(publicKey.export({ type: 'spki', format: 'der' }))
    .digest('base64');
}

/** Requires a trusted chain, a matching host name and a pinned key before it sends anything. */
export function createPinnedFetch(publicKeyPins: string[], caCertificate?: string): Fetch {
  const dispatcher = new Agent({
    keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS,
    connect: {
      ca: caCertificate,
      rejectUnauthorized: true,
      // Node skips checkServerIdentity for a resumed session.
      maxCachedSessions: 0,
      checkServerIdentity: (hostname, certificate) => {
        const pin = getPublicKeyPin(certificate.raw);
        return publicKeyPins.includes(pin)
          ? checkServerIdentity(hostname, certificate)
          : new Error(`Public key ${pin} of ${hostname} is not in server.publicKeyPins`);
      },
    },
  });

  return async (request, { signal }) => {
    if (!request.url.startsWith('https:')) throw new Error('Server URL must use https');
    const init = { signal, dispatcher, redirect: 'error' as const };
    return fetch(request, init);
  };
}
