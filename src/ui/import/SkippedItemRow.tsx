import { useTranslation } from 'react-i18next';

import { joinDetails } from '@/i18n/format';
import { useIsOnline } from '@/providers/SessionProvider';
import { Button } from '@/ui/components/Button';
import { ListRow } from '@/ui/components/ListRow';
import { RecordRow } from '@/ui/components/RecordRow';
import { playHaptic } from '@/ui/haptics';
import { describeRowCause } from '@/ui/import/describeRowCause';
import type { SkippedItem } from '@/ui/import/importJob';
import { useAddSkippedItems } from '@/ui/import/queries';
import { showErrorToast, showToast } from '@/ui/toast';

export function SkippedItemRow({ jobId, item }: { jobId: string; item: SkippedItem }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const addItems = useAddSkippedItems(jobId);

  async function addItem() {
    await addItems.mutateAsync({ item_ids: [item.id] });
    playHaptic('success');
    showToast({ message: t('imports.skipped.addedOne', { title: item.title }) });
  }

  return (
    <RecordRow
      record={item}
      detail={joinDetails([item.media_grade, item.format])}
      trailing={
        <Button
          label={t('imports.skipped.add')}
          accessibilityLabel={t('imports.skipped.addLabel', { title: item.title })}
          variant="secondary"
          isCompact
          isBusy={addItems.isPending && addItems.variables.item_ids?.[0] === item.id}
          isDisabled={!isOnline}
          onPress={() => addItem().catch(showErrorToast)}
        />
      }
    />
  );
}

export function InvalidRow({ item }: { item: SkippedItem }) {
  const { t } = useTranslation();
  const rowName = t('imports.skipped.row', { rowNumber: item.row_number ?? '' });
  return (
    <ListRow
      title={joinDetails([rowName, item.artist, item.title])}
      subtitle={describeRowCause(t, item.cause)}
    />
  );
}
