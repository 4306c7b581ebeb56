import type { Schemas } from '@lintel/api-client';

export interface EntranceAccess {
  entrance: Schemas['Entrance'];
  membership: Schemas['Membership'];
}

/** Pairs each entrance with the first active membership that grants it, and omits the rest. */
export function listEntranceAccess(
  entrances: Schemas['Entrance'][] = [],
  memberships: Schemas['Membership'][] = [],
): EntranceAccess[] {
  return entrances.flatMap((entrance) => {
    const membership = memberships.find(
      ({ status, entranceIds }) => status === 'active' && entranceIds.includes(entrance.id),
    );
    return membership ? [{ entrance, membership }] : [];
  });
}
