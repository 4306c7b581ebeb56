import type { Schemas } from '@lintel/api-client';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useActiveMemberships } from '../../hooks/useActiveMemberships';
import { useFormatters } from '../../hooks/useFormatters';
import { playHaptic } from '../../services/haptics';
import { selectMembership } from '../../stores/preferences';
import { SettingsButton } from '../navigation/SettingsButton';
import { IconTile, LargeHeader, Row, RowGroup, Sheet, Text } from '../ui';

export function HomeHeader({ membership }: { membership: Schemas['Membership'] }): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const { formatUnit } = useFormatters();
  const memberships = useActiveMemberships();
  const [isSwitching, setIsSwitching] = useState(false);
  const picker = {
    accessibilityLabel: t('switcher.label', { name: membership.property.name }),
    onPress: () => setIsSwitching(true),
  };

  function switchMembership(membershipId: string): void {
    playHaptic('selection');
    selectMembership(membershipId);
    setIsSwitching(false);
  }

  return (
    <>
      <LargeHeader
        title={membership.property.name}
        subtitle={formatUnit(membership.unitName)}
        picker={memberships.length > 1 ? picker : undefined}
        action={<SettingsButton />}
      />
      <Sheet
        isVisible={isSwitching}
        title={t('switcher.title')}
        onClose={() => setIsSwitching(false)}
      >
        <RowGroup role="radiogroup" aria-label={t('switcher.title')}>
          {memberships.map(({ id, property, unitName, role }) => (
            <Row
              key={id}
              title={property.name}
              detail={`${formatUnit(unitName)} · ${t(`common:roles.${role}`)}`}
              leading={
                <IconTile
                  icon={role === 'staff' ? 'briefcase-outline' : 'home-outline'}
                  tone={id === membership.id ? 'accent' : 'neutral'}
                />
              }
              isSelected={id === membership.id}
              onPress={() => switchMembership(id)}
            />
          ))}
        </RowGroup>
        <Text variant="detail" color="textSecondary">
          {t('switcher.hint')}
        </Text>
      </Sheet>
    </>
  );
}
