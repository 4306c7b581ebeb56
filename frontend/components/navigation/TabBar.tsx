import { LinearGradient } from 'expo-linear-gradient';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useBottomInset } from '../../hooks/useScreenInsets';
import { playHaptic } from '../../services/haptics';
import { radius, space, TAB_BAR_HEIGHT, useTheme, withOpacity } from '../../theme';
import { Icon, PressableScale, Text } from '../ui';

export const TABS = [
  { routeName: 'index', labelKey: 'tabs.home', icon: 'home' },
  { routeName: 'passes', labelKey: 'tabs.passes', icon: 'ticket' },
  { routeName: 'history', labelKey: 'tabs.history', icon: 'time' },
  { routeName: 'household', labelKey: 'tabs.household', icon: 'people' },
] as const;

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation('common');
  const { colors, floatingShadow } = useTheme();
  const bottom = useBottomInset();

  function selectTab(route: { key: string; name: string }, isSelected: boolean): void {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (isSelected) return;
    playHaptic('selection');
    navigation.navigate(route.name);
  }

  return (
    <>
      <LinearGradient
        colors={[withOpacity(colors.background, 0), colors.background]}
        locations={[0, 0.55]}
        style={[styles.scrim, { height: bottom + TAB_BAR_HEIGHT + space.lg }]}
      />
      <View
        role="tablist"
        style={[
          styles.bar,
          { backgroundColor: colors.surface, borderColor: colors.border },
          { bottom, boxShadow: floatingShadow },
        ]}
      >
        {state.routes.map((route, index) => {
          const tab = TABS.find(({ routeName }) => routeName === route.name);
          if (!tab) return null;
          const isSelected = index === state.index;
          const color = isSelected ? 'accentText' : 'textSecondary';
          return (
            <PressableScale
              key={route.key}
              role="tab"
              aria-label={t(tab.labelKey)}
              aria-selected={isSelected}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={t(tab.labelKey)}
              onPress={() => selectTab(route, isSelected)}
              style={styles.tab}
            >
              <Icon
                name={isSelected ? tab.icon : `${tab.icon}-outline`}
                size={24}
                color={colors[color]}
              />
              <Text
                variant="caption"
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.2}
              >
                {t(tab.labelKey)}
              </Text>
            </PressableScale>
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  bar: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    height: TAB_BAR_HEIGHT,
    flexDirection: 'row',
    borderRadius: radius.hero,
    borderWidth: 1,
    paddingHorizontal: space.sm,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
