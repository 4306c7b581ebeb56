import type { Schemas } from '@lintel/api-client';
import { useMemo } from 'react';

import { useMemberships } from '../queries/memberships';

export function useActiveMemberships(): Schemas['Membership'][] {
  const { data } = useMemberships();
  return useMemo(() => data?.filter(({ status }) => status === 'active') ?? [], [data]);
}
