import { createApiClient, type Fetch, openEventStream, unwrapResponse } from '@lintel/api-client';

import { startHeartbeat } from './heartbeat';
import { describeError, type Logger } from './logger';
import { type CommandResult, createPulseCoordinator } from './pulseCoordinator';
import type { Relay } from './relays/relayDriver';
import { createResultReporter } from './resultReporter';

export interface GatewayOptions {
  baseUrl: string;
  token: string;
  fetch: Fetch;
  logger: Logger;
  /** By entrance ID. Entrances that share a relay must share the `Relay` object. */
  relays: ReadonlyMap<string, Relay>;
  /** Called once, after the gateway has stopped itself because its token was revoked. */
  onUnauthorized?: () => void;
}

export interface Gateway {
  /** Finishes and reports the commands in progress. */
  stop: () => Promise<void>;
}

export function startGateway(options: GatewayOptions): Gateway {
  const { baseUrl, token, fetch, logger, relays } = options;
  const connection = { baseUrl, fetch, getToken: () => token, onUnauthorized: handleUnauthorized };
  const api = createApiClient(connection);
  const reporter = createResultReporter(api, logger);
  const heartbeat = startHeartbeat(api, relays, logger);
  const coordinators = new Map(
    [...new Set(relays.values())].map((relay) => [relay, createPulseCoordinator(relay)]),
  );
  const runningCommands = new Set<Promise<void>>();
  let shutdown: Promise<void> | undefined;

  async function executeCommand(commandId: string): Promise<void> {
    // Counted from before the request, so network delay can only shorten the time left.
    const claimSentAtMs = performance.now();
    const { entranceId, remainingMs } = await unwrapResponse(
      api.POST('/api/v1/gateway/commands/{id}/claim', { params: { path: { id: commandId } } }),
    );
    const relay = relays.get(entranceId);
    const requestPulse = relay && coordinators.get(relay);
    const result: CommandResult = requestPulse
      ? await requestPulse(claimSentAtMs + remainingMs)
      : { outcome: 'relay_error', detail: 'Entrance has no relay in the config' };
    const level = result.outcome === 'pulsed' ? 'info' : 'warn';
    logger[level]({ commandId, entranceId, ...result }, 'Command finished');
    await reporter.reportResult(commandId, result);
  }

  // The server grants each claim once, which also discards duplicate deliveries.
  function startCommand(commandId: string): void {
    if (shutdown) return;
    const command = executeCommand(commandId)
      .catch((error: unknown) => {
        logger.warn({ commandId, error: describeError(error) }, 'Command not claimed');
      })
      .finally(() => runningCommands.delete(command));
    runningCommands.add(command);
  }

  async function fetchMissedCommands(): Promise<void> {
    try {
      const commands = await unwrapResponse(api.GET('/api/v1/gateway/commands'));
      for (const { commandId } of commands) startCommand(commandId);
    } catch (error) {
      logger.warn({ error: describeError(error) }, 'Fetching missed commands failed');
    }
  }

  const stream = openEventStream({
    ...connection,
    onEvent: (event) => {
      if (event.type === 'unlock_command') startCommand(event.commandId);
    },
    onConnectionChange: (isConnected) => {
      logger.info({ isConnected }, 'Event stream state changed');
      heartbeat.setStreamConnected(isConnected);
      if (!isConnected) return;
      void fetchMissedCommands();
      void reporter.flushReports();
    },
  });

  async function stopServices(): Promise<void> {
    stream.close();
    await Promise.all([heartbeat.stop(), ...runningCommands]);
    await reporter.stop();
  }

  function stopGateway(): Promise<void> {
    shutdown ??= stopServices();
    return shutdown;
  }

  function handleUnauthorized(): void {
    if (shutdown) return;
    logger.error({}, 'Server rejected the token; pair the gateway again');
    void stopGateway().then(options.onUnauthorized);
  }

  return { stop: stopGateway };
}
