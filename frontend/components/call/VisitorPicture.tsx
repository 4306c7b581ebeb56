import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { motion, radius, space, useTheme } from '../../theme';
import { Icon, type IconName, Text } from '../ui';
import { PulseRing } from './PulseRing';

const SYMBOL_DIAMETER = 128;
// Below this height, scaled to the text size, the full symbol pushes its caption out of view.
const MIN_HEIGHT_FOR_FULL_SYMBOL = 640;

export function SnapshotCard({ url }: { url: string }): ReactElement {
  const { t } = useTranslation('call');
  const { colors } = useTheme();
  return (
    <View style={[styles.card, { borderColor: colors.border }]}>
      <Image
        accessible
        accessibilityLabel={t('incoming.snapshot')}
        source={url}
        cachePolicy="memory"
        transition={motion.transitionMs}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

interface CallSymbolProps {
  icon: IconName;
  caption?: string;
  isPulsing: boolean;
}

/** The placeholder for a call without a snapshot or video. */
export function CallSymbol({ icon, caption, isPulsing }: CallSymbolProps): ReactElement {
  const { colors } = useTheme();
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_HEIGHT_FOR_FULL_SYMBOL;
  const diameter = isCompact ? SYMBOL_DIAMETER * 0.7 : SYMBOL_DIAMETER;
  return (
    <View style={[styles.symbol, isCompact && styles.compactSymbol]}>
      <View>
        {isPulsing && <PulseRing color={colors.accent} />}
        <View
          style={[
            styles.circle,
            { width: diameter, height: diameter },
            { backgroundColor: colors.surfaceRaised, borderColor: colors.border },
          ]}
        >
          <Icon name={icon} size={diameter * 0.4} color={colors.accentText} />
        </View>
      </View>
      {caption && (
        <Text variant="detail" color="textSecondary" align="center">
          {caption}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    minHeight: 140,
    maxHeight: 420,
    marginHorizontal: space.lg,
    borderRadius: radius.hero,
    borderWidth: 1,
    overflow: 'hidden',
  },
  symbol: { alignItems: 'center', gap: space.xxxl, paddingVertical: space.lg },
  compactSymbol: { gap: space.lg, paddingVertical: space.xs },
  circle: {
    borderRadius: SYMBOL_DIAMETER / 2,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
