import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../ui';

export function SettingsButton(): ReactElement {
  const { t } = useTranslation('common');
  return (
    <IconButton
      icon="settings-outline"
      accessibilityLabel={t('settings')}
      onPress={() => router.navigate('/settings')}
    />
  );
}
