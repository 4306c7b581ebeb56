import { execFileSync } from 'node:child_process';
import { createHash, createPublicKey } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { createServer, type Server } from 'node:https';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Fetch } from '@lintel/api-client';

import { describeError } from '../logger';
import { createPinnedFetch } from '../pinnedFetch';

const otherPin = `${'A'.repeat(43)}=`;
const requestedPaths: unknown[] = [];
let server: Server;
let certificate: string;
let serverPin: string;

function getResponseText(fetch: Fetch, origin = 'https://127.0.0.1', path = '/') {
  const url = `${origin}:${(server.address() as AddressInfo).port}${path}`;
  return fetch(new Request(url), { signal: new AbortController().signal }).then(
    (response) => response.text(),
    describeError,
  );
}

beforeAll(async () => {
  const directory = mkdtempSync(join(tmpdir(), 'lintel-pinning-'));
  const command =
    'req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -keyout key.pem -out cert.pem ' +
    '-subj /CN=lintel-test -addext subjectAltName=IP:127.0.0.1';
  execFileSync('openssl', command.split(' '), { cwd: directory, stdio: 'pipe' });
  const key = readFileSync(join(directory, 'key.pem'), 'utf8');
  certificate = readFileSync(join(directory, 'cert.pem'), 'utf8');
  rmSync(directory, { recursive: true });
  const publicKey = createPublicKey(key).export({ type: 'spki', format: 'der' });
  serverPin = createHash('sha256').update(publicKey).digest('base64');

  server = createServer({ key, cert: certificate }, (request, response) => {
    requestedPaths.push(request.url);
    const status = request.url === '/redirect' ? 302 : 200;
    response.writeHead(status, { Location: '/', Connection: 'close' }).end('ok');
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
});
beforeEach(() => requestedPaths.splice(0));
afterAll(() => once(server.close(), 'close'));

test('accepts a key that matches the backup pin', async () => {
  expect(await getResponseText(createPinnedFetch([otherPin, serverPin], certificate))).toBe('ok');
});

test('sends no request to a trusted certificate with an unpinned key', async () => {
  const result = await getResponseText(createPinnedFetch([otherPin], certificate));

  expect(result).toContain('is not in server.publicKeyPins');
  expect(requestedPaths).toEqual([]);
});

test('rejects a pinned key in an untrusted certificate', async () => {
  expect(await getResponseText(createPinnedFetch([serverPin]))).toContain('self-signed');
});

test('rejects plain http', async () => {
  const result = await getResponseText(createPinnedFetch([serverPin]), 'http://127.0.0.1');

  expect(result).toBe('Server URL must use https');
});

test('does not follow a redirect', async () => {
  await getResponseText(createPinnedFetch([serverPin], certificate), undefined, '/redirect');

  expect(requestedPaths).toEqual(['/redirect']);
});
