import { spawnSync } from 'node:child_process';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const API_HOST = 'lintel.example.com';

interface CommandResult {
  isSuccess: boolean;
  stdout: string;
  stderr: string;
}

/** Runs a binary of node_modules/.bin with release build settings that `settings` overrides. */
export function runExpoCommand(
  [binary = '', ...commandArguments]: string[],
  projectDirectory: string,
  settings: Record<string, string> = {},
): CommandResult {
  const { status, stdout, stderr, error } = spawnSync(
    path.join(ROOT_DIRECTORY, 'node_modules/.bin', binary),
    commandArguments,
    {
      cwd: projectDirectory,
      encoding: 'utf8',
      maxBuffer: 64 * 1024 * 1024,
      env: {
        ...process.env,
        CI: 'true',
        EXPO_NO_DOTENV: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_OFFLINE: '1',
        LINTEL_API_URL: `https://${API_HOST}`,
        ...settings,
      },
    },
  );
  if (error) throw error;
  return { isSuccess: status === 0, stdout, stderr };
}
