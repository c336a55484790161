import { router } from 'expo-router';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import List from 'lucide-react-native/icons/list';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';

import { ChosenFilterChips, FilterSheet } from '@/ui/collection/FilterSheet';
import type { RecordView } from '@/ui/collection/RecordList';
import { ResultSummary } from '@/ui/collection/ResultSummary';
import { SortSheet } from '@/ui/collection/SortSheet';
import { useGridLayout } from '@/ui/collection/useGridLayout';
import type { RecordQuery } from '@/ui/collection/useRecordQuery';
import type { Selection } from '@/ui/collection/useSelection';
import { AppText } from '@/ui/components/AppText';
import { Button } from '@/ui/components/Button';
import { Icon } from '@/ui/components/Icon';
import { IconButton } from '@/ui/components/IconButton';
import { Column, Row } from '@/ui/components/Layout';
import { SearchField } from '@/ui/components/SearchField';
import { Touchable } from '@/ui/components/Touchable';
import { SPACING } from '@/ui/tokens';

interface RecordToolbarProps {
  query: RecordQuery;
  selection: Selection;
  view: RecordView;
  onViewChange: (view: RecordView) => void;
  searchRef: Ref<TextInput>;
  onSearchFocus: () => void;
}

function SelectButton({ selection }: { selection: Selection }) {
  const { t } = useTranslation();
  const { isActive, areAllResultsSelected, reset, selectResults } = selection;
  const activeLabel = t(
    areAllResultsSelected ? 'collection.selection.deselectAll' : 'collection.selection.selectAll',
  );
  return (
    <Button
      label={isActive ? activeLabel : t('collection.actions.select')}
      variant="plain"
      isCompact
      onPress={isActive && !areAllResultsSelected ? selectResults : reset}
    />
  );
}

function ScanButton() {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t('collection.add.scan')}
      hitSlop={SPACING.md}
      onPress={() => router.push('/scan')}
    >
      <Icon icon={ScanBarcode} color="textMuted" />
    </Touchable>
  );
}

/** Search, sort and filter, above a line that describes the result. */
export function RecordToolbar({
  query,
  selection,
  view,
  onViewChange,
  searchRef,
  onSearchFocus,
}: RecordToolbarProps) {
  const { t } = useTranslation();
  const { isNarrow } = useGridLayout();
  const [visibleSheet, setVisibleSheet] = useState<'sort' | 'filter' | null>(null);
  const closeSheet = () => setVisibleSheet(null);
  const { sort, searchText, hasFilter } = query;
  const isGrid = view === 'grid';
  const searchLabel = t('collection.search.placeholder', { count: query.ownedRecords.length });
  return (
    <Column>
      <Row>
        <Column isFlexible>
          <SearchField
            ref={searchRef}
            placeholder={isNarrow ? t('collection.search.shortPlaceholder') : searchLabel}
            aria-label={searchLabel}
            value={searchText}
            onChangeText={query.setSearchText}
            onFocus={onSearchFocus}
            {...(searchText === '' && { trailing: <ScanButton /> })}
          />
        </Column>
        <IconButton
          icon={ArrowUpDown}
          variant="secondary"
          accessibilityLabel={t('collection.sort.heading')}
          onPress={() => setVisibleSheet('sort')}
        />
        <IconButton
          icon={SlidersHorizontal}
          variant={hasFilter ? 'primary' : 'secondary'}
          accessibilityLabel={t('collection.filter.title')}
          onPress={() => setVisibleSheet('filter')}
        />
      </Row>
      {hasFilter && <ChosenFilterChips query={query} />}
      <Row style={styles.resultLine}>
        <Column isFlexible>
          {hasFilter || query.hasSearchText ? (
            <ResultSummary query={query} />
          ) : (
            <AppText variant="detail" color="textMuted" numberOfLines={1}>
              {t(`collection.sort.${sort.field}.${sort.direction}`)}
            </AppText>
          )}
        </Column>
        <SelectButton selection={selection} />
        <IconButton
          icon={isGrid ? List : LayoutGrid}
          accessibilityLabel={t(isGrid ? 'collection.showAsList' : 'collection.showAsGrid')}
          onPress={() => onViewChange(isGrid ? 'list' : 'grid')}
        />
      </Row>
      <SortSheet
        isOpen={visibleSheet === 'sort'}
        onClose={closeSheet}
        sort={sort}
        onChange={query.setSort}
      />
      <FilterSheet isOpen={visibleSheet === 'filter'} onClose={closeSheet} query={query} />
    </Column>
  );
}

const styles = StyleSheet.create({ resultLine: { gap: 0, marginVertical: -2 } });
