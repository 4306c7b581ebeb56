import type { AppServices } from '../../frontend/services/appServices';
import type { KeyValueStorage } from '../../frontend/services/storage/keyValueStorage';
import { SESSION } from '../../frontend/testing/fixtures';
import { createFakeServer, FAULT_KINDS, type FakeServerOptions } from './createFakeServer';
import { SCENARIO_NAMES } from './scenarios';

/** Reads `?fake=<scenario>&delay=<ms>`, and any number of `fail`, `hang` and `drop` targets. */
export function parseFakeServerOptions(search: string): FakeServerOptions | null {
  const params = new URLSearchParams(search);
  if (!params.has('fake')) return null;

  const scenario = SCENARIO_NAMES.find((name) => name === (params.get('fake') || 'holder'));
  if (!scenario) throw new Error(`fake must be one of: ${SCENARIO_NAMES.join(', ')}.`);
  const delayMs = Number(params.get('delay'));
  if (!(delayMs >= 0)) throw new Error('delay must be a number of milliseconds, 0 or more.');
  const faults = FAULT_KINDS.flatMap((kind) =>
    params.getAll(kind).map((target) => ({ kind, target })),
  );
  return { scenario, delayMs, faults };
}

function createConstantStorage(value: string | null): KeyValueStorage {
  return {
    getItem: async () => value,
    setItem: async () => undefined,
    removeItem: async () => undefined,
  };
}

/**
 * The services that put the preview on the fake server, or none when the URL does not ask for it.
 * The app starts signed in with an empty cache, and the browser's real session is unchanged.
 * `globalThis.lintelFakeServer` changes the state, delay and faults while the app runs.
 */
export function selectFakeServer(search: string): Partial<AppServices> {
  const options = parseFakeServerOptions(search);
  if (!options) return {};
  const server = createFakeServer(options);
  Object.assign(globalThis, { lintelFakeServer: server });
  return {
    fetch: server.fetch,
    tokenStore: createConstantStorage(JSON.stringify(SESSION)),
    cacheStorage: createConstantStorage(null),
  };
}
