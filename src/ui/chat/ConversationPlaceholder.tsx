import type { UseQueryResult } from '@tanstack/react-query';

import { MessagesSkeleton } from '@/ui/chat/MessagesSkeleton';
import { QueryContent } from '@/ui/components/QueryContent';
import { ScrollScreen } from '@/ui/components/Screen';

/** Shown while the room or thread of `query` is loading, or could not be loaded. */
export function ConversationPlaceholder({ query }: { query: UseQueryResult }) {
  return (
    <ScrollScreen>
      <QueryContent query={query} skeleton={<MessagesSkeleton />}>
        {() => null}
      </QueryContent>
    </ScrollScreen>
  );
}
