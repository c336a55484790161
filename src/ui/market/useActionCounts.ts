import { useActionCount } from '@/ui/deals/queries';

/** Returns how many of the user's orders and trades wait for the user, or 0 while it is unknown. */
export function useActionCounts(): { orders: number; trades: number } {
  return { orders: useActionCount('orders').data ?? 0, trades: useActionCount('trades').data ?? 0 };
}
