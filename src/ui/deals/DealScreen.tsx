import type { UseQueryResult } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import type { Schemas } from '@/core/types';
import { useRequestSync } from '@/hooks/useSync';
import { OfflineBanner } from '@/ui/components/Banner';
import { QueryContent } from '@/ui/components/QueryContent';
import { ScrollScreen } from '@/ui/components/Screen';
import { useRefreshControl } from '@/ui/components/useRefreshControl';
import { DealSkeleton } from '@/ui/deals/DealSkeleton';
import { MessageButton } from '@/ui/deals/MessageButton';

interface DealScreenProps<Deal> {
  title: string;
  query: UseQueryResult<Deal>;
  getCounterparty: (deal: Deal) => Schemas['RatedUser'] | null;
  renderActions: (deal: Deal) => ReactNode;
  children: (deal: Deal) => ReactNode;
}

/** The frame of the screen of a deal, which is an order or a trade. */
export function DealScreen<Deal extends Schemas['Order'] | Schemas['Trade']>({
  title,
  query,
  getCounterparty,
  renderActions,
  children,
}: DealScreenProps<Deal>) {
  const deal = query.data;
  const state = deal?.state;
  const refreshControl = useRefreshControl(query.refetch);
  const requestSync = useRequestSync();

  // A new state may have reserved or transferred a record of the collection.
  useEffect(() => {
    if (state) void requestSync();
  }, [requestSync, state]);

  return (
    <ScrollScreen
      refreshControl={refreshControl}
      footer={deal && deal.actions.length > 0 && renderActions(deal)}
    >
      <Stack.Screen
        options={{
          title,
          headerRight: () =>
            deal && (
              <MessageButton listingId={deal.listing_id} counterparty={getCounterparty(deal)} />
            ),
        }}
      />
      <OfflineBanner />
      <QueryContent query={query} skeleton={<DealSkeleton />}>
        {children}
      </QueryContent>
    </ScrollScreen>
  );
}
