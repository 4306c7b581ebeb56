import { DigestClient } from 'digest-fetch';
import { Agent, buildConnector } from 'undici';

import { describeError } from '../logger';
import type { PulseResult, RelayDriver } from './relayDriver';

const CONNECT_TIMEOUT_MS = 2_000;

export interface RelayRequest {
  method: string;
  path: string;
  body?: string;
  contentType?: string;
}

export interface RelayResponse {
  status: number;
  body: string;
}

export interface RelayProtocol {
  pulseRequest: RelayRequest;
  statusRequest: RelayRequest;
  /** Returns undefined for a response that the vendor's API does not define. */
  getPulseOutcome: (response: RelayResponse) => 'pulsed' | 'relay_error' | undefined;
  isStatusOk: (response: RelayResponse) => boolean;
}

export interface RelayConnection {
  url: string;
  username: string;
  password?: string;
  authentication: 'digest-sha256' | 'digest-md5' | 'basic';
  verifyCertificate: boolean;
  timeoutMs: number;
}

/** The connection failed or came too late, so the relay received no request on it. */
class RequestNotSentError extends Error {}

/**
 * Opens one connection per request and checks the deadline after it is established. The check
 * therefore covers a slow TCP handshake and the second request of a digest exchange.
 */
function createGuardedAgent(
  connection: RelayConnection,
  hasTimeLeft: () => boolean,
  onNotSent: (error: RequestNotSentError) => void,
): Agent {
  const connect = buildConnector({
    timeout: CONNECT_TIMEOUT_MS,
    rejectUnauthorized: connection.verifyCertificate,
  });
  return new Agent({
    pipelining: 0,
    connect: (options, callback) =>
      connect(options, (cause, socket) => {
        if (socket && hasTimeLeft()) return callback(null, socket);
        socket?.destroy();
        const error = new RequestNotSentError('Request was not sent', { cause });
        onNotSent(error);
        callback(error, null);
      }),
  });
}

function describeResponse({ status, body }: RelayResponse): string {
  return `Relay answered status ${status}: ${body.slice(0, 200)}`;
}

export function createHttpDriver(
  connection: RelayConnection,
  protocol: RelayProtocol,
): RelayDriver {
  // DigestClient repeats a request only once and only after a 401, which never switches a relay.
  const digestClient = new DigestClient(connection.username, connection.password, {
    algorithm: connection.authentication === 'digest-sha256' ? 'SHA-256' : 'MD5',
    basic: connection.authentication === 'basic',
  });
  const httpClient = connection.password === undefined ? globalThis : digestClient;

  async function sendRequest(
    { method, path, body, contentType }: RelayRequest,
    hasTimeLeft: () => boolean,
  ): Promise<RelayResponse> {
    let notSentError: RequestNotSentError | undefined;
    const dispatcher = createGuardedAgent(connection, hasTimeLeft, (error) => {
      notSentError = error;
    });
    const init: RequestInit & { dispatcher: Agent } = {
      method,
      body,
      headers: contentType ? { 'Content-Type': contentType } : {},
      // Following a redirect would send the pulse a second time.
      redirect: 'manual',
      signal: AbortSignal.timeout(connection.timeoutMs),
      dispatcher,
    };
    try {
      const response = await httpClient.fetch(new URL(path, connection.url).href, init);
      return { status: response.status, body: await response.text() };
    } catch (error) {
      throw notSentError ?? error;
    } finally {
      await dispatcher.destroy();
    }
  }

  async function sendPulse(hasTimeLeft: () => boolean): Promise<PulseResult> {
    try {
      const response = await sendRequest(protocol.pulseRequest, hasTimeLeft);
      const isRefused = response.status >= 400 && response.status < 500;
      const outcome = isRefused ? 'relay_error' : (protocol.getPulseOutcome(response) ?? 'unknown');
      return outcome === 'pulsed' ? { outcome } : { outcome, detail: describeResponse(response) };
    } catch (error) {
      const detail = describeError(error);
      const wasSent = !(error instanceof RequestNotSentError);
      if (wasSent) return { outcome: 'unknown', detail };
      return { outcome: hasTimeLeft() ? 'relay_error' : 'expired', detail };
    }
  }

  async function checkReachability(): Promise<boolean> {
    const response = await sendRequest(protocol.statusRequest, () => true);
    if (!protocol.isStatusOk(response)) throw new Error(describeResponse(response));
    return true;
  }

  return { pulse: sendPulse, checkReachability };
}
