import { parseArgs } from 'node:util';

import { pino } from 'pino';

import { ConfigError } from '../config';
import { describeError } from '../logger';
import { createRelay } from '../relays/createRelay';
import { startGateway } from '../startGateway';
import { pairGateway } from './pairGateway';
import { loadSite, readRequiredFile, type Site } from './site';

const USAGE = `Usage: lintel-gateway <command> [--config gateway.yaml]

  pair <code>  Store a token and list the assigned entrances
  check        Validate the config and query each relay without triggering it
  run          Execute unlock commands until SIGINT or SIGTERM`;

/** EX_CONFIG from sysexits.h: a restart cannot help. */
const CONFIG_EXIT_CODE = 78;

async function runPairCommand(site: Site, code: string): Promise<void> {
  const entrances = await pairGateway(site, code);
  console.log(`Paired. The token is in ${site.tokenPath}.`);
  console.log(`Entrances assigned to this gateway: ${entrances.length}`);
  for (const { id, name } of entrances) console.log(`  ${id}  ${name}`);
}

async function runCheckCommand(site: Site): Promise<void> {
  console.log(`The config is valid. Relays: ${site.relays.length}`);
  for (const [index, config] of site.relays.entries()) {
    const label = `relays[${index}] (${config.driver} at ${config.url})`;
    try {
      await createRelay(config).driver.checkReachability();
      console.log(`${label} is reachable`);
    } catch (error) {
      console.error(`${label} is unreachable: ${describeError(error)}`);
      process.exitCode = 1;
    }
  }
}

async function runGateway(site: Site): Promise<void> {
  if (site.relays.length === 0) throw new ConfigError('Add at least one entry to "relays".');
  const token = await readRequiredFile(site.tokenPath, 'Run "pair <code>" first.');
  const relayEntries = site.relays.flatMap((config) => {
    const relay = createRelay(config);
    return config.entranceIds.map((entranceId) => [entranceId, relay] as const);
  });
  const gateway = startGateway({
    baseUrl: site.baseUrl,
    fetch: site.fetch,
    token: token.trim(),
    relays: new Map(relayEntries),
    logger: pino({
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (level) => ({ level }) },
    }),
    onUnauthorized: () => {
      process.exitCode = CONFIG_EXIT_CODE;
    },
  });
  process.once('SIGINT', gateway.stop).once('SIGTERM', gateway.stop);
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { config: { type: 'string', default: 'gateway.yaml' }, help: { type: 'boolean' } },
  });
  const [command, ...codeParts] = positionals;
  if (values.help) return console.log(USAGE);
  if (command === 'pair' && codeParts.length > 0) {
    return runPairCommand(await loadSite(values.config), codeParts.join(''));
  }
  if (command === 'check') return runCheckCommand(await loadSite(values.config));
  if (command === 'run') return runGateway(await loadSite(values.config));
  throw new ConfigError(USAGE);
}

main().catch((error: unknown) => {
  console.error(describeError(error));
  process.exitCode = error instanceof ConfigError ? CONFIG_EXIT_CODE : 1;
});
