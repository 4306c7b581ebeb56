import type { Schemas } from '@lintel/api-client';
import { type ReactElement, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { useHistory } from '../../hooks/useHistory';
import { HistoryEntrySheet } from '../history/HistoryEntrySheet';
import { HistoryRow } from '../history/HistoryRow';
import { RowGroup, SectionLabel } from '../ui';

const ENTRY_COUNT = 3;
const NO_ENTRIES: Schemas['HistoryEntry'][] = [];

interface RecentActivityProps {
  propertyId: string;
  timeZone: string;
}

/** Shares History's unfiltered query, and leaves its loading, empty and error states to that tab. */
export function RecentActivity({ propertyId, timeZone }: RecentActivityProps): ReactElement | null {
  const { t } = useTranslation(['home', 'common']);
  const { formatDay } = useFormatters(timeZone);
  const [entryId, setEntryId] = useState<string | null>(null);
  // Deferred, so that the Open buttons are painted first.
  const entries = (useDeferredValue(useHistory({}).entries, NO_ENTRIES) ?? NO_ENTRIES)
    .filter((entry) => entry.propertyId === propertyId)
    .slice(0, ENTRY_COUNT);
  if (entries.length === 0) return null;

  return (
    <>
      <SectionLabel>{t('recent')}</SectionLabel>
      <RowGroup>
        {entries.map((entry) => (
          <HistoryRow
            key={entry.id}
            entry={entry}
            testID="recent-row"
            showsDate={formatDay(entry.at) !== t('common:today')}
            onPress={({ id }) => setEntryId(id)}
          />
        ))}
      </RowGroup>
      <HistoryEntrySheet
        entryId={entryId}
        listedEntry={entries.find(({ id }) => id === entryId)}
        onClose={() => setEntryId(null)}
      />
    </>
  );
}
