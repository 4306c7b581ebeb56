import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSecondsSince } from '../../hooks/useNow';
import { formatDuration } from '../../services/formatters';
import { space, useTheme, withOpacity } from '../../theme';
import { Text } from '../ui';
import { CallNotice } from './CallNotice';

const WARNING_SECONDS = 60;

export function CallTimer({ answeredAtMs }: { answeredAtMs: number }): ReactElement {
  const { t } = useTranslation('call');
  const { colors } = useTheme();
  const time = formatDuration(useSecondsSince(answeredAtMs));
  return (
    <View
      accessible
      role="timer"
      aria-label={t('controls.duration', { time })}
      style={[styles.pill, { backgroundColor: withOpacity(colors.background, 0.7) }]}
    >
      <View style={[styles.dot, { backgroundColor: colors.danger }]} />
      <Text variant="detailStrong" isTabular>
        {time}
      </Text>
    </View>
  );
}

export function TimeLimitNotice({ deadlineMs }: { deadlineMs: number }): ReactElement | null {
  const { t } = useTranslation('call');
  const remainingSeconds = -useSecondsSince(deadlineMs);
  if (remainingSeconds > WARNING_SECONDS) return null;
  return (
    <CallNotice
      tone="warning"
      icon="time"
      message={t('notices.timeLimit', { time: formatDuration(remainingSeconds) })}
      announcement={t('notices.lastMinute')}
    />
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: 999,
  },
  dot: { width: 7, height: 7, borderRadius: 4 },
});
