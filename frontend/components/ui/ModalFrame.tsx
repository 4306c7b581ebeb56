import { type ReactElement, type ReactNode, useEffect, useEffectEvent } from 'react';
import {
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsCallVisible } from '../../stores/call';
import { useOpenedMessageStore } from '../../stores/openedMessage';
import { motion, space, useTheme } from '../../theme';
import { ToastHost } from './ToastHost';

interface ModalFrameProps {
  isVisible: boolean;
  position: 'center' | 'bottom';
  accessibilityLabel: string;
  onDismiss: () => void;
  onHidden?: () => void;
  /** A native modal would cover the call screen, so it hides during a call unless this is set. */
  isAboveCall?: boolean;
  children: ReactNode;
}

/** The only user of react-native-modal: backdrop, motion, keyboard and Android back. */
export function ModalFrame({
  isVisible,
  position,
  accessibilityLabel,
  onDismiss,
  onHidden,
  isAboveCall = false,
  children,
}: ModalFrameProps): ReactElement {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isSliding = !useReducedMotion() && position === 'bottom';
  const isSuspended = useIsCallVisible() && !isAboveCall;

  // A tapped notification opens its route only once no modal is presented.
  const isBlockingRoute = useOpenedMessageStore(({ path }) => isVisible && path !== null);
  const requestDismissal = useEffectEvent(onDismiss);
  useEffect(() => {
    if (isBlockingRoute) requestDismissal();
  }, [isBlockingRoute]);

  return (
    <Modal
      isVisible={isVisible && !isSuspended}
      aria-label={accessibilityLabel}
      animationIn={isSliding ? 'slideInUp' : 'fadeIn'}
      animationOut={isSliding ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={motion.transitionMs}
      animationOutTiming={motion.transitionMs}
      backdropTransitionInTiming={motion.transitionMs}
      // A longer backdrop transition flashes when the modal closes.
      backdropTransitionOutTiming={1}
      customBackdrop={<View style={[styles.container, { backgroundColor: colors.scrim }]} />}
      backdropOpacity={1}
      deviceWidth={width}
      deviceHeight={height}
      statusBarTranslucent
      onBackButtonPress={onDismiss}
      onModalHide={() => !isVisible && onHidden?.()}
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onDismiss}
        style={[styles.container, styles[position], { paddingTop: insets.top + space.lg }]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onDismiss}
          style={StyleSheet.absoluteFill}
          testID="modal-backdrop"
        />
        {children}
      </KeyboardAvoidingView>
      <ToastHost isInModal />
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  container: { flex: 1 },
  center: { justifyContent: 'center' },
  bottom: { justifyContent: 'flex-end' },
});
