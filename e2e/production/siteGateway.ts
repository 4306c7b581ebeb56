import { randomBytes } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { startFakeShelly, type FakeRelay } from '../../dev/relays';
import { readUnitSpec } from '../../dev/stack/deployFiles';
import { resolveFromRoot } from '../../dev/stack/paths';
import type { ProductionStack } from '../../dev/stack/productionStack';

/** Builds the gateway, pairs it and runs its systemd command against a fake Shelly. */
export async function startSiteGateway(
  { supervisor, publicUrl, certificate, stateDirectory }: ProductionStack,
  { pairingCode, entranceId }: { pairingCode: string; entranceId: string },
): Promise<FakeRelay> {
  const password = randomBytes(12).toString('hex');
  const shelly = await startFakeShelly({ password });
  supervisor.add({ stop: shelly.close });

  const configPath = path.join(stateDirectory, 'gateway.yaml');
  const backupPin = randomBytes(32).toString('base64');
  const config = {
    server: {
      url: publicUrl,
      caFile: certificate.certificatePath,
      publicKeyPins: [certificate.publicKeyPin, backupPin],
    },
    relays: [
      { entranceIds: [entranceId], driver: 'shelly', url: shelly.url, password, holdSeconds: 1 },
    ],
  };
  // JSON is valid YAML.
  await writeFile(configPath, JSON.stringify(config));

  const runSpec = readUnitSpec('lintel-gateway', [
    ['/usr/bin/node', process.execPath],
    ['/opt/lintel-gateway', resolveFromRoot('gateway/dist')],
    ['/etc/lintel-gateway/gateway.yaml', configPath],
  ]);
  const pairArgs = runSpec.args.flatMap((arg) => (arg === 'run' ? ['pair', pairingCode] : arg));
  await supervisor.run({
    name: 'build-gateway',
    command: 'npm',
    args: ['run', 'build', '-w', 'gateway'],
  });
  await supervisor.run({ ...runSpec, args: pairArgs });
  supervisor.start(runSpec);
  return shelly;
}
