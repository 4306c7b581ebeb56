import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

/** Outlasts the second tap of a double tap on the control that was in this position. */
export const DOUBLE_TAP_DELAY_MS = 400;
/** Outlasts the user's reaction time, for a control that appears without any input. */
export const REACTION_DELAY_MS = 700;

/** Ignores touches for `delayMs` after it mounts, since they were aimed at the previous content. */
export function TapGuard({
  delayMs,
  style,
  ...props
}: ViewProps & { delayMs: number }): ReactElement {
  const [isInteractive, setIsInteractive] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsInteractive(true), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs]);

  return (
    <View
      {...props}
      collapsable={false}
      style={[style, !isInteractive && styles.nonInteractive]}
      testID="tap-guard"
    />
  );
}

const styles = StyleSheet.create({
  nonInteractive: { pointerEvents: 'none' },
});
