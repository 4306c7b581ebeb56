import { BlockList, isIPv6 } from 'node:net';

import { readDeployFile, readExampleEnvironment } from '../deployFiles';

const getFamily = (address: string) => (isIPv6(address) ? 'ipv6' : 'ipv4');

describe('turnserver.conf', () => {
  const config = readDeployFile('turnserver.conf');

  // One list per family, because BlockList matches IPv4 addresses against IPv4-mapped rules.
  function isDenied(address: string) {
    const deniedPeers = new BlockList();
    for (const [, first = '', last = first] of config.matchAll(
      /^denied-peer-ip=([^-\n]+)(?:-(.+))?$/gm,
    )) {
      if (getFamily(first) === getFamily(address))
        deniedPeers.addRange(first, last, getFamily(first));
    }
    return deniedPeers.check(address, getFamily(address));
  }

  test.each([
    ...['0.0.0.0', '10.255.255.255', '100.64.0.1', '127.0.0.1', '169.254.0.1', '172.16.0.1'],
    ...['172.31.255.255', '192.168.1.1', '::1', 'fd12::1', 'fe80::1', '::ffff:10.0.0.1'],
  ])('denies the peer %s', (address) => {
    expect(isDenied(address)).toBe(true);
  });

  test.each(['203.0.113.10', '2001:db8::1'])('does not deny the peer %s', (address) => {
    expect(isDenied(address)).toBe(false);
  });

  test('has no option that overrides the deny list', () => {
    expect(config).not.toMatch(/^(allowed-peer-ip|allow-loopback-peers|server-relay)/m);
  });
});

test('certificate renewal reuses the pinned key', () => {
  expect(readDeployFile('certbot.ini')).toMatch(/^reuse-key = true$/m);
});

test('the example environment has no default secret', () => {
  expect(readExampleEnvironment([])).toMatchObject({ SECRET_KEY: '', TURN_SECRET: '' });
});
