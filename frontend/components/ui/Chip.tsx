import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { playHaptic } from '../../services/haptics';
import { radius, space, TOUCH_TARGET, useTheme } from '../../theme';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** A selected checkbox shows a check mark. */
  role?: 'radio' | 'checkbox' | 'button';
  icon?: IconName;
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  role = 'radio',
  icon,
  isDisabled = false,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const unselectedColor = isDisabled ? 'textSecondary' : 'textPrimary';
  const color = isSelected ? 'onAccent' : unselectedColor;
  const leadingIcon = isSelected && role === 'checkbox' ? 'checkmark' : icon;
  return (
    <PressableScale
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
      style={[
        styles.chip,
        isSelected
          ? { backgroundColor: colors.accent, borderColor: colors.accent }
          : { backgroundColor: colors.surface, borderColor: colors.border },
        isDisabled && !isSelected && styles.disabled,
      ]}
    >
      {leadingIcon && <Icon name={leadingIcon} size={16} color={colors[color]} />}
      <Text variant="detailStrong" color={color} style={styles.label}>
        {label}
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    borderRadius: radius.input,
    borderWidth: 1,
    paddingHorizontal: 14,
    paddingVertical: space.xs,
  },
  disabled: { backgroundColor: 'transparent', borderStyle: 'dashed' },
  label: { flexShrink: 1 },
});
