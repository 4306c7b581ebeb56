import assert from 'node:assert';
import { appendFileSync } from 'node:fs';
import path from 'node:path';

import { unwrapResponse, type Fetch } from '@lintel/api-client';

import { startFakeShelly } from '../../dev/relays';
import type { PropertyManifest } from '../../dev/stack/manifest';
import type { ServiceGroup } from '../../dev/stack/serviceGroup';
import { relaySchema } from '../../gateway/src/config';
import { createPinnedFetch } from '../../gateway/src/pinnedFetch';
import { createRelay } from '../../gateway/src/relays/createRelay';
import type { Relay } from '../../gateway/src/relays/relayDriver';
import { startGateway } from '../../gateway/src/startGateway';
import { Client } from './client';
import type { Observations, Pulse } from './evidence';
import { GATEWAY_LINK_URL, LOG_DIRECTORY, PUBLIC_URL, type FaultStack } from './stack';

const PINS_PER_UNIT = 12;
const LISTENERS_PER_PHONE = 2;
const HOUR_MS = 3_600_000;

export interface SiteManifest extends PropertyManifest {
  phones: { email: string; token: string }[];
}

export interface Site {
  entrances: { id: string; panel: Client }[];
  /** The holder's phones are first. Listeners only hold a stream, to enlarge each reconnect. */
  units: { id: string; phones: Client[]; listeners: Client[] }[];
  clients: Client[];
  pins: string[];
}

/** `index` wraps around, so that any natural number selects an item. */
export function selectItem<Item>(items: Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new RangeError('items is empty.');
  return item;
}

function createFetch({ certificate }: FaultStack): Fetch {
  return createPinnedFetch([certificate.publicKeyPin], certificate.cert.toString());
}

/** A relay's commands run in series, so the first result with a pulse ID follows its pulse. */
function attributePulses(pulses: Pulse[], fields: Record<string, unknown>): void {
  const { commandId, entranceId, pulseId } = fields;
  if (!pulseId || pulses.some((pulse) => pulse.pulseId === pulseId)) return;
  for (const pulse of pulses) {
    if (pulse.entranceId === entranceId && !pulse.commandId) {
      Object.assign(pulse, { commandId, pulseId });
    }
  }
}

async function startSiteGateway(
  services: ServiceGroup,
  stack: FaultStack,
  { pulses, signedOutClients }: Observations,
): Promise<void> {
  const relays = new Map<string, Relay>();
  for (const { id: entranceId } of stack.manifest.entrances) {
    const { url, close } = await startFakeShelly({
      onPulse: ({ at }) => pulses.push({ entranceId, at, commandId: null, pulseId: null }),
    });
    services.add({ stop: close });
    const config = { driver: 'shelly', entranceIds: [entranceId], url, holdSeconds: 0.5 };
    relays.set(entranceId, createRelay(relaySchema.parse(config)));
  }
  const logEntry = (fields: Record<string, unknown>, message: string): void => {
    attributePulses(pulses, fields);
    const line = JSON.stringify({ time: new Date(), message, ...fields });
    appendFileSync(path.join(LOG_DIRECTORY, 'gateway.log'), `${line}\n`);
  };
  services.add(
    startGateway({
      baseUrl: GATEWAY_LINK_URL,
      token: stack.manifest.gatewayToken,
      fetch: createFetch(stack),
      logger: { info: logEntry, warn: logEntry, error: logEntry },
      relays,
      onUnauthorized: () => signedOutClients.push('gateway'),
    }),
  );
}

/** Each PIN has 1 to 6 uses and excludes one entrance. The first is revoked. */
async function createPins(
  { api }: Client,
  membershipId: string,
  entranceIds: string[],
): Promise<string[]> {
  const codes = [];
  for (let index = 0; index < PINS_PER_UNIT; index++) {
    const body = {
      membershipId,
      label: `Guest ${index}`,
      kind: 'pin' as const,
      entranceIds: entranceIds.slice(1),
      validFrom: new Date().toISOString(),
      validTo: new Date(Date.now() + HOUR_MS).toISOString(),
      maxUses: (index % 6) + 1,
    };
    const { id, code } = await unwrapResponse(api.POST('/api/v1/passes', { body }));
    if (index === 0) {
      await unwrapResponse(api.POST('/api/v1/passes/{id}/revoke', { params: { path: { id } } }));
    }
    assert(code, `Pass ${id} has no code for its creator.`);
    codes.push(code);
  }
  return codes;
}

/** Starts the gateway with its relays, the panels and the phones. */
export async function startSite(
  services: ServiceGroup,
  stack: FaultStack,
  observations: Observations,
): Promise<Site> {
  const { manifest } = stack;
  const startClient = (name: string, token: string): Client =>
    services.add(
      new Client({ name, token, baseUrl: PUBLIC_URL, fetch: createFetch(stack), observations }),
    );

  await startSiteGateway(services, stack, observations);
  const entrances = manifest.entrances.map(({ id, name, panelToken }) => ({
    id,
    panel: startClient(`${name} panel`, panelToken ?? ''),
  }));
  const entranceIds = entrances.map(({ id }) => id);
  const site: Site = {
    entrances,
    units: [],
    clients: entrances.map((entrance) => entrance.panel),
    pins: [],
  };
  for (const { id, name, members } of manifest.units) {
    const tokens = members
      .flatMap(({ email }) => manifest.phones.filter((phone) => phone.email === email))
      .map(({ token }) => token);
    const phones = tokens.map((token, index) => startClient(`phone-${name}-${index}`, token));
    const listeners = Array.from({ length: tokens.length * LISTENERS_PER_PHONE }, (_, index) =>
      startClient(`listener-${name}-${index}`, selectItem(tokens, index)),
    );
    for (const [index, phone] of phones.entries()) {
      const pushToken = index === 0 ? phone.name : null;
      const body = { platform: 'android', pushToken, language: 'en' } as const;
      await unwrapResponse(phone.api.POST('/api/v1/devices', { body }));
    }
    const { membershipId } = selectItem(members, 0);
    site.pins.push(...(await createPins(selectItem(phones, 0), membershipId, entranceIds)));
    site.units.push({ id, phones, listeners });
    site.clients.push(...phones, ...listeners);
  }
  return site;
}
