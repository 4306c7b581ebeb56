import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHasRoomForIcon } from '../../hooks/useIsLargeText';
import { radius, space, type Tone, useTheme } from '../../theme';
import { Button, type ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BannerProps {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  action?: ButtonAction;
}

export function Banner({
  title,
  message,
  tone = 'warning',
  icon = 'information-circle-outline',
  action,
}: BannerProps): ReactElement {
  const { foreground, background } = useTheme().tones[tone];
  const hasRoomForIcon = useHasRoomForIcon();
  return (
    <View aria-live="polite" style={[styles.banner, { backgroundColor: background }]}>
      {hasRoomForIcon && <Icon name={icon} color={foreground} />}
      <View style={styles.content}>
        <Text variant="detailStrong" style={{ color: foreground }}>
          {title}
        </Text>
        {message && <Text variant="detail">{message}</Text>}
        {action && <Button {...action} variant="solid" tone={tone} style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: space.md, borderRadius: radius.input, padding: 14 },
  content: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-start', marginTop: space.sm },
});
