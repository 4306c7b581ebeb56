import type { Schemas } from '@lintel/api-client';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '../ui';
import { Section, SettingIcon } from './Section';

type Membership = Schemas['Membership'];

function getDndStatus(memberships: Membership[]): 'on' | 'scheduled' | 'off' {
  if (memberships.some(({ dnd }) => dnd.enabled)) return 'on';
  return memberships.some(({ dnd }) => dnd.scheduleStart) ? 'scheduled' : 'off';
}

export function CallsSection({ memberships }: { memberships: Membership[] }): ReactElement {
  const { t } = useTranslation(['settings', 'ringTest']);
  return (
    <Section title={t('sections.calls')}>
      <Row
        title={t('dnd.title')}
        detail={t(`dnd.${getDndStatus(memberships)}`)}
        leading={<SettingIcon icon="moon-outline" />}
        hasChevron
        onPress={() => router.navigate('/settings/do-not-disturb')}
      />
      <Row
        title={t('ringTest:title')}
        leading={<SettingIcon icon="call-outline" />}
        hasChevron
        onPress={() => router.navigate('/settings/ring-test')}
      />
    </Section>
  );
}
