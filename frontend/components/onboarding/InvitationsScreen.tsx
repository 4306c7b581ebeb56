import type { Schemas } from '@lintel/api-client';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeclineInvitation } from '../../queries/memberships';
import { reportFailure } from '../../services/feedback';
import { StepHeading } from '../auth/StepHeading';
import { Dialog, OfflineBanner, Screen } from '../ui';
import { InvitationCard } from './InvitationCard';

interface InvitationsScreenProps {
  invitations: Schemas['Membership'][];
  header: ReactNode;
  footer?: ReactNode;
}

export function InvitationsScreen({
  invitations,
  header,
  footer,
}: InvitationsScreenProps): ReactElement {
  const { t } = useTranslation('auth');
  const decline = useDeclineInvitation();
  const [declinedInvitation, setDeclinedInvitation] = useState<Schemas['Membership']>();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDecline(): void {
    if (!declinedInvitation) return;
    decline.mutate(declinedInvitation.id, {
      onError: reportFailure,
      onSettled: () => setIsConfirming(false),
    });
  }

  return (
    <Screen header={header} footer={footer}>
      <StepHeading title={t('invitations.title')} message={t('invitations.message')} />
      <OfflineBanner />
      {invitations.map((invitation, index) => (
        <InvitationCard
          key={invitation.id}
          invitation={invitation}
          isPrimary={index === 0}
          onDecline={() => {
            setDeclinedInvitation(invitation);
            setIsConfirming(true);
          }}
        />
      ))}
      <Dialog
        isVisible={isConfirming}
        title={t('invitations.declineTitle')}
        message={t('invitations.declineMessage', { name: declinedInvitation?.property.name })}
        confirmLabel={t('invitations.decline')}
        isDestructive
        isLoading={decline.isPending}
        onConfirm={confirmDecline}
        onCancel={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
