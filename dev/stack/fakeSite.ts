import type { RelayDriver } from '../../gateway/src/relays/relayDriver';
import { startGateway } from '../../gateway/src/startGateway';
import type { Service } from './serviceGroup';

export interface FakeRelay extends RelayDriver {
  /** Epoch milliseconds of each pulse, oldest first. */
  readonly pulseTimes: number[];
  isReachable: boolean;
}

export interface FakeSite extends Service {
  /** Keyed by entrance ID. */
  relays: Map<string, FakeRelay>;
}

export interface FakeSiteOptions {
  apiUrl: string;
  gatewayToken: string;
  entrances: { id: string; isOnline: boolean }[];
  holdMs: number;
}

function createFakeRelay(isReachable: boolean): FakeRelay {
  const relay: FakeRelay = {
    pulseTimes: [],
    isReachable,
    checkReachability: async () => relay.isReachable,
    async pulse(hasTimeLeft) {
      if (!relay.isReachable) return { outcome: 'relay_error', detail: 'Relay is unreachable.' };
      if (!hasTimeLeft()) return { outcome: 'expired' };
      relay.pulseTimes.push(Date.now());
      return { outcome: 'pulsed' };
    },
  };
  return relay;
}

/** Runs the real gateway in this process, with one in-memory relay for each entrance. */
export function startFakeSite(options: FakeSiteOptions): FakeSite {
  const { apiUrl, gatewayToken, entrances, holdMs } = options;
  const relays = new Map(entrances.map(({ id, isOnline }) => [id, createFakeRelay(isOnline)]));
  const ignoreEntry = (): void => {};
  const gateway = startGateway({
    baseUrl: apiUrl,
    token: gatewayToken,
    fetch,
    logger: { info: ignoreEntry, warn: ignoreEntry, error: console.error },
    relays: new Map([...relays].map(([id, driver]) => [id, { driver, holdMs }])),
    onUnauthorized: () => console.error('The server revoked the token of a fake gateway.'),
  });
  return { relays, stop: () => gateway.stop() };
}
