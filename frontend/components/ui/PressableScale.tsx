import { type ReactElement, type ReactNode, useState } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { motion } from '../../theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_OPACITY = 0.8;

interface PressableScaleProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function PressableScale({ style, ...props }: PressableScaleProps): ReactElement {
  const [isPressed, setIsPressed] = useState(false);
  const isMotionReduced = useReducedMotion();
  return (
    <AnimatedPressable
      role="button"
      {...props}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[
        {
          opacity: isPressed ? PRESSED_OPACITY : 1,
          transform: [{ scale: isPressed && !isMotionReduced ? motion.pressScale : 1 }],
          transitionProperty: ['opacity', 'transform'],
          transitionDuration: motion.pressMs,
        },
        style,
      ]}
    />
  );
}
