import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { space, TOUCH_TARGET } from '../../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

// The header does not scroll, so a wrapped title would take its room from the content.
const MAX_TITLE_FONT_SCALE = 1.4;

interface NavigationHeaderProps {
  title?: string;
  leading?: 'back' | 'close';
  action?: ReactNode;
}

// A screen that a link or a notification opened has nothing beneath it.
function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function NavigationHeader({
  title,
  leading = 'back',
  action,
}: NavigationHeaderProps): ReactElement {
  const { t } = useTranslation('common');
  return (
    <View style={styles.header}>
      <IconButton
        variant="plain"
        icon={leading === 'back' ? 'chevron-back' : 'close'}
        accessibilityLabel={t(`actions.${leading}`)}
        onPress={navigateBack}
      />
      {title && (
        <Text
          role="heading"
          variant="bodyStrong"
          align="center"
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
      )}
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', padding: space.sm },
  title: { flex: 1, fontSize: 17 },
  action: { minWidth: TOUCH_TARGET, marginLeft: 'auto', alignItems: 'flex-end' },
});
