import type { Schemas } from '@/core/types';
import { i18n } from '@/i18n';
import { getMoneyFormat } from '@/i18n/format';
import { findParty, isAwaitingPayment, OTHER_ROLES, type TradeSide } from '@/ui/trades/tradeSides';

type TradeSummary = Schemas['TradeSummary'];

function getStatus(trade: TradeSummary) {
  const { state, role, required_action: action } = trade;
  if (action === 'accept' || action === 'set_address' || action === 'pay') return action;
  if (action === 'ship' || action === 'confirm_received') return action;
  if (state === 'proposed' || state === 'countered') return 'awaitingAnswer';
  if (state !== 'accepted' && state !== 'shipped') return state;
  if (isAwaitingPayment(trade)) return 'awaitingPayment';
  const otherParty = findParty(trade, OTHER_ROLES[role]);
  if (!otherParty?.has_address) return 'awaitingAddress';
  if (!otherParty.shipped_at) return 'awaitingShipment';
  return findParty(trade, role)?.received_at ? 'awaitingReceipt' : 'inTransit';
}

/** Says what the user has to do, or else what the trade waits for or how it ended. */
export function getTradeHeadline(trade: TradeSummary): string {
  return i18n.t(`trades.headlines.${getStatus(trade)}`);
}

/** "Embers + Slow Burn + $12.50" */
export function describeSide({ records, topUp }: TradeSide, currency: string): string {
  const titles = records.map(({ title }) => title);
  return [...titles, ...(topUp ? [getMoneyFormat(currency).formatExact(topUp)] : [])].join(' + ');
}

/** "Embers", or "Embers +2" for three records. */
export function abbreviateSide({ records }: TradeSide): string {
  const title = records[0]?.title ?? '';
  return records.length > 1
    ? i18n.t('trades.list.more', { title, count: records.length - 1 })
    : title;
}
