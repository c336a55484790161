import type { Schemas } from '@/core/types';
import { i18n } from '@/i18n';
import { formatTime } from '@/i18n/formatDay';
import { formatShortDate, getHandleText } from '@/ui/deals/dealText';

type OrderSummary = Schemas['OrderSummary'];

/** Returns the time of day for the 30-minute payment deadline, and the day for the others. */
export function formatDeadline({ state, deadline_at: deadlineAt }: OrderSummary): string {
  if (!deadlineAt) return '';
  return state === 'pending_payment'
    ? formatTime(new Date(deadlineAt))
    : formatShortDate(deadlineAt);
}

export function getCounterparty(order: OrderSummary): Schemas['RatedUser'] | null {
  return order.role === 'buyer' ? order.seller : order.buyer;
}

/** "from theo_digs" or "to mara_spins" */
export function describeCounterparty(order: OrderSummary): string {
  const handle = getHandleText(getCounterparty(order));
  return i18n.t(order.role === 'buyer' ? 'orders.fromSeller' : 'orders.toBuyer', { handle });
}

export function getOrderHeadline({ role, state }: OrderSummary): string {
  return i18n.t(`orders.headlines.${role}.${state}`);
}
