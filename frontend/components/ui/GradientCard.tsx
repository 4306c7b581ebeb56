import { tokens } from '@lintel/design';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { radius, space, useTheme } from '../../theme';
import { Glow } from './Glow';

const OUTLINE_WIDTH = 1.25;
const OUTLINE_COLORS = tokens.gradient as [string, string, string];

/** For the one element that matters most on a screen. `style` applies inside the outline. */
export function GradientCard({ style, children, ...props }: ViewProps): ReactElement {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={OUTLINE_COLORS}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.outline}
    >
      <View {...props} style={[styles.card, { backgroundColor: colors.surface }, style]}>
        <Glow centerX={100} centerY={0} spread={80} />
        {children}
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: radius.hero, padding: OUTLINE_WIDTH },
  card: { borderRadius: radius.hero - OUTLINE_WIDTH, padding: space.xl, overflow: 'hidden' },
});
