import { listActivityBuckets } from '@/core/recapActivity';
import { getPeriod, type PeriodKind } from '@/core/recapPeriod';
import { buildSpin } from '@dev/api/rows';

const SPINS = ['2028-01-31', '2028-02-01', '2028-02-01', '2028-02-29', '2029-01-01'].map((date) =>
  buildSpin({ record_id: 'record', local_date: date }),
);

function listSpinCounts(kind: PeriodKind): number[] {
  const buckets = listActivityBuckets(SPINS, getPeriod(kind, '2028-02-01', 1));
  return buckets.map(({ spinCount }) => spinCount);
}

test('a week has a bucket for each day, with or without spins', () => {
  expect(listSpinCounts('week')).toEqual([1, 2, 0, 0, 0, 0, 0]);
});

test('a month’s buckets end with its last day', () => {
  expect(listSpinCounts('month')).toEqual([2, ...Array(27).fill(0), 1]);
});

test('a year has a bucket for each month', () => {
  expect(listSpinCounts('year')).toEqual([1, 3, ...Array(10).fill(0)]);
});
