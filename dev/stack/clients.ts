import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { startStaticServer } from './httpServer';
import { LOOPBACK_HOST } from './network';
import { getStateDirectory, resolveFromRoot } from './paths';
import type { ProcessSpec, Supervisor } from './processes';

// Metro caches an export's inlined variables without their values in the cache key. Every stack
// therefore builds with this address, in a cache of its own, and replaces it in the output.
const PLACEHOLDER_API_URL = 'http://api.invalid';

function createExpoSpec(project: string, apiUrl: string, args: string[]): ProcessSpec {
  return {
    name: project,
    command: process.execPath,
    args: [resolveFromRoot('node_modules/expo/bin/cli'), ...args],
    cwd: resolveFromRoot('dev', project),
    env: {
      EXPO_PUBLIC_API_URL: apiUrl,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      BROWSER: 'none',
    },
  };
}

function createViteSpec(apiUrl: string, args: string[]): ProcessSpec {
  const commonArgs = ['--config', 'dev/stack/panel.vite.config.mts', '--logLevel', 'warn'];
  const cacheDirectory = resolveFromRoot('node_modules/.vite', `panel-${new URL(apiUrl).port}`);
  return {
    name: 'panel',
    command: process.execPath,
    args: [resolveFromRoot('node_modules/vite/bin/vite.js'), ...args, ...commonArgs],
    env: { LINTEL_API_URL: apiUrl, LINTEL_VITE_CACHE_DIRECTORY: cacheDirectory },
  };
}

function createAddressArgs(port: number): string[] {
  return ['--host', LOOPBACK_HOST, '--port', String(port), '--strictPort'];
}

export function createPreviewServerSpec(apiUrl: string, port: number): ProcessSpec {
  return createExpoSpec('preview', apiUrl, ['start', '--web', '--port', String(port)]);
}

export function createPhoneServerSpec(apiUrl: string, port: number): ProcessSpec {
  return createExpoSpec('phone', apiUrl, ['start', '--dev-client', '--port', String(port)]);
}

export function createPanelServerSpec(apiUrl: string, port: number): ProcessSpec {
  return createViteSpec(apiUrl, ['dev/panel', ...createAddressArgs(port)]);
}

export interface BuiltClientOptions {
  apiUrl: string;
  port: number;
  stateDirectory: string;
}

/** Exports the browser preview and serves the static files. */
export async function startBuiltPreview(
  supervisor: Supervisor,
  { apiUrl, port, stateDirectory }: BuiltClientOptions,
): Promise<void> {
  const outputDirectory = path.join(stateDirectory, 'preview');
  const args = ['export', '--platform', 'web', '--output-dir', outputDirectory];
  const spec = createExpoSpec('preview', PLACEHOLDER_API_URL, args);
  const cacheDirectory = getStateDirectory('metro');
  await mkdir(cacheDirectory, { recursive: true });
  await supervisor.run({ ...spec, env: { ...spec.env, TMPDIR: cacheDirectory } });

  const bundleDirectory = path.join(outputDirectory, '_expo/static/js/web');
  for (const name of await readdir(bundleDirectory)) {
    const bundlePath = path.join(bundleDirectory, name);
    const bundle = await readFile(bundlePath, 'utf8');
    await writeFile(bundlePath, bundle.replaceAll(PLACEHOLDER_API_URL, apiUrl));
  }
  supervisor.add(await startStaticServer(port, outputDirectory));
}

/** Builds the panel with its generated camera, and serves it beside a proxy to the API. */
export async function startBuiltPanel(
  supervisor: Supervisor,
  { apiUrl, port, stateDirectory }: BuiltClientOptions,
): Promise<void> {
  const projectArgs = ['dev/panel', '--outDir', path.join(stateDirectory, 'panel')];
  await supervisor.run(createViteSpec(apiUrl, ['build', ...projectArgs, '--emptyOutDir']));
  const spec = createViteSpec(apiUrl, ['preview', ...projectArgs, ...createAddressArgs(port)]);
  await supervisor.start(spec).waitForPort(port);
}
