import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

const EXPANDING_KEYFRAMES = {
  from: { opacity: 0.55, transform: [{ scale: 1 }] },
  to: { opacity: 0, transform: [{ scale: 1.5 }] },
};
const FADING_KEYFRAMES = {
  from: { opacity: 0.35, transform: [{ scale: 1.22 }] },
  to: { opacity: 0.1, transform: [{ scale: 1.22 }] },
};

/** Pulses behind the circle that fills the same parent. */
export function PulseRing({ color }: { color: string }): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        styles.ring,
        {
          backgroundColor: color,
          animationName: isMotionReduced ? FADING_KEYFRAMES : EXPANDING_KEYFRAMES,
          animationDirection: isMotionReduced ? 'alternate' : 'normal',
          animationDuration: 1_400,
          animationIterationCount: 'infinite',
          animationTimingFunction: 'ease-out',
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ring: { borderRadius: 999, pointerEvents: 'none' },
});
