import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TOUCH_TARGET, useTheme } from '../../theme';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: 'raised' | 'plain';
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'raised',
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <PressableScale
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, variant === 'raised' && { backgroundColor: colors.surfaceRaised }]}
    >
      <Icon name={icon} size={22} color={isDisabled ? colors.textSecondary : colors.textPrimary} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: TOUCH_TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
