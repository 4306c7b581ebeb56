import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCREEN_GUTTER, space, TOUCH_TARGET } from '../../theme';
import { SettingsButton } from '../navigation/SettingsButton';
import { Logo } from '../ui';

export function BrandHeader({ hasSettings = true }: { hasSettings?: boolean }): ReactElement {
  return (
    <View style={styles.header}>
      <Logo size={TOUCH_TARGET} />
      {hasSettings && <SettingsButton />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingLeft: SCREEN_GUTTER - 3,
    paddingRight: SCREEN_GUTTER,
    paddingVertical: space.md,
  },
});
