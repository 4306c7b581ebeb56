import type { Schemas } from '@lintel/api-client';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useRevokePass } from '../../queries/passes';
import { reportSuccess } from '../../services/feedback';
import { playHaptic } from '../../services/haptics';
import { isLiveStatus } from '../../services/passes/passStatus';
import { Button, Dialog, FieldError } from '../ui';

/** Stays mounted once the pass has ended, so that its dialog can close. */
export function RevokeButton({ pass }: { pass: Schemas['Pass'] }): ReactElement {
  const { t } = useTranslation('passes');
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const revocation = useRevokePass();
  const [isConfirming, setIsConfirming] = useState(false);

  function revokePass(): void {
    revocation.mutate(pass.id, {
      onSuccess: () => {
        setIsConfirming(false);
        reportSuccess(t('revoke.done', { label: pass.label }));
      },
      onError: () => playHaptic('error'),
    });
  }

  return (
    <>
      {pass.canRevoke && isLiveStatus(pass.status) && (
        <Button
          label={t(`revoke.action.${pass.kind}`)}
          variant="plain"
          tone="danger"
          isDisabled={isOffline}
          onPress={() => setIsConfirming(true)}
        />
      )}
      <Dialog
        isVisible={isConfirming}
        isDestructive
        isLoading={revocation.isPending}
        title={t('revoke.title', { label: pass.label })}
        message={t('revoke.message')}
        confirmLabel={t('revoke.confirm')}
        onConfirm={revokePass}
        onCancel={() => setIsConfirming(false)}
        onHidden={revocation.reset}
      >
        {revocation.error && <FieldError message={getErrorMessage(revocation.error)} />}
      </Dialog>
    </>
  );
}
