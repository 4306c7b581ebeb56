import type { Schemas } from '@lintel/api-client';

import { executeSql } from '../../dev/stack/dataServers';
import { startFakeSite, type FakeRelay } from '../../dev/stack/fakeSite';
import type { PropertyManifest } from '../../dev/stack/manifest';
import type { ServiceGroup } from '../../dev/stack/serviceGroup';
import { waitUntil } from '../../dev/stack/waitUntil';
import { E2E_DATABASE_URL, URLS } from '../stack/addresses';
import { createEmailAddress } from './mailbox';
import { postFixture } from './server';

const ONLINE_TIMEOUT_MS = 15_000;

export interface EntranceOptions {
  name: string;
  type: Schemas['EntranceType'];
  hasCamera?: boolean;
  hasKeypad?: boolean;
}

export interface MemberOptions {
  name: string;
  /** Default: a new address. Pass an existing one to give an account a second property. */
  email?: string;
  /** Default: holder for the first member, household for the others. */
  role?: 'holder' | 'household' | 'staff';
  entranceNames?: string[];
  isInvited?: boolean;
  isNameShown?: boolean;
  dndEnabled?: boolean;
}

export interface SiteOptions {
  name?: string;
  timezone?: string;
  entrances?: EntranceOptions[];
  /** The members of unit 4B. */
  members?: MemberOptions[];
  /** Default 0, so that the gateway merges no two unlocks into one pulse. */
  holdMs?: number;
}

export type Member = PropertyManifest['units'][number]['members'][number];

export interface Entrance {
  id: string;
  name: string;
  panelToken: string;
  relay: FakeRelay;
}

export interface Site {
  id: string;
  name: string;
  unit: { id: string; name: string };
  holder: Member;
  /** The first entrance. */
  entrance: Entrance;
  getMember(name: string): Member;
  getEntrance(name: string): Entrance;
}

function requireValue<Value>(value: Value | null | undefined, description: string): Value {
  if (value === null || value === undefined) throw new Error(`The site has no ${description}.`);
  return value;
}

async function areEntrancesOnline(propertyId: string): Promise<boolean> {
  const offlineRows = await executeSql(
    E2E_DATABASE_URL,
    'SELECT id FROM entrances_entrance WHERE property_id = $1 AND online_until IS NULL',
    [propertyId],
  );
  return offlineRows.length === 0;
}

/** Creates a property with unit 4B and the vacant 5C, and brings its gateway online. */
export async function createSite(services: ServiceGroup, options: SiteOptions = {}): Promise<Site> {
  const { members = [{ name: 'Maya Chen' }], holdMs = 0 } = options;
  const property = await postFixture<PropertyManifest>('properties', {
    name: options.name ?? 'Alder Court',
    timezone: options.timezone ?? 'America/New_York',
    lat: 40.6872,
    lng: -73.9739,
    entrances: options.entrances ?? [
      { name: 'Lobby', type: 'door' },
      { name: 'Main Gate', type: 'gate' },
    ],
    units: [
      {
        name: '4B',
        members: members.map((member) => ({ email: createEmailAddress(member.name), ...member })),
      },
      { name: '5C', members: [] },
    ],
  });
  const { relays } = services.add(
    startFakeSite({
      apiUrl: URLS.api,
      gatewayToken: property.gatewayToken,
      entrances: property.entrances.map(({ id }) => ({ id, isOnline: true })),
      holdMs,
    }),
  );
  await waitUntil(
    'the entrances are online',
    () => areEntrancesOnline(property.id),
    ONLINE_TIMEOUT_MS,
  );

  const unit = requireValue(property.units[0], 'unit');
  const entrances = property.entrances.map(({ id, name, panelToken }) => ({
    id,
    name,
    panelToken: requireValue(panelToken, `panel at ${name}`),
    relay: requireValue(relays.get(id), `relay at ${name}`),
  }));
  const findByName = <Item extends { name: string }>(items: Item[], name: string): Item =>
    requireValue(
      items.find((item) => item.name === name),
      name,
    );

  return {
    id: property.id,
    name: property.name,
    unit,
    holder: requireValue(unit.members[0], 'member'),
    entrance: requireValue(entrances[0], 'entrance'),
    getMember: (name) => findByName(unit.members, name),
    getEntrance: (name) => findByName(entrances, name),
  };
}
