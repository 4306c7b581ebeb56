import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePermissions } from '../../hooks/usePermissions';
import { requestOrOpenSettings } from '../../queries/permissions';
import { getServices } from '../../services/appServices';
import { Banner } from '../ui';

export function RingPermissionBanner(): ReactElement | null {
  const { t } = useTranslation(['home', 'common']);
  const { permissions } = usePermissions();
  const { pushGateway } = getServices();
  if (!permissions) return null;

  if (permissions.notifications !== 'granted') {
    const isDenied = permissions.notifications === 'denied';
    const action = {
      label: t(isDenied ? 'common:actions.openSettings' : 'cannotRing.allow'),
      onPress: () => requestOrOpenSettings('notifications'),
    };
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
