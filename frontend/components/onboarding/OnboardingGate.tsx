import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useActiveMemberships } from '../../hooks/useActiveMemberships';
import { useInvitations } from '../../hooks/useInvitations';
import { useEntrances } from '../../queries/entrances';
import { useMemberships } from '../../queries/memberships';
import { completeOnboarding, usePreferencesStore } from '../../stores/preferences';
import { Button, QueryState, Screen, SkeletonRows } from '../ui';
import { BrandHeader } from './BrandHeader';
import { InvitationsScreen } from './InvitationsScreen';
import { NoPropertyScreen } from './NoPropertyScreen';
import { PermissionsScreen } from './PermissionsScreen';

/** Shows the steps between sign-in and the tabs. `children` always have an active membership. */
export function OnboardingGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation('auth');
  const membershipsQuery = useMemberships();
  const hasProperty = useActiveMemberships().length > 0;
  const invitations = useInvitations();
  const isOnboarded = usePreferencesStore((preferences) => preferences.isOnboarded);
  const [areInvitationsDeferred, setAreInvitationsDeferred] = useState(false);
  // Home would otherwise request its entrances only after the memberships have arrived.
  useEntrances();

  if (!membershipsQuery.data) {
    return (
      <Screen header={<BrandHeader />}>
        <QueryState query={membershipsQuery} skeleton={<SkeletonRows rowCount={4} />}>
          {() => null}
        </QueryState>
      </Screen>
    );
  }

  if (!hasProperty) {
    if (invitations.length === 0) return <NoPropertyScreen />;
    return <InvitationsScreen invitations={invitations} header={<BrandHeader />} />;
  }

  if (isOnboarded) return children;

  if (invitations.length > 0 && !areInvitationsDeferred) {
    return (
      <InvitationsScreen
        invitations={invitations}
        header={<BrandHeader />}
        footer={
          <Button
            label={t('invitations.later')}
            variant="plain"
            onPress={() => setAreInvitationsDeferred(true)}
          />
        }
      />
    );
  }
  return <PermissionsScreen onComplete={completeOnboarding} />;
}
