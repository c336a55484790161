import type { Schemas } from '@/core/types';
import { i18n } from '@/i18n';
import { joinDetails } from '@/i18n/format';
import { formatAmount, formatShortDate, formatShortDateTime } from '@/ui/deals/dealText';
import type { TimelineStep } from '@/ui/deals/Timeline';

/** Returns the date and the tracking number, or the date and the time without `tracking`. */
export function formatEventDetail(timestamp: string, tracking?: string | null): string {
  if (!tracking) return formatShortDateTime(timestamp);
  return joinDetails([
    formatShortDate(timestamp),
    i18n.t('orders.timeline.tracking', { tracking }),
  ]);
}

export function buildRefundSteps(
  status: Schemas['Order']['payment_status'],
  amount: string,
  currency: string,
): TimelineStep[] {
  if (status !== 'refunded' && status !== 'refund_pending') return [];
  return [
    {
      key: 'refund',
      title: i18n.t(`orders.timeline.${status}`),
      detail: i18n.t('orders.timeline.refundDetail', { amount: formatAmount(amount, currency) }),
      status: status === 'refunded' ? 'done' : 'current',
    },
  ];
}
