import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type { Schemas } from '@/core/types';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useRequestSync } from '@/hooks/useSync';
import { useServices } from '@/providers/ServicesProvider';
import { useApi, useSession } from '@/providers/SessionProvider';
import { unwrap } from '@/services/api/client';
import type { ImportJob, SkipReason } from '@/ui/import/importJob';

const JOB_KEY = ['import', 'job'];
const SKIPPED_ITEMS_KEY = ['import', 'skipped'];
const POLL_INTERVAL_MS = 1000;

/** Returns the function that fetches what a newly received job implies: records and link state. */
function useSyncJobEffects(): (job: ImportJob) => Promise<void> {
  const session = useSession();
  const queryClient = useQueryClient();
  const requestSync = useRequestSync();
  return async (job) => {
    const previousJob = queryClient.getQueryData<ImportJob | null>(JOB_KEY);
    if (job.id !== previousJob?.id || job.added_count !== previousJob.added_count) {
      void requestSync();
    }
    if (job.state === 'paused') {
      // The cached account stays in use if this request fails.
      await session.reloadAccount().catch(() => undefined);
    }
  };
}

/** The user's latest import, or null. It is polled while it runs. */
export function useImportJob() {
  const api = useApi();
  const syncJobEffects = useSyncJobEffects();
  return useQuery({
    queryKey: JOB_KEY,
    queryFn: async () => {
      const [job = null] = (await unwrap(api.GET('/imports'))).results;
      if (job) await syncJobEffects(job);
      return job;
    },
    staleTime: 0,
    refetchInterval: ({ state }) => state.data?.state === 'running' && POLL_INTERVAL_MS,
  });
}

function useJobMutation<Input>(sendRequest: (input: Input) => Promise<ImportJob>) {
  const session = useSession();
  const queryClient = useQueryClient();
  const syncJobEffects = useSyncJobEffects();
  return useMutation({
    mutationFn: sendRequest,
    async onSuccess(job) {
      // A poll that left before this request would bring back the earlier state.
      await queryClient.cancelQueries({ queryKey: JOB_KEY });
      await syncJobEffects(job);
      queryClient.setQueryData(JOB_KEY, job);
      await queryClient.invalidateQueries({ queryKey: SKIPPED_ITEMS_KEY });
    },
    onError() {
      // A refusal can mean that another phone has changed the job or the link.
      void queryClient.invalidateQueries({ queryKey: JOB_KEY });
      session.reloadAccount().catch(() => undefined);
    },
  });
}

/** Imports the linked collection. The server continues an unfinished import of it instead. */
export function useStartImport() {
  const api = useApi();
  const { createId } = useServices();
  return useJobMutation<void>(() => unwrap(api.POST('/imports', { body: { id: createId() } })));
}

export function useResumeImport(jobId: string) {
  const api = useApi();
  const params = { path: { job_id: jobId } };
  return useJobMutation<void>(() => unwrap(api.POST('/imports/{job_id}/resume', { params })));
}

export function useCancelImport(jobId: string) {
  const api = useApi();
  const params = { path: { job_id: jobId } };
  return useJobMutation<void>(() => unwrap(api.POST('/imports/{job_id}/cancel', { params })));
}

export function useAddSkippedItems(jobId: string) {
  const api = useApi();
  const params = { path: { job_id: jobId } };
  return useJobMutation((body: Schemas['SkippedItemSelectionRequest']) =>
    unwrap(api.POST('/imports/{job_id}/skipped-items/add', { params, body })),
  );
}

export function useSkippedItems(jobId: string, reason: SkipReason) {
  const api = useApi();
  return usePagedQuery([...SKIPPED_ITEMS_KEY, jobId, reason], (cursor) =>
    unwrap(
      api.GET('/imports/{job_id}/skipped-items', {
        params: { path: { job_id: jobId }, query: { reason, cursor } },
      }),
    ),
  );
}
