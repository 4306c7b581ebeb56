import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useActiveMemberships } from '../../hooks/useActiveMemberships';
import { useMemberships } from '../../queries/memberships';
import { EmptyState, NavigationHeader, OfflineBanner, QueryState, Screen, Text } from '../ui';
import { DndCard } from './DndCard';

export function DndScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const query = useMemberships();
  const memberships = useActiveMemberships();

  return (
    <Screen header={<NavigationHeader title={t('dnd.title')} />} onRefresh={query.refetch}>
      <QueryState query={query}>
        {() =>
          memberships.length === 0 ? (
            <EmptyState
              icon="moon-outline"
              title={t('dnd.emptyTitle')}
              message={t('dnd.emptyMessage')}
            />
          ) : (
            <>
              <OfflineBanner />
              <Text color="textSecondary">{t('dnd.description')}</Text>
              {memberships.map((membership) => (
                <DndCard key={membership.id} membership={membership} />
              ))}
            </>
          )
        }
      </QueryState>
    </Screen>
  );
}
