import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_GUTTER, space, TAB_BAR_HEIGHT } from '../theme';

/** The distance from the bottom of the window to the tab bar, a footer or a sheet's content. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom, space.lg);
}

/** The `contentContainerStyle` of a list that fills a screen and scrolls clear of its bottom. */
export function useScreenContentStyle({ hasTabBar = false } = {}): ViewStyle {
  const bottomInset = useBottomInset();
  return {
    flexGrow: 1,
    paddingHorizontal: SCREEN_GUTTER,
    paddingBottom: bottomInset + (hasTabBar ? TAB_BAR_HEIGHT + space.lg : 0),
  };
}
