import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space, type Tone, useTheme } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface StatusPillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function StatusPill({ label, tone = 'neutral', icon }: StatusPillProps): ReactElement {
  const { foreground, background } = useTheme().tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: background }]}>
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <Text variant="caption" style={[styles.label, { color: foreground }]}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    borderRadius: radius.card,
    paddingHorizontal: 10,
    paddingVertical: 5,
  },
  label: { flexShrink: 1 },
});
