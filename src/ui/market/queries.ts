import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';

import type { Schemas } from '@/core/types';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useRequestSync } from '@/hooks/useSync';
import { useApi } from '@/providers/SessionProvider';
import { type ApiClient, unwrap } from '@/services/api/client';
import type { operations } from '@/services/api/schema';

export type Listing = Schemas['Listing'];
export type ListingSummary = Schemas['ListingSummary'];
export type ListingTerms = Omit<Schemas['ListingCreateRequest'], 'id' | 'record_id'>;
export type ListingQuery = NonNullable<operations['list_listings']['parameters']['query']>;
type OwnListingQuery = NonNullable<operations['list_own_listings']['parameters']['query']>;

export const OPEN_STATES: Schemas['ListingState'][] = ['active', 'reserved'];

export function useListings(query: ListingQuery) {
  const api = useApi();
  return usePagedQuery(['listings', 'market', query], (cursor) =>
    unwrap(api.GET('/listings', { params: { query: { ...query, cursor } } })),
  );
}

export function useOwnListings(query: OwnListingQuery, enabled = true) {
  const api = useApi();
  return usePagedQuery(
    ['listings', 'mine', query],
    (cursor) => unwrap(api.GET('/listings/mine', { params: { query: { ...query, cursor } } })),
    { enabled },
  );
}

export function useListing(listingId: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['listings', 'detail', listingId],
    queryFn: () => unwrap(api.GET('/listings/{listing_id}', toListingParams(listingId))),
  });
}

function toListingParams(listingId: string) {
  return { params: { path: { listing_id: listingId } } };
}

function updateListing(api: ApiClient, listingId: string, body: ListingTerms) {
  return unwrap(api.PATCH('/listings/{listing_id}', { ...toListingParams(listingId), body }));
}

/** A write to a listing depends on its record and changes it, so a sync precedes and follows it. */
function useListingMutation<Input>(send: (input: Input) => Promise<unknown>) {
  const queryClient = useQueryClient();
  const requestSync = useRequestSync();
  return useMutation({
    mutationFn: async (input: Input) => {
      await requestSync();
      await send(input);
    },
    onSettled: () =>
      Promise.all([queryClient.invalidateQueries({ queryKey: ['listings'] }), requestSync()]),
  });
}

export function useCreateListing(listingId: string, recordId: string) {
  const api = useApi();
  const hasBeenSent = useRef(false);
  return useListingMutation(async (terms: ListingTerms) => {
    const isRetry = hasBeenSent.current;
    hasBeenSent.current = true;
    await unwrap(api.POST('/listings', { body: { ...terms, id: listingId, record_id: recordId } }));
    // If an earlier request arrived and its response was lost, the server has kept those terms.
    if (isRetry) await updateListing(api, listingId, terms);
  });
}

export function useUpdateListing(listingId: string) {
  const api = useApi();
  return useListingMutation((terms: ListingTerms) => updateListing(api, listingId, terms));
}

export function useWithdrawListing() {
  const api = useApi();
  return useListingMutation((listingId: string) =>
    unwrap(api.DELETE('/listings/{listing_id}', toListingParams(listingId))),
  );
}
