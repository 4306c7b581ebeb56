import type { Schemas } from '@lintel/api-client';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useHistory } from '../../hooks/useHistory';
import { useIsOffline } from '../../hooks/useIsOffline';
import { HistoryEntrySheet } from '../history/HistoryEntrySheet';
import { HistoryRow } from '../history/HistoryRow';
import { Banner, Button, RowGroup, SectionLabel, SkeletonRows, Text } from '../ui';

export function PassActivity({ passId }: { passId: string }): ReactElement {
  const { t } = useTranslation(['passes', 'common']);
  const isOffline = useIsOffline();
  const { entries, error, refetch, hasOlder, isLoadingOlder, loadOlder } = useHistory({ passId });
  const [selectedEntry, setSelectedEntry] = useState<Schemas['HistoryEntry']>();

  function renderEntries(): ReactNode {
    if (entries?.length) {
      return (
        <RowGroup>
          {entries.map((entry) => (
            <HistoryRow key={entry.id} entry={entry} showsDate onPress={setSelectedEntry} />
          ))}
        </RowGroup>
      );
    }
    if (entries || isOffline) {
      return (
        <Text variant="detail" color="textSecondary">
          {t(entries ? 'activity.empty' : 'activity.offline')}
        </Text>
      );
    }
    if (!error) return <SkeletonRows rowCount={1} />;
    const action = { label: t('common:actions.retry'), onPress: refetch };
    return (
      <Banner
        tone="danger"
        icon="alert-circle-outline"
        title={t('common:loadFailed')}
        action={action}
      />
    );
  }

  return (
    <>
      <SectionLabel>{t('activity.title')}</SectionLabel>
      {renderEntries()}
      {entries && hasOlder && !isOffline && (
        <Button label={t('activity.older')} isLoading={isLoadingOlder} onPress={loadOlder} />
      )}
      <HistoryEntrySheet
        entryId={selectedEntry?.id ?? null}
        listedEntry={selectedEntry}
        showsPassLink={false}
        onClose={() => setSelectedEntry(undefined)}
      />
    </>
  );
}
