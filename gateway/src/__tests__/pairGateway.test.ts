import { mkdtemp, readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { pairGateway } from '../cli/pairGateway';

const entrances = [{ id: 'entrance-1', name: 'Lobby door' }];
let directory: string;

async function handleRequest(request: Request) {
  if (request.headers.get('Authorization') === 'Bearer new-token') {
    return Response.json({ entrances });
  }
  return (await request.json()).code === 'VALID123'
    ? Response.json({ token: 'new-token' })
    : Response.json({ error: { code: 'invalid_pairing_code' } }, { status: 400 });
}

const createSite = (tokenFile = 'token') => ({
  baseUrl: 'https://api.test',
  fetch: jest.fn(handleRequest),
  tokenPath: join(directory, tokenFile),
  relays: [],
});

beforeEach(async () => {
  directory = await mkdtemp(join(tmpdir(), 'lintel-gateway-'));
  await writeFile(join(directory, 'token'), 'old-token', { mode: 0o644 });
});
afterEach(() => rm(directory, { recursive: true }));

test('returns the assigned entrances', async () => {
  await expect(pairGateway(createSite(), 'VALID123')).resolves.toEqual(entrances);
});

test('replaces the token file with one of mode 600', async () => {
  const site = createSite();

  await pairGateway(site, 'VALID123');

  expect(await readFile(site.tokenPath, 'utf8')).toBe('new-token\n');
  expect((await stat(site.tokenPath)).mode & 0o777).toBe(0o600);
});

test('leaves the directory unchanged when the code is refused', async () => {
  const site = createSite();

  await expect(pairGateway(site, 'WRONG')).rejects.toMatchObject({ code: 'invalid_pairing_code' });

  expect(await readdir(directory)).toEqual(['token']);
  expect(await readFile(site.tokenPath, 'utf8')).toBe('old-token');
});

test('does not send the code when the token cannot be stored', async () => {
  const site = createSite('missing-directory/token');

  await expect(pairGateway(site, 'VALID123')).rejects.toThrow('ENOENT');

  expect(site.fetch).not.toHaveBeenCalled();
});
