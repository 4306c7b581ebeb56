import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useScreenContentStyle } from '../../hooks/useScreenInsets';
import { radius, SCREEN_GUTTER, space, useTheme } from '../../theme';
import { IconButton } from './IconButton';
import { ModalFrame } from './ModalFrame';
import { Text } from './Text';

interface SheetProps {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  /** Runs after the closing animation. iOS can present the next modal only then. */
  onHidden?: () => void;
  isAboveCall?: boolean;
  children: ReactNode;
}

export function Sheet({
  isVisible,
  title,
  onClose,
  onHidden,
  isAboveCall,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation('common');
  const { colors } = useTheme();
  const contentStyle = useScreenContentStyle();
  return (
    <ModalFrame
      isVisible={isVisible}
      position="bottom"
      accessibilityLabel={title}
      onDismiss={onClose}
      onHidden={onHidden}
      isAboveCall={isAboveCall}
    >
      <View
        style={[styles.sheet, { backgroundColor: colors.background, borderColor: colors.border }]}
      >
        <View style={styles.header}>
          <Text role="heading" variant="title" style={styles.title}>
            {title}
          </Text>
          <IconButton icon="close" accessibilityLabel={t('actions.close')} onPress={onClose} />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[contentStyle, styles.content]}
        >
          {children}
        </ScrollView>
      </View>
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    marginHorizontal: -1,
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
    borderWidth: 1,
    borderBottomWidth: 0,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: SCREEN_GUTTER,
    paddingTop: space.xl,
    paddingBottom: space.md,
  },
  title: { flex: 1 },
  content: { gap: space.md },
});
