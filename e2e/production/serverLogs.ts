import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import type { ProductionStack } from '../../dev/stack/productionStack';

/** Returns the logs of every process, nginx included, as one text. */
export async function readServerLogs({ logDirectory }: ProductionStack): Promise<string> {
  const names = await readdir(logDirectory);
  const logs = names.map((name) => readFile(path.join(logDirectory, name), 'utf8'));
  return (await Promise.all(logs)).join('\n');
}
