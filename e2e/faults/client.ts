import { createHash } from 'node:crypto';

import {
  createApiClient,
  openEventStream,
  type ApiClient,
  type EventStream,
  type Fetch,
  type Schemas,
  type StreamEvent,
} from '@lintel/api-client';

import type { Service } from '../../dev/stack/serviceGroup';
import type { Observations, RequestRecord } from './evidence';

export interface ClientOptions {
  name: string;
  baseUrl: string;
  token: string;
  fetch: Fetch;
  observations: Observations;
}

async function readErrorCode(response: Response): Promise<string | null> {
  const body = (await response.json().catch(() => null)) as Partial<Schemas['Error']> | null;
  return body?.error?.message && body.error.details ? body.error.code : null;
}

function createRecordingFetch(fetch: Fetch, requests: RequestRecord[]): Fetch {
  return async (request, init) => {
    const route = `${request.method} ${new URL(request.url).pathname}`;
    const startedAt = Date.now();
    let response: Response | undefined;
    try {
      response = await fetch(request, init);
      return response;
    } finally {
      const errorCode = response && !response.ok ? await readErrorCode(response.clone()) : null;
      const status = response?.status ?? null;
      requests.push({ route, startedAt, endedAt: Date.now(), status, errorCode });
    }
  };
}

/** A phone or panel on the product's HTTP and stream clients. Nothing else reconnects it. */
export class Client implements Service {
  readonly name: string;
  readonly tokenHash: string;
  readonly api: ApiClient;
  readonly events: StreamEvent[] = [];
  isConnected = false;
  private readonly stream: EventStream;

  constructor({ name, baseUrl, token, fetch, observations }: ClientOptions) {
    this.name = name;
    this.tokenHash = createHash('sha256').update(token).digest('hex');
    const connection = {
      baseUrl,
      fetch: createRecordingFetch(fetch, observations.requests),
      getToken: () => token,
      onUnauthorized: () => observations.signedOutClients.push(name),
    };
    this.api = createApiClient(connection);
    this.stream = openEventStream({
      ...connection,
      onEvent: (event) => this.events.push(event),
      onConnectionChange: (isConnected) => (this.isConnected = isConnected),
    });
  }

  hasCallEvent(callId: string): boolean {
    return this.events.some((event) => 'call' in event && event.call.id === callId);
  }

  async stop(): Promise<void> {
    this.stream.close();
  }
}
