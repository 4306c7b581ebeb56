import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import http2, { type OutgoingHttpHeaders } from 'node:http2';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';

import { SignJWT } from 'jose';

import { createLoopbackCertificate, type Certificate } from '../../stack/certificates';
import { startFakeApns } from '../fakeApns';
import { JWT_BEARER_GRANT, MESSAGING_SCOPE, startFakeFcm } from '../fakeFcm';
import type { PushServer } from '../pushServer';

const apnsKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const fcmKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });
let keyDirectory: string;
let certificate: Certificate;
let apns: PushServer;
let fcm: PushServer;

beforeAll(async () => {
  keyDirectory = await mkdtemp(path.join(tmpdir(), 'lintel-push-'));
  certificate = await createLoopbackCertificate(keyDirectory);
  const options = { certificate, log: { accepted: [], rejected: [] } };
  apns = await startFakeApns(
    { teamId: 'TEAM', keyId: 'KEY', bundleId: 'app', publicKey: apnsKeys.publicKey },
    options,
  );
  fcm = await startFakeFcm(
    { projectId: 'project', clientEmail: 'sender@example.com', publicKey: fcmKeys.publicKey },
    options,
  );
});

afterAll(() => Promise.all([apns.stop(), fcm.stop(), rm(keyDirectory, { recursive: true })]));

async function sendPost(server: PushServer, headers: OutgoingHttpHeaders, body: string) {
  const session = http2.connect(server.url, { ca: certificate.cert });
  const stream = session.request({ ':method': 'POST', ...headers }).end(body);
  const [responseHeaders] = await once(stream, 'response');
  const responseBody = await text(stream);
  session.close();
  return { status: responseHeaders[':status'], body: responseBody && JSON.parse(responseBody) };
}

describe('APNs', () => {
  async function sendVoipPush({ headers = {}, payload = {}, ageSeconds = 0 } = {}) {
    const providerToken = await new SignJWT({ iss: 'TEAM' })
      .setProtectedHeader({ alg: 'ES256', kid: 'KEY' })
      .setIssuedAt(Math.floor(Date.now() / 1000) - ageSeconds)
      .sign(apnsKeys.privateKey);
    const validHeaders = {
      ':path': `/3/device/${'ab'.repeat(32)}`,
      authorization: `bearer ${providerToken}`,
      'apns-push-type': 'voip',
      'apns-topic': 'app.voip',
      'apns-priority': '10',
      'apns-expiration': '0',
    };
    const body = JSON.stringify({ type: 'call_ring', ...payload });
    return sendPost(apns, { ...validHeaders, ...headers }, body);
  }

  test('accepts a conforming VoIP push', async () => {
    expect((await sendVoipPush()).status).toBe(200);
  });

  test.each([
    ['ExpiredProviderToken', { ageSeconds: 3_700 }],
    ['InvalidProviderToken', { headers: { authorization: 'bearer a.b.c' } }],
    ['BadDeviceToken', { headers: { ':path': '/3/device/not-hex' } }],
    ['TopicDisallowed', { headers: { 'apns-topic': 'app' } }],
    ['BadPriority', { headers: { 'apns-priority': '5' } }],
    ['BadExpirationDate', { headers: { 'apns-expiration': '45' } }],
    ['BadCollapseId', { headers: { 'apns-collapse-id': 'call' } }],
    ['PayloadTooLarge', { payload: { entranceName: 'x'.repeat(5_120) } }],
    ['InvalidPushType', { payload: { type: 'call_cancel' } }],
  ])('rejects with %s', async (reason, overrides) => {
    expect((await sendVoipPush(overrides)).body).toEqual({ reason });
  });
});

describe('FCM', () => {
  async function exchangeToken(scope: string) {
    const assertion = await new SignJWT({ iss: 'sender@example.com', scope })
      .setProtectedHeader({ alg: 'RS256' })
      .setAudience(`${fcm.url}/token`)
      .setIssuedAt()
      .setExpirationTime('30m')
      .sign(fcmKeys.privateKey);
    const headers = { ':path': '/token', 'content-type': 'application/x-www-form-urlencoded' };
    const form = new URLSearchParams({ grant_type: JWT_BEARER_GRANT, assertion });
    return sendPost(fcm, headers, form.toString());
  }

  async function sendRing(overrides = {}, accessToken?: string) {
    accessToken ??= (await exchangeToken(MESSAGING_SCOPE)).body.access_token;
    const message = {
      token: 'device',
      data: { type: 'call_ring' },
      android: { priority: 'HIGH', ttl: '45s' },
      ...overrides,
    };
    return sendPost(
      fcm,
      { ':path': '/v1/projects/project/messages:send', authorization: `Bearer ${accessToken}` },
      JSON.stringify({ message }),
    );
  }

  test('accepts a conforming ring', async () => {
    expect((await sendRing()).status).toBe(200);
  });

  test('rejects an assertion with another scope', async () => {
    expect((await exchangeToken('email')).body.error).toBe('invalid_grant');
  });

  test('rejects an access token that it did not issue', async () => {
    expect((await sendRing({}, 'unknown')).status).toBe(401);
  });

  test.each([
    ['a notification block', { notification: { title: 'Call' } }],
    ['a value that is not a string', { data: { hasCamera: true } }],
    ['a reserved key', { data: { from: 'panel' } }],
    ['normal priority', { android: { ttl: '45s' } }],
    ['the default ttl', { android: { priority: 'HIGH' } }],
  ])('rejects a ring with %s', async (_description, overrides) => {
    expect((await sendRing(overrides)).body.error.status).toBe('INVALID_ARGUMENT');
  });
});
