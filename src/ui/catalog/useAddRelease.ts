import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { getOwnership } from '@/core/ownership';
import { useOwnedRecords } from '@/hooks/useCollection';
import { useConfirm } from '@/hooks/useConfirm';
import { useApi } from '@/providers/SessionProvider';
import { getReleaseSummaryOptions } from '@/ui/catalog/queries';
import type { ReleaseSummary } from '@/ui/catalog/releaseFields';

/** Returns the function that opens the record form for a release, asking first if it is owned. */
export function useAddRelease(): (release: ReleaseSummary) => Promise<void> {
  const { t } = useTranslation();
  const api = useApi();
  const queryClient = useQueryClient();
  const confirm = useConfirm();
  const ownedRecords = useOwnedRecords();

  return async (release) => {
    const copyCount = getOwnership(ownedRecords, release).copies.length;
    const shouldAdd =
      copyCount === 0 ||
      (await confirm({
        title: t('catalog.secondCopy.title'),
        message: t('catalog.secondCopy.message', { count: copyCount, title: release.title }),
        confirmLabel: t('catalog.secondCopy.confirm'),
      }));
    if (!shouldAdd) return;
    queryClient.setQueryData(getReleaseSummaryOptions(api, release.release_id).queryKey, release);
    router.push(`/record/new?releaseId=${release.release_id}`);
  };
}
