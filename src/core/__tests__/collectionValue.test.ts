import {
  calculateCollectionValue,
  getUngradedRange,
  listGradingQueue,
} from '@/core/collectionValue';
import { toDecimalAmount } from '@/core/money';
import { toValuation } from '@/services/sync/pullChanges';
import { buildRecord, buildValuation } from '@dev/api/rows';

import vectors from '../../../server/test_vectors/value_total.json';

const NO_PRICES = Array(8).fill(null);

function indexValuations(rows) {
  return new Map(rows.map((row) => [row.release_id, toValuation(buildValuation(row))]));
}

test.each(vectors)('$name', ({ records, valuations, expected }) => {
  const value = calculateCollectionValue(records.map(buildRecord), indexValuations(valuations));

  expect({
    total_value: toDecimalAmount(value.total),
    record_count: value.recordCount,
    valued_record_count: value.valuedCount,
  }).toEqual(expected);
});

test('the total is split between community medians and estimates', () => {
  const valuations = indexValuations([{ release_id: 1, sale_counts: [0, 3, 0, 0, 0, 0, 0, 0] }]);
  const records = ['NM', 'VG', 'VG'].map((grade) =>
    buildRecord({ release_id: 1, media_grade: grade }),
  );

  expect(calculateCollectionValue(records, valuations)).toMatchObject({
    community: { amount: 7000, recordCount: 1 },
    estimated: { amount: 10_000, recordCount: 2 },
  });
});

test.each([
  ['needsMatch', { release_id: null, media_grade: 'NM' }],
  ['needsMatch', { release_id: null, media_grade: null }],
  ['needsGrade', { release_id: 1, media_grade: null }],
  ['pricePending', { release_id: 2, media_grade: 'NM' }],
  ['noPrice', { release_id: 1, media_grade: 'NM' }],
])('the cause is %s for %j', (cause, fields) => {
  const record = buildRecord(fields);
  const valuations = indexValuations([{ release_id: 1, prices: NO_PRICES }]);

  expect(calculateCollectionValue([record], valuations).unvaluedRecords[cause]).toEqual([record]);
});

test('the ungraded range sums the priced ungraded records at VG and at NM', () => {
  const records = [1, 1, 2].map((releaseId) => buildRecord({ release_id: releaseId }));

  const value = calculateCollectionValue(records, indexValuations([{ release_id: 1 }]));

  expect(value.ungradedRange).toEqual({ low: 10_000, high: 14_000 });
});

test('a range stays ascending when the VG price is above the NM price', () => {
  const prices = [null, '20.00', null, '25.00', null, null, null, null];

  const range = getUngradedRange(toValuation(buildValuation({ release_id: 1, prices })));

  expect(range).toEqual({ low: 2000, high: 2500 });
});

test('the grading queue has the most valuable first, the unpriced last and no graded record', () => {
  const valuations = indexValuations([
    { release_id: 1 },
    { release_id: 2, prices: Array(8).fill('500.00') },
  ]);
  const records = [
    buildRecord({ title: 'Manual' }),
    buildRecord({ title: 'Common', release_id: 1 }),
    buildRecord({ title: 'Graded', release_id: 2, media_grade: 'M' }),
    buildRecord({ title: 'Rare', release_id: 2 }),
  ];

  const titles = listGradingQueue(records, valuations).map(({ title }) => title);

  expect(titles).toEqual(['Rare', 'Common', 'Manual']);
});
