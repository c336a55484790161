import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { PagedQuery } from '@/hooks/usePagedQuery';
import { OfflineBanner } from '@/ui/components/Banner';
import { ListCardItem } from '@/ui/components/Card';
import { ErrorState } from '@/ui/components/ErrorState';
import { Column } from '@/ui/components/Layout';
import { QueryContent } from '@/ui/components/QueryContent';
import { ListSkeleton } from '@/ui/components/Skeleton';
import { useRefreshControl } from '@/ui/components/useRefreshControl';
import { GUTTER, SPACING } from '@/ui/tokens';

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  renderItem: (item: Item) => ReactElement;
  /** `rows` form one card, `cards` stand apart, and `grid` has two columns. */
  layout?: 'rows' | 'cards' | 'grid';
  header?: ReactNode;
  emptyState: ReactNode;
  skeleton?: ReactNode;
  /** Reloads the header's data on pull to refresh. */
  onRefresh?: () => Promise<unknown>;
}

/** A server list with its offline, loading, empty and error states, which pages on scroll. */
export function PagedList<Item extends { id: string | number }>({
  query,
  renderItem,
  layout = 'rows',
  header,
  emptyState,
  skeleton = <ListSkeleton />,
  onRefresh,
}: PagedListProps<Item>) {
  const { bottom } = useSafeAreaInsets();
  const refreshControl = useRefreshControl(() => Promise.all([query.refetch(), onRefresh?.()]));
  const items = query.data ?? [];
  return (
    <FlashList
      data={items}
      numColumns={layout === 'grid' ? 2 : 1}
      keyExtractor={(item) => String(item.id)}
      renderItem={({ item, index }) =>
        layout === 'rows' ? (
          <ListCardItem isFirst={index === 0} isLast={index === items.length - 1}>
            {renderItem(item)}
          </ListCardItem>
        ) : (
          <View
            style={[styles.card, layout === 'grid' && (index % 2 ? styles.right : styles.left)]}
          >
            {renderItem(item)}
          </View>
        )
      }
      ListHeaderComponent={
        <Column gap="md" style={styles.header}>
          <OfflineBanner />
          {header}
        </Column>
      }
      ListEmptyComponent={
        <QueryContent query={query} skeleton={skeleton}>
          {() => emptyState}
        </QueryContent>
      }
      ListFooterComponent={
        <>
          {query.isFetchingNextPage && <ActivityIndicator style={styles.spinner} />}
          {query.isFetchNextPageError && (
            <ErrorState error={query.error} onRetry={query.fetchNextPage} />
          )}
        </>
      }
      onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
      // A new first item should come into view instead of staying above it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={refreshControl}
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: bottom + SPACING.lg }}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.md },
  card: { paddingBottom: SPACING.md },
  left: { paddingRight: SPACING.md / 2 },
  right: { paddingLeft: SPACING.md / 2 },
  spinner: { padding: SPACING.lg },
});
