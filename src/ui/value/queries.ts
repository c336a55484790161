import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getPeriodStart, getUtcDate, toSnapshot, type ValuePeriod } from '@/core/valueHistory';
import { usePreference } from '@/hooks/usePreference';
import { useRequestSync } from '@/hooks/useSync';
import { useApi } from '@/providers/SessionProvider';
import { unwrap } from '@/services/api/client';

const QUERY_KEY = 'value';
const PRICE_CHANGE_COUNT = 12;

/** A query whose last result is stored on the phone, and shown until a new one arrives. */
function useStoredQuery<Data>(name: string, queryFn: () => Promise<Data>) {
  const [storedData, storeData] = usePreference<Data | undefined>(`value.${name}`, undefined);
  const { data, error, isFetching, refetch } = useQuery({ queryKey: [QUERY_KEY, name], queryFn });
  useEffect(() => {
    if (data !== undefined) storeData(data);
  }, [data, storeData]);
  return { data: data ?? storedData, error, isFetching, refetch };
}

export function useSnapshots() {
  const api = useApi();
  return useStoredQuery('snapshots', async () => {
    const { snapshots } = await unwrap(api.GET('/collection/value/history'));
    return snapshots.map(toSnapshot);
  });
}

export function useMovers(period: ValuePeriod) {
  const api = useApi();
  return useStoredQuery(`movers.${period}`, () => {
    const since = getPeriodStart(period, getUtcDate(new Date()));
    return unwrap(api.GET('/collection/value/movers', { params: { query: { since } } }));
  });
}

export function usePriceChanges(releaseId: number) {
  const api = useApi();
  const params = { path: { release_id: releaseId }, query: { limit: PRICE_CHANGE_COUNT } };
  return useQuery({
    queryKey: [QUERY_KEY, 'priceChanges', releaseId],
    queryFn: () => unwrap(api.GET('/valuations/{release_id}/changes', { params })),
  });
}

/** Has `releaseId` priced ahead of the server's queue, then syncs. Null sends no request. */
export function usePriceRequest(releaseId: number | null) {
  const api = useApi();
  const requestSync = useRequestSync();
  return useQuery({
    queryKey: ['priceRequest', releaseId],
    enabled: releaseId !== null,
    queryFn: async () => {
      const params = { path: { release_id: Number(releaseId) } };
      const valuation = await unwrap(api.POST('/valuations/{release_id}/refresh', { params }));
      await requestSync();
      return valuation;
    },
  });
}

/** Returns the function that syncs the collection and then fetches its history again. */
export function useRefreshValue(): () => Promise<void> {
  const queryClient = useQueryClient();
  const requestSync = useRequestSync();
  return async () => {
    await requestSync();
    await queryClient.invalidateQueries({ queryKey: [QUERY_KEY] });
  };
}
