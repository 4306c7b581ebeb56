import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { restoreSession } from '../../services/session';
import { useIsCallVisible } from '../../stores/call';
import { useSessionStore } from '../../stores/session';
import { useTheme } from '../../theme';
import { GuestArrivalPrompt } from '../passes/GuestArrivalPrompt';
import { FailureScreen } from './FailureScreen';

const SIGNED_IN_ROUTES = ['(tabs)', 'invitations', 'settings', 'passes/new', 'passes/[id]'];

export function RootNavigator(): ReactElement | null {
  const { colors, scheme } = useTheme();
  const status = useSessionStore((state) => state.status);
  const isCallVisible = useIsCallVisible();

  useEffect(() => void setBackgroundColorAsync(colors.background), [colors.background]);
  useEffect(() => {
    if (status !== 'loading') hideSplashScreen();
  }, [status]);

  if (status === 'loading') return null;
  if (status === 'unreadable') return <FailureScreen onRetry={restoreSession} />;

  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <ThemeProvider
      value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
    >
      <StatusBar style={scheme === 'dark' || isCallVisible ? 'light' : 'dark'} />
      {/* Fabric flattens this view unless it is hidden, so each ring would reparent the stack. */}
      <View aria-hidden={isCallVisible} collapsable={false} style={styles.fill}>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Protected guard={status === 'signedIn'}>
            {SIGNED_IN_ROUTES.map((name) => (
              <Stack.Screen key={name} name={name} />
            ))}
          </Stack.Protected>
          <Stack.Protected guard={status === 'signedOut'}>
            <Stack.Screen name="(auth)" />
          </Stack.Protected>
        </Stack>
        {status === 'signedIn' && <GuestArrivalPrompt />}
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
