import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

export function resolveFromRoot(...segments: string[]): string {
  return path.join(ROOT_DIRECTORY, ...segments);
}

/** Returns a git-ignored directory for generated keys, uploads, builds and logs. */
export function getStateDirectory(stackName: string): string {
  return resolveFromRoot('dev/.state', stackName);
}
