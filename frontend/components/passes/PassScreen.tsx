import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePass } from '../../hooks/usePasses';
import { radius } from '../../theme';
import { EmptyState, NavigationHeader, QueryState, Screen, Skeleton, SkeletonRows } from '../ui';
import { PassDetails } from './PassDetails';

const CARD_HEIGHT = 420;

export function PassScreen(): ReactElement {
  const { t } = useTranslation('passes');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = usePass(id);

  if (query.data)
    return <PassDetails key={id} fetchedPass={query.data} refetchPass={query.refetch} />;
  return (
    <Screen header={<NavigationHeader title={t('detail.title.pass')} />}>
      <QueryState
        query={query}
        skeleton={
          <>
            <Skeleton height={CARD_HEIGHT} borderRadius={radius.hero} />
            <SkeletonRows rowCount={1} />
          </>
        }
      >
        {() => (
          <EmptyState
            icon="ticket-outline"
            tone="neutral"
            title={t('detail.missing.title')}
            message={t('detail.missing.message')}
            action={{
              label: t('detail.missing.action'),
              onPress: () => router.dismissTo('/passes'),
            }}
          />
        )}
      </QueryState>
    </Screen>
  );
}
