import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Tone, TOUCH_TARGET, useTheme } from '../../theme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({
  icon,
  tone = 'accent',
  size = TOUCH_TARGET,
}: IconTileProps): ReactElement {
  const { foreground, background } = useTheme().tones[tone];
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.32, backgroundColor: background },
      ]}
    >
      <Icon name={icon} size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
