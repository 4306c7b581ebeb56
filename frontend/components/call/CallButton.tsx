import { tokens } from '@lintel/design';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space, useTheme, withOpacity } from '../../theme';
import { Icon, type IconName, PressableScale, Text } from '../ui';
import { PulseRing } from './PulseRing';

const DIAMETERS = { regular: 60, large: 76 };
// Four labels share one row, and each icon says the same as its label.
const MAX_LABEL_FONT_SCALE = 1.3;

interface CallButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  variant?: 'neutral' | 'accept' | 'decline';
  size?: keyof typeof DIAMETERS;
  /** Makes the button a switch. */
  isOn?: boolean;
  isDisabled?: boolean;
}

export function CallButton({
  label,
  icon,
  onPress,
  variant = 'neutral',
  size = 'regular',
  isOn,
  isDisabled = false,
}: CallButtonProps): ReactElement {
  const { colors } = useTheme();
  const neutralColor = isOn ? colors.onAccent : withOpacity(colors.onAccent, 0.16);
  const backgroundColor = variant === 'neutral' ? neutralColor : tokens.call[variant];
  const diameter = DIAMETERS[size];

  return (
    <PressableScale
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <View style={[{ width: diameter, height: diameter }, isDisabled && styles.disabled]}>
        {variant === 'accept' && <PulseRing color={backgroundColor} />}
        <View style={[styles.circle, { backgroundColor }, variant === 'decline' && styles.rotated]}>
          <Icon
            name={icon}
            size={diameter * 0.42}
            color={isOn ? colors.background : colors.onAccent}
          />
        </View>
      </View>
      <Text
        variant={size === 'large' ? 'detailStrong' : 'caption'}
        color={isDisabled ? 'textSecondary' : 'textPrimary'}
        align="center"
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      >
        {label}
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: 'center', gap: space.sm },
  circle: { flex: 1, borderRadius: 999, alignItems: 'center', justifyContent: 'center' },
  rotated: { transform: [{ rotate: '135deg' }] },
  disabled: { opacity: 0.4 },
});
