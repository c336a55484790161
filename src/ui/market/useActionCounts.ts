import { useOrderActionCount } from '@/ui/orders/queries';
import { useTradeActionCount } from '@/ui/trades/queries';

/** Returns how many of the user's orders and trades wait for the user. */
export function useActionCounts(): { orders: number; trades: number } {
  return { orders: useOrderActionCount(), trades: useTradeActionCount() };
}
