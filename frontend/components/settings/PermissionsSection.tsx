import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePermissions } from '../../hooks/usePermissions';
import { getServices } from '../../services/appServices';
import { Row, StatusPill } from '../ui';
import { Section, SettingIcon } from './Section';

const PERMISSIONS = [
  { name: 'notifications', icon: 'notifications-outline', deniedTone: 'warning' },
  { name: 'microphone', icon: 'mic-outline', deniedTone: 'warning' },
  { name: 'location', icon: 'location-outline', deniedTone: 'neutral' },
] as const;

export function PermissionsSection(): ReactElement | null {
  const { t } = useTranslation('settings');
  const { permissions, requestPermission } = usePermissions();
  if (!permissions) return null;

  return (
    <Section title={t('sections.permissions')} hint={t('permissions.hint')}>
      {PERMISSIONS.map(({ name, icon, deniedTone }) => {
        const status = permissions[name];
        const tones = { granted: 'success', denied: deniedTone, undetermined: 'accent' } as const;
        return (
          <Row
            key={name}
            title={t(`permissions.${name}.title`)}
            detail={t(`permissions.${name}.purpose`)}
            leading={<SettingIcon icon={icon} />}
            trailing={<StatusPill label={t(`permissions.${status}`)} tone={tones[status]} />}
            // The system asks only once. Later changes are made in its settings.
            onPress={() =>
              status === 'undetermined'
                ? requestPermission(name)
                : getServices().openSystemSettings()
            }
          />
        );
      })}
    </Section>
  );
}
