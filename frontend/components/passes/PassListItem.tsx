import type { Schemas } from '@lintel/api-client';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isLiveStatus } from '../../services/passes/passStatus';
import { describeSchedule, describeUses, formatPin } from '../../services/passes/passText';
import { space } from '../../theme';
import { GradientCard, IconTile, PressableScale, Row, StatusPill, Text } from '../ui';
import { getPassIcon, STATUS_STYLES } from './passAppearance';
import { usePassText } from './usePassText';

interface PassListItemProps {
  pass: Schemas['Pass'];
  nowMs: number;
  isFeatured: boolean;
}

export function PassListItem({ pass, nowMs, isFeatured }: PassListItemProps): ReactElement {
  const context = usePassText(pass.timezone);
  const { t } = context;
  const status = t(`statuses.${pass.status}`);
  const schedule = describeSchedule(pass, nowMs, context);
  const summary = [schedule, describeUses(pass, context)].filter(Boolean).join(' · ');
  const accessibilityLabel = [pass.label, t(`kinds.${pass.kind}`), status, summary].join(', ');
  const openPass = (): void => router.navigate(`/passes/${pass.id}`);

  if (!isFeatured) {
    const tone = isLiveStatus(pass.status) ? 'accent' : 'neutral';
    return (
      <Row
        title={pass.label}
        detail={summary}
        leading={<IconTile icon={getPassIcon(pass)} tone={tone} />}
        trailing={<StatusPill label={status} tone={STATUS_STYLES[pass.status].tone} />}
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
          {`${summary}\n${pass.entranceNames.join(', ')}`}
        </Text>
        <View style={styles.footer}>
          {pass.kind === 'pin' ? (
            <Text variant="display" isTabular style={styles.pin}>
              {formatPin(pass.code)}
            </Text>
          ) : (
            <View style={styles.kind}>
              <IconTile icon="qr-code-outline" size={36} />
              <Text variant="bodyStrong">{t('kinds.pass')}</Text>
            </View>
          )}
          <StatusPill label={status} {...STATUS_STYLES[pass.status]} />
        </View>
      </GradientCard>
    </PressableScale>
  );
}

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
