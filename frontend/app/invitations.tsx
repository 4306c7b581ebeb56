import type { ReactElement } from 'react';

import { ReturnHome } from '../components/navigation/ReturnHome';
import { InvitationsScreen } from '../components/onboarding/InvitationsScreen';
import { NavigationHeader } from '../components/ui';
import { useInvitations } from '../hooks/useInvitations';

export default function InvitationsRoute(): ReactElement {
  const invitations = useInvitations();
  if (invitations.length === 0) return <ReturnHome />;
  return <InvitationsScreen invitations={invitations} header={<NavigationHeader />} />;
}
