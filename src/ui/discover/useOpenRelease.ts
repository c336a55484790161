import { useQuery, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';

import { useApi } from '@/providers/SessionProvider';
import { getReleaseSummaryOptions } from '@/ui/catalog/queries';
import type { ReleaseSummary } from '@/ui/catalog/releaseFields';

/** Returns the function that opens a release's page, which shows `release` while the rest loads. */
export function useOpenRelease(): (release: ReleaseSummary) => void {
  const api = useApi();
  const queryClient = useQueryClient();
  return (release) => {
    queryClient.setQueryData(getReleaseSummaryOptions(api, release.release_id).queryKey, release);
    router.push(`/release/${release.release_id}`);
  };
}

/** Returns the summary that useOpenRelease stored, if any, without a request. */
export function useLoadedReleaseSummary(releaseId: number): ReleaseSummary | undefined {
  return useQuery({ ...getReleaseSummaryOptions(useApi(), releaseId), enabled: false }).data;
}
