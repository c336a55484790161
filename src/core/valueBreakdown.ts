import type { ValueSubtotal } from '@/core/collectionValue';
import { toMinorUnits } from '@/core/money';
import { getRecordValue } from '@/core/recordValue';
import type { CollectionRecord, Genre, ValuationsByReleaseId } from '@/core/types';

export interface ValuedRecord {
  record: CollectionRecord;
  amount: number;
}

/** `key` is null for the records that lack the attribute. */
export interface ValueGroup<Key> extends ValueSubtotal {
  key: Key | null;
}

export interface PurchaseTotals {
  paid: number;
  currentValue: number;
  recordCount: number;
}

/** Returns the records that have a value, the most valuable first. */
export function listValuedRecords(
  records: readonly CollectionRecord[],
  valuations: ValuationsByReleaseId,
): ValuedRecord[] {
  const valuedRecords: ValuedRecord[] = [];
  for (const record of records) {
    const value = getRecordValue(record, valuations);
    if (value) valuedRecords.push({ record, amount: value.amount });
  }
  return valuedRecords.sort((a, b) => b.amount - a.amount);
}

function sumByKeys<Key>(
  valuedRecords: readonly ValuedRecord[],
  getKeys: (record: CollectionRecord) => readonly (Key | null)[],
): ValueGroup<Key>[] {
  const groups = new Map<Key | null, ValueGroup<Key>>();
  for (const { record, amount } of valuedRecords) {
    for (const key of getKeys(record)) {
      const group = groups.get(key) ?? { key, amount: 0, recordCount: 0 };
      group.amount += amount;
      group.recordCount += 1;
      groups.set(key, group);
    }
  }
  return [...groups.values()];
}

/** Largest first. A record counts in each of its genres, as it does under a genre filter. */
export function sumByGenre(valuedRecords: readonly ValuedRecord[]): ValueGroup<Genre>[] {
  return sumByKeys<Genre>(valuedRecords, ({ genres }) =>
    genres.length > 0 ? genres : [null],
  ).sort((a, b) => b.amount - a.amount);
}

/** Oldest first, keyed by the decade's first year, with unknown years last. */
export function sumByDecade(valuedRecords: readonly ValuedRecord[]): ValueGroup<number>[] {
  return sumByKeys<number>(valuedRecords, ({ year }) => [year && year - (year % 10)]).sort(
    (a, b) => (a.key ?? Infinity) - (b.key ?? Infinity),
  );
}

/** Covers only the records that have both a value and a purchase price. */
export function sumPurchases(valuedRecords: readonly ValuedRecord[]): PurchaseTotals {
  const totals = { paid: 0, currentValue: 0, recordCount: 0 };
  for (const { record, amount } of valuedRecords) {
    if (record.purchase_price === null) continue;
    totals.paid += toMinorUnits(record.purchase_price);
    totals.currentValue += amount;
    totals.recordCount += 1;
  }
  return totals;
}
