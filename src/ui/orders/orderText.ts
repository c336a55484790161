import type { Schemas } from '@/core/types';
import { i18n } from '@/i18n';
import { formatTime } from '@/i18n/formatDay';
import { formatShortDate, formatShortDateTime, getHandleText } from '@/ui/deals/dealText';

type OrderSummary = Schemas['OrderSummary'];

/** The two short deadlines, to pay and to open a dispute, include the time of day. */
export function formatDeadline({ state, deadline_at: deadlineAt }: OrderSummary): string {
  if (!deadlineAt) return '';
  if (state === 'pending_payment') return formatTime(new Date(deadlineAt));
  return state === 'delivered' ? formatShortDateTime(deadlineAt) : formatShortDate(deadlineAt);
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
