import type { Schemas } from '@lintel/api-client';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useActiveMemberships } from '../../hooks/useActiveMemberships';
import { useFormatters } from '../../hooks/useFormatters';
import type { HistoryFilter } from '../../queries/history';
import { LargeHeader, Screen } from '../ui';
import { HistoryEntrySheet } from './HistoryEntrySheet';
import { HistoryFilters } from './HistoryFilters';
import { HistoryList } from './HistoryList';

function useProperties(): Schemas['Property'][] {
  const memberships = useActiveMemberships();
  return [...new Map(memberships.map(({ property }) => [property.id, property])).values()];
}

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation('history');
  const { entryId: linkedEntryId } = useLocalSearchParams<{ entryId?: string }>();
  const [selectedEntry, setSelectedEntry] = useState<Schemas['HistoryEntry']>();
  const [selectedFilter, setSelectedFilter] = useState<HistoryFilter>({});
  const properties = useProperties();

  // The selected property's membership can end while this screen is mounted.
  const selectedProperty = properties.find(({ id }) => id === selectedFilter.propertyId);
  const filter = { type: selectedFilter.type, propertyId: selectedProperty?.id };
  const listedProperties = selectedProperty ? [selectedProperty] : properties;
  const timeZones = [...new Set(listedProperties.map(({ timezone }) => timezone))];
  const { timeZoneLabel } = useFormatters(timeZones[0]);

  function closeSheet(): void {
    setSelectedEntry(undefined);
    if (linkedEntryId) router.setParams({ entryId: undefined });
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <LargeHeader
            title={t('title')}
            subtitle={timeZones.length > 1 ? t('localTimes') : (timeZoneLabel ?? undefined)}
          />
          <HistoryFilters filter={filter} properties={properties} onChange={setSelectedFilter} />
        </>
      }
    >
      <HistoryList
        key={`${filter.type}/${filter.propertyId}`}
        filter={filter}
        showsPropertyName={listedProperties.length > 1}
        onClearFilter={() => setSelectedFilter({})}
        onSelect={setSelectedEntry}
      />
      <HistoryEntrySheet
        entryId={linkedEntryId || selectedEntry?.id || null}
        listedEntry={selectedEntry}
        onClose={closeSheet}
      />
    </Screen>
  );
}
