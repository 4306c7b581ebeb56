import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSecondsSince } from '../../hooks/useNow';
import { useRequestCode } from '../../queries/auth';
import { reportFailure, reportSuccess } from '../../services/feedback';
import { Button } from '../ui';

export const RESEND_DELAY_SECONDS = 30;

export function ResendButton({ email }: { email: string }): ReactElement {
  const { t } = useTranslation('auth');
  const requestCode = useRequestCode();
  const [sentAtMs, setSentAtMs] = useState(Date.now);
  const remainingSeconds = RESEND_DELAY_SECONDS - useSecondsSince(sentAtMs);
  const isWaiting = remainingSeconds > 0;

  function resendCode(): void {
    requestCode.mutate(email, {
      onSuccess: () => {
        setSentAtMs(Date.now());
        reportSuccess(t('code.resent'));
      },
      onError: reportFailure,
    });
  }

  return (
    <Button
      label={isWaiting ? t('code.resendIn', { seconds: remainingSeconds }) : t('code.resend')}
      variant="plain"
      isDisabled={isWaiting}
      isLoading={requestCode.isPending}
      onPress={resendCode}
    />
  );
}
