import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOffline } from '../../hooks/useIsOffline';
import { Banner } from './Banner';

/** Renders nothing while the server is reachable. */
export function OfflineBanner({ message }: { message?: string }): ReactElement | null {
  const { t } = useTranslation('common');
  const isOffline = useIsOffline();
  if (!isOffline) return null;
  return <Banner icon="cloud-offline-outline" title={message ?? t('offline.readOnly')} />;
}
