import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSignOut } from '../../queries/auth';
import { Dialog, Row } from '../ui';
import { SettingIcon } from './Section';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation('settings');
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Row
        title={t('signOut.action')}
        leading={<SettingIcon icon="log-out-outline" tone="neutral" />}
        onPress={() => setIsConfirming(true)}
      />
      <Dialog
        isVisible={isConfirming}
        title={t('signOut.title')}
        message={t('signOut.message')}
        confirmLabel={t('signOut.action')}
        isLoading={signOut.isPending}
        onConfirm={signOut.mutate}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
