import type { ErrorCode } from '@lintel/api-client';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { GuestArrival } from '../../queries/guestArrivals';
import { formatDuration } from '../../services/formatters';
import { playHaptic } from '../../services/haptics';
import { radius, space, useTheme } from '../../theme';
import { Button, GradientCard, IconTile, OfflineBanner, Text } from '../ui';
import { REACTION_DELAY_MS, TapGuard } from '../ui/TapGuard';
import { useAdmitGuest } from './useAdmitGuest';

const ARRIVAL_DURATION_SECONDS = 120;
const REASONS: Partial<Record<ErrorCode, 'early' | 'late'>> = {
  pass_not_started: 'early',
  pass_expired: 'late',
};

interface GuestArrivalCardProps {
  arrival: GuestArrival;
  remainingSeconds: number;
  onClose: () => void;
}

export function GuestArrivalCard({
  arrival,
  remainingSeconds,
  onClose,
}: GuestArrivalCardProps): ReactElement {
  const { t } = useTranslation('passes');
  const { colors } = useTheme();
  const isOffline = useIsOffline();
  const isStacked = useIsLargeText();
  const windowHeight = useWindowDimensions().height;
  const { admitGuest, isPending } = useAdmitGuest(arrival, onClose);
  const title = t('arrival.title', { label: arrival.passLabel, entrance: arrival.entranceName });
  const reason = t(`arrival.reasons.${REASONS[arrival.reason] ?? 'outsideHours'}`);
  const time = formatDuration(remainingSeconds);
  const remainingPercent = (100 * remainingSeconds) / ARRIVAL_DURATION_SECONDS;

  useAnnouncement(`${title}. ${reason}`);
  useEffect(() => playHaptic('selection'), []);

  return (
    <View style={[styles.elevation, { boxShadow: `0 12px 40px ${colors.scrim}` }]}>
      <GradientCard style={styles.card}>
        <View style={styles.summary}>
          {!isStacked && <IconTile icon="walk-outline" tone="warning" />}
          {/* Enlarged text scrolls here, so that the buttons stay on screen. */}
          <ScrollView
            style={[styles.fill, { maxHeight: windowHeight / 3 }]}
            alwaysBounceVertical={false}
          >
            <Text role="heading" variant="bodyStrong">
              {title}
            </Text>
            <Text variant="detail" color="textSecondary">
              {`${arrival.propertyName}\n${reason}`}
            </Text>
          </ScrollView>
        </View>
        <View
          accessible
          role="timer"
          aria-label={t('arrival.remaining', { time })}
          style={styles.summary}
        >
          <View style={[styles.track, { backgroundColor: colors.surfaceRaised }]}>
            <View style={{ width: `${remainingPercent}%`, backgroundColor: colors.warning }} />
          </View>
          <Text variant="detailStrong" color="warning" isTabular>
            {time}
          </Text>
        </View>
        <OfflineBanner message={t('arrival.offline')} />
        <TapGuard
          delayMs={REACTION_DELAY_MS}
          style={[styles.actions, !isStacked && styles.horizontal]}
        >
          <Button
            label={t('arrival.dismiss')}
            tone="neutral"
            size="large"
            isDisabled={isPending}
            onPress={onClose}
          />
          <Button
            label={t('arrival.admit')}
            icon="lock-open"
            variant="solid"
            size="large"
            isLoading={isPending}
            isDisabled={isOffline}
            onPress={admitGuest}
            style={!isStacked && styles.fill}
          />
        </TapGuard>
      </GradientCard>
    </View>
  );
}

const styles = StyleSheet.create({
  elevation: { borderRadius: radius.hero },
  card: { gap: space.md, padding: space.lg },
  summary: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  fill: { flex: 1 },
  track: { flex: 1, flexDirection: 'row', height: 6, borderRadius: 3, overflow: 'hidden' },
  actions: { gap: space.sm },
  horizontal: { flexDirection: 'row' },
});
