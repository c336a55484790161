import { toMinorUnits } from '@/core/money';
import { i18n } from '@/i18n';
import { formatDate, getMoneyFormat } from '@/i18n/format';

const SHORT_DATE_FORMAT = { day: 'numeric', month: 'short' } as const;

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

export function formatShortDate(timestamp: string): string {
  return formatDate(new Date(timestamp), SHORT_DATE_FORMAT);
}

export function formatShortDateTime(timestamp: string): string {
  return formatDate(new Date(timestamp), {
    ...SHORT_DATE_FORMAT,
    hour: 'numeric',
    minute: '2-digit',
  });
}

export function getHandleText(user: { handle: string } | null): string {
  return user?.handle ?? i18n.t('orders.deletedUser');
}
