import { Stack } from 'expo-router';
import Disc3 from 'lucide-react-native/icons/disc-3';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/ui/components/EmptyState';
import { type DraftContext, useDraft } from '@/ui/feed/useDraft';
import { RecordPicker } from '@/ui/listening/RecordPicker';
import { goBack } from '@/ui/navigation/goBack';

/** Choosing a record links it to the draft and goes back. */
export function LinkRecordScreen({ context }: { context: DraftContext }) {
  const { t } = useTranslation();
  const { updateDraft } = useDraft(context);
  return (
    <>
      <Stack.Screen options={{ title: t('feed.compose.linkRecord') }} />
      <RecordPicker
        noRecordsState={
          <EmptyState
            icon={Disc3}
            title={t('feed.compose.noRecordsTitle')}
            message={t('feed.compose.noRecordsMessage')}
          />
        }
        onPick={({ id }) => {
          updateDraft({ recordId: id });
          goBack();
        }}
      />
    </>
  );
}
