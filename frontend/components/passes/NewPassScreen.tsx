import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useActiveMemberships } from '../../hooks/useActiveMemberships';
import { useCurrentMembership } from '../../hooks/useCurrentMembership';
import { useGrantedEntrances } from '../../hooks/useGrantedEntrances';
import { usePassLists } from '../../hooks/usePasses';
import { useMemberships } from '../../queries/memberships';
import { ReturnHome } from '../navigation/ReturnHome';
import { EmptyState, NavigationHeader, QueryState, Screen, SkeletonRows } from '../ui';
import { PassForm } from './PassForm';

/** The `templateId` parameter names a listed pass to repeat, in that pass's unit. */
export function NewPassScreen(): ReactElement {
  const { t } = useTranslation('passes');
  const { templateId } = useLocalSearchParams<{ templateId?: string }>();
  const template = usePassLists()
    .flatMap(({ data }) => data ?? [])
    .find(({ id }) => id === templateId);
  const membershipsQuery = useMemberships();
  const currentMembership = useCurrentMembership();
  const membership =
    useActiveMemberships().find(({ unitId }) => unitId === template?.unitId) ?? currentMembership;
  const entrancesQuery = useGrantedEntrances(membership);
  const entrances = entrancesQuery.data ?? [];
  const header = <NavigationHeader title={t('newLabel')} leading="close" />;

  if (membershipsQuery.data && !membership) return <ReturnHome />;
  if (membership && entrances.some(({ hasCamera, hasKeypad }) => hasCamera || hasKeypad)) {
    return (
      <PassForm header={header} membership={membership} entrances={entrances} template={template} />
    );
  }
  return (
    <Screen header={header}>
      <QueryState<unknown>
        query={membership ? entrancesQuery : membershipsQuery}
        skeleton={<SkeletonRows rowCount={5} />}
      >
        {() => (
          <EmptyState
            icon="keypad-outline"
            title={t('form.noEntrances.title')}
            message={t('form.noEntrances.message')}
          />
        )}
      </QueryState>
    </Screen>
  );
}
