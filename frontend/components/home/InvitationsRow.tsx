import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useInvitations } from '../../hooks/useInvitations';
import { IconTile, Row, RowGroup } from '../ui';

export function InvitationsRow(): ReactElement | null {
  const { t } = useTranslation('home');
  const invitations = useInvitations();
  if (invitations.length === 0) return null;

  return (
    <RowGroup>
      <Row
        title={t('invitations', { count: invitations.length })}
        detail={invitations.map(({ property }) => property.name).join(', ')}
        leading={<IconTile icon="mail-unread-outline" tone="warning" />}
        hasChevron
        onPress={() => router.navigate('/invitations')}
      />
    </RowGroup>
  );
}
