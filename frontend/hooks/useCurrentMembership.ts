import type { Schemas } from '@lintel/api-client';

import { usePreferencesStore } from '../stores/preferences';
import { useActiveMemberships } from './useActiveMemberships';

/** The selected membership, or the first one when the selected one has ended. */
export function useCurrentMembership(): Schemas['Membership'] | undefined {
  const memberships = useActiveMemberships();
  const selectedId = usePreferencesStore((preferences) => preferences.selectedMembershipId);
  return memberships.find(({ id }) => id === selectedId) ?? memberships[0];
}
