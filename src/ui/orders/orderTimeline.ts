import type { Schemas } from '@/core/types';
import { i18n } from '@/i18n';
import type { TimelineStep } from '@/ui/deals/Timeline';
import { buildRefundSteps, formatEventDetail } from '@/ui/deals/timelineSteps';
import { formatDeadline } from '@/ui/orders/orderText';

type Order = Schemas['Order'];
type UpcomingStepName = 'paid' | 'shipped' | 'delivered' | 'completed' | 'settled';

const UPCOMING_STEP_NAMES: Partial<Record<Order['state'], UpcomingStepName[]>> = {
  pending_payment: ['paid', 'shipped', 'delivered', 'completed'],
  paid: ['shipped', 'delivered', 'completed'],
  shipped: ['delivered', 'completed'],
  delivered: ['completed'],
  disputed: ['settled'],
};
const FAILURE_KINDS: Schemas['OrderEventKind'][] = [
  'cancelled_by_buyer',
  'cancelled_by_seller',
  'payment_expired',
  'shipping_expired',
  'settled_as_refunded',
];

function buildPastSteps(order: Order): TimelineStep[] {
  // Payment follows the order within minutes, so one step stands for both.
  const events = order.events.filter(({ kind }) => kind !== 'created' || !order.paid_at);
  const currentEvent = order.state in UPCOMING_STEP_NAMES ? events.at(-1) : undefined;
  return events.map((event) => {
    const { kind, created_at: createdAt } = event;
    const pastStatus = FAILURE_KINDS.includes(kind) ? 'failed' : 'done';
    return {
      key: kind,
      title: i18n.t(`orders.events.${kind}`),
      detail: formatEventDetail(createdAt, kind === 'shipped' ? order.tracking : null),
      status: event === currentEvent ? 'current' : pastStatus,
    };
  });
}

function describeUpcomingStep(order: Order, name: UpcomingStepName, isNext: boolean) {
  const prefix = `orders.timeline.${order.role}` as const;
  if (isNext) return i18n.t(`${prefix}.${name}`, { deadline: formatDeadline(order) });
  return name === 'completed' ? i18n.t(`${prefix}.outcome`) : undefined;
}

function buildUpcomingSteps(order: Order): TimelineStep[] {
  return (UPCOMING_STEP_NAMES[order.state] ?? []).map((name, index) => ({
    key: name,
    title: i18n.t(`orders.timeline.steps.${name}`),
    detail: describeUpcomingStep(order, name, index === 0),
    status: 'upcoming',
  }));
}

/** Returns what has happened to `order`, then what comes next with its deadline. */
export function buildOrderTimeline(order: Order): TimelineStep[] {
  return [
    ...buildPastSteps(order),
    ...buildUpcomingSteps(order),
    ...buildRefundSteps(order.payment_status, order.total, order.currency),
  ];
}
