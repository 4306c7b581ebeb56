import { randomUUID, type KeyObject } from 'node:crypto';

import { jwtVerify } from 'jose';

import {
  isRecord,
  parseJsonObject,
  PushRejection,
  startPushServer,
  type PushRequest,
  type PushServer,
  type PushServerOptions,
} from './pushServer';

export const MESSAGING_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
export const JWT_BEARER_GRANT = 'urn:ietf:params:oauth:grant-type:jwt-bearer';
const TOKEN_LIFETIME_SECONDS = 3_600;
const DATA_LIMIT_BYTES = 4_096;
const RING_DURATION_SECONDS = 45;
const RESERVED_KEY_PATTERN = /^(from$|message_type$|gcm|google)/;

export interface FcmAccount {
  projectId: string;
  clientEmail: string;
  publicKey: KeyObject;
}

function rejectGrant(description: string): never {
  throw new PushRejection(400, { error: 'invalid_grant', error_description: description });
}

function rejectRequest(code: number, status: string, message: string, errorCode = status): never {
  const details = [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode }];
  throw new PushRejection(code, { error: { code, status, message, details } });
}

function rejectArgument(message: string): never {
  rejectRequest(400, 'INVALID_ARGUMENT', message);
}

async function verifyAssertion(request: PushRequest, account: FcmAccount): Promise<void> {
  if (!request.headers['content-type']?.startsWith('application/x-www-form-urlencoded')) {
    rejectGrant('The body must be form-encoded.');
  }
  const form = new URLSearchParams(request.body.toString());
  if (form.get('grant_type') !== JWT_BEARER_GRANT) rejectGrant('Unsupported grant_type.');
  const { payload } = await jwtVerify(form.get('assertion') ?? '', account.publicKey, {
    algorithms: ['RS256'],
    issuer: account.clientEmail,
    audience: `${request.origin}/token`,
    requiredClaims: ['iat', 'exp'],
  }).catch((error: Error) => rejectGrant(error.message));
  if (Number(payload.exp) - Number(payload.iat) > TOKEN_LIFETIME_SECONDS) {
    rejectGrant('exp is more than one hour after iat.');
  }
  if (payload.scope !== MESSAGING_SCOPE) rejectGrant(`scope must be ${MESSAGING_SCOPE}.`);
}

function validateData(data: unknown): Record<string, unknown> {
  if (!isRecord(data)) rejectArgument('message.data is required.');
  let byteCount = 0;
  for (const [key, value] of Object.entries(data)) {
    if (typeof value !== 'string') rejectArgument(`message.data.${key} must be a string.`);
    if (RESERVED_KEY_PATTERN.test(key)) rejectArgument(`message.data.${key} is reserved.`);
    byteCount += Buffer.byteLength(key + value);
  }
  if (byteCount > DATA_LIMIT_BYTES) rejectArgument(`message.data has ${byteCount} bytes.`);
  return data;
}

function validateRingOptions(android: unknown): void {
  const { priority, ttl, collapse_key: collapseKey } = isRecord(android) ? android : {};
  if (String(priority).toUpperCase() !== 'HIGH') rejectArgument('A ring needs priority HIGH.');
  if (!/^\d+(\.\d+)?s$/.test(String(ttl)) || parseFloat(String(ttl)) > RING_DURATION_SECONDS) {
    rejectArgument(`A ring needs a ttl of at most "${RING_DURATION_SECONDS}s".`);
  }
  if (collapseKey !== undefined) rejectArgument('A ring must not have a collapse_key.');
}

/** Serves the OAuth token exchange at `/token` and the FCM HTTP v1 send method. */
export function startFakeFcm(account: FcmAccount, options: PushServerOptions): Promise<PushServer> {
  const issuedAuthorizations = new Set<string | undefined>();

  async function exchangeToken(request: PushRequest): Promise<object> {
    await verifyAssertion(request, account);
    const accessToken = randomUUID();
    issuedAuthorizations.add(`Bearer ${accessToken}`);
    return { access_token: accessToken, token_type: 'Bearer', expires_in: TOKEN_LIFETIME_SECONDS };
  }

  function sendMessage(request: PushRequest): object {
    const projectId = /^\/v1\/projects\/([^/]+)\/messages:send$/.exec(request.path)?.[1];
    if (!projectId) rejectRequest(404, 'NOT_FOUND', 'Unknown method.');
    if (!issuedAuthorizations.has(request.headers.authorization)) {
      rejectRequest(401, 'UNAUTHENTICATED', 'Invalid access token.');
    }
    if (projectId !== account.projectId) {
      rejectRequest(403, 'PERMISSION_DENIED', 'Wrong project.', 'SENDER_ID_MISMATCH');
    }
    const message = parseJsonObject(request.body)?.message;
    if (!isRecord(message)) rejectArgument('message is required.');
    const token = message.token ?? message.fid;
    if (typeof token !== 'string' || !token) rejectArgument('message.token is required.');
    // With a notification block, Android displays the message and never runs the app's code.
    if ('notification' in message) rejectArgument('message.notification must be omitted.');
    const payload = validateData(message.data);
    if (payload.type === 'call_ring') validateRingOptions(message.android);

    options.log.accepted.push({ channel: 'fcm', token, payload, receivedAt: Date.now() });
    return { name: `projects/${projectId}/messages/${randomUUID()}` };
  }

  return startPushServer({ ...options, allowHTTP1: true }, async (request) => {
    if (request.method !== 'POST') rejectRequest(404, 'NOT_FOUND', 'Unknown method.');
    return request.path === '/token' ? exchangeToken(request) : sendMessage(request);
  });
}
