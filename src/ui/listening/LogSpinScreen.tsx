import { Stack } from 'expo-router';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useOwnedRecords } from '@/hooks/useCollection';
import { useRecordsByLastPlayed } from '@/hooks/useRecordsByLastPlayed';
import type { SpinDay } from '@/repositories/spins';
import { EmptyCollection } from '@/ui/components/EmptyCollection';
import { EmptyState } from '@/ui/components/EmptyState';
import { FirstSyncGate } from '@/ui/components/FirstSyncGate';
import { Icon } from '@/ui/components/Icon';
import { Column } from '@/ui/components/Layout';
import { RecordPickerList } from '@/ui/components/RecordPickerList';
import { SearchField } from '@/ui/components/SearchField';
import { SegmentedControl } from '@/ui/components/SegmentedControl';
import { ListSkeleton } from '@/ui/components/Skeleton';
import { useLogSpin } from '@/ui/listening/useLogSpin';
import { goBack } from '@/ui/navigation/goBack';
import { GUTTER, SPACING } from '@/ui/tokens';

const SPIN_DAYS: readonly SpinDay[] = ['today', 'yesterday'];

/** Lists the collection, most recently played first. Choosing a record logs it and goes back. */
export function LogSpinScreen({ initialDay }: { initialDay: SpinDay }) {
  const { t } = useTranslation();
  const records = useOwnedRecords();
  const logSpin = useLogSpin();
  const [day, setDay] = useState(initialDay);
  const [query, setQuery] = useState('');
  const matches = useRecordsByLastPlayed(query);

  return (
    <>
      <Stack.Screen options={{ title: t('listening.picker.title') }} />
      <FirstSyncGate isScreen skeleton={<ListSkeleton />}>
        {records.length > 0 && (
          <Column gap="md" style={styles.controls}>
            <SegmentedControl
              options={SPIN_DAYS.map((value) => ({ value, label: t(`listening.${value}`) }))}
              value={day}
              onChange={setDay}
            />
            <SearchField
              placeholder={t('listening.picker.search')}
              value={query}
              onChangeText={setQuery}
            />
          </Column>
        )}
        <RecordPickerList
          records={matches}
          trailing={<Icon icon={CirclePlus} size={24} color="textMuted" />}
          onPick={(record) => {
            // Going back comes first, because the spin may open a milestone.
            goBack();
            void logSpin(record, day);
          }}
          emptyState={
            records.length > 0 ? <NoMatchesState /> : <EmptyCollection purpose="listening" />
          }
        />
      </FirstSyncGate>
    </>
  );
}

function NoMatchesState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={SearchX}
      title={t('listening.picker.noMatchTitle')}
      message={t('listening.picker.noMatchMessage')}
    />
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: GUTTER, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
});
