import type { Schemas } from '@lintel/api-client';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useTheme } from '../../theme';
import { Avatar, Icon, IconTile, Row, StatusPill } from '../ui';
import { formatInviteExpiry, isInviteExpired } from './inviteExpiry';

interface MemberRowProps {
  member: Schemas['HouseholdMember'];
  /** Opens the member's actions. Without it the row is read-only. */
  onPress?: () => void;
}

export function MemberRow({ member, onPress }: MemberRowProps): ReactElement {
  const { t } = useTranslation('household');
  const { t: translateCommon } = useTranslation('common');
  const { colors } = useTheme();
  const { displayName, email, role } = member;

  const content =
    member.status === 'invited'
      ? {
          title: email,
          detail: formatInviteExpiry(member, t),
          leading: isInviteExpired(member) ? (
            <IconTile icon="hourglass-outline" tone="warning" />
          ) : (
            <IconTile icon="mail-outline" tone="neutral" />
          ),
        }
      : {
          title: member.isSelf ? t('self', { name: displayName }) : displayName,
          detail: email,
          leading: <Avatar name={displayName} />,
        };

  if (onPress) {
    return (
      <Row
        {...content}
        accessibilityLabel={`${t('options', { name: content.title })}, ${content.detail}`}
        trailing={<Icon name="ellipsis-horizontal" color={colors.textSecondary} />}
        onPress={onPress}
      />
    );
  }
  return (
    <Row
      {...content}
      trailing={
        role !== 'household' && (
          <StatusPill
            label={translateCommon(`roles.${role}`)}
            tone={role === 'holder' ? 'accent' : 'neutral'}
          />
        )
      }
    />
  );
}
