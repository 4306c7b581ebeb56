import type { Schemas } from '@lintel/api-client';
import type { UseQueryResult } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import { useScrollToTop } from 'expo-router';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { useNow } from '../../hooks/useNow';
import { groupPasses, type PassSection } from '../../services/passes/passStatus';
import { radius, space } from '../../theme';
import {
  CardSegment,
  QueryState,
  SectionLabel,
  Skeleton,
  SkeletonRows,
  useRefreshControl,
  useScreenContentStyle,
} from '../ui';
import { PassListItem } from './PassListItem';

const FEATURED_HEIGHT = 150;

interface ListItem {
  pass: Schemas['Pass'];
  heading: PassSection['name'] | null;
  isFeatured: boolean;
  isFirstRow: boolean;
  isLastRow: boolean;
}

interface PassListProps {
  query: UseQueryResult<Schemas['Pass'][]>;
  header: ReactElement;
  emptyState: ReactElement;
}

/** The newest active pass is a card of its own. The other passes of a section share one. */
function buildItems({ name, passes }: PassSection): ListItem[] {
  const firstRowIndex = name === 'active' ? 1 : 0;
  return passes.map((pass, index) => ({
    pass,
    heading: index === 0 ? name : null,
    isFeatured: index < firstRowIndex,
    isFirstRow: index === firstRowIndex,
    isLastRow: index === passes.length - 1,
  }));
}

export function PassList({ query, header, emptyState }: PassListProps): ReactElement {
  const { t } = useTranslation('passes');
  const nowMs = useNow(millisecondsInMinute);
  const contentStyle = useScreenContentStyle({ hasTabBar: true });
  const refreshControl = useRefreshControl(query.refetch);
  const listRef = useRef<FlatList<ListItem>>(null);
  useScrollToTop(listRef);

  const renderItem = ({ item }: { item: ListItem }): ReactElement => (
    <View style={(item.isFeatured || item.isLastRow) && styles.bottomMargin}>
      {item.heading && (
        <SectionLabel style={styles.bottomMargin}>{t(`sections.${item.heading}`)}</SectionLabel>
      )}
      {item.isFeatured ? (
        <PassListItem pass={item.pass} nowMs={nowMs} isFeatured />
      ) : (
        <CardSegment isFirst={item.isFirstRow} isLast={item.isLastRow}>
          <PassListItem pass={item.pass} nowMs={nowMs} isFeatured={false} />
        </CardSegment>
      )}
    </View>
  );

  return (
    <FlatList
      ref={listRef}
      data={groupPasses(query.data ?? [], nowMs).flatMap(buildItems)}
      keyExtractor={({ pass }) => pass.id}
      renderItem={renderItem}
      refreshControl={refreshControl}
      contentContainerStyle={contentStyle}
      ListHeaderComponent={query.data ? header : null}
      ListHeaderComponentStyle={styles.bottomMargin}
      ListEmptyComponent={
        <QueryState
          query={query}
          skeleton={
            <View style={styles.skeleton}>
              <Skeleton height={FEATURED_HEIGHT} borderRadius={radius.hero} />
              <SkeletonRows rowCount={4} />
            </View>
          }
        >
          {() => emptyState}
        </QueryState>
      }
    />
  );
}

const styles = StyleSheet.create({
  bottomMargin: { marginBottom: space.md },
  skeleton: { gap: space.md },
});
