import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { PermissionName } from '../../queries/permissions';
import type { PermissionStatus } from '../../services/push/pushGateway';
import { space } from '../../theme';
import { Button, Card, IconTile, StatusPill, Text } from '../ui';
import { PERMISSION_ICONS } from './permissionIcons';

const MIN_INLINE_WIDTH = 360;

interface PermissionCardProps {
  name: PermissionName;
  status: PermissionStatus;
  isOptional: boolean;
  onRequest: () => void;
}

export function PermissionCard({
  name,
  status,
  isOptional,
  onRequest,
}: PermissionCardProps): ReactElement {
  const { t } = useTranslation('auth');
  const isStacked = useIsLargeText(MIN_INLINE_WIDTH);
  const title = t(`permissions.${name}.title`);
  const isGranted = status === 'granted';

  const control =
    status === 'undetermined' ? (
      <Button
        label={t('permissions.allow')}
        accessibilityLabel={t('permissions.allowNamed', { name: title })}
        onPress={onRequest}
      />
    ) : (
      <StatusPill
        label={t(`permissions.${status}`)}
        tone={isGranted ? 'success' : 'neutral'}
        icon={isGranted ? 'checkmark-circle' : undefined}
      />
    );

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <IconTile icon={PERMISSION_ICONS[name]} tone={isGranted ? 'success' : 'accent'} />
        <View style={styles.names}>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="detail" color="textSecondary">
            {t(isOptional ? 'permissions.optional' : 'permissions.required')}
          </Text>
        </View>
        {!isStacked && control}
      </View>
      <Text variant="detail" color="textSecondary">
        {t(`permissions.${name}.reason`)}
      </Text>
      {isStacked && <View style={styles.stackedControl}>{control}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  names: { flex: 1 },
  stackedControl: { alignItems: 'flex-start' },
});
