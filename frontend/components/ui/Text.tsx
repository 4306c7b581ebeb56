import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import { type TextVariant, type ThemeColor, typography, useTheme } from '../../theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ThemeColor;
  align?: 'left' | 'center' | 'right';
  /** Equal-width digits, for codes, timers and times. */
  isTabular?: boolean;
}

export const MAX_FONT_SCALE = 2;
// At twice their size, one word of a heading is wider than a small phone.
const MAX_HEADING_FONT_SCALE = 1.5;

export function Text({
  variant = 'body',
  color = 'textPrimary',
  align,
  isTabular = false,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const isHeading = variant === 'display' || variant === 'title';
  return (
    <NativeText
      maxFontSizeMultiplier={isHeading ? MAX_HEADING_FONT_SCALE : MAX_FONT_SCALE}
      {...props}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
