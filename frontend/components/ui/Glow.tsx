import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '../../theme';

interface GlowProps {
  /** Percentages of the parent's size. */
  centerX?: number;
  centerY?: number;
  spread?: number;
}

/** A soft accent light that fills its parent, behind the content. */
export function Glow({ centerX = 50, centerY = 30, spread = 60 }: GlowProps): ReactElement {
  const { colors, scheme } = useTheme();
  const gradientId = useId();
  const opacity = scheme === 'dark' ? 0.26 : 0.1;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.nonInteractive]}>
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id={gradientId} cx={`${centerX}%`} cy={`${centerY}%`} r={`${spread}%`}>
            <Stop offset={0} stopColor={colors.accent} stopOpacity={opacity} />
            <Stop offset={0.5} stopColor={colors.accent} stopOpacity={opacity / 3} />
            <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  nonInteractive: { pointerEvents: 'none' },
});
