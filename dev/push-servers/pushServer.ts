import { once } from 'node:events';
import http2, { type IncomingHttpHeaders, type ServerHttp2Session } from 'node:http2';
import { buffer } from 'node:stream/consumers';

import type { Certificate } from '../stack/certificates';
import { getLoopbackUrl, listenOnLoopback } from '../stack/network';
import type { Service } from '../stack/serviceGroup';

export interface PushRequest {
  origin: string;
  method: string;
  path: string;
  headers: IncomingHttpHeaders;
  body: Buffer;
}

export interface ReceivedPush {
  channel: 'apns-voip' | 'apns-alert' | 'fcm';
  token: string;
  /** What the phone's native code receives: the APNs body, or FCM's `message.data`. */
  payload: Record<string, unknown>;
  /** Epoch milliseconds. */
  receivedAt: number;
}

export interface PushLog {
  accepted: ReceivedPush[];
  /** One line for each request that broke the service's contract. */
  rejected: string[];
}

/** Thrown by a handler to send the error response that the real service documents. */
export class PushRejection extends Error {
  constructor(
    readonly status: number,
    readonly body: object,
  ) {
    super(`${status} ${JSON.stringify(body)}`);
  }
}

export interface PushServerOptions {
  certificate: Certificate;
  log: PushLog;
}

export interface PushServer extends Service {
  url: string;
}

export function parseJsonObject(body: Buffer): Record<string, unknown> | null {
  try {
    const value: unknown = JSON.parse(body.toString());
    return isRecord(value) ? value : null;
  } catch {
    return null;
  }
}

export function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export async function startPushServer(
  { certificate, log, allowHTTP1 }: PushServerOptions & { allowHTTP1: boolean },
  handleRequest: (request: PushRequest) => Promise<object | undefined>,
): Promise<PushServer> {
  const sessions = new Set<ServerHttp2Session>();
  const server = http2.createSecureServer({
    cert: certificate.cert,
    key: certificate.key,
    allowHTTP1,
  });
  const origin = getLoopbackUrl(await listenOnLoopback(server, 0)).replace('http:', 'https:');

  server.on('session', (session) => {
    sessions.add(session);
    session.on('close', () => sessions.delete(session));
  });
  server.on('request', async (request, response) => {
    const { method, url: path, headers } = request;
    const sendJson = (status: number, body: object | undefined): void => {
      response.writeHead(status, { 'content-type': 'application/json' });
      response.end(body ? JSON.stringify(body) : '');
    };
    try {
      const body = await buffer(request);
      sendJson(200, await handleRequest({ origin, method, path, headers, body }));
    } catch (error) {
      log.rejected.push(`${method} ${path}: ${(error as Error).message}`);
      if (error instanceof PushRejection) sendJson(error.status, error.body);
      else sendJson(500, undefined);
    }
  });

  return {
    url: origin,
    async stop() {
      server.close();
      sessions.forEach((session) => session.destroy());
      await once(server, 'close');
    },
  };
}
