import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { radius, SCREEN_GUTTER, space } from '../../theme';
import { Button } from './Button';
import { Card } from './Card';
import { ModalFrame } from './ModalFrame';
import { Text } from './Text';

interface DialogProps {
  isVisible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  onConfirm: () => void;
  cancelLabel?: string;
  onCancel: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
  /** Runs after the closing animation. iOS can present the next modal only then. */
  onHidden?: () => void;
  children?: ReactNode;
}

export function Dialog({
  isVisible,
  title,
  message,
  confirmLabel,
  onConfirm,
  cancelLabel,
  onCancel,
  isDestructive = false,
  isLoading = false,
  onHidden,
  children,
}: DialogProps): ReactElement {
  const { t } = useTranslation('common');
  return (
    <ModalFrame
      isVisible={isVisible}
      position="center"
      accessibilityLabel={title}
      onDismiss={() => !isLoading && onCancel()}
      onHidden={onHidden}
    >
      <Card style={styles.dialog}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          {message && <Text color="textSecondary">{message}</Text>}
          {children}
          <View style={styles.actions}>
            <Button
              label={confirmLabel}
              onPress={onConfirm}
              variant="solid"
              size="large"
              tone={isDestructive ? 'danger' : 'accent'}
              isLoading={isLoading}
            />
            <Button
              label={cancelLabel ?? t('actions.cancel')}
              onPress={onCancel}
              size="large"
              tone="neutral"
              isDisabled={isLoading}
            />
          </View>
        </ScrollView>
      </Card>
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  dialog: { flexShrink: 1, margin: SCREEN_GUTTER, borderRadius: radius.hero, padding: 0 },
  content: { gap: space.md, padding: space.xxl },
  actions: { gap: space.sm, marginTop: space.sm },
});
