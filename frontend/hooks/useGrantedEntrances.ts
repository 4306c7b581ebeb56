import type { Schemas } from '@lintel/api-client';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { entrancesQuery } from '../queries/entrances';

export function useGrantedEntrances(
  membership: Schemas['Membership'] | undefined,
): UseQueryResult<Schemas['Entrance'][]> {
  return useQuery({
    ...entrancesQuery,
    select: (entrances) => entrances.filter(({ id }) => membership?.entranceIds.includes(id)),
  });
}
