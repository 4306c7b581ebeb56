import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radius, space, type Tone, useTheme } from '../../theme';
import { Button, Icon, type IconName, Text } from '../ui';
import type { ButtonAction } from '../ui/Button';

interface CallNoticeProps {
  tone: Tone;
  icon: IconName;
  message: string;
  /** Replaces `message` for the screen reader when `message` changes every second. */
  announcement?: string;
  action?: ButtonAction;
}

/** Opaque, unlike `Banner`, because it lies over video. */
export function CallNotice({
  tone,
  icon,
  message,
  announcement = message,
  action,
}: CallNoticeProps): ReactElement {
  const { colors, tones } = useTheme();
  useAnnouncement(announcement);
  return (
    <View style={[styles.notice, { backgroundColor: colors.surface, borderColor: colors.border }]}>
      <View style={styles.content}>
        <Icon name={icon} color={tones[tone].foreground} />
        <Text variant="detail" style={styles.message}>
          {message}
        </Text>
      </View>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.input,
    borderWidth: 1,
  },
  content: {
    flexGrow: 100,
    flexBasis: 130,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  message: { flex: 1 },
  action: { flexGrow: 1 },
});
