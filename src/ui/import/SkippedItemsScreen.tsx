import { router, Stack } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/hooks/useConfirm';
import { useIsOnline } from '@/providers/SessionProvider';
import { AppText } from '@/ui/components/AppText';
import { Button } from '@/ui/components/Button';
import { EmptyState } from '@/ui/components/EmptyState';
import { Column } from '@/ui/components/Layout';
import { PagedList } from '@/ui/components/PagedList';
import { QueryContent } from '@/ui/components/QueryContent';
import { BottomBar, ScrollScreen } from '@/ui/components/Screen';
import { ListSkeleton } from '@/ui/components/Skeleton';
import { playHaptic } from '@/ui/haptics';
import type { SkipReason } from '@/ui/import/importJob';
import { useAddSkippedItems, useImportJob, useSkippedItems } from '@/ui/import/queries';
import { InvalidRow, SkippedItemRow } from '@/ui/import/SkippedItemRow';
import { showErrorToast, showToast } from '@/ui/toast';

interface SkippedGroup {
  jobId: string;
  reason: SkipReason;
  count: number;
}

/** The items that the latest import skipped for `reason`. */
export function SkippedItemsScreen({ reason }: { reason: SkipReason }) {
  const { t } = useTranslation();
  const jobQuery = useImportJob();
  const job = jobQuery.data;
  const skipped = job?.skipped_counts.find((entry) => entry.reason === reason);
  const title = t([`imports.skipped.reasons.${reason}`, 'imports.skipped.title']);
  return (
    <>
      <Stack.Screen options={{ title }} />
      {job && skipped ? (
        <SkippedItemList jobId={job.id} {...skipped} />
      ) : (
        <ScrollScreen>
          <QueryContent query={jobQuery} skeleton={<ListSkeleton />}>
            {() => <NothingSkipped />}
          </QueryContent>
        </ScrollScreen>
      )}
    </>
  );
}

function SkippedItemList(group: SkippedGroup) {
  const { jobId, reason } = group;
  const { t } = useTranslation();
  const query = useSkippedItems(jobId, reason);
  const canAdd = reason !== 'invalid_row';
  return (
    <Column isFlexible>
      <PagedList
        query={query}
        renderItem={(item) =>
          canAdd ? <SkippedItemRow jobId={jobId} item={item} /> : <InvalidRow item={item} />
        }
        header={<AppText color="textMuted">{t(`imports.skipped.explanations.${reason}`)}</AppText>}
        emptyState={<NothingSkipped />}
      />
      {canAdd && (
        <BottomBar>
          <AddAllButton {...group} />
        </BottomBar>
      )}
    </Column>
  );
}

function AddAllButton({ jobId, reason, count }: SkippedGroup) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const confirm = useConfirm();
  const addItems = useAddSkippedItems(jobId);

  async function addAll() {
    const isConfirmed = await confirm({
      title: t('imports.skipped.addAllTitle', { count }),
      message: t('imports.skipped.addAllMessage'),
      confirmLabel: t('imports.skipped.add'),
    });
    if (!isConfirmed) return;
    await addItems.mutateAsync({ reason });
    playHaptic('success');
    showToast({ message: t('imports.skipped.addedAll', { count }) });
  }

  return (
    <Button
      label={t('imports.skipped.addAll', { count })}
      isBusy={addItems.isPending}
      isDisabled={!isOnline}
      onPress={() => addAll().catch(showErrorToast)}
    />
  );
}

function NothingSkipped() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={CircleCheck}
      title={t('imports.skipped.emptyTitle')}
      message={t('imports.skipped.emptyMessage')}
    >
      <Button
        label={t('imports.skipped.backToImport')}
        onPress={() => router.dismissTo('/import')}
      />
    </EmptyState>
  );
}
