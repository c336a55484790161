import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { CollectionRecord } from '@/core/types';
import { useOwnedRecords } from '@/hooks/useCollection';
import { useRecordsByLastPlayed } from '@/hooks/useRecordsByLastPlayed';
import { EmptyState } from '@/ui/components/EmptyState';
import { FirstSyncGate } from '@/ui/components/FirstSyncGate';
import { Column } from '@/ui/components/Layout';
import { RecordPickerList } from '@/ui/components/RecordPickerList';
import { SearchField } from '@/ui/components/SearchField';
import { ListSkeleton } from '@/ui/components/Skeleton';
import { GUTTER, SPACING } from '@/ui/tokens';

interface RecordPickerProps {
  /** Goes above the search field. */
  header?: ReactNode;
  /** Goes at the end of each row. */
  trailing?: ReactNode;
  noRecordsState: ReactElement;
  onPick: (record: CollectionRecord) => void;
}

/** The body of a screen that searches the collection, most recently played first. */
export function RecordPicker({ header, trailing, noRecordsState, onPick }: RecordPickerProps) {
  const { t } = useTranslation();
  const hasRecords = useOwnedRecords().length > 0;
  const [query, setQuery] = useState('');
  const matches = useRecordsByLastPlayed(query);
  const noMatchesState = (
    <EmptyState
      icon={SearchX}
      title={t('listening.picker.noMatchTitle')}
      message={t('listening.picker.noMatchMessage')}
    />
  );
  return (
    <FirstSyncGate isScreen skeleton={<ListSkeleton />}>
      {hasRecords && (
        <Column gap="md" style={styles.controls}>
          {header}
          <SearchField
            placeholder={t('listening.picker.search')}
            value={query}
            onChangeText={setQuery}
          />
        </Column>
      )}
      <RecordPickerList
        records={matches}
        trailing={trailing}
        onPick={onPick}
        emptyState={hasRecords ? noMatchesState : noRecordsState}
      />
    </FirstSyncGate>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: GUTTER, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
});
