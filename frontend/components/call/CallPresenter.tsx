import { useKeepAwake } from 'expo-keep-awake';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';

import { dismissEnding, silenceRingtone } from '../../services/call/callActions';
import { useCallStore, useIsCallVisible } from '../../stores/call';
import { ThemeProvider, useTheme } from '../../theme';
import { EndingScreen } from './EndingScreen';
import { LiveCallScreen } from './LiveCallScreen';

/** Back never hangs up, and never reaches the navigator under the overlay. */
function handleBackPress(): boolean {
  const [call] = useCallStore.getState().calls;
  if (call) silenceRingtone(call.callId);
  else dismissEnding();
  return true;
}

function CallOverlay(): ReactElement {
  const { colors } = useTheme();
  const calls = useCallStore((store) => store.calls);
  const ending = useCallStore((store) => store.ending);
  const [call, waitingCall] = calls;

  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useEffect(() => {
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener('hardwareBackPress', handleBackPress);
    return () => subscription.remove();
  }, []);

  return (
    <View
      accessibilityViewIsModal
      style={[StyleSheet.absoluteFill, styles.overlay, { backgroundColor: colors.background }]}
      testID="call-screen"
    >
      <StatusBar style="light" />
      {call && <LiveCallScreen key={call.callId} call={call} waitingCall={waitingCall} />}
      {ending && <EndingScreen ending={ending} />}
    </View>
  );
}

/** Covers the app during a call. It uses no router, so that it can be a React root by itself. */
export function CallPresenter(): ReactElement | null {
  if (!useIsCallVisible()) return null;
  return (
    <ThemeProvider scheme="dark">
      <CallOverlay />
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  overlay: { overflow: 'hidden' },
});
