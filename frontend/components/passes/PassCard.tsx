import type { Schemas } from '@lintel/api-client';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { useIsNarrow } from '../../hooks/useIsNarrow';
import { findNextOpening, isLiveStatus } from '../../services/passes/passStatus';
import { formatDayAndTime, formatWeeklyWindow } from '../../services/passes/passText';
import { radius, space, useTheme } from '../../theme';
import { Card, GradientCard, Logo, StatusPill, Text } from '../ui';
import { STATUS_STYLES } from './passAppearance';
import { PassCode } from './PassCode';
import { usePassText } from './usePassText';

interface CardFieldProps {
  label: string;
  value: string;
  detail?: string;
}

function CardField({ label, value, detail }: CardFieldProps): ReactElement {
  return (
    <View accessible style={styles.field}>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      <Text variant="bodyStrong">{value}</Text>
      {detail && (
        <Text variant="detail" color="textSecondary">
          {detail}
        </Text>
      )}
    </View>
  );
}

export function PassCard({ pass, nowMs }: { pass: Schemas['Pass']; nowMs: number }): ReactElement {
  const { colors } = useTheme();
  const context = usePassText(pass.timezone);
  const { t, formatters } = context;
  const { formatTime, formatUnit } = formatters;
  const formatDay = useIsNarrow() ? formatters.formatDate : formatters.formatDay;
  const { uses, maxUses, validFrom, validTo, weekly } = pass;
  const nextOpeningMs = findNextOpening(pass, nowMs);
  const Frame = isLiveStatus(pass.status) ? GradientCard : Card;

  return (
    <Frame style={[styles.card, Frame === Card && styles.endedCard]}>
      <View style={styles.brandRow}>
        <View style={styles.brand}>
          <Logo size={26} />
          <Text variant="bodyStrong" style={styles.propertyName}>
            {pass.propertyName}
          </Text>
        </View>
        <StatusPill label={t(`statuses.${pass.status}`)} {...STATUS_STYLES[pass.status]} />
      </View>
      <View style={styles.field}>
        <Text role="heading" variant="title">
          {pass.label}
        </Text>
        <Text variant="detail" color="textSecondary">
          {`${formatUnit(pass.unitName)} · ${pass.entranceNames.join(', ')}`}
        </Text>
      </View>
      <PassCode pass={pass} />
      {/* iOS cannot draw a dashed border on one side of a view. */}
      <Svg aria-hidden height={2} width="100%">
        <Line
          x1={0}
          x2="100%"
          y1={1}
          y2={1}
          stroke={colors.border}
          strokeWidth={1.5}
          strokeDasharray="5 4"
        />
      </Svg>
      <View style={styles.fields}>
        <CardField
          label={t('detail.from')}
          value={formatTime(validFrom)}
          detail={formatDay(validFrom)}
        />
        <CardField
          label={t('detail.until')}
          value={formatTime(validTo)}
          detail={formatDay(validTo)}
        />
        <CardField
          label={t('detail.uses')}
          value={maxUses === null ? String(uses) : t('detail.usesOfLimit', { uses, maxUses })}
          detail={maxUses === null ? t('detail.unlimited') : undefined}
        />
      </View>
      {weekly && (
        <CardField
          label={t('detail.hours')}
          value={formatWeeklyWindow(weekly, context)}
          detail={
            nextOpeningMs === null
              ? undefined
              : t('detail.nextOpening', { time: formatDayAndTime(nextOpeningMs, formatters) })
          }
        />
      )}
    </Frame>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, padding: space.xl },
  endedCard: { borderRadius: radius.hero },
  brandRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  brand: { flexDirection: 'row', alignItems: 'center', gap: 6, flexShrink: 1 },
  propertyName: { flexShrink: 1 },
  fields: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  field: { gap: 2 },
});
