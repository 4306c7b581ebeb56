import type { Fetch, StreamEvent } from '@lintel/api-client';

import { buildEntrances, buildErrorResponse, buildMembership, buildUser } from './fixtures';

export interface RecordedRequest {
  method: string;
  path: string;
  query: Record<string, string>;
  headers: Headers;
  body: unknown;
}

type RouteHandler = (request: RecordedRequest) => unknown;

/** Keyed as "GET /api/v1/passes". A value is a body, null for 204, a Response or a handler. */
export type Routes = Record<string, RouteHandler | object | null>;

const DEFAULT_ROUTES: Routes = {
  'GET /api/v1/me': buildUser(),
  'GET /api/v1/memberships': [buildMembership()],
  'GET /api/v1/entrances': buildEntrances(),
};

export function createPendingResponse(): Promise<never> {
  return new Promise(() => undefined);
}

async function recordRequest(request: Request): Promise<RecordedRequest> {
  const { pathname, searchParams } = new URL(request.url);
  const text = await request.clone().text();
  return {
    method: request.method,
    path: pathname,
    query: Object.fromEntries(searchParams),
    headers: request.headers,
    body: text ? JSON.parse(text) : undefined,
  };
}

async function respondFromRoutes(routes: Routes, request: RecordedRequest): Promise<Response> {
  const key = `${request.method} ${request.path}`;
  const route = key in routes ? routes[key] : DEFAULT_ROUTES[key];
  if (route === undefined) return buildErrorResponse(404, 'not_found');
  const result: unknown = typeof route === 'function' ? await route(request) : route;
  if (result instanceof Response) return result.clone();
  return result == null
    ? new Response(null, { status: 204 })
    : new Response(JSON.stringify(result));
}

/** Answers from `routes`, or passes requests to `fetch`. It always serves the event stream. */
export function createStubServer(routes: Routes, fetch?: Fetch) {
  let streamController: ReadableStreamDefaultController<Uint8Array> | undefined;
  const abortFunctions: (() => void)[] = [];

  const server = {
    requests: [] as RecordedRequest[],
    isReachable: true,

    async fetch(request: Request, init: { signal: AbortSignal }): Promise<Response> {
      if (!server.isReachable) throw new TypeError('Network request failed');
      if (request.url.endsWith('/api/v1/events')) {
        const body = new ReadableStream({
          start: (controller) => void (streamController = controller),
        });
        return { ok: true, status: 200, body } as Response;
      }
      const recordedRequest = await recordRequest(request);
      server.requests.push(recordedRequest);
      return new Promise((resolve, reject) => {
        const abortRequest = () => reject(new Error('Request aborted'));
        init.signal.addEventListener('abort', abortRequest);
        abortFunctions.push(abortRequest);
        (fetch?.(request, init) ?? respondFromRoutes(routes, recordedRequest)).then(
          resolve,
          reject,
        );
      });
    },

    abortPendingRequests(): void {
      abortFunctions.forEach((abortRequest) => abortRequest());
    },

    sendEvent(event: StreamEvent): void {
      if (!streamController) throw new Error('sendEvent requires an open event stream');
      streamController.enqueue(new TextEncoder().encode(`data: ${JSON.stringify(event)}\n\n`));
    },
  };
  return server;
}
