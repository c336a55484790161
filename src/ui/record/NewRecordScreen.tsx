import { useQuery } from '@tanstack/react-query';
import { router, Stack } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useRepositories } from '@/hooks/useCollection';
import { useApi } from '@/providers/SessionProvider';
import { getReleaseSummaryOptions } from '@/ui/catalog/queries';
import { getReleasePreview, type ReleaseSummary } from '@/ui/catalog/releaseFields';
import { ErrorState } from '@/ui/components/ErrorState';
import { ScrollScreen } from '@/ui/components/Screen';
import { ListSkeleton } from '@/ui/components/Skeleton';
import { RecordForm } from '@/ui/record/RecordForm';
import type { RecordFormFields } from '@/ui/record/recordFormSchema';
import { RecordSummary } from '@/ui/record/RecordSummary';
import { showToast } from '@/ui/toast';

/** Adds a copy of the release `releaseId`, or a manual record if that is null. */
export function NewRecordScreen({ releaseId }: { releaseId: number | null }) {
  const { t } = useTranslation();
  return (
    <>
      <Stack.Screen options={{ title: t('record.form.addTitle') }} />
      {releaseId === null ? <NewRecordForm /> : <ReleaseLoader releaseId={releaseId} />}
    </>
  );
}

function ReleaseLoader({ releaseId }: { releaseId: number }) {
  const query = useQuery(getReleaseSummaryOptions(useApi(), releaseId));
  if (query.data) return <NewRecordForm release={query.data} />;
  return (
    <ScrollScreen>
      {query.error && !query.isFetching ? (
        <ErrorState error={query.error} onRetry={query.refetch} />
      ) : (
        <ListSkeleton rowCount={1} />
      )}
    </ScrollScreen>
  );
}

function NewRecordForm({ release }: { release?: ReleaseSummary }) {
  const { t } = useTranslation();
  const { records } = useRepositories();

  async function addRecord(fields: RecordFormFields): Promise<void> {
    const recordId = await records.create(
      { ...fields, release_id: release?.release_id ?? null },
      release && getReleasePreview(release),
    );
    showToast({
      message: t('record.form.added', { title: fields.title }),
      action: { label: t('record.form.view'), onPress: () => router.push(`/record/${recordId}`) },
    });
  }

  return (
    <RecordForm
      initialFields={release ?? {}}
      summary={release && <RecordSummary record={release} />}
      submitLabel={t('record.form.add')}
      onSubmit={addRecord}
    />
  );
}
