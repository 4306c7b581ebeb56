import { getLoopbackUrl } from '../../dev/stack/network';
import { expect, test } from './fixtures';
import { readServerLogs } from './serverLogs';

test('the deployment check reports no warning', async ({ stack }) => {
  const check = stack.backend.runCommand('check', ['--deploy', '--fail-level', 'WARNING']);

  await expect(check).resolves.toBeUndefined();
});

test('the readiness endpoint answers through the proxy', async ({ request }) => {
  await expect(await request.get('/readyz')).toBeOK();
});

test('plain HTTP redirects to HTTPS', async ({ stack, request }) => {
  const response = await request.get(`${getLoopbackUrl(stack.httpPort)}/panel/`, {
    maxRedirects: 0,
  });

  expect(response.headers().location).toBe(`${stack.publicUrl}/panel/`);
});

test('pages carry HSTS and a content security policy', async ({ request }) => {
  const headers = (await request.get('/panel/')).headers();

  expect(headers['strict-transport-security']).toContain('max-age=');
  expect(headers['content-security-policy']).toContain("default-src 'self'");
});

test('an oversized body gets the API error shape', async ({ request }) => {
  const response = await request.post('/api/v1/auth/code', { data: Buffer.alloc(1_100_000) });

  expect(response.status()).toBe(413);
  expect(await response.json()).toMatchObject({ error: { code: 'payload_too_large' } });
});

test('a client cannot choose the address that the API sees', async ({ stack, request }) => {
  const response = await request.get('/healthz', { headers: { 'X-Forwarded-For': '203.0.113.7' } });

  const requestId = String(response.headers()['x-request-id']);
  const listClients = async (): Promise<string[]> =>
    (await readServerLogs(stack))
      .split('\n')
      .filter((line) => line.includes(requestId))
      .map((line) => (JSON.parse(line) as { client: string }).client);
  await expect
    .poll(listClients, 'the entries of nginx and the API')
    .toEqual(['127.0.0.1', '127.0.0.1']);
});

test('the fixture routes of the end-to-end tests do not exist', async ({ request }) => {
  expect((await request.get('/fixtures/sessions')).status()).toBe(404);
});
