import { queryOptions, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Schemas } from '@/core/types';
import { useApi } from '@/providers/SessionProvider';
import { useUserData } from '@/providers/UserProvider';
import { type ApiClient, unwrap } from '@/services/api/client';
import type { ReleaseSummary } from '@/ui/catalog/releaseFields';

type CatalogFilter = { q: string } | { barcode: string };

/** Each search spends the server's Discogs request budget, and the catalog rarely changes. */
const CATALOG_STALE_TIME_MS = 60 * 60_000;

/** Discogs can repeat a release on consecutive pages. */
function listDistinctReleases({ pages }: { pages: Schemas['ReleasePage'][] }): ReleaseSummary[] {
  const releases = pages.flatMap((page) => page.results);
  return [...new Map(releases.map((release) => [release.release_id, release])).values()];
}

/** A null `filter` sends no request. */
export function useCatalogSearch(filter: CatalogFilter | null) {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: ['catalog', 'search', filter],
    queryFn: ({ pageParam: cursor }) =>
      unwrap(api.GET('/catalog/search', { params: { query: { ...filter, cursor } } })),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next_cursor,
    select: listDistinctReleases,
    enabled: filter !== null,
    staleTime: CATALOG_STALE_TIME_MS,
  });
}

function fetchRelease(api: ApiClient, releaseId: number): Promise<Schemas['Release']> {
  return unwrap(api.GET('/releases/{release_id}', { params: { path: { release_id: releaseId } } }));
}

export function useRelease(releaseId: number) {
  const api = useApi();
  return useQuery({
    queryKey: ['catalog', 'release', releaseId],
    queryFn: () => fetchRelease(api, releaseId),
    staleTime: ({ state }) => (state.data?.details_fetched_at ? CATALOG_STALE_TIME_MS : 0),
  });
}

/** The tracklist and identifiers from the server, or until then as the phone last saw them. */
export function useReleaseDetails(releaseId: number) {
  const { releaseDetails: cache } = useUserData().collection;
  const { data: release, isFetching, refetch } = useRelease(releaseId);
  const fetchedDetails = release?.details_fetched_at ? release : undefined;
  const storedQuery = useQuery({
    queryKey: ['catalog', 'storedReleaseDetails', releaseId],
    queryFn: () => cache.read(releaseId),
  });
  useEffect(() => {
    if (fetchedDetails) void cache.write(releaseId, fetchedDetails);
  }, [cache, fetchedDetails, releaseId]);
  return {
    details: fetchedDetails ?? storedQuery.data,
    isLoading: isFetching || storedQuery.isLoading,
    refetch,
  };
}

/** useAddRelease fills this query from a search result, so the form opens without a request. */
export function getReleaseSummaryOptions(api: ApiClient, releaseId: number) {
  return queryOptions({
    queryKey: ['catalog', 'releaseSummary', releaseId],
    queryFn: (): Promise<ReleaseSummary> => fetchRelease(api, releaseId),
    staleTime: CATALOG_STALE_TIME_MS,
  });
}
