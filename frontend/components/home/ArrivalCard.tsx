import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useArrival } from '../../hooks/useArrival';
import { useCurrentMembership } from '../../hooks/useCurrentMembership';
import { useHasRoomForIcon } from '../../hooks/useIsLargeText';
import { LARGE_CONTROL_HEIGHT, radius, space, useTheme } from '../../theme';
import { ENTRANCE_ICONS } from '../entrances/entranceIcons';
import { Card, GradientCard, IconTile, StatusPill, Text } from '../ui';
import { REACTION_DELAY_MS, TapGuard } from '../ui/TapGuard';
import { OpenButton } from './OpenButton';

const DISTANCE_STEP_METERS = 10;

function roundDistance(meters: number): number {
  return Math.max(1, Math.round(meters / DISTANCE_STEP_METERS)) * DISTANCE_STEP_METERS;
}

/** Has the same height near and away, so that a position update never moves the buttons below. */
export function ArrivalCard(): ReactElement {
  const { t } = useTranslation('home');
  const { colors } = useTheme();
  const hasRoomForIcon = useHasRoomForIcon();
  const arrival = useArrival();
  const currentPropertyId = useCurrentMembership()?.propertyId;

  if (!arrival) {
    return (
      <Card style={[styles.card, styles.awayCard]}>
        <View style={styles.heading}>
          <View style={styles.names}>
            <StatusPill icon="navigate-outline" label={t('arrival.away')} />
            <Text variant="title" color="textSecondary" numberOfLines={1} adjustsFontSizeToFit>
              {t('arrival.awayTitle')}
            </Text>
          </View>
          {hasRoomForIcon && (
            <IconTile icon="location-outline" tone="neutral" size={LARGE_CONTROL_HEIGHT} />
          )}
        </View>
        <View style={[styles.hint, { borderColor: colors.border }]}>
          <Text
            variant="detail"
            align="center"
            color="textSecondary"
            numberOfLines={2}
            maxFontSizeMultiplier={1.3}
          >
            {t('arrival.awayMessage')}
          </Text>
        </View>
      </Card>
    );
  }

  const { entrance, membership, distanceMeters } = arrival;
  const meters = roundDistance(distanceMeters);
  return (
    <GradientCard style={styles.card}>
      <View style={styles.heading}>
        <View style={styles.names}>
          <StatusPill
            icon="navigate"
            tone="accent"
            label={
              membership.propertyId === currentPropertyId
                ? t('arrival.nearby', { meters })
                : `${membership.property.name} · ${meters} m`
            }
          />
          <Text variant="title" numberOfLines={1} adjustsFontSizeToFit>
            {entrance.name}
          </Text>
        </View>
        {hasRoomForIcon && (
          <IconTile icon={ENTRANCE_ICONS[entrance.type]} size={LARGE_CONTROL_HEIGHT} />
        )}
      </View>
      {/* The key cancels a press that began on the previous entrance. */}
      <TapGuard key={entrance.id} delayMs={REACTION_DELAY_MS}>
        <OpenButton entrance={entrance} membership={membership} isProminent />
      </TapGuard>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14, padding: 18 },
  awayCard: { borderRadius: radius.hero },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  names: { flex: 1, alignItems: 'flex-start', gap: space.sm },
  hint: {
    height: LARGE_CONTROL_HEIGHT,
    justifyContent: 'center',
    borderRadius: radius.buttonLarge,
    borderStyle: 'dashed',
    borderWidth: 1,
    paddingHorizontal: space.md,
  },
});
