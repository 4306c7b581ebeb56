import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { space, useTheme, withOpacity } from '../../theme';
import { Text } from '../ui';
import { CallNotice } from './CallNotice';

const WARNING_SECONDS = 60;

/** Re-renders its caller on each whole second from `originMs`. Keep the caller a leaf. */
function useSecondsSince(originMs: number): number {
  const [nowMs, setNowMs] = useState(Date.now);
  const seconds = Math.floor((nowMs - originMs) / 1_000);
  useEffect(() => {
    const nextSecondMs = originMs + (seconds + 1) * 1_000;
    const timer = setTimeout(
      // A timer can fire a millisecond early, which would leave `seconds` unchanged.
      () => setNowMs(Math.max(Date.now(), nextSecondMs)),
      nextSecondMs - Date.now(),
    );
    return () => clearTimeout(timer);
  }, [originMs, seconds]);
  return seconds;
}

function formatDuration(totalSeconds: number): string {
  const seconds = Math.max(totalSeconds, 0);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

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
