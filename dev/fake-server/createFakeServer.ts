import type { Fetch, Schemas } from '@lintel/api-client';

import { createEventStreamResponse } from './eventStream';
import { accountRoutes } from './routes/account';
import { entranceRoutes } from './routes/entrances';
import { householdRoutes } from './routes/household';
import { passRoutes } from './routes/passes';
import { HttpError } from './routeTypes';
import { createState, type FakeState, type Scenario } from './scenarios';

const API_PREFIX = '/api/v1';
const ROUTES = Object.entries({
  ...accountRoutes,
  ...entranceRoutes,
  ...householdRoutes,
  ...passRoutes,
});

/** `fail` answers 503, `hang` never answers, and `drop` rejects as a lost connection does. */
export const FAULT_KINDS = ['fail', 'hang', 'drop'] as const;

export interface Fault {
  kind: (typeof FAULT_KINDS)[number];
  /** A prefix of the path after /api/v1, optionally after a method: "/history", "POST /passes". */
  target: string;
}

export interface FakeServerOptions {
  scenario?: Scenario;
  delayMs?: number;
  faults?: Fault[];
}

/** `state`, `delayMs` and `faults` are read on each request, so they can change at any time. */
export interface FakeServer {
  state: FakeState;
  delayMs: number;
  faults: Fault[];
  fetch: Fetch;
}

function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = Number.isFinite(delayMs) ? setTimeout(resolve, delayMs) : undefined;
    signal.addEventListener('abort', () => {
      clearTimeout(timer);
      reject(new Error('The request was aborted.'));
    });
  });
}

function parseQuery(searchParams: URLSearchParams): Record<string, string | boolean> {
  return Object.fromEntries(
    [...searchParams].map(([name, value]) => [
      name,
      value === 'true' || value === 'false' ? value === 'true' : value,
    ]),
  );
}

async function callRoute(state: FakeState, request: Request): Promise<unknown> {
  const { pathname, searchParams } = new URL(request.url);
  const text = await request.text();
  for (const [key, handler] of ROUTES) {
    const pattern = new RegExp(`^${key.replace('{id}', '([^/]+)')}$`);
    const match = pattern.exec(`${request.method.toLowerCase()} ${pathname}`);
    if (!match) continue;
    // The request is trusted to match the route's types: the app's client is generated from them.
    return (handler as (input: object) => unknown)({
      state,
      params: { id: decodeURIComponent(match[1] ?? '') },
      query: parseQuery(searchParams),
      body: text ? JSON.parse(text) : undefined,
    });
  }
  throw new HttpError(404, 'not_found');
}

function createErrorResponse({ status, code, message, details }: HttpError): Response {
  const body: Schemas['Error'] = { error: { code, message, details } };
  return new Response(JSON.stringify(body), { status });
}

/** An in-memory server for the phone's API, without calls. It enforces no authorization. */
export function createFakeServer({
  scenario = 'holder',
  delayMs = 0,
  faults = [],
}: FakeServerOptions = {}): FakeServer {
  const server: FakeServer = {
    state: createState(scenario),
    delayMs,
    faults,
    async fetch(request, { signal }) {
      const path = new URL(request.url).pathname.replace(API_PREFIX, '');
      const fault = server.faults.find(({ target }) =>
        [path, `${request.method} ${path}`].some((text) => text.startsWith(target)),
      )?.kind;

      const responseDelayMs = fault === 'hang' ? Infinity : server.delayMs;
      if (responseDelayMs > 0) await waitForDelay(responseDelayMs, signal);
      if (fault === 'drop') throw new TypeError('Network request failed');
      if (fault === 'fail') return createErrorResponse(new HttpError(503, 'service_unavailable'));
      if (path === '/events') return createEventStreamResponse(signal);

      try {
        const body = await callRoute(server.state, request);
        return body === undefined
          ? new Response(null, { status: 204 })
          : new Response(JSON.stringify(body));
      } catch (error) {
        if (error instanceof HttpError) return createErrorResponse(error);
        throw error;
      }
    },
  };
  return server;
}
