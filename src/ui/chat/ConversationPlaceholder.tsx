import type { UseQueryResult } from '@tanstack/react-query';

import { MessagesSkeleton } from '@/ui/chat/MessagesSkeleton';
import { ErrorState } from '@/ui/components/ErrorState';
import { ScrollScreen } from '@/ui/components/Screen';

/** Shown while the room or thread of `query` is loading, or could not be loaded. */
export function ConversationPlaceholder({ query }: { query: UseQueryResult }) {
  return (
    <ScrollScreen>
      {query.error && !query.isFetching ? (
        <ErrorState error={query.error} onRetry={query.refetch} />
      ) : (
        <MessagesSkeleton />
      )}
    </ScrollScreen>
  );
}
