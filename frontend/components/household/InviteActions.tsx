import type { Schemas } from '@lintel/api-client';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useRemoveMember, useResendInvite } from '../../queries/household';
import { reportSuccess } from '../../services/feedback';
import { Button, FieldError } from '../ui';

interface InviteActionsProps {
  member: Schemas['HouseholdMember'];
  onDone: () => void;
}

export function InviteActions({ member, onDone }: InviteActionsProps): ReactElement {
  const { t } = useTranslation('household');
  const getErrorMessage = useErrorMessage();
  const resend = useResendInvite();
  const cancel = useRemoveMember();
  const error = resend.error ?? cancel.error;

  function completeAction(message: string): void {
    onDone();
    reportSuccess(message);
  }

  function resendInvite(): void {
    cancel.reset();
    resend.mutate(member.id, {
      onSuccess: () => completeAction(t('invite.sent', { email: member.email })),
    });
  }

  function cancelInvite(): void {
    resend.reset();
    cancel.mutate(
      { id: member.id, revokePasses: false },
      { onSuccess: () => completeAction(t('invite.cancelled')) },
    );
  }

  return (
    <>
      {error && <FieldError message={getErrorMessage(error)} />}
      <Button
        label={t('invite.resend')}
        icon="paper-plane-outline"
        size="large"
        isLoading={resend.isPending}
        isDisabled={cancel.isPending}
        onPress={resendInvite}
      />
      <Button
        label={t('invite.cancel')}
        icon="close-circle-outline"
        tone="danger"
        size="large"
        isLoading={cancel.isPending}
        isDisabled={resend.isPending}
        onPress={cancelInvite}
      />
    </>
  );
}
