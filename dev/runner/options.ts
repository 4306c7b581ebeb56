import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import { readPortSetting } from '../stack/network';
import { SetupError } from '../stack/setupError';

export const PORT_VARIABLE = 'LINTEL_PORT';
const CLIENTS = ['preview', 'panel', 'phone'] as const;
const USAGE = `Usage: npm run dev -- [--only ${CLIENTS.join(',')} | --only server] [--reset] [--no-reload]`;

export type Client = (typeof CLIENTS)[number];

export interface DevOptions {
  clients: Client[];
  shouldReset: boolean;
  shouldReload: boolean;
  /** This machine's address for phones, or null if no phone needs to connect. */
  lanHost: string | null;
  ports: Record<'api' | 'page' | 'smtp' | Client, number>;
}

function parseFlags(args: string[]): { only?: string; reset?: boolean; 'no-reload'?: boolean } {
  try {
    const flag = { type: 'boolean' } as const;
    const options = { only: { type: 'string' }, reset: flag, 'no-reload': flag } as const;
    return parseArgs({ args, options }).values;
  } catch {
    throw new SetupError(USAGE);
  }
}

function findLanHost(): string | null {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal);
  return process.env.LINTEL_LAN_HOST ?? lanAddress?.address ?? null;
}

export function parseDevOptions(args: string[]): DevOptions {
  const flags = parseFlags(args);
  const names: readonly string[] = flags.only?.split(',') ?? CLIENTS;
  if (names.some((name) => ![...CLIENTS, 'server'].includes(name))) throw new SetupError(USAGE);
  const clients = CLIENTS.filter((client) => names.includes(client));
  const basePort = readPortSetting(PORT_VARIABLE, 8000);
  return {
    clients,
    shouldReset: flags.reset ?? false,
    shouldReload: !flags['no-reload'],
    lanHost: clients.includes('phone') ? findLanHost() : null,
    ports: {
      api: basePort,
      page: basePort + 1,
      preview: basePort + 2,
      panel: basePort + 3,
      smtp: basePort + 25,
      phone: basePort + 81,
    },
  };
}
