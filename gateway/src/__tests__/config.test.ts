import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { parseConfig } from '../config';

const pins = [`${'A'.repeat(43)}=`, `${'B'.repeat(43)}=`];
const server = { url: 'https://lintel.test', publicKeyPins: pins };
const relay = { entranceIds: [crypto.randomUUID()], driver: 'shelly', url: 'http://relay.test' };
const httpRelay = { ...relay, driver: 'http', pulse: { path: '/open?door=1' } };

test('accepts the example config', () => {
  const source = readFileSync(join(__dirname, '../../gateway.example.yaml'), 'utf8');

  expect(parseConfig(source).relays).toHaveLength(4);
});

test.each([
  ['an http server', { server: { ...server, url: 'http://lintel.test' } }, 'server.url'],
  ['no backup pin', { server: { ...server, publicKeyPins: [pins[0], pins[0]] } }, 'backup pin'],
  ['an unknown driver', { relays: [{ ...relay, driver: 'acme' }] }, 'relays[0].driver'],
  ['a misspelled key', { relays: [{ ...relay, pasword: 'x' }] }, '"pasword"'],
  ['a URL without a scheme', { relays: [{ ...relay, url: 'relay.test' }] }, 'relays[0].url'],
  ['credentials in a URL', { relays: [{ ...relay, url: 'http://a:b@c.test' }] }, 'credentials'],
  ['a numeric password', { relays: [{ ...relay, password: 1234 }] }, 'in quotes'],
  ['a repeated entrance', { relays: [relay, { ...relay, output: 1 }] }, 'more than once'],
  [
    'a repeated output',
    { relays: [relay, { ...relay, entranceIds: [crypto.randomUUID()] }] },
    'same output',
  ],
  ['a statusPath that pulses', { relays: [{ ...httpRelay, statusPath: '/open' }] }, 'statusPath'],
  ['a path with a host', { relays: [{ ...httpRelay, statusPath: '//a.test' }] }, 'statusPath'],
])('rejects %s', (_description, overrides, expectedText) => {
  expect(() => parseConfig(JSON.stringify({ server, ...overrides }))).toThrow(expectedText);
});

test('names the line of a syntax error without quoting it', () => {
  expect(() => parseConfig('relays:\n  - password: @secret\n')).toThrow(
    /^Invalid YAML at line 2 \(\w+\)$/,
  );
});
