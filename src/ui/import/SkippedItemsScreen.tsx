import { FlashList } from '@shopify/flash-list';
import { router, Stack } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useConfirm } from '@/hooks/useConfirm';
import { useIsOnline } from '@/providers/SessionProvider';
import { AppText } from '@/ui/components/AppText';
import { OfflineBanner } from '@/ui/components/Banner';
import { Button } from '@/ui/components/Button';
import { ListCardItem } from '@/ui/components/Card';
import { EmptyState } from '@/ui/components/EmptyState';
import { ErrorState } from '@/ui/components/ErrorState';
import { Column } from '@/ui/components/Layout';
import { QueryContent } from '@/ui/components/QueryContent';
import { BottomBar, ScrollScreen } from '@/ui/components/Screen';
import { ListSkeleton } from '@/ui/components/Skeleton';
import { useRefreshControl } from '@/ui/components/useRefreshControl';
import { playHaptic } from '@/ui/haptics';
import type { SkipReason } from '@/ui/import/importJob';
import { useAddSkippedItems, useImportJob, useSkippedItems } from '@/ui/import/queries';
import { InvalidRow, SkippedItemRow } from '@/ui/import/SkippedItemRow';
import { showErrorToast, showToast } from '@/ui/toast';
import { GUTTER, SPACING } from '@/ui/tokens';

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
  const { bottom } = useSafeAreaInsets();
  const query = useSkippedItems(jobId, reason);
  const refreshControl = useRefreshControl(query.refetch);
  const items = query.data ?? [];
  const canAdd = reason !== 'invalid_row';
  return (
    <Column isFlexible>
      <FlashList
        data={items}
        keyExtractor={(item) => String(item.id)}
        renderItem={({ item, index }) => (
          <ListCardItem isFirst={index === 0} isLast={index === items.length - 1}>
            {canAdd ? <SkippedItemRow jobId={jobId} item={item} /> : <InvalidRow item={item} />}
          </ListCardItem>
        )}
        ListHeaderComponent={
          <Column gap="md" style={styles.header}>
            <OfflineBanner />
            <AppText color="textMuted">{t(`imports.skipped.explanations.${reason}`)}</AppText>
          </Column>
        }
        ListEmptyComponent={
          <QueryContent query={query} skeleton={<ListSkeleton />}>
            {() => <NothingSkipped />}
          </QueryContent>
        }
        ListFooterComponent={
          query.isFetchingNextPage ? (
            <ActivityIndicator style={styles.spinner} />
          ) : query.isFetchNextPageError ? (
            <ErrorState error={query.error} onRetry={query.fetchNextPage} />
          ) : null
        }
        onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
        refreshControl={refreshControl}
        contentContainerStyle={{
          paddingHorizontal: GUTTER,
          paddingBottom: SPACING.xl + (canAdd ? 0 : bottom),
        }}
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

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
  spinner: { padding: SPACING.lg },
});
