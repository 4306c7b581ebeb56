import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { playHaptic } from '../../services/haptics';
import { motion, TOUCH_TARGET, useTheme, withOpacity } from '../../theme';

const TRACK_WIDTH = 52;
const THUMB_SIZE = 26;
const THUMB_INSET = 3;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * THUMB_INSET;

export interface SwitchProps {
  value: boolean;
  onValueChange: (value: boolean) => void;
  accessibilityLabel: string;
  isDisabled?: boolean;
}

export function Switch({
  value,
  onValueChange,
  accessibilityLabel,
  isDisabled = false,
}: SwitchProps): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const trackColor = value ? colors.accent : withOpacity(colors.textSecondary, 0.35);
  return (
    <Pressable
      role="switch"
      aria-checked={value}
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => {
        playHaptic('selection');
        onValueChange(!value);
      }}
      style={[styles.target, isDisabled && styles.disabled]}
    >
      <View style={[styles.track, { backgroundColor: trackColor }]}>
        <Animated.View
          style={[
            styles.thumb,
            {
              backgroundColor: colors.onAccent,
              transform: [{ translateX: value ? THUMB_TRAVEL : 0 }],
              transitionProperty: 'transform',
              transitionDuration: isMotionReduced ? 0 : motion.transitionMs,
            },
          ]}
        />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  disabled: { opacity: 0.5 },
  track: { width: TRACK_WIDTH, padding: THUMB_INSET, borderRadius: THUMB_SIZE },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: THUMB_SIZE / 2 },
});
