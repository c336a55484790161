import type { FlashListRef } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import type { CollectionRecord } from '@/core/types';
import { useBackButton } from '@/hooks/useBackButton';
import { usePreference } from '@/hooks/usePreference';
import { AddRecordsButton } from '@/ui/collection/AddButtons';
import { RecordList, type RecordView } from '@/ui/collection/RecordList';
import { RecordToolbar } from '@/ui/collection/RecordToolbar';
import { SelectionBar } from '@/ui/collection/SelectionBar';
import { useRecordQuery } from '@/ui/collection/useRecordQuery';
import { useSelection } from '@/ui/collection/useSelection';
import { Button } from '@/ui/components/Button';
import { IconButton } from '@/ui/components/IconButton';
import { TabScreen } from '@/ui/components/Screen';
import { StreakChip } from '@/ui/listening/StreakChip';

export function RecordsTab({ overview }: { overview: ReactNode }) {
  const { t } = useTranslation();
  const query = useRecordQuery();
  const selection = useSelection(query.ownedRecords, query.results);
  const [view, setView] = usePreference<RecordView>('collectionView', 'grid');
  const [isSearching, setIsSearching] = useState(false);
  const [isToolbarVisible, setIsToolbarVisible] = useState(true);
  const listRef = useRef<FlashListRef<CollectionRecord>>(null);
  const searchRef = useRef<TextInput>(null);
  const hasRecords = query.ownedRecords.length > 0;
  // The results of a search or a filter get the whole screen.
  const isOverviewVisible = !hasRecords || !(isSearching || query.hasFilter);

  const { setSearchText } = query;
  const stopSearch = useCallback(() => {
    searchRef.current?.blur();
    setSearchText('');
    setIsSearching(false);
  }, [setSearchText]);
  useBackButton(
    useIsFocused() && (selection.isActive || isSearching),
    selection.isActive ? selection.stop : stopSearch,
  );

  function startSearch(): void {
    setIsSearching(true);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function renderActions(): ReactNode {
    if (selection.isActive) {
      return <Button label={t('common.done')} isCompact onPress={selection.stop} />;
    }
    if (isSearching) {
      return (
        <Button label={t('common.cancel')} variant="secondary" isCompact onPress={stopSearch} />
      );
    }
    return (
      <>
        {hasRecords && isToolbarVisible && <StreakChip />}
        {hasRecords && !isToolbarVisible && (
          <IconButton
            icon={Search}
            variant="secondary"
            accessibilityLabel={t('collection.search.open')}
            onPress={() => searchRef.current?.focus()}
          />
        )}
        <AddRecordsButton />
      </>
    );
  }

  return (
    <TabScreen
      title={
        selection.isActive
          ? t('collection.selection.title', { count: selection.records.length })
          : t('common.tabs.collection')
      }
      actions={renderActions()}
    >
      <RecordList
        ref={listRef}
        view={view}
        query={query}
        selection={selection}
        onHeaderVisibilityChange={setIsToolbarVisible}
        header={
          <>
            {isOverviewVisible && overview}
            {hasRecords && (
              <RecordToolbar
                query={query}
                selection={selection}
                view={view}
                onViewChange={setView}
                searchRef={searchRef}
                onSearchFocus={startSearch}
              />
            )}
          </>
        }
      />
      <SelectionBar selection={selection} />
    </TabScreen>
  );
}
