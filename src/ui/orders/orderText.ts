import { toMinorUnits } from '@/core/money';
import type { Schemas } from '@/core/types';
import { i18n } from '@/i18n';
import { formatDate, getMoneyFormat } from '@/i18n/format';

type OrderSummary = Schemas['OrderSummary'];

const DAY_FORMAT = { day: 'numeric', month: 'short' } as const;
const TIME_FORMAT = { hour: 'numeric', minute: '2-digit' } as const;

/** The color of the status line in a list of orders or trades. */
export const STATUS_COLORS = {
  needs_action: 'accentText',
  in_progress: 'text',
  closed: 'textMuted',
} as const;

/** Formats an amount of the API in the currency that was stored with it. */
export function formatAmount(amount: string, currency: string): string {
  return getMoneyFormat(currency).formatExact(toMinorUnits(amount));
}

export function formatDay(timestamp: string): string {
  return formatDate(new Date(timestamp), DAY_FORMAT);
}

export function formatDayAndTime(timestamp: string): string {
  return formatDate(new Date(timestamp), { ...DAY_FORMAT, ...TIME_FORMAT });
}

/** Returns the time of day for the 30-minute payment deadline, and the day for the others. */
export function formatDeadline({ state, deadline_at: deadlineAt }: OrderSummary): string {
  if (!deadlineAt) return '';
  return formatDate(new Date(deadlineAt), state === 'pending_payment' ? TIME_FORMAT : DAY_FORMAT);
}

export function getCounterparty(order: OrderSummary): Schemas['RatedUser'] | null {
  return order.role === 'buyer' ? order.seller : order.buyer;
}

export function getHandleText(user: { handle: string } | null): string {
  return user?.handle ?? i18n.t('orders.deletedUser');
}

/** "from theo_digs" or "to mara_spins" */
export function describeCounterparty(order: OrderSummary): string {
  const handle = getHandleText(getCounterparty(order));
  return i18n.t(order.role === 'buyer' ? 'orders.fromSeller' : 'orders.toBuyer', { handle });
}

export function getHeadline({ role, state }: OrderSummary): string {
  return i18n.t(`orders.headlines.${role}.${state}`);
}
