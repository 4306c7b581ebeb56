import type { Schemas } from '@lintel/api-client';

import { buildEntrance, buildProperty, SESSION } from '../../frontend/testing/fixtures';
import { DAY_MS, getTimestamp, HOUR_MS } from './time';

type Member = Schemas['HouseholdMember'];

export function buildMember(displayName: string, overrides: Partial<Member> = {}): Member {
  const handle = displayName.toLowerCase();
  return {
    id: `member-${handle}`,
    userId: `user-${handle}`,
    displayName,
    email: `${handle}@example.com`,
    role: 'household',
    status: 'active',
    isSelf: false,
    inviteExpiresAt: null,
    livePasses: [],
    ...overrides,
  };
}

export function buildInvite(email: string, lifetimeMs: number): Member {
  return buildMember(email, {
    displayName: '',
    email,
    status: 'invited',
    inviteExpiresAt: getTimestamp(lifetimeMs),
  });
}

export function buildHistoryEntry(
  overrides: Partial<Schemas['HistoryEntry']> = {},
): Schemas['HistoryEntry'] {
  const property = buildProperty();
  const entrance = buildEntrance();
  return {
    id: 'entry',
    type: 'unlock',
    at: getTimestamp(),
    propertyId: property.id,
    propertyName: property.name,
    timezone: property.timezone,
    unitName: '4B',
    entranceId: entrance.id,
    entranceName: entrance.name,
    entranceType: entrance.type,
    actorId: SESSION.userId,
    actorName: 'Sam',
    source: 'app',
    result: 'ok',
    messageKey: null,
    passId: null,
    passLabel: null,
    snapshotUrl: null,
    durationSeconds: null,
    replies: [],
    visitorMessage: null,
    ...overrides,
  };
}

export function buildPass(id: string, overrides: Partial<Schemas['Pass']> = {}): Schemas['Pass'] {
  const property = buildProperty();
  const entrance = buildEntrance();
  return {
    id,
    createdBy: SESSION.userId,
    createdByName: 'Sam',
    propertyId: property.id,
    propertyName: property.name,
    timezone: property.timezone,
    unitId: 'unit-4b',
    unitName: '4B',
    label: 'Guest',
    kind: 'pass',
    code: overrides.kind === 'pin' ? '482913' : `fake-code-${id}`,
    entranceIds: [entrance.id],
    entranceNames: [entrance.name],
    validFrom: getTimestamp(-HOUR_MS),
    validTo: getTimestamp(2 * DAY_MS),
    maxUses: null,
    uses: 0,
    status: 'active',
    weekly: null,
    isDelivery: false,
    walletSaved: false,
    canRevoke: true,
    guestUrl: `https://lintel.test/p/${id}`,
    qrImageUrl: null,
    appleWalletUrl: null,
    googleWalletUrl: null,
    createdAt: getTimestamp(-HOUR_MS),
    ...overrides,
  };
}
