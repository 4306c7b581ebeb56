import { once } from 'node:events';
import type { Server as HttpServer } from 'node:http';
import net from 'node:net';

import { SetupError } from './setupError';

export const LOOPBACK_HOST = '127.0.0.1';

export function getLoopbackUrl(port: number): string {
  return `http://${LOOPBACK_HOST}:${port}`;
}

export function readPortSetting(variableName: string, defaultPort: number): number {
  const port = Number(process.env[variableName] ?? defaultPort);
  if (!Number.isInteger(port) || port < 1024 || port > 65_400) {
    throw new SetupError(`Set ${variableName} to an integer from 1024 to 65400.`);
  }
  return port;
}

export async function isPortListening(port: number): Promise<boolean> {
  const socket = net.connect(port, LOOPBACK_HOST);
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

export async function assertPortsFree(ports: number[], variableName: string): Promise<void> {
  for (const port of ports) {
    if (await isPortListening(port)) {
      throw new SetupError(
        `Port ${port} is in use. Stop the process that holds it, or set ${variableName} to another base port.`,
      );
    }
  }
}

/** Resolves to the bound port, which the OS chooses when `port` is 0. */
export async function listenOnLoopback(server: net.Server, port: number): Promise<number> {
  server.listen(port, LOOPBACK_HOST);
  await once(server, 'listening');
  return (server.address() as net.AddressInfo).port;
}

export async function closeHttpServer(server: HttpServer): Promise<void> {
  server.close();
  server.closeAllConnections();
  await once(server, 'close');
}
