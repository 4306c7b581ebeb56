import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useHasRoomForIcon } from '../../hooks/useIsLargeText';
import {
  LARGE_CONTROL_HEIGHT,
  radius,
  space,
  type Theme,
  type Tone,
  TOUCH_TARGET,
  useTheme,
} from '../../theme';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

type ButtonVariant = 'solid' | 'tinted' | 'plain';

export interface ButtonAction {
  label: string;
  onPress: () => void;
}

export interface ButtonProps extends ButtonAction {
  /** Replaces `label` for screen readers when `label` needs its context, as "Open" does. */
  accessibilityLabel?: string;
  variant?: ButtonVariant;
  tone?: Tone;
  size?: 'regular' | 'large';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

function getButtonColors(
  { colors, tones }: Theme,
  variant: ButtonVariant,
  tone: Tone,
  isDisabled: boolean,
): { foreground: string; background: string } {
  if (variant === 'plain') {
    return { ...tones[isDisabled ? 'neutral' : tone], background: 'transparent' };
  }
  if (isDisabled) return { foreground: colors.textSecondary, background: colors.surfaceRaised };
  if (tone === 'neutral')
    return { foreground: colors.textPrimary, background: colors.surfaceRaised };
  if (variant === 'tinted') return tones[tone];
  if (tone === 'accent') return { foreground: colors.onAccent, background: colors.accent };
  return { foreground: colors.background, background: tones[tone].foreground };
}

export function Button({
  label,
  accessibilityLabel = label,
  onPress,
  variant = 'tinted',
  tone = 'accent',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  style,
  testID,
}: ButtonProps): ReactElement {
  const { foreground, background } = getButtonColors(useTheme(), variant, tone, isDisabled);
  const hasRoomForIcon = useHasRoomForIcon();
  return (
    <PressableScale
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[size], { backgroundColor: background }, style]}
      testID={testID}
    >
      <View style={[styles.content, isLoading && styles.transparent]}>
        {icon && hasRoomForIcon && (
          <Icon name={icon} size={size === 'large' ? 20 : 18} color={foreground} />
        )}
        <Text
          variant="bodyStrong"
          align="center"
          style={[styles.label, size === 'regular' && styles.regularLabel, { color: foreground }]}
        >
          {label}
        </Text>
      </View>
      {isLoading && (
        <ActivityIndicator aria-hidden color={foreground} style={StyleSheet.absoluteFill} />
      )}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  regular: { minHeight: TOUCH_TARGET, borderRadius: radius.button },
  large: { minHeight: LARGE_CONTROL_HEIGHT, borderRadius: radius.buttonLarge },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  transparent: { opacity: 0 },
  label: { flexShrink: 1 },
  regularLabel: { fontSize: 15 },
});
