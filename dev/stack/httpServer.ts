import { createServer, type RequestListener, type ServerResponse } from 'node:http';

import sirv from 'sirv';

import { closeHttpServer, listenOnLoopback } from './network';
import type { Service } from './serviceGroup';

export async function startHttpServer(port: number, listener: RequestListener): Promise<Service> {
  const server = createServer(listener);
  await listenOnLoopback(server, port);
  return { stop: () => closeHttpServer(server) };
}

/** Serves a single-page app, with `index.html` for every path that is not a file. */
export function startStaticServer(port: number, directory: string): Promise<Service> {
  return startHttpServer(port, sirv(directory, { single: true, dev: true, etag: true }));
}

export function sendJson(response: ServerResponse, body: unknown): void {
  response.writeHead(200, { 'content-type': 'application/json', 'cache-control': 'no-store' });
  response.end(JSON.stringify(body));
}
