import { type ReactElement, useEffect } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { dismissToast, registerModalToastHost, useToastStore } from '../../stores/toast';
import { LARGE_CONTROL_HEIGHT, motion, radius, space, type Tone, useTheme } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const TOAST_DURATION_MS = 5000;

const FADE_IN = { animationName: { from: { opacity: 0 } }, animationDuration: motion.transitionMs };

const TONE_ICONS: Record<Tone, IconName> = {
  accent: 'information-circle',
  neutral: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

export function ToastHost({ isInModal = false }: { isInModal?: boolean }): ReactElement | null {
  const { colors, scheme, tones, floatingShadow } = useTheme();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) =>
    isInModal || state.modalHostCount === 0 ? state.toast : null,
  );

  useEffect(() => (isInModal ? registerModalToastHost() : undefined), [isInModal]);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(dismissToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, tone = 'accent' } = toast;

  return (
    <Animated.View key={message} style={[styles.host, { top: insets.top + space.sm }, FADE_IN]}>
      <Pressable
        role="alert"
        onPress={dismissToast}
        style={[
          styles.toast,
          {
            backgroundColor: scheme === 'dark' ? colors.surfaceRaised : colors.surface,
            borderColor: colors.border,
            boxShadow: floatingShadow,
          },
        ]}
      >
        <Icon name={TONE_ICONS[tone]} size={22} color={tones[tone].foreground} />
        <Text variant="detailStrong" style={styles.message}>
          {message}
        </Text>
      </Pressable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: space.lg, right: space.lg },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: LARGE_CONTROL_HEIGHT + space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  message: { flex: 1 },
});
