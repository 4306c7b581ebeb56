import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useBottomInset, useScreenContentStyle } from '../../hooks/useScreenInsets';
import { SCREEN_GUTTER, space, useTheme } from '../../theme';

interface ScreenProps {
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Drawn behind the content, from edge to edge. */
  backdrop?: ReactNode;
  /** False leaves scrolling and padding to the child, for a virtualized list. */
  isScrollable?: boolean;
  hasTabBar?: boolean;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  backdrop,
  isScrollable = true,
  hasTabBar = false,
  onRefresh,
  children,
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const contentStyle = useScreenContentStyle({ hasTabBar });
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      {backdrop}
      {/* Android draws edge to edge, so it needs the padding behavior as iOS does. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={space.md - bottomInset}
        style={[styles.fill, { paddingTop: insets.top }]}
      >
        {header}
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={[contentStyle, styles.content, !!footer && styles.aboveFooter]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && <View style={[styles.footer, { paddingBottom: bottomInset }]}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { gap: space.md },
  aboveFooter: { paddingBottom: space.lg },
  footer: { gap: space.sm, paddingHorizontal: SCREEN_GUTTER, paddingTop: space.sm },
});
