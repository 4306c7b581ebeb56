import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { motion, radius, space, useTheme } from '../../theme';
import { Icon, type IconName, Text } from '../ui';
import { PulseRing } from './PulseRing';

const SYMBOL_DIAMETER = 128;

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
  return (
    <View style={styles.symbol}>
      <View>
        {isPulsing && <PulseRing color={colors.accent} />}
        <View
          style={[
            styles.circle,
            { backgroundColor: colors.surfaceRaised, borderColor: colors.border },
          ]}
        >
          <Icon name={icon} size={52} color={colors.accentText} />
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
  circle: {
    width: SYMBOL_DIAMETER,
    height: SYMBOL_DIAMETER,
    borderRadius: SYMBOL_DIAMETER / 2,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
