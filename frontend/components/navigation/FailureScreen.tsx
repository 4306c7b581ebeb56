import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '../ui';

export function FailureScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation('common');
  useEffect(() => hideSplashScreen(), []);
  return (
    <Screen>
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t('failure.title')}
        message={t('failure.message')}
        action={{ label: t('actions.retry'), onPress: onRetry }}
      />
    </Screen>
  );
}
