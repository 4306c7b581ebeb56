import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { PermissionName } from '../../queries/permissions';
import type { PermissionStatus } from '../../services/push/pushGateway';
import { Button, Card, type IconName, IconTile, Row, StatusPill, Text } from '../ui';

const PERMISSION_ICONS: Record<PermissionName, IconName> = {
  notifications: 'notifications-outline',
  microphone: 'mic-outline',
  location: 'navigate-outline',
};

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
  const title = t(`permissions.${name}.title`);
  const isGranted = status === 'granted';

  return (
    <Card style={styles.card}>
      <Row
        title={title}
        detail={isOptional ? t('permissions.optional') : t('permissions.required')}
        leading={<IconTile icon={PERMISSION_ICONS[name]} tone={isGranted ? 'success' : 'accent'} />}
        trailing={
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
          )
        }
      />
      <Text variant="detail" color="textSecondary" style={styles.reason}>
        {t(`permissions.${name}.reason`)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 2 },
  reason: { paddingHorizontal: 14, paddingBottom: 14 },
});
