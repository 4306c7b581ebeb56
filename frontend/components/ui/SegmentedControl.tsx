import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { playHaptic } from '../../services/haptics';
import { radius, space, TOUCH_TARGET, useTheme } from '../../theme';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
  accessibilityLabel: string;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  accessibilityLabel,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors, scheme } = useTheme();
  const isStacked = useIsLargeText();
  // The selected segment is the lighter of the two surfaces in both schemes.
  const [trackColor, selectedColor] =
    scheme === 'dark'
      ? [colors.surface, colors.surfaceRaised]
      : [colors.surfaceRaised, colors.surface];

  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      style={[styles.track, !isStacked && styles.horizontal, { backgroundColor: trackColor }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'textPrimary' : 'textSecondary';
        return (
          <PressableScale
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.label}
            onPress={() => {
              playHaptic('selection');
              onChange(option.value);
            }}
            style={[
              styles.segment,
              !isStacked && styles.equalWidth,
              isSelected && { backgroundColor: selectedColor, borderColor: colors.border },
            ]}
          >
            {option.icon && <Icon name={option.icon} size={18} color={colors[color]} />}
            <Text variant="detailStrong" color={color} align="center" style={styles.label}>
              {option.label}
            </Text>
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.buttonLarge, padding: space.xs },
  horizontal: { flexDirection: 'row' },
  equalWidth: { flex: 1 },
  segment: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: TOUCH_TARGET,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: 'transparent',
    padding: space.xs,
  },
  label: { flexShrink: 1 },
});
