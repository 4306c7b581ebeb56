import type { Schemas } from '@lintel/api-client';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsNarrow } from '../../hooks/useIsNarrow';
import { isLiveStatus } from '../../services/passes/passStatus';
import {
  describeSchedule,
  describeStatus,
  describeUses,
  formatPin,
} from '../../services/passes/passText';
import { space } from '../../theme';
import { GradientCard, IconTile, PressableScale, Row, StatusPill, Text } from '../ui';
import { getPassIcon, KIND_ICONS, STATUS_STYLES } from './passAppearance';
import { usePassText } from './usePassText';

interface PassListItemProps {
  pass: Schemas['Pass'];
  nowMs: number;
  isFeatured: boolean;
}

// Memoized, because formatting a date in a time zone takes milliseconds without a JIT.
export const PassListItem = memo(function PassListItem({
  pass,
  nowMs,
  isFeatured,
}: PassListItemProps): ReactElement {
  const context = usePassText(pass.timezone);
  const { t } = context;
  const isNarrow = useIsNarrow();
  const status = describeStatus(pass, nowMs, context);
  const details = [describeSchedule(pass, nowMs, context), describeUses(pass, context)].filter(
    Boolean,
  );
  const accessibilityLabel = [pass.label, t(`kinds.${pass.kind}`), status, ...details].join(', ');
  const openPass = (): void => router.navigate(`/passes/${pass.id}`);

  if (!isFeatured) {
    const isLive = isLiveStatus(pass.status);
    // The section's heading already gives a live pass's status.
    const hasStatus = !isLive || !isNarrow;
    return (
      <Row
        title={pass.label}
        detail={details.join(isLive || isNarrow ? '\n' : ' · ')}
        leading={<IconTile icon={getPassIcon(pass)} tone={isLive ? 'accent' : 'neutral'} />}
        trailing={hasStatus && <StatusPill label={status} tone={STATUS_STYLES[pass.status].tone} />}
        accessibilityLabel={accessibilityLabel}
        onPress={openPass}
      />
    );
  }

  return (
    <PressableScale aria-label={accessibilityLabel} onPress={openPass}>
      <GradientCard>
        <Text variant="title">{pass.label}</Text>
        <Text variant="detail" color="textSecondary">
          {`${details.join(' · ')}\n${pass.entranceNames.join(', ')}`}
        </Text>
        <View style={styles.footer}>
          {pass.kind === 'pin' && pass.code ? (
            <Text variant="display" isTabular style={styles.pin}>
              {formatPin(pass.code)}
            </Text>
          ) : (
            <View style={styles.kind}>
              <IconTile icon={KIND_ICONS[pass.kind]} size={36} />
              <Text variant="bodyStrong">{t(`kinds.${pass.kind}`)}</Text>
            </View>
          )}
          <StatusPill label={status} {...STATUS_STYLES[pass.status]} />
        </View>
      </GradientCard>
    </PressableScale>
  );
});

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    marginTop: space.md,
  },
  kind: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  pin: { letterSpacing: 2 },
});
