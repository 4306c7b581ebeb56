import { once } from 'node:events';
import net from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import { listenOnLoopback, LOOPBACK_HOST } from '../../dev/stack/network';
import type { Service } from '../../dev/stack/serviceGroup';

/** Forwards each connection to the next of `targetPorts` that accepts it. */
export class TcpProxy implements Service {
  /** Added to every chunk, in each direction. */
  delayMs = 0;
  private isBlocked = false;
  private connectionCount = 0;
  private readonly sockets = new Set<net.Socket>();
  private readonly server = net.createServer({ noDelay: true }, (client) => {
    void this.handleConnection(client);
  });

  constructor(private readonly targetPorts: number[]) {}

  async listen(port: number): Promise<this> {
    await listenOnLoopback(this.server, port);
    return this;
  }

  /** Drops open connections with their undelivered data, and new ones until `allowConnections`. */
  blockConnections(): void {
    this.isBlocked = true;
    for (const socket of this.sockets) socket.destroy();
  }

  allowConnections(): void {
    this.isBlocked = false;
    this.delayMs = 0;
  }

  async stop(): Promise<void> {
    this.blockConnections();
    await once(this.server.close(), 'close');
  }

  private trackSocket(socket: net.Socket): net.Socket {
    this.sockets.add(socket);
    // A close event follows every error.
    return socket.on('error', () => {}).on('close', () => this.sockets.delete(socket));
  }

  private async connectToTarget(): Promise<net.Socket | undefined> {
    const index = this.connectionCount++ % this.targetPorts.length;
    for (const port of [...this.targetPorts.slice(index), ...this.targetPorts.slice(0, index)]) {
      const socket = this.trackSocket(net.connect({ port, host: LOOPBACK_HOST, noDelay: true }));
      const isConnected = await new Promise((resolve) => {
        socket.once('connect', () => resolve(true)).once('close', () => resolve(false));
      });
      if (isConnected) return socket;
    }
    return undefined;
  }

  private async handleConnection(client: net.Socket): Promise<void> {
    this.trackSocket(client);
    const target = this.isBlocked ? undefined : await this.connectToTarget();
    if (!target || client.destroyed) {
      client.destroy();
      target?.destroy();
      return;
    }
    this.forwardData(client, target);
    this.forwardData(target, client);
  }

  private forwardData(source: net.Socket, destination: net.Socket): void {
    let lastDelivery = Promise.resolve();
    const enqueueDelivery = (deliver: () => void): void => {
      const dueTime = performance.now() + this.delayMs;
      lastDelivery = lastDelivery.then(async () => {
        if (dueTime > performance.now()) await sleep(dueTime - performance.now());
        deliver();
      });
    };
    source.on('data', (chunk) => enqueueDelivery(() => destination.write(chunk)));
    source.on('close', () => enqueueDelivery(() => destination.destroySoon()));
  }
}
