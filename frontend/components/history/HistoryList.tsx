import type { Schemas } from '@lintel/api-client';
import { useScrollToTop } from 'expo-router';
import { type ReactElement, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { useHistory } from '../../hooks/useHistory';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { HistoryFilter } from '../../queries/history';
import { groupByDay } from '../../services/historyPages';
import { space } from '../../theme';
import {
  CardSegment,
  EmptyState,
  OfflineBanner,
  QueryState,
  SectionLabel,
  SkeletonRows,
  useRefreshControl,
  useScreenContentStyle,
} from '../ui';
import { HistoryFooter } from './HistoryFooter';
import { HistoryRow } from './HistoryRow';

type HistoryEntry = Schemas['HistoryEntry'];

// A live entry does not move the rows under a finger. At the top, the list scrolls to show it.
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: space.xxxl };

interface ListItem {
  entry: HistoryEntry;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
}

interface HistoryListProps {
  filter: HistoryFilter;
  showsPropertyName: boolean;
  onClearFilter: () => void;
  onSelect: (entry: HistoryEntry) => void;
}

function buildItems(entries: HistoryEntry[]): ListItem[] {
  return groupByDay(entries).flatMap((day) =>
    day.entries.map((entry, index) => ({
      entry,
      isFirstOfDay: index === 0,
      isLastOfDay: index === day.entries.length - 1,
    })),
  );
}

function DayHeading({ entry }: { entry: HistoryEntry }): ReactElement {
  const { formatDay } = useFormatters(entry.timezone);
  return <SectionLabel style={styles.heading}>{formatDay(entry.at)}</SectionLabel>;
}

export function HistoryList({
  filter,
  showsPropertyName,
  onClearFilter,
  onSelect,
}: HistoryListProps): ReactElement {
  const { t } = useTranslation('history');
  const isOffline = useIsOffline();
  const history = useHistory(filter);
  const items = useMemo(() => buildItems(history.entries ?? []), [history.entries]);
  const contentStyle = useScreenContentStyle({ hasTabBar: true });
  const refreshControl = useRefreshControl(history.refetch);
  const listRef = useRef<FlatList<ListItem>>(null);
  useScrollToTop(listRef);

  const renderItem = ({ item }: { item: ListItem }): ReactElement => (
    <View style={item.isLastOfDay && styles.dayEnd}>
      {item.isFirstOfDay && <DayHeading entry={item.entry} />}
      <CardSegment isFirst={item.isFirstOfDay} isLast={item.isLastOfDay}>
        <HistoryRow entry={item.entry} showsPropertyName={showsPropertyName} onPress={onSelect} />
      </CardSegment>
    </View>
  );

  const emptyState =
    filter.type || filter.propertyId ? (
      <EmptyState
        icon="funnel-outline"
        title={t('empty.filteredTitle')}
        message={t('empty.filteredMessage')}
        action={{ label: t('empty.showAll'), onPress: onClearFilter }}
      />
    ) : (
      <EmptyState icon="time-outline" title={t('empty.title')} message={t('empty.message')} />
    );

  return (
    <FlatList
      ref={listRef}
      testID="history-list"
      data={items}
      keyExtractor={({ entry }) => entry.id}
      renderItem={renderItem}
      windowSize={9}
      maintainVisibleContentPosition={items.length > 0 ? SCROLL_ANCHOR : undefined}
      onEndReached={history.loadOlder}
      onEndReachedThreshold={2}
      refreshControl={refreshControl}
      contentContainerStyle={contentStyle}
      ListHeaderComponent={isOffline && history.entries ? <OfflineBanner /> : null}
      ListHeaderComponentStyle={styles.dayEnd}
      ListFooterComponent={items.length > 0 ? <HistoryFooter history={history} /> : null}
      ListEmptyComponent={
        <QueryState
          query={{ ...history, data: history.entries }}
          skeleton={<SkeletonRows rowCount={7} />}
        >
          {() => emptyState}
        </QueryState>
      }
    />
  );
}

const styles = StyleSheet.create({
  heading: { marginBottom: space.md },
  dayEnd: { marginBottom: space.md },
});
