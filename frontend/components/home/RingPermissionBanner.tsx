import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePermissions } from '../../hooks/usePermissions';
import { getServices } from '../../services/appServices';
import { Banner } from '../ui';

export function RingPermissionBanner(): ReactElement | null {
  const { t } = useTranslation(['home', 'common']);
  const { permissions, requestPermission } = usePermissions();
  const { openSystemSettings, pushGateway } = getServices();
  if (!permissions) return null;

  if (permissions.notifications !== 'granted') {
    // The system settings list no notification switch until the app has asked once.
    const action =
      permissions.notifications === 'denied'
        ? { label: t('common:actions.openSettings'), onPress: openSystemSettings }
        : { label: t('cannotRing.allow'), onPress: () => requestPermission('notifications') };
    return (
      <Banner
        icon="notifications-off-outline"
        title={t('cannotRing.title')}
        message={t('cannotRing.message')}
        action={action}
      />
    );
  }

  if (permissions.hasFullScreen) return null;
  return (
    <Banner
      icon="phone-portrait-outline"
      title={t('fullScreen.title')}
      message={t('fullScreen.message')}
      action={{
        label: t('common:actions.openSettings'),
        onPress: () => pushGateway.openFullScreenSettings(),
      }}
    />
  );
}
