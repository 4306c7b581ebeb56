import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsOffline } from '../../hooks/useIsOffline';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation('common');
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const action = { label: t('actions.retry'), onPress: onRetry };

  return isOffline ? (
    <EmptyState
      icon="cloud-offline-outline"
      tone="warning"
      title={t('offline.title')}
      message={t('offline.message')}
      action={action}
    />
  ) : (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={t('loadFailed')}
      message={getErrorMessage(error)}
      action={action}
    />
  );
}
