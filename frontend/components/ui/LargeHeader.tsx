import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCREEN_GUTTER, space, TOUCH_TARGET, useTheme } from '../../theme';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

interface LargeHeaderProps {
  title: string;
  subtitle?: string;
  action?: ReactNode;
  /** Turns the title into a button with a chevron. */
  picker?: { accessibilityLabel: string; onPress: () => void };
}

export function LargeHeader({ title, subtitle, action, picker }: LargeHeaderProps): ReactElement {
  const { colors } = useTheme();
  const heading = (
    <>
      <View style={styles.titleRow}>
        <Text role="heading" variant="display" numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        {picker && <Icon name="chevron-down" color={colors.textSecondary} />}
      </View>
      {subtitle && (
        <Text variant="detail" color="textSecondary">
          {subtitle}
        </Text>
      )}
    </>
  );

  return (
    <View style={styles.header}>
      {picker ? (
        <PressableScale
          aria-label={picker.accessibilityLabel}
          onPress={picker.onPress}
          style={styles.heading}
        >
          {heading}
        </PressableScale>
      ) : (
        <View style={styles.heading}>{heading}</View>
      )}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.md,
    paddingHorizontal: SCREEN_GUTTER,
    paddingTop: space.md,
    paddingBottom: space.md,
  },
  heading: { flexShrink: 1, justifyContent: 'center', minHeight: TOUCH_TARGET },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flexShrink: 1 },
});
