import { TZDate } from '@date-fns/tz';
import type { Schemas } from '@lintel/api-client';
import { endOfDay } from 'date-fns/endOfDay';

import { buildPass } from '../builders';
import { createId, findById, type Routes } from '../routeTypes';
import type { FakeState } from '../scenarios';
import { getTimestamp } from '../time';
import { unlockEntrance } from './entrances';

type Pass = Schemas['Pass'];
type NewPass = Schemas['NewPassRequest'] & Partial<Pick<Pass, 'isDelivery'>>;

function createPass(state: FakeState, { membershipId, ...fields }: NewPass): Pass {
  const { property, unitId, unitName } = findById(state.memberships, membershipId);
  const pass = buildPass(createId(state, 'pass'), {
    ...fields,
    propertyId: property.id,
    propertyName: property.name,
    timezone: property.timezone,
    unitId,
    unitName,
    entranceNames: fields.entranceIds.map((id) => findById(state.entrances, id).name),
    status: Date.parse(fields.validFrom) > Date.now() ? 'scheduled' : 'active',
    createdAt: getTimestamp(),
  });
  state.passes.unshift(pass);
  return pass;
}

export function revokePass(pass: Pass): Pass {
  return Object.assign(pass, { status: 'revoked', canRevoke: false });
}

export const passRoutes: Routes = {
  'get /api/v1/passes': ({ state, query }) => {
    const { unitId } = findById(state.memberships, query.membershipId);
    return state.passes.filter((pass) => pass.unitId === unitId);
  },
  'post /api/v1/passes': ({ state, body }) => createPass(state, body),
  'post /api/v1/passes/delivery': ({ state, body }) => {
    const { property, ...membership } = findById(state.memberships, body.membershipId);
    const entranceIds = body.entranceIds ?? membership.entranceIds;
    return createPass(state, {
      ...body,
      entranceIds,
      kind: 'pin',
      isDelivery: true,
      maxUses: entranceIds.length,
      validFrom: getTimestamp(),
      validTo: new Date(endOfDay(TZDate.tz(property.timezone))).toISOString(),
    });
  },
  'get /api/v1/passes/{id}': ({ state, params }) => findById(state.passes, params.id),
  'post /api/v1/passes/{id}/revoke': ({ state, params }) =>
    revokePass(findById(state.passes, params.id)),
  'get /api/v1/guest-arrivals': ({ state }) => state.guestArrivals,
  'post /api/v1/guest-arrivals/{id}/admit': ({ state, params }) => {
    const arrival = findById(state.guestArrivals, params.id);
    state.guestArrivals = state.guestArrivals.filter((candidate) => candidate !== arrival);
    return unlockEntrance(state, arrival.entranceId);
  },
};
