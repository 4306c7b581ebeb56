import type { Schemas } from '@lintel/api-client';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { space, useTheme, withOpacity } from '../../theme';
import { Card, Text } from '../ui';

const PENDING_OPACITY = 0.4;

export function HouseholdMeter({ household }: { household: Schemas['Household'] }): ReactElement {
  const { t } = useTranslation('household');
  const { colors } = useTheme();
  const { formatUnit } = useFormatters();
  const { members, memberCount, memberLimit } = household;
  const activeCount = members.filter(
    ({ status, role }) => status === 'active' && role !== 'staff',
  ).length;
  // Staff do not count toward the limit, so a unit of staff has nothing to meter.
  const hasMeter = memberCount > 0;

  function getSegmentColor(index: number): string {
    if (index < activeCount) return colors.accentText;
    if (index < memberCount) return withOpacity(colors.accentText, PENDING_OPACITY);
    return colors.surfaceRaised;
  }

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Text variant="bodyStrong">{formatUnit(household.unitName)}</Text>
        {hasMeter && (
          <Text variant="detail" color="textSecondary">
            {t('count', { count: memberCount, limit: memberLimit })}
          </Text>
        )}
      </View>
      {hasMeter && (
        <View aria-hidden style={styles.meter}>
          {Array.from({ length: memberLimit }, (_, index) => (
            <View
              key={index}
              style={[styles.segment, { backgroundColor: getSegmentColor(index) }]}
            />
          ))}
        </View>
      )}
      <Text variant="detail" color="textSecondary">
        {t('explanation')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  meter: { flexDirection: 'row', gap: space.xs },
  segment: { flex: 1, height: 6, borderRadius: 3 },
});
