import type { Schemas } from '@lintel/api-client';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { useTheme } from '../../theme';
import { Avatar, Icon, IconTile, Row, StatusPill } from '../ui';
import { formatInviteExpiry, isInviteExpired } from './inviteExpiry';

// On a narrower phone, a pill beside the address breaks the address in the middle.
const MIN_WIDTH_FOR_PILL = 360;

interface MemberRowProps {
  member: Schemas['HouseholdMember'];
  /** Opens the member's actions. Without it the row is read-only. */
  onPress?: () => void;
}

export function MemberRow({ member, onPress }: MemberRowProps): ReactElement {
  const { t } = useTranslation('household');
  const { t: translateCommon } = useTranslation('common');
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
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
        isTrailingCompact
        trailing={<Icon name="ellipsis-horizontal" color={colors.textSecondary} />}
        onPress={onPress}
      />
    );
  }
  if (role === 'household') return <Row {...content} />;

  const roleName = translateCommon(`roles.${role}`);
  return width < MIN_WIDTH_FOR_PILL ? (
    <Row {...content} detail={`${content.detail}\n${roleName}`} />
  ) : (
    <Row
      {...content}
      trailing={<StatusPill label={roleName} tone={role === 'holder' ? 'accent' : 'neutral'} />}
    />
  );
}
