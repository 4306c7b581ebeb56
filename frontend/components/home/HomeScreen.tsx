import type { Schemas } from '@lintel/api-client';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentMembership } from '../../hooks/useCurrentMembership';
import { useGrantedEntrances } from '../../hooks/useGrantedEntrances';
import { usePermissions } from '../../hooks/usePermissions';
import { useMemberships } from '../../queries/memberships';
import { EmptyState, OfflineBanner, QueryState, RowGroup, Screen, SectionLabel } from '../ui';
import { ArrivalCard } from './ArrivalCard';
import { DndRow } from './DndRow';
import { EntranceRow } from './EntranceRow';
import { HomeHeader } from './HomeHeader';
import { InvitationsRow } from './InvitationsRow';
import { RecentActivity } from './RecentActivity';
import { RingPermissionBanner } from './RingPermissionBanner';

export function HomeScreen(): ReactElement | null {
  const membership = useCurrentMembership();
  return membership ? <PropertyHome membership={membership} /> : null;
}

function PropertyHome({ membership }: { membership: Schemas['Membership'] }): ReactElement {
  const { t } = useTranslation('home');
  const membershipsQuery = useMemberships();
  const entrancesQuery = useGrantedEntrances(membership);
  const { permissions } = usePermissions();

  return (
    <Screen
      hasTabBar
      header={<HomeHeader membership={membership} />}
      onRefresh={() => Promise.all([membershipsQuery.refetch(), entrancesQuery.refetch()])}
    >
      <OfflineBanner message={t('offlineBanner')} />
      <RingPermissionBanner />
      <QueryState query={entrancesQuery}>
        {(entrances) =>
          entrances.length === 0 ? (
            <EmptyState icon="key-outline" title={t('empty.title')} message={t('empty.message')} />
          ) : (
            <>
              {permissions?.location === 'granted' && <ArrivalCard />}
              <SectionLabel>{t('entrances')}</SectionLabel>
              <RowGroup>
                {entrances.map((entrance) => (
                  <EntranceRow key={entrance.id} entrance={entrance} membership={membership} />
                ))}
              </RowGroup>
            </>
          )
        }
      </QueryState>
      <DndRow dnd={membership.dnd} timeZone={membership.property.timezone} />
      <InvitationsRow />
      {entrancesQuery.data && (
        <RecentActivity
          propertyId={membership.property.id}
          timeZone={membership.property.timezone}
        />
      )}
    </Screen>
  );
}
