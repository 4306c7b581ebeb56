import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space, type Tone, useTheme } from '../../theme';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const BADGE_SIZE = 88;

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonProps;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'accent',
  action,
}: EmptyStateProps): ReactElement {
  const { foreground, background } = useTheme().tones[tone];
  return (
    <View style={styles.container}>
      <View style={[styles.badge, { backgroundColor: background }]}>
        <Icon name={icon} size={38} color={foreground} />
      </View>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      {message && (
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xxxl,
  },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: BADGE_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.md,
  },
  action: { marginTop: space.md, paddingHorizontal: space.xxxl },
});
