import { readFile } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';

import type { Fetch } from '@lintel/api-client';

import { ConfigError, parseConfig, type RelayConfig } from '../config';
import { createPinnedFetch } from '../pinnedFetch';

/** The config file with its paths resolved and its server connection built. */
export interface Site {
  baseUrl: string;
  fetch: Fetch;
  tokenPath: string;
  relays: RelayConfig[];
}

export async function readRequiredFile(path: string, remedy: string): Promise<string> {
  return readFile(path, 'utf8').catch(({ code }: NodeJS.ErrnoException) => {
    throw new ConfigError(`Cannot read ${path} (${code}). ${remedy}`);
  });
}

export async function loadSite(configPath: string): Promise<Site> {
  const source = await readRequiredFile(configPath, 'Pass the config file with --config.');
  const { server, tokenFile, relays } = parseConfig(source);
  const resolvePath = (path: string): string => resolve(dirname(configPath), path);
  const caCertificate =
    server.caFile && (await readRequiredFile(resolvePath(server.caFile), 'Check server.caFile.'));
  return {
    baseUrl: server.url,
    fetch: createPinnedFetch(server.publicKeyPins, caCertificate),
    tokenPath: resolvePath(tokenFile),
    relays,
  };
}
