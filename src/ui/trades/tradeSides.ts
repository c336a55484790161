import { toMinorUnits } from '@/core/money';
import { getValueAtGrade, type RecordValue } from '@/core/recordValue';
import type { Schemas } from '@/core/types';
import { toValuation } from '@/services/sync/pullChanges';

export type Trade = Schemas['Trade'];
export type TradeRecord = Schemas['TradeRecord'];
export type TradeRole = Schemas['TradeRole'];

/** What one party gives. */
export interface TradeSide<Item extends TradeRecord = TradeRecord> {
  records: readonly Item[];
  /** In minor units. */
  topUp: number;
}

interface SideValue extends RecordValue {
  unvaluedCount: number;
}

export const OTHER_ROLES = { proposer: 'receiver', receiver: 'proposer' } as const;

export function getSide(
  terms: Schemas['TradeTerms'],
  role: TradeRole,
): TradeSide<Schemas['TradeItem']> {
  return {
    records: role === 'proposer' ? terms.offered_items : terms.requested_items,
    topUp: terms.top_up_payer === role ? toMinorUnits(terms.cash_top_up) : 0,
  };
}

/** Returns undefined until the trade is accepted, and once that party's account is deleted. */
export function findParty(trade: Schemas['TradeOverview'], role: TradeRole) {
  return trade.parties.find((party) => party.role === role);
}

export function getCounterparty(trade: Schemas['TradeSummary']): Schemas['RatedUser'] | null {
  return trade[OTHER_ROLES[trade.role]];
}

export function isAwaitingPayment({ state, terms, paid_at }: Schemas['TradeOverview']): boolean {
  return state === 'accepted' && terms.top_up_payer !== null && paid_at === null;
}

export function getTradeRecordValue({ valuation, media_grade }: TradeRecord): RecordValue | null {
  return valuation && media_grade && getValueAtGrade(toValuation(valuation), media_grade);
}

/** Sums the values of the records and the top-up. The sum is an estimate if any part is. */
export function calculateSideValue({ records, topUp }: TradeSide): SideValue {
  const values = records.map(getTradeRecordValue).filter((value) => value !== null);
  return {
    amount: values.reduce((sum, { amount }) => sum + amount, topUp),
    isEstimate: values.some(({ isEstimate }) => isEstimate),
    unvaluedCount: records.length - values.length,
  };
}
