import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequestCode } from '../../queries/auth';
import { reportFailure, reportSuccess } from '../../services/feedback';
import { Button } from '../ui';

export const RESEND_DELAY_SECONDS = 30;

export function ResendButton({ email }: { email: string }): ReactElement {
  const { t } = useTranslation('auth');
  const requestCode = useRequestCode();
  const [remainingSeconds, setRemainingSeconds] = useState(RESEND_DELAY_SECONDS);
  const isWaiting = remainingSeconds > 0;

  // Counts to a deadline, because timers stop while the user is in their mail app.
  useEffect(() => {
    if (!isWaiting) return;
    const deadlineMs = Date.now() + RESEND_DELAY_SECONDS * 1000;
    const timer = setInterval(
      () => setRemainingSeconds(Math.round((deadlineMs - Date.now()) / 1000)),
      1000,
    );
    return () => clearInterval(timer);
  }, [isWaiting]);

  function resendCode(): void {
    requestCode.mutate(email, {
      onSuccess: () => {
        setRemainingSeconds(RESEND_DELAY_SECONDS);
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
