import type { Schemas } from '@lintel/api-client';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useActiveMemberships } from '../../hooks/useActiveMemberships';
import { useCurrentMembership } from '../../hooks/useCurrentMembership';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useHousehold } from '../../queries/household';
import { radius } from '../../theme';
import {
  Button,
  EmptyState,
  LargeHeader,
  OfflineBanner,
  QueryState,
  Screen,
  Skeleton,
  SkeletonRows,
  Text,
} from '../ui';
import { HouseholdMeter } from './HouseholdMeter';
import { InviteSheet } from './InviteSheet';
import { MemberList } from './MemberList';

const METER_HEIGHT = 126;

export function HouseholdScreen(): ReactElement | null {
  const membership = useCurrentMembership();
  return membership ? <UnitHousehold key={membership.id} membership={membership} /> : null;
}

function UnitHousehold({ membership }: { membership: Schemas['Membership'] }): ReactElement {
  const { t } = useTranslation('household');
  const query = useHousehold(membership.id);
  const hasOtherProperties = useActiveMemberships().length > 1;
  const isOffline = useIsOffline();
  const isLargeText = useIsLargeText();
  const [isInviting, setIsInviting] = useState(false);

  // It stays enabled at the limit, where the sheet explains how to make room.
  const inviteButton = query.data?.canManage && (
    <Button
      label={t('invite.action')}
      icon="person-add"
      variant="solid"
      isDisabled={isOffline}
      onPress={() => setIsInviting(true)}
    />
  );

  return (
    <Screen
      hasTabBar
      onRefresh={query.refetch}
      header={
        <LargeHeader
          title={t('title')}
          subtitle={hasOtherProperties ? membership.property.name : undefined}
          action={!isLargeText && inviteButton}
        />
      }
    >
      <QueryState
        query={query}
        skeleton={
          <>
            <Skeleton height={METER_HEIGHT} borderRadius={radius.card} />
            <SkeletonRows />
          </>
        }
      >
        {(household) => (
          <>
            <OfflineBanner />
            {isLargeText && inviteButton}
            <HouseholdMeter household={household} />
            <MemberList
              members={household.members}
              isEditable={household.canManage && !isOffline}
            />
            {household.canManage && household.members.length === 1 && (
              <EmptyState
                icon="people-outline"
                title={t('alone.title')}
                message={t('alone.message')}
              />
            )}
            {!household.canManage && (
              <Text variant="detail" color="textSecondary">
                {t(membership.role === 'staff' ? 'staffReadOnly' : 'readOnly')}
              </Text>
            )}
            <InviteSheet
              isVisible={isInviting}
              membershipId={membership.id}
              isFull={household.memberCount >= household.memberLimit}
              onClose={() => setIsInviting(false)}
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
