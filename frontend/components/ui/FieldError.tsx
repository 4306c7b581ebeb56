import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

export function FieldError({ message }: { message: string }): ReactElement {
  const { colors } = useTheme();
  useAnnouncement(message);
  return (
    <View style={styles.error}>
      <Icon name="alert-circle" size={18} color={colors.danger} />
      <Text variant="detail" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  message: { flex: 1 },
});
