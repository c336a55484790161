import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EMPTY_FILTER } from '@/core/recordFilter';
import { useGridLayout } from '@/ui/collection/useGridLayout';
import type { RecordQuery } from '@/ui/collection/useRecordQuery';
import { Button } from '@/ui/components/Button';
import { EmptyCollection } from '@/ui/components/EmptyCollection';
import { EmptyState } from '@/ui/components/EmptyState';
import { FirstSyncGate } from '@/ui/components/FirstSyncGate';
import { Column, Row } from '@/ui/components/Layout';
import { Skeleton, SkeletonBlock } from '@/ui/components/Skeleton';
import { RADIUS, SPACING, TOUCH_TARGET } from '@/ui/tokens';

function GridSkeleton() {
  const { columnCount, coverSize } = useGridLayout();
  return (
    <Column style={styles.skeleton}>
      <Skeleton>
        <SkeletonBlock height={TOUCH_TARGET} radius={RADIUS.control} />
        {[0, 1, 2].map((rowIndex) => (
          <Row key={rowIndex}>
            {Array.from({ length: columnCount }, (_, columnIndex) => (
              <Column key={columnIndex} gap="sm" isFlexible>
                <SkeletonBlock height={coverSize} />
                <SkeletonBlock width="80%" />
                <SkeletonBlock width="55%" height={12} />
              </Column>
            ))}
          </Row>
        ))}
      </Skeleton>
    </Column>
  );
}

function NoResults({ query }: { query: RecordQuery }) {
  const { t } = useTranslation();
  const { hasFilter, hasSearchText, searchText, setFilter } = query;
  const searchCause = hasFilter ? 'filteredSearch' : 'search';
  return (
    <EmptyState
      title={t('collection.noResults.title')}
      message={t(`collection.noResults.${hasSearchText ? searchCause : 'filtered'}`, {
        query: searchText.trim(),
      })}
    >
      {hasFilter ? (
        <Button label={t('collection.filter.clear')} onPress={() => setFilter(EMPTY_FILTER)} />
      ) : (
        <Button
          label={t('collection.noResults.searchCatalog')}
          onPress={() => router.push({ pathname: '/add', params: { query: searchText.trim() } })}
        />
      )}
    </EmptyState>
  );
}

/** Says why the list is empty. Before the first sync ends, it never claims that nothing is owned. */
export function NoRecords({ query }: { query: RecordQuery }) {
  return (
    <FirstSyncGate skeleton={<GridSkeleton />}>
      {query.ownedRecords.length === 0 ? (
        <EmptyCollection purpose="collection" />
      ) : (
        <NoResults query={query} />
      )}
    </FirstSyncGate>
  );
}

const styles = StyleSheet.create({ skeleton: { paddingTop: SPACING.md } });
