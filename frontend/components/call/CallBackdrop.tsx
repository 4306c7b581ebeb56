import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { motion, useTheme, withOpacity } from '../../theme';

/** An opaque background: the blurred snapshot, or a tint of the accent without one. */
export function CallBackdrop({ snapshotUrl }: { snapshotUrl: string | null }): ReactElement {
  const { colors } = useTheme();
  // The scrim is dense enough that secondary text keeps its contrast over a bright picture.
  const scrim = withOpacity(colors.background, 0.78);
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}>
      {snapshotUrl ? (
        <Image
          source={snapshotUrl}
          blurRadius={48}
          cachePolicy="memory"
          accessibilityLabel=""
          transition={motion.transitionMs}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.accent }]} />
      )}
      <LinearGradient
        colors={[withOpacity(colors.background, 0.86), scrim, colors.background]}
        locations={[0, 0.45, 0.9]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
