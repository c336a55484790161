import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { QueryScreen } from '@/ui/components/QueryScreen';
import { ListSkeleton } from '@/ui/components/Skeleton';
import { useTrade } from '@/ui/trades/queries';
import type { Trade } from '@/ui/trades/tradeSides';

interface TradeGuardProps {
  tradeId: string;
  title: string;
  children: (trade: Trade) => ReactNode;
}

/** Renders a form with its trade, or a screen that says why there is none. */
export function TradeGuard({ tradeId, title, children }: TradeGuardProps) {
  const query = useTrade(tradeId);
  return (
    <>
      <Stack.Screen options={{ title }} />
      <QueryScreen query={query} skeleton={<ListSkeleton rowCount={3} />}>
        {children}
      </QueryScreen>
    </>
  );
}
