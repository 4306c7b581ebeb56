import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { createAuthenticator, type Credentials } from './authenticator';

export interface FakePulse {
  /** The relay output that switched. */
  output: string;
  /** Epoch milliseconds. */
  at: number;
  url: string;
}

/** `error` refuses the pulse. The others switch the relay and then send no valid reply. */
export type RelayFault = 'error' | 'no_reply' | 'reset' | 'malformed_reply' | 'redirect';

export interface FakeRelay {
  url: string;
  pulses: FakePulse[];
  challengeCount: number;
  fault: RelayFault | null;
  rotateNonce: () => void;
  close: () => Promise<void>;
}

export interface FakeRelayOptions extends Partial<Credentials> {
  port?: number;
  onPulse?: (pulse: FakePulse) => void;
}

export interface DeviceReply {
  status: number;
  body: string | object;
  pulsedOutput?: string;
}

export interface FakeDevice {
  authentication: Credentials['authentication'];
  errorReply: DeviceReply;
  /** Returns undefined for a request that the device's API does not have. */
  handleRequest: (method: string, url: URL, body: string) => DeviceReply | undefined;
}

function sendReply(response: ServerResponse, { status, body }: DeviceReply): void {
  response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));
}

export async function startFakeRelayServer(
  device: FakeDevice,
  options: FakeRelayOptions,
): Promise<FakeRelay> {
  const authenticator = createAuthenticator({
    username: options.username ?? 'admin',
    password: options.password ?? '',
    authentication: options.authentication ?? device.authentication,
  });

  const server = createServer(async (request, response) => {
    if (options.password !== undefined && !authenticator.isAuthorized(request)) {
      relay.challengeCount++;
      response.writeHead(401, { 'WWW-Authenticate': authenticator.getChallenge() }).end();
      return;
    }
    const { method = 'GET', url = '/' } = request;
    const body = await text(request).catch(() => '');
    const reply = device.handleRequest(method, new URL(url, relay.url), body);
    if (reply?.pulsedOutput === undefined) {
      return sendReply(response, reply ?? { status: 404, body: 'Not Found' });
    }
    if (relay.fault === 'error') return sendReply(response, device.errorReply);

    const pulse = { output: reply.pulsedOutput, at: Date.now(), url };
    relay.pulses.push(pulse);
    options.onPulse?.(pulse);
    if (relay.fault === 'reset') response.destroy();
    if (relay.fault === 'redirect') response.writeHead(302, { Location: url }).end();
    if (relay.fault === 'malformed_reply') sendReply(response, { status: 200, body: '<html>' });
    if (relay.fault === null) sendReply(response, reply);
  });
  await once(server.listen(options.port ?? 0, '127.0.0.1'), 'listening');

  const relay: FakeRelay = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    pulses: [],
    challengeCount: 0,
    fault: null,
    rotateNonce: authenticator.rotateNonce,
    close: () =>
      new Promise((resolve) => {
        server.close(() => resolve());
        server.closeAllConnections();
      }),
  };
  return relay;
}
