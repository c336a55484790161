import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import type { Schemas } from '@/core/types';
import { OfflineBanner } from '@/ui/components/Banner';
import { QueryContent } from '@/ui/components/QueryContent';
import { ScrollScreen } from '@/ui/components/Screen';
import { ListSkeleton } from '@/ui/components/Skeleton';
import { useRefreshControl } from '@/ui/components/useRefreshControl';
import { useSuggestions } from '@/ui/discover/queries';

interface SuggestionsScreenProps {
  title: string;
  children: (suggestions: Schemas['Suggestions']) => ReactNode;
}

/** The frame of a screen that lists every suggestion of one kind. */
export function SuggestionsScreen({ title, children }: SuggestionsScreenProps) {
  const query = useSuggestions();
  const refreshControl = useRefreshControl(query.refetch);
  return (
    <ScrollScreen refreshControl={refreshControl}>
      <Stack.Screen options={{ title }} />
      <OfflineBanner />
      <QueryContent query={query} skeleton={<ListSkeleton />}>
        {children}
      </QueryContent>
    </ScrollScreen>
  );
}
