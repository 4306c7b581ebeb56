import type { Schemas } from '@lintel/api-client';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRetainedValue } from '../../hooks/useRetainedValue';
import { useHistoryEntry } from '../../queries/history';
import { Button, QueryState, Sheet } from '../ui';
import { EntryDetails } from './EntryDetails';

interface HistoryEntrySheetProps {
  /** Null closes the sheet. */
  entryId: string | null;
  /** The list's copy of the entry. It is shown until the server's arrives, and offline. */
  listedEntry?: Schemas['HistoryEntry'];
  showsPassLink?: boolean;
  onClose: () => void;
}

export function HistoryEntrySheet({
  entryId,
  listedEntry,
  showsPassLink = true,
  onClose,
}: HistoryEntrySheetProps): ReactElement {
  const { t } = useTranslation('history');
  const { data, error, refetch } = useHistoryEntry(entryId);
  const currentEntry = data ?? (listedEntry?.id === entryId ? listedEntry : undefined);
  const lastEntry = useRetainedValue(currentEntry);
  const entry = entryId ? currentEntry : lastEntry;

  function openPass(passId: string): void {
    onClose();
    router.push(`/passes/${passId}`);
  }

  return (
    <Sheet
      isVisible={entryId !== null}
      title={entry?.entranceName ?? t('detail.title')}
      onClose={onClose}
    >
      <QueryState query={{ data: entry, error, refetch }}>
        {(loadedEntry) => {
          const { passId, type } = loadedEntry;
          return (
            <>
              <EntryDetails entry={loadedEntry} />
              {showsPassLink && passId && (
                <Button
                  label={t(type === 'pin' ? 'detail.viewPin' : 'detail.viewPass')}
                  size="large"
                  onPress={() => openPass(passId)}
                />
              )}
            </>
          );
        }}
      </QueryState>
    </Sheet>
  );
}
