import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePermissions } from '../../hooks/usePermissions';
import { requestOrOpenSettings } from '../../queries/permissions';
import { PERMISSION_ICONS } from '../onboarding/permissionIcons';
import { Row, StatusPill } from '../ui';
import { Section, SettingIcon } from './Section';

const PERMISSIONS = [
  { name: 'notifications', deniedTone: 'warning' },
  { name: 'microphone', deniedTone: 'warning' },
  { name: 'location', deniedTone: 'neutral' },
] as const;

export function PermissionsSection(): ReactElement | null {
  const { t } = useTranslation('settings');
  const { permissions } = usePermissions();
  if (!permissions) return null;

  return (
    <Section title={t('sections.permissions')} hint={t('permissions.hint')}>
      {PERMISSIONS.map(({ name, deniedTone }) => {
        const status = permissions[name];
        const tones = { granted: 'success', denied: deniedTone, undetermined: 'accent' } as const;
        return (
          <Row
            key={name}
            title={t(`permissions.${name}.title`)}
            detail={t(`permissions.${name}.purpose`)}
            leading={<SettingIcon icon={PERMISSION_ICONS[name]} />}
            trailing={<StatusPill label={t(`permissions.${status}`)} tone={tones[status]} />}
            onPress={() => requestOrOpenSettings(name)}
          />
        );
      })}
    </Section>
  );
}
