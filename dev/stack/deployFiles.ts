import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { resolveFromRoot } from './paths';
import type { ProcessSpec } from './processes';

/** Pairs of an address or path in deploy/ and its local replacement, applied in order. */
export type Substitutions = [searchValue: string | RegExp, replacement: string][];

function applySubstitutions(text: string, substitutions: Substitutions): string {
  return substitutions.reduce((result, pair) => result.replaceAll(...pair), text);
}

export function readDeployFile(name: string, substitutions: Substitutions = []): string {
  return applySubstitutions(readFileSync(resolveFromRoot('deploy', name), 'utf8'), substitutions);
}

export function readExampleEnvironment(substitutions: Substitutions): Record<string, string> {
  return parseEnv(readDeployFile('lintel.env.example', substitutions)) as Record<string, string>;
}

/** Returns the command that systemd would run for a unit of deploy/systemd. */
export function readUnitSpec(name: string, substitutions: Substitutions): ProcessSpec {
  const unit = readDeployFile(`systemd/${name}.service`).replaceAll('\\\n', ' ');
  const readDirective = (key: string): string | undefined =>
    new RegExp(`^${key}=(.*)$`, 'm').exec(unit)?.[1];
  // Substituted per word, so that a local path may contain spaces.
  const localizeWord = (word: string): string => applySubstitutions(word, substitutions);
  const [command, ...args] = (readDirective('ExecStart') ?? '').split(/\s+/).map(localizeWord);
  if (!command) throw new Error(`${name}.service has no ExecStart.`);
  const cwd = readDirective('WorkingDirectory');
  return { name, command, args, cwd: cwd && localizeWord(cwd) };
}
