import type { Schemas } from '@lintel/api-client';

import {
  buildEntrance,
  buildEntrances,
  buildMembership,
  buildProperty,
  buildUser,
} from '../../frontend/testing/fixtures';
import { buildInvite, buildMember, buildPass } from './builders';
import { buildSampleHistory } from './sampleHistory';
import { DAY_MS, getTimestamp, HOUR_MS } from './time';

export interface FakeState {
  user: Schemas['User'];
  sessions: Schemas['Session'][];
  memberships: Schemas['Membership'][];
  entrances: Schemas['Entrance'][];
  /** One household serves every membership. */
  members: Schemas['HouseholdMember'][];
  /** Newest first. */
  history: Schemas['HistoryEntry'][];
  passes: Schemas['Pass'][];
  guestArrivals: Schemas['GuestArrival'][];
  idCount: number;
}

const ROBIN = { createdBy: 'user-robin', createdByName: 'Robin' };

function buildPasses(): Schemas['Pass'][] {
  const weekly = { days: [1, 3, 5], startTime: '09:00', endTime: '11:00' };
  return [
    buildPass('pass-parents', {
      label: 'Mom and Dad',
      uses: 1,
      qrImageUrl: 'https://lintel.test/p/pass-parents/qr.png',
      appleWalletUrl: 'https://lintel.test/p/pass-parents/pass.pkpass',
    }),
    buildPass('pass-walker', { ...ROBIN, label: 'Dog walker', kind: 'pin', weekly }),
    buildPass('pass-party', {
      ...ROBIN,
      label: 'Birthday party',
      status: 'scheduled',
      validFrom: getTimestamp(DAY_MS),
    }),
    buildPass('pass-plumber', {
      label: 'Plumber',
      status: 'expired',
      canRevoke: false,
      validFrom: getTimestamp(-4 * DAY_MS),
      validTo: getTimestamp(-3 * DAY_MS),
    }),
  ];
}

function buildSession(
  deviceName: string,
  platform: Schemas['Platform'],
  idleMs: number,
): Schemas['Session'] {
  return {
    id: `session-${platform}`,
    deviceName,
    platform,
    createdAt: getTimestamp(-40 * DAY_MS),
    lastSeenAt: getTimestamp(-idleMs),
    isCurrent: idleMs === 0,
  };
}

function buildHolderState(): FakeState {
  const entrances = [
    ...buildEntrances(),
    buildEntrance({ id: 'entrance-garage', name: 'Garage', type: 'garage', online: false }),
  ];
  return {
    user: buildUser(),
    sessions: [
      buildSession('iPhone 16', 'ios', 0),
      buildSession('Pixel 9', 'android', 26 * HOUR_MS),
    ],
    memberships: [buildMembership({ entranceIds: entrances.map(({ id }) => id) })],
    entrances,
    members: [
      buildMember('Sam', { role: 'holder', isSelf: true }),
      buildMember('Robin'),
      buildMember('Noa'),
      buildInvite('alex@example.com', 5 * DAY_MS),
      buildInvite('jo@example.com', -DAY_MS),
    ],
    history: buildSampleHistory(120),
    passes: buildPasses(),
    guestArrivals: [],
    idCount: 0,
  };
}

function addSecondProperty(state: FakeState): Partial<FakeState> {
  const property = buildProperty({
    id: 'property-harbor',
    name: 'Harbor Offices',
    timezone: 'America/Los_Angeles',
  });
  const entrance = buildEntrance({
    id: 'entrance-harbor',
    propertyId: property.id,
    name: 'Reception',
  });
  const membership = buildMembership({
    id: 'membership-harbor',
    property,
    unitId: 'unit-12',
    unitName: '12',
    entranceIds: [entrance.id],
  });
  const location = {
    propertyId: property.id,
    propertyName: property.name,
    timezone: property.timezone,
    unitName: membership.unitName,
    entranceId: entrance.id,
    entranceName: entrance.name,
  };
  return {
    memberships: [...state.memberships, membership],
    entrances: [...state.entrances, entrance],
    history: state.history.map((entry, index) =>
      index % 3 === 1 ? { ...entry, ...location } : entry,
    ),
  };
}

/** Each scenario returns its differences from `holder`. */
const SCENARIOS = {
  holder: () => ({}),
  empty: ({ members, sessions }) => ({
    memberships: [buildMembership({ entranceIds: [] })],
    members: members.slice(0, 1),
    sessions: sessions.slice(0, 1),
    history: [],
    passes: [],
  }),
  full: ({ members }) => ({ members: [...members, buildMember('Kim'), buildMember('Lee')] }),
  member: () => ({
    memberships: [buildMembership({ role: 'household' })],
    members: [buildMember('Robin', { role: 'holder' }), buildMember('Sam', { isSelf: true })],
  }),
  staff: () => ({
    memberships: [buildMembership({ role: 'staff', unitName: 'Front desk' })],
    members: [
      buildMember('Sam', { role: 'staff', isSelf: true }),
      buildMember('Robin', { role: 'staff' }),
    ],
  }),
  'two-properties': addSecondProperty,
  'long-history': () => ({ history: buildSampleHistory(1_000) }),
  'guest-waiting': () => ({
    guestArrivals: [
      {
        id: 'arrival-party',
        passId: 'pass-party',
        passLabel: 'Birthday party',
        entranceId: 'entrance-gate',
        entranceName: 'Main gate',
        propertyName: 'Cedar Court',
        reason: 'pass_not_started',
        remainingMs: 120_000,
      },
    ],
  }),
  invited: () => ({
    memberships: [
      buildMembership({
        role: 'household',
        status: 'invited',
        invitedByName: 'Robin',
        inviteExpiresAt: getTimestamp(5 * DAY_MS),
      }),
    ],
  }),
  unlinked: () => ({ memberships: [], entrances: [], history: [], passes: [] }),
} satisfies Record<string, (state: FakeState) => Partial<FakeState>>;

export type Scenario = keyof typeof SCENARIOS;

export const SCENARIO_NAMES = Object.keys(SCENARIOS) as Scenario[];

export function createState(scenario: Scenario): FakeState {
  const state = buildHolderState();
  return { ...state, ...SCENARIOS[scenario](state) };
}
