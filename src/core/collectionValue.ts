import { roundParts } from '@/core/money';
import { findValuation, getRecordValue, getValueAtGrade } from '@/core/recordValue';
import type { CollectionRecord, Valuation, ValuationsByReleaseId } from '@/core/types';

export const UNVALUED_CAUSES = ['needsGrade', 'needsMatch', 'pricePending', 'noPrice'] as const;
export type UnvaluedCause = (typeof UNVALUED_CAUSES)[number];

/** In minor units. */
export interface ValueRange {
  low: number;
  high: number;
}

export interface ValueSubtotal {
  amount: number;
  recordCount: number;
}

export interface CollectionValue {
  total: number;
  recordCount: number;
  valuedCount: number;
  community: ValueSubtotal;
  estimated: ValueSubtotal;
  unvaluedRecords: Record<UnvaluedCause, CollectionRecord[]>;
  /** The records without a media grade, with or without a release. */
  ungradedCount: number;
  /** What the ungraded records would add. Null if none of them has a price yet. */
  ungradedRange: ValueRange | null;
  /** The records, graded or not, whose release has no valuation yet. */
  unpricedCount: number;
}

/** Returns the first obstacle to valuing a record that has no value. */
export function getUnvaluedCause(
  record: CollectionRecord,
  valuation: Valuation | undefined,
): UnvaluedCause {
  if (record.release_id === null) return 'needsMatch';
  if (record.media_grade === null) return 'needsGrade';
  return valuation ? 'noPrice' : 'pricePending';
}

/** Returns the span of the prices at VG and NM. A community median can put VG above NM. */
export function getUngradedRange(valuation: Valuation | undefined): ValueRange | null {
  if (!valuation) return null;
  const veryGood = getValueAtGrade(valuation, 'VG')?.amount;
  const nearMint = getValueAtGrade(valuation, 'NM')?.amount;
  if (veryGood === undefined || nearMint === undefined) return null;
  return { low: Math.min(veryGood, nearMint), high: Math.max(veryGood, nearMint) };
}

export function calculateCollectionValue(
  records: readonly CollectionRecord[],
  valuations: ValuationsByReleaseId,
): CollectionValue {
  const community = { amount: 0, recordCount: 0 };
  const estimated = { amount: 0, recordCount: 0 };
  const ungradedRange = { low: 0, high: 0 };
  const unvaluedRecords: CollectionValue['unvaluedRecords'] = {
    needsGrade: [],
    needsMatch: [],
    pricePending: [],
    noPrice: [],
  };
  let ungradedCount = 0;
  let unpricedCount = 0;

  for (const record of records) {
    const value = getRecordValue(record, valuations);
    if (value) {
      const subtotal = value.isEstimate ? estimated : community;
      subtotal.amount += value.amount;
      subtotal.recordCount += 1;
      continue;
    }
    const valuation = findValuation(record, valuations);
    const cause = getUnvaluedCause(record, valuation);
    unvaluedRecords[cause].push(record);
    if (record.media_grade === null) ungradedCount += 1;
    if (cause !== 'needsMatch' && !valuation) unpricedCount += 1;
    const range = cause === 'needsGrade' ? getUngradedRange(valuation) : null;
    ungradedRange.low += range?.low ?? 0;
    ungradedRange.high += range?.high ?? 0;
  }

  return {
    total: community.amount + estimated.amount,
    recordCount: records.length,
    valuedCount: community.recordCount + estimated.recordCount,
    community,
    estimated,
    unvaluedRecords,
    ungradedCount,
    ungradedRange: ungradedRange.high > 0 ? ungradedRange : null,
    unpricedCount,
  };
}

/** Returns the two amounts for display, where they must add up to the rounded total. */
export function roundSubtotals({ community, estimated }: CollectionValue) {
  return roundParts({ community: community.amount, estimated: estimated.amount });
}

/** Returns the ungraded records, the most valuable first and those without a price last. */
export function listGradingQueue(
  records: readonly CollectionRecord[],
  valuations: ValuationsByReleaseId,
): CollectionRecord[] {
  return records
    .filter((record) => record.media_grade === null)
    .map((record) => ({
      record,
      amount: getUngradedRange(findValuation(record, valuations))?.high ?? 0,
    }))
    .sort((a, b) => b.amount - a.amount)
    .map(({ record }) => record);
}
