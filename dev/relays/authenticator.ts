import { createHash, randomBytes } from 'node:crypto';
import type { IncomingMessage } from 'node:http';

export interface Credentials {
  username: string;
  password: string;
  authentication: 'digest-sha256' | 'digest-md5' | 'basic';
}

export interface Authenticator {
  isAuthorized: (request: IncomingMessage) => boolean;
  getChallenge: () => string;
  /** Invalidates the current nonce, as a device does when it restarts. */
  rotateNonce: () => void;
}

const REALM = 'fake-relay';

/** The server side of RFC 7616 and RFC 7617, independent of the gateway's client library. */
export function createAuthenticator(credentials: Credentials): Authenticator {
  const { username, password, authentication } = credentials;
  const algorithm = authentication === 'digest-sha256' ? 'SHA-256' : 'MD5';
  const createNonce = (): string => randomBytes(8).toString('hex');
  const hashParts = (...parts: (string | undefined)[]): string =>
    createHash(algorithm.replace('-', '')).update(parts.join(':')).digest('hex');
  let nonce = createNonce();

  function isAuthorized({ headers, method, url }: IncomingMessage): boolean {
    const header = headers.authorization ?? '';
    if (authentication === 'basic') return header === `Basic ${btoa(`${username}:${password}`)}`;
    const getField = (name: string): string | undefined =>
      new RegExp(`\\b${name}="?([^",]*)`).exec(header)?.[1];
    const expectedResponse = hashParts(
      hashParts(username, REALM, password),
      nonce,
      getField('nc'),
      getField('cnonce'),
      'auth',
      hashParts(method, url),
    );
    return header.startsWith('Digest ') && getField('response') === expectedResponse;
  }

  return {
    isAuthorized,
    getChallenge: () =>
      authentication === 'basic'
        ? `Basic realm="${REALM}"`
        : `Digest qop="auth", realm="${REALM}", nonce="${nonce}", algorithm=${algorithm}`,
    rotateNonce: () => {
      nonce = createNonce();
    },
  };
}
