import { Stack } from 'expo-router';
import Disc3 from 'lucide-react-native/icons/disc-3';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useOwnedRecords } from '@/hooks/useCollection';
import { useRecordsByLastPlayed } from '@/hooks/useRecordsByLastPlayed';
import { EmptyState } from '@/ui/components/EmptyState';
import { FirstSyncGate } from '@/ui/components/FirstSyncGate';
import { RecordPickerList } from '@/ui/components/RecordPickerList';
import { SearchField } from '@/ui/components/SearchField';
import { ListSkeleton } from '@/ui/components/Skeleton';
import { type DraftContext, useDraft } from '@/ui/feed/useDraft';
import { goBack } from '@/ui/navigation/goBack';
import { GUTTER, SPACING } from '@/ui/tokens';

/** Lists the collection, most recently played first. Choosing a record links it to the draft. */
export function LinkRecordScreen({ context }: { context: DraftContext }) {
  const { t } = useTranslation();
  const { updateDraft } = useDraft(context);
  const records = useOwnedRecords();
  const [query, setQuery] = useState('');
  const matches = useRecordsByLastPlayed(query);
  const emptyCause = records.length > 0 ? 'noMatch' : 'noRecords';

  return (
    <>
      <Stack.Screen options={{ title: t('feed.compose.linkRecord') }} />
      <FirstSyncGate isScreen skeleton={<ListSkeleton />}>
        {records.length > 0 && (
          <View style={styles.search}>
            <SearchField
              placeholder={t('feed.compose.search')}
              value={query}
              onChangeText={setQuery}
            />
          </View>
        )}
        <RecordPickerList
          records={matches}
          onPick={({ id }) => {
            updateDraft({ recordId: id });
            goBack();
          }}
          emptyState={
            <EmptyState
              icon={records.length > 0 ? SearchX : Disc3}
              title={t(`feed.compose.${emptyCause}Title`)}
              message={t(`feed.compose.${emptyCause}Message`)}
            />
          }
        />
      </FirstSyncGate>
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: GUTTER, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
});
