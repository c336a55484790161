import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { router, useScrollToTop } from 'expo-router';
import { type ReactElement, type RefObject, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { getOwnership } from '@/core/ownership';
import { getIndexSections } from '@/core/recordSort';
import type { CollectionRecord } from '@/core/types';
import { useRequestSync } from '@/hooks/useSync';
import { useToday } from '@/hooks/useToday';
import { AlphabetIndex } from '@/ui/collection/AlphabetIndex';
import { NoRecords } from '@/ui/collection/NoRecords';
import { QuickActionsSheet } from '@/ui/collection/QuickActionsSheet';
import { RecordListItem, RecordTile } from '@/ui/collection/RecordItem';
import { GRID_GAP, useGridLayout } from '@/ui/collection/useGridLayout';
import type { RecordQuery } from '@/ui/collection/useRecordQuery';
import type { Selection } from '@/ui/collection/useSelection';
import { Column } from '@/ui/components/Layout';
import { useRefreshControl } from '@/ui/components/useRefreshControl';
import { playHaptic } from '@/ui/haptics';
import { formatLastPlayed } from '@/ui/listening/formatLastPlayed';
import { GUTTER, SPACING } from '@/ui/tokens';

export type RecordView = 'grid' | 'list';

interface RecordListProps {
  ref: RefObject<FlashListRef<CollectionRecord> | null>;
  view: RecordView;
  query: RecordQuery;
  selection: Selection;
  header: ReactElement;
  onHeaderVisibilityChange: (isVisible: boolean) => void;
}

/** Fewer records are quicker to scroll through than to look up by letter. */
const MIN_INDEXED_RECORD_COUNT = 30;

function openRecord(recordId: string): void {
  router.push(`/record/${recordId}`);
}

export function RecordList({
  ref,
  view,
  query,
  selection,
  header,
  onHeaderVisibilityChange,
}: RecordListProps) {
  const { t } = useTranslation();
  const { ownedRecords, results, sort, spinStatistics, hasSearchText } = query;
  const { columnCount, coverSize, isNarrow } = useGridLayout();
  const today = useToday();
  const refreshControl = useRefreshControl(useRequestSync());
  const [headerHeight, setHeaderHeight] = useState(0);
  const [quickActions, setQuickActions] = useState({ recordId: '', isOpen: false });
  useScrollToTop(ref);

  const hasIndex = !hasSearchText && results.length >= MIN_INDEXED_RECORD_COUNT;
  const indexSections = useMemo(
    () => (hasIndex ? getIndexSections(results, sort.field) : []),
    [hasIndex, results, sort.field],
  );
  const openQuickActions = useCallback((recordId: string) => {
    playHaptic('impact');
    setQuickActions({ recordId, isOpen: true });
  }, []);
  const closeQuickActions = useCallback(
    () => setQuickActions((state) => ({ ...state, isOpen: false })),
    [],
  );

  function getSpinDetail(recordId: string): string | undefined {
    if (!spinStatistics) return undefined;
    const statistics = spinStatistics.get(recordId);
    if (!statistics) return t('collection.neverPlayed');
    return sort.field === 'spins'
      ? t('collection.spinCount', { count: statistics.spinCount })
      : formatLastPlayed(statistics.lastSpin, today);
  }

  function renderItem({ item: record, index }: ListRenderItemInfo<CollectionRecord>) {
    const itemProps = {
      record,
      copyCount: getOwnership(ownedRecords, record).copies.length,
      spinDetail: getSpinDetail(record.id),
      isSelected: selection.selectedIds?.has(record.id),
      onPress: selection.isActive ? selection.toggle : openRecord,
      onLongPress: selection.isActive ? selection.toggle : openQuickActions,
    };
    if (view === 'grid') return <RecordTile {...itemProps} coverSize={coverSize} />;
    return (
      <RecordListItem
        {...itemProps}
        isFirst={index === 0}
        isLast={index === results.length - 1}
        isNarrow={isNarrow}
      />
    );
  }

  return (
    <Column isFlexible>
      <FlashList
        // Measured item heights apply to one view only.
        key={view}
        ref={ref}
        data={results}
        renderItem={renderItem}
        keyExtractor={({ id }) => id}
        numColumns={view === 'grid' ? columnCount : 1}
        // The list would otherwise follow its first visible record to wherever a new sort puts it.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        showsVerticalScrollIndicator={indexSections.length <= 1}
        refreshControl={refreshControl}
        onScroll={({ nativeEvent }) =>
          onHeaderVisibilityChange(nativeEvent.contentOffset.y <= headerHeight)
        }
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View
            style={styles.header}
            onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
          >
            {header}
          </View>
        }
        ListEmptyComponent={
          <View style={styles.empty}>
            <NoRecords query={query} />
          </View>
        }
      />
      {indexSections.length > 1 && (
        <AlphabetIndex
          sections={indexSections}
          onSelect={({ firstIndex }) => ref.current?.scrollToIndex({ index: firstIndex })}
        />
      )}
      <QuickActionsSheet
        {...quickActions}
        onClose={closeQuickActions}
        onSelect={selection.toggle}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  // Every item adds half of the gap on each side.
  content: { paddingHorizontal: GUTTER - GRID_GAP / 2, paddingBottom: SPACING.xl },
  header: { gap: SPACING.md, paddingTop: SPACING.sm, paddingHorizontal: GRID_GAP / 2 },
  empty: { paddingHorizontal: GRID_GAP / 2 },
});
