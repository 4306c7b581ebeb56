import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { queryClient } from '../queries/queryClient';
import { usePreferencesStore } from '../stores/preferences';
import { fontAssets, ThemeProvider } from '../theme';
import { iconFontAssets } from './ui/Icon';
import { ToastHost } from './ui/ToastHost';

/** The context of every React root: the app's, and on Android the lock-screen call's. */
export function AppProviders({ children }: { children: ReactNode }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...iconFontAssets });
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const appearance = usePreferencesStore((preferences) => preferences.appearance);
  if (!areFontsLoaded && !fontError) return null;

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <QueryClientProvider client={queryClient}>
        <ThemeProvider scheme={appearance === 'system' ? systemScheme : appearance}>
          {children}
          <ToastHost />
        </ThemeProvider>
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}
