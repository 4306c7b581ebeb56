import type { KeyObject } from 'node:crypto';

import { errors, jwtVerify } from 'jose';

import {
  isRecord,
  parseJsonObject,
  PushRejection,
  startPushServer,
  type PushRequest,
  type PushServer,
  type PushServerOptions,
} from './pushServer';

const PAYLOAD_LIMIT_BYTES = { voip: 5_120, alert: 4_096 };
const COLLAPSE_ID_LIMIT_BYTES = 64;

export interface ApnsAccount {
  teamId: string;
  keyId: string;
  bundleId: string;
  publicKey: KeyObject;
}

function rejectRequest(status: number, reason: string): never {
  throw new PushRejection(status, { reason });
}

async function verifyProviderToken(request: PushRequest, account: ApnsAccount): Promise<void> {
  const token = /^bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) rejectRequest(403, 'MissingProviderToken');
  const { protectedHeader } = await jwtVerify(token, account.publicKey, {
    algorithms: ['ES256'],
    issuer: account.teamId,
    maxTokenAge: '1h',
  }).catch((error: unknown) =>
    rejectRequest(
      403,
      error instanceof errors.JWTExpired ? 'ExpiredProviderToken' : 'InvalidProviderToken',
    ),
  );
  if (protectedHeader.kid !== account.keyId) rejectRequest(403, 'InvalidProviderToken');
}

function validateHeaders({ headers }: PushRequest, bundleId: string): 'voip' | 'alert' {
  const pushType = headers['apns-push-type'];
  if (pushType !== 'voip' && pushType !== 'alert') rejectRequest(400, 'InvalidPushType');
  const isVoip = pushType === 'voip';

  if (!headers['apns-topic']) rejectRequest(400, 'MissingTopic');
  if (headers['apns-topic'] !== (isVoip ? `${bundleId}.voip` : bundleId)) {
    rejectRequest(400, 'TopicDisallowed');
  }
  if (!(isVoip ? ['10'] : ['10', '5']).includes(String(headers['apns-priority']))) {
    rejectRequest(400, 'BadPriority');
  }
  // Ten digits are epoch seconds; this catches a duration or epoch milliseconds.
  if (!/^(0|\d{10})$/.test(String(headers['apns-expiration'])))
    rejectRequest(400, 'BadExpirationDate');

  const collapseId = headers['apns-collapse-id'];
  if (collapseId && (isVoip || Buffer.byteLength(String(collapseId)) > COLLAPSE_ID_LIMIT_BYTES)) {
    rejectRequest(400, 'BadCollapseId');
  }
  return pushType;
}

/** An HTTP/2-only APNs provider API that also enforces the headers which Apple only advises. */
export function startFakeApns(
  account: ApnsAccount,
  options: PushServerOptions,
): Promise<PushServer> {
  return startPushServer({ ...options, allowHTTP1: false }, async (request) => {
    if (request.method !== 'POST') rejectRequest(405, 'MethodNotAllowed');
    const token = /^\/3\/device\/([^/]+)$/.exec(request.path)?.[1] ?? rejectRequest(404, 'BadPath');
    await verifyProviderToken(request, account);
    if (!/^([0-9a-f]{2}){32,}$/i.test(token)) rejectRequest(400, 'BadDeviceToken');

    const pushType = validateHeaders(request, account.bundleId);
    if (request.body.length > PAYLOAD_LIMIT_BYTES[pushType]) rejectRequest(413, 'PayloadTooLarge');
    const payload = parseJsonObject(request.body) ?? rejectRequest(400, 'PayloadEmpty');
    if (pushType === 'alert' && !(isRecord(payload.aps) && payload.aps.alert)) {
      rejectRequest(400, 'PayloadEmpty');
    }
    // iOS terminates an app that receives a VoIP push and reports no new call.
    if (pushType === 'voip' && payload.type !== 'call_ring') rejectRequest(400, 'InvalidPushType');

    const channel = `apns-${pushType}` as const;
    options.log.accepted.push({ channel, token, payload, receivedAt: Date.now() });
    return undefined;
  });
}
