import { type ApiClient, type Schemas, unwrapResponse } from '@lintel/api-client';

import { describeError, type Logger } from './logger';
import type { Relay } from './relays/relayDriver';

export const HEARTBEAT_INTERVAL_MS = 10_000;

export interface Heartbeat {
  /** Without the event stream no command arrives, so every relay counts as unreachable. */
  setStreamConnected: (isConnected: boolean) => void;
  /** Reports every relay unreachable, so that residents see "Offline" at once. */
  stop: () => Promise<void>;
}

export function startHeartbeat(
  api: ApiClient,
  relays: ReadonlyMap<string, Relay>,
  logger: Logger,
): Heartbeat {
  const reachability = new Map<Relay, boolean>();
  const reportedEntranceIds = new Set<string>();
  let isStreamConnected = false;
  let isStopped = false;
  let isQueued = false;
  let lastRequest = Promise.resolve();

  function logMissingRelays({ entrances }: Schemas['GatewayInfo']): void {
    for (const { id, name } of entrances) {
      if (relays.has(id) || reportedEntranceIds.has(id)) continue;
      reportedEntranceIds.add(id);
      logger.warn({ entranceId: id, name }, 'Assigned entrance has no relay in the config');
    }
  }

  async function sendHeartbeat(): Promise<void> {
    isQueued = false;
    const entrances = [...relays].map(([entranceId, relay]) => ({
      entranceId,
      reachable: isStreamConnected && reachability.get(relay) === true,
    }));
    try {
      const body = { entrances };
      logMissingRelays(await unwrapResponse(api.POST('/api/v1/gateway/heartbeat', { body })));
    } catch (error) {
      logger.warn({ error: describeError(error) }, 'Heartbeat failed');
    }
  }

  /** One request at a time, so that an older state never overwrites a newer one. */
  function queueHeartbeat(): void {
    if (isQueued || isStopped) return;
    isQueued = true;
    lastRequest = lastRequest.then(sendHeartbeat);
  }

  async function checkRelay(relay: Relay): Promise<void> {
    let error: string | undefined;
    const isReachable = await relay.driver.checkReachability().catch((cause: unknown) => {
      error = describeError(cause);
      return false;
    });
    if (reachability.get(relay) === isReachable) return;
    reachability.set(relay, isReachable);
    const entranceIds = [...relays.keys()].filter((id) => relays.get(id) === relay);
    if (isReachable) logger.info({ entranceIds }, 'Relay is reachable');
    else logger.warn({ entranceIds, error }, 'Relay is unreachable');
    if (isStreamConnected) queueHeartbeat();
  }

  // A slow relay delays neither the heartbeat nor the checks of the other relays.
  function checkRelays(): void {
    for (const relay of new Set(relays.values())) void checkRelay(relay);
  }

  checkRelays();
  const timer = setInterval(() => {
    queueHeartbeat();
    checkRelays();
  }, HEARTBEAT_INTERVAL_MS);

  return {
    setStreamConnected: (isConnected) => {
      isStreamConnected = isConnected;
      if (isConnected) queueHeartbeat();
    },
    stop: () => {
      clearInterval(timer);
      isStreamConnected = false;
      queueHeartbeat();
      isStopped = true;
      return lastRequest;
    },
  };
}
