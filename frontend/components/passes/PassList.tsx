import type { Schemas } from '@lintel/api-client';
import type { UseQueryResult } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import { useScrollToTop } from 'expo-router';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { useNow } from '../../hooks/useNow';
import { groupPasses, type PassSection } from '../../services/passes/passStatus';
import { radius, space, useTheme } from '../../theme';
import {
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
  const { colors } = useTheme();
  const nowMs = useNow(millisecondsInMinute);
  const contentStyle = useScreenContentStyle({ hasTabBar: true });
  const refreshControl = useRefreshControl(query.refetch);
  const listRef = useRef<FlatList<ListItem>>(null);
  useScrollToTop(listRef);

  const renderItem = ({ item }: { item: ListItem }): ReactElement => (
    <View style={(item.isFeatured || item.isLastRow) && styles.spaced}>
      {item.heading && (
        <SectionLabel style={styles.spaced}>{t(`sections.${item.heading}`)}</SectionLabel>
      )}
      <View
        style={
          !item.isFeatured && [
            styles.row,
            { backgroundColor: colors.surface, borderColor: colors.border },
            item.isFirstRow && styles.firstRow,
            item.isLastRow && styles.lastRow,
          ]
        }
      >
        <PassListItem pass={item.pass} nowMs={nowMs} isFeatured={item.isFeatured} />
      </View>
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
      ListHeaderComponentStyle={styles.spaced}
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
  spaced: { marginBottom: space.md },
  skeleton: { gap: space.md },
  row: { borderWidth: 1, borderTopWidth: 0, overflow: 'hidden' },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastRow: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
});
