import { useKeepAwake } from 'expo-keep-awake';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useDeferredValue, useEffect } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';

import { dismissEnding, silenceRingtone } from '../../services/call/callActions';
import { selectAudioVideo, useCallStore, useIsCallVisible } from '../../stores/call';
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
  // Deferred, or rendering the in-call screen would precede the accept request and delay the video.
  const store = useDeferredValue(useCallStore());
  const [call, waitingCall] = store.calls;

  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useEffect(() => {
    Keyboard.dismiss();
    if (Platform.OS !== 'android') return;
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
      {call && (
        <LiveCallScreen
          key={call.callId}
          call={call}
          audioVideo={selectAudioVideo(store, call.callId)}
          waitingCall={waitingCall}
        />
      )}
      {store.ending && <EndingScreen ending={store.ending} />}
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
