import type { Schemas } from '@lintel/api-client';

import { useMemberships } from '../queries/memberships';

export function useInvitations(): Schemas['Membership'][] {
  return useMemberships().data?.filter(({ status }) => status === 'invited') ?? [];
}
