import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { getOwnership } from '@/core/ownership';
import { useOwnedRecords } from '@/hooks/useCollection';
import { useApi } from '@/providers/SessionProvider';
import { unwrap } from '@/services/api/client';

/** Fetches again whenever its screen gains focus, because most other screens change the result. */
export function useSuggestions() {
  const api = useApi();
  const ownedRecords = useOwnedRecords();
  const query = useQuery({
    queryKey: ['discover', 'suggestions'],
    queryFn: () => unwrap(api.GET('/discover')),
    // The server does not know of records that are still in the outbox.
    select: (suggestions) => ({
      ...suggestions,
      pressings: suggestions.pressings.filter(
        ({ release }) => getOwnership(ownedRecords, release).copies.length === 0,
      ),
    }),
  });
  const { refetch } = query;
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
  return query;
}

/** The previous text's results stay on screen while those of `text` load. */
export function useSearch(text: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['discover', 'search', text],
    queryFn: () => unwrap(api.GET('/search', { params: { query: { q: text } } })),
    placeholderData: keepPreviousData,
  });
}
