import type { Schemas } from '@lintel/api-client';

import { buildHistoryEntry } from '../builders';
import { createId, findById, type Routes } from '../routeTypes';
import type { FakeState } from '../scenarios';
import { getTimestamp } from '../time';

const PAGE_SIZE = 50;

export function unlockEntrance(state: FakeState, entranceId: string): Schemas['UnlockEvent'] {
  const { online, name, type, propertyId } = findById(state.entrances, entranceId);
  const property = findById(
    state.memberships.map((membership) => membership.property),
    propertyId,
  );
  const outcome = {
    id: createId(state, 'entry'),
    entranceId,
    source: 'app',
    result: online ? 'ok' : 'offline',
    messageKey: online ? null : 'entrance_offline',
    at: getTimestamp(),
  } as const;
  state.history.unshift(
    buildHistoryEntry({
      ...outcome,
      entranceName: name,
      entranceType: type,
      propertyId,
      propertyName: property.name,
      timezone: property.timezone,
    }),
  );
  return { ...outcome, userId: state.user.id };
}

export const entranceRoutes: Routes = {
  'get /api/v1/entrances': ({ state, query }) =>
    state.entrances.filter(
      ({ propertyId }) => !query.propertyId || propertyId === query.propertyId,
    ),
  'post /api/v1/entrances/{id}/unlock': ({ state, params }) => unlockEntrance(state, params.id),
  'get /api/v1/calls/active': () => [],
  // The cursor is the ID of the previous page's last entry.
  'get /api/v1/history': ({ state, query: { cursor, ...filter } }) => {
    const entries = state.history
      .slice(state.history.findIndex(({ id }) => id === cursor) + 1)
      .filter((entry) =>
        (['type', 'propertyId', 'passId'] as const).every(
          (field) => !filter[field] || entry[field] === filter[field],
        ),
      );
    const results = entries.slice(0, PAGE_SIZE);
    return {
      results,
      nextCursor: entries.length > PAGE_SIZE ? (results.at(-1)?.id ?? null) : null,
    };
  },
  'get /api/v1/history/{id}': ({ state, params }) => findById(state.history, params.id),
};
