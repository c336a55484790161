import { useOrderActionCount } from '@/ui/orders/queries';

/** Returns how many of the user's orders and trades wait for the user. */
export function useActionCounts(): { orders: number } {
  return { orders: useOrderActionCount() };
}
