import { router } from 'expo-router';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { MessagesButton } from '@/ui/chat/MessagesButton';
import { Button } from '@/ui/components/Button';
import { ChoiceList } from '@/ui/components/ChoiceList';
import { SleeveWithDisc } from '@/ui/components/Disc';
import { EmptyState } from '@/ui/components/EmptyState';
import { IconButton } from '@/ui/components/IconButton';
import { Column, Row } from '@/ui/components/Layout';
import { TabScreen } from '@/ui/components/Screen';
import { SearchField } from '@/ui/components/SearchField';
import { Sheet } from '@/ui/components/Sheet';
import { FilterBar } from '@/ui/market/FilterBar';
import { ListingGrid } from '@/ui/market/ListingGrid';
import { type MarketFilter, toListingQuery } from '@/ui/market/marketFilter';
import { MyMarketButton } from '@/ui/market/MyMarketButton';
import { GUTTER, SPACING } from '@/ui/tokens';

const SORTS = ['newest', 'lowest_price', 'highest_price'] as const;
type Sort = (typeof SORTS)[number];

export function MarketScreen() {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<MarketFilter>({});
  const [sort, setSort] = useState<Sort>('newest');
  const criteria = {
    q: useDebouncedValue(searchText.trim()) || undefined,
    ...toListingQuery(filter),
  };
  const hasCriteria = Object.values(criteria)
    .flat()
    .some((value) => value !== undefined);

  function clearCriteria(): void {
    setSearchText('');
    setFilter({});
  }

  return (
    <TabScreen
      title={t('common.tabs.market')}
      actions={
        <>
          <MessagesButton />
          <MyMarketButton />
        </>
      }
    >
      <Row style={styles.searchRow}>
        <Column isFlexible>
          <SearchField
            placeholder={t('market.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
        </Column>
        <SortButton sort={sort} onChange={setSort} />
      </Row>
      <FilterBar filter={filter} onChange={setFilter} />
      <ListingGrid
        query={{ ...criteria, sort }}
        emptyState={hasCriteria ? <NoMatches onClear={clearCriteria} /> : <EmptyMarket />}
      />
    </TabScreen>
  );
}

function SortButton({ sort, onChange }: { sort: Sort; onChange: (sort: Sort) => void }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={ArrowUpDown}
        variant={sort === 'newest' ? 'secondary' : 'primary'}
        accessibilityLabel={t('market.sort.title')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={t('market.sort.title')} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <ChoiceList
          choices={SORTS.map((value) => ({ value, title: t(`market.sort.${value}`) }))}
          value={sort}
          onChange={(selectedSort) => {
            setIsOpen(false);
            onChange(selectedSort);
          }}
        />
      </Sheet>
    </>
  );
}

function NoMatches({ onClear }: { onClear: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={SearchX}
      title={t('market.noMatches.title')}
      message={t('market.noMatches.message')}
    >
      <Button label={t('market.noMatches.action')} variant="secondary" onPress={onClear} />
    </EmptyState>
  );
}

function EmptyMarket() {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration={<SleeveWithDisc size={140} />}
      title={t('market.empty.title')}
      message={t('market.empty.message')}
    >
      <Button label={t('market.empty.action')} onPress={() => router.navigate('/')} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  searchRow: { paddingHorizontal: GUTTER, paddingBottom: SPACING.sm },
});
