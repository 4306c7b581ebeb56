import type { ErrorCode, Schemas } from '@lintel/api-client';

export const SESSION = { token: 'session-token', userId: 'user-sam' };

export function buildUser(overrides: Partial<Schemas['User']> = {}): Schemas['User'] {
  return {
    id: SESSION.userId,
    email: 'sam@example.com',
    displayName: 'Sam',
    locale: 'system',
    hasPassword: false,
    createdAt: '2026-01-05T12:00:00Z',
    ...overrides,
  };
}

export function buildProperty(overrides: Partial<Schemas['Property']> = {}): Schemas['Property'] {
  return {
    id: 'property-cedar',
    name: 'Cedar Court',
    timezone: 'America/New_York',
    lat: 40.7128,
    lng: -74.006,
    ...overrides,
  };
}

export function buildEntrance(overrides: Partial<Schemas['Entrance']> = {}): Schemas['Entrance'] {
  const { id: propertyId, lat, lng } = buildProperty();
  return {
    id: 'entrance-gate',
    propertyId,
    name: 'Main gate',
    type: 'gate',
    hasCamera: true,
    hasKeypad: true,
    online: true,
    lat,
    lng,
    ...overrides,
  };
}

export function buildEntrances(): Schemas['Entrance'][] {
  return [
    buildEntrance(),
    buildEntrance({ id: 'entrance-lobby', name: 'Lobby door', type: 'door', lat: 40.7133 }),
  ];
}

export function buildMembership(
  overrides: Partial<Schemas['Membership']> = {},
): Schemas['Membership'] {
  const { id = 'membership-cedar', property = buildProperty() } = overrides;
  return {
    id,
    userId: SESSION.userId,
    propertyId: property.id,
    property,
    unitId: 'unit-4b',
    unitName: '4B',
    role: 'holder',
    status: 'active',
    entranceIds: buildEntrances().map((entrance) => entrance.id),
    showNameOnPanel: false,
    invitedByName: null,
    inviteExpiresAt: null,
    dnd: { membershipId: id, enabled: false, scheduleStart: null, scheduleEnd: null },
    ...overrides,
  };
}

export function buildUnlockEvent(
  overrides: Partial<Schemas['UnlockEvent']> = {},
): Schemas['UnlockEvent'] {
  return {
    id: 'unlock-1',
    entranceId: 'entrance-gate',
    userId: SESSION.userId,
    source: 'app',
    result: 'ok',
    messageKey: null,
    at: '2027-01-10T14:00:00Z',
    ...overrides,
  };
}

export function buildErrorResponse(status: number, code: ErrorCode, details = {}): Response {
  return new Response(JSON.stringify({ error: { code, message: code, details } }), { status });
}
