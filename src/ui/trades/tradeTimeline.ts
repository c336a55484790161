import type { Schemas } from '@/core/types';
import { i18n } from '@/i18n';
import { formatShortDateTime, getHandleText } from '@/ui/deals/dealText';
import type { TimelineStep } from '@/ui/deals/Timeline';
import { buildRefundSteps, formatEventDetail } from '@/ui/deals/timelineSteps';
import {
  findParty,
  getCounterparty,
  isAwaitingPayment,
  OTHER_ROLES,
  type Trade,
  type TradeRole,
} from '@/ui/trades/tradeSides';

type TradeEvent = Schemas['TradeEvent'];
type StepName = 'answer' | 'address' | 'pay' | 'ship' | 'receive';

/** Returns what has happened since the current offer, then what is still to come. */
export function buildTradeTimeline(trade: Trade): TimelineStep[] {
  const offerIndex = trade.events.findLastIndex(
    ({ kind }) => kind === 'proposed' || kind === 'countered',
  );
  const events = trade.events.slice(offerIndex).filter((event) => !isFirstAddress(trade, event));
  // A late payment's refund follows the event that closed the trade.
  const stateEventIndex = events.findLastIndex(({ kind }) => kind !== 'late_payment_refunded');
  const pastSteps = events.map((event, index): TimelineStep => {
    const status = index === stateEventIndex ? getStateStatus(trade) : 'done';
    return { key: `event-${index}`, status, ...describeEvent(trade, event) };
  });
  return [
    ...pastSteps,
    ...buildUpcomingSteps(trade),
    ...buildRefundSteps(trade.payment_status, trade.terms.cash_top_up, trade.terms.currency),
  ];
}

/** A later address is shown, because the other party may have written the first on a parcel. */
function isFirstAddress({ events }: Trade, event: TradeEvent): boolean {
  const addressEvents = events.filter(({ kind }) => kind === 'address_set');
  return event === addressEvents.find(({ actor_role: actor }) => actor === event.actor_role);
}

function getStateStatus({ state }: Trade): TimelineStep['status'] {
  if (state === 'completed') return 'done';
  return state === 'cancelled' || state === 'declined' ? 'failed' : 'current';
}

function describeEvent(trade: Trade, { kind, actor_role: actor, created_at }: TradeEvent) {
  const name = actor === trade.role ? i18n.t('trades.you') : getHandleText(getCounterparty(trade));
  const tracking = kind === 'shipped' && actor ? findParty(trade, actor)?.tracking : null;
  return {
    title: i18n.t(`trades.events.${kind}`, { name }),
    detail: formatEventDetail(created_at, tracking),
  };
}

function buildUpcomingStep(key: string, title: string, detail?: string): TimelineStep {
  return { key, title, detail, status: 'upcoming' };
}

function buildPartyStep(trade: Trade, name: StepName, role: TradeRole, detail?: string) {
  const title = i18n.t(`trades.steps.${name}.${role === trade.role ? 'own' : 'other'}`, {
    handle: getHandleText(getCounterparty(trade)),
  });
  return buildUpcomingStep(`${name}-${role}`, title, detail);
}

function buildUpcomingSteps(trade: Trade): TimelineStep[] {
  if (trade.group === 'closed') return [];
  if (trade.state === 'disputed') {
    const title = i18n.t('trades.steps.settlement');
    return [buildUpcomingStep('settlement', title, i18n.t('trades.steps.settlementDetail'))];
  }
  return [
    ...(trade.state === 'shipped' ? buildDeliverySteps(trade) : buildPreparationSteps(trade)),
    buildUpcomingStep('swap', i18n.t('trades.steps.swap'), i18n.t('trades.steps.swapDetail')),
  ];
}

/** The steps before either party has shipped. The one that can expire shows the deadline. */
function buildPreparationSteps(trade: Trade): TimelineStep[] {
  const { state, role, terms, deadline_at: deadlineAt } = trade;
  const deadline = i18n.t('trades.steps.deadline', {
    deadline: deadlineAt ? formatShortDateTime(deadlineAt) : '',
  });
  const buildShipStep = (detail: string) =>
    buildUpcomingStep('ship', i18n.t('trades.steps.bothShip'), detail);
  const ownPostageStep = buildShipStep(i18n.t('trades.steps.ownPostage'));
  if (state !== 'accepted') {
    return [
      buildPartyStep(trade, 'answer', OTHER_ROLES[terms.author_role], deadline),
      ownPostageStep,
    ];
  }
  const addressSteps = [role, OTHER_ROLES[role]]
    .filter((partyRole) => !findParty(trade, partyRole)?.has_address)
    .map((partyRole) => buildPartyStep(trade, 'address', partyRole));
  return terms.top_up_payer && isAwaitingPayment(trade)
    ? [...addressSteps, buildPartyStep(trade, 'pay', terms.top_up_payer, deadline), ownPostageStep]
    : [...addressSteps, buildShipStep(deadline)];
}

function buildDeliverySteps(trade: Trade): TimelineStep[] {
  const canDispute = i18n.t('trades.steps.canDispute');
  const shipSteps = trade.parties
    .filter((party) => !party.shipped_at)
    .map(({ role }) =>
      buildPartyStep(trade, 'ship', role, role === trade.role ? undefined : canDispute),
    );
  const receiveSteps = [trade.role, OTHER_ROLES[trade.role]]
    .filter((role) => !findParty(trade, role)?.received_at)
    .map((role) => buildPartyStep(trade, 'receive', role));
  return [...shipSteps, ...receiveSteps];
}
