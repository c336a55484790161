import { Stack } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/ui/components/ErrorState';
import { ScrollScreen } from '@/ui/components/Screen';
import { Skeleton, SkeletonBlock } from '@/ui/components/Skeleton';
import { CoverWall } from '@/ui/import/CoverWall';
import { ImportProgress } from '@/ui/import/ImportProgress';
import { ImportStart } from '@/ui/import/ImportStart';
import { useImportJob } from '@/ui/import/queries';
import { RADIUS } from '@/ui/tokens';

export function ImportScreen() {
  const { t } = useTranslation();
  return (
    <>
      <Stack.Screen options={{ title: t('imports.title') }} />
      <ImportContent />
    </>
  );
}

function ImportContent() {
  const { data: job, error, isFetching, refetch } = useImportJob();
  // The finished job whose summary the user has left to start another import.
  const [dismissedJobId, setDismissedJobId] = useState<string | null>(null);

  if (job === undefined) {
    return (
      <ScrollScreen>
        {error && !isFetching ? <ErrorState error={error} onRetry={refetch} /> : <ImportSkeleton />}
      </ScrollScreen>
    );
  }
  if (job === null || job.id === dismissedJobId) {
    return (
      <ImportStart
        onFileAccepted={() => void refetch()}
        onShowLastImport={job ? () => setDismissedJobId(null) : undefined}
      />
    );
  }
  return <ImportProgress key={job.id} job={job} onNewImport={() => setDismissedJobId(job.id)} />;
}

function ImportSkeleton() {
  return (
    <Skeleton>
      <CoverWall covers={[]} hasEmptySlots />
      <SkeletonBlock width="45%" height={44} />
      <SkeletonBlock width="70%" />
      <SkeletonBlock height={150} radius={RADIUS.card} />
    </Skeleton>
  );
}
