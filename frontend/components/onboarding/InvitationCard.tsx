import type { Schemas } from '@lintel/api-client';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useAcceptInvitation } from '../../queries/memberships';
import { space } from '../../theme';
import { Button, Card, Divider, GradientCard, IconTile, Text } from '../ui';

interface InvitationCardProps {
  invitation: Schemas['Membership'];
  isPrimary: boolean;
  onDecline: () => void;
}

export function InvitationCard({
  invitation,
  isPrimary,
  onDecline,
}: InvitationCardProps): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const { formatDate, formatUnit } = useFormatters();
  const isOffline = useIsOffline();
  const accept = useAcceptInvitation();
  const { property, unitName, role, invitedByName, inviteExpiresAt } = invitation;
  const Container = isPrimary ? GradientCard : Card;

  return (
    <Container style={styles.card}>
      <View style={styles.heading}>
        <View style={styles.names}>
          <Text variant="title">{property.name}</Text>
          <Text color="textSecondary">{`${formatUnit(unitName)} · ${t(`common:roles.${role}`)}`}</Text>
        </View>
        <IconTile icon="mail-open-outline" size={52} />
      </View>
      <Divider />
      <View>
        <Text variant="detailStrong">
          {invitedByName
            ? t('invitations.invitedBy', { name: invitedByName })
            : t('invitations.invitedByManager')}
        </Text>
        {inviteExpiresAt && (
          <Text variant="detail" color="textSecondary">
            {t('invitations.expires', { date: formatDate(inviteExpiresAt) })}
          </Text>
        )}
      </View>
      <View style={styles.actions}>
        <Button
          label={t('invitations.decline')}
          accessibilityLabel={t('invitations.declineNamed', { name: property.name })}
          tone="neutral"
          size="large"
          isDisabled={isOffline || accept.isPending}
          onPress={onDecline}
          style={styles.action}
        />
        <Button
          label={t('invitations.accept')}
          accessibilityLabel={t('invitations.acceptNamed', { name: property.name })}
          variant={isPrimary ? 'solid' : 'tinted'}
          size="large"
          isDisabled={isOffline}
          isLoading={accept.isPending}
          onPress={() => accept.mutate(invitation.id)}
          style={styles.action}
        />
      </View>
    </Container>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.lg, padding: space.xl },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  names: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1 },
});
