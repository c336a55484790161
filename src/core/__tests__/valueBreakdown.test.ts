import { listValuedRecords, sumByDecade, sumByGenre, sumPurchases } from '@/core/valueBreakdown';
import { toValuation } from '@/services/sync/pullChanges';
import { buildRecord, buildValuation } from '@dev/api/rows';

function buildValuedRecord(amount, fields) {
  return { amount, record: buildRecord(fields) };
}

test('valued records are ordered by value and omit the unvalued', () => {
  const valuations = new Map([[1, toValuation(buildValuation({ release_id: 1 }))]]);
  const records = ['VG', null, 'M'].map((grade) =>
    buildRecord({ release_id: 1, media_grade: grade }),
  );

  expect(listValuedRecords(records, valuations).map(({ amount }) => amount)).toEqual([8000, 5000]);
});

test('a record counts in each of its genres, or under none', () => {
  const groups = sumByGenre([
    buildValuedRecord(100, { genres: ['Rock', 'Jazz'] }),
    buildValuedRecord(200, { genres: ['Jazz'] }),
    buildValuedRecord(50, { genres: [] }),
  ]);

  expect(groups).toEqual([
    { key: 'Jazz', amount: 300, recordCount: 2 },
    { key: 'Rock', amount: 100, recordCount: 1 },
    { key: null, amount: 50, recordCount: 1 },
  ]);
});

test('decades are chronological, with unknown years last', () => {
  const groups = sumByDecade(
    [null, 1970, 1969, 1960].map((year) => buildValuedRecord(100, { year })),
  );

  expect(groups.map(({ key, amount }) => [key, amount])).toEqual([
    [1960, 200],
    [1970, 100],
    [null, 100],
  ]);
});

test('purchases count a gift and omit a record without a purchase price', () => {
  const totals = sumPurchases([
    buildValuedRecord(3000, { purchase_price: '12.50' }),
    buildValuedRecord(1000, { purchase_price: '0.00' }),
    buildValuedRecord(9000, { purchase_price: null }),
  ]);

  expect(totals).toEqual({ paid: 1250, currentValue: 4000, recordCount: 2 });
});
