import { suggestRecord } from '@/core/suggestRecord';
import { buildRecord, buildSpin } from '@dev/api/rows';

const TODAY = '2027-01-10';
const RECORDS = [buildRecord({ id: 'a' }), buildRecord({ id: 'b' })];

/** Returns how many of 100 evenly spaced random fractions pick record `a`. */
function countSuggestionsOfA(lastDatesById: Record<string, string>) {
  const spins = Object.entries(lastDatesById).map(([record_id, local_date]) =>
    buildSpin({ record_id, local_date }),
  );
  return Array.from({ length: 100 }, (_, index) =>
    suggestRecord(RECORDS, spins, TODAY, index / 100),
  ).filter((record) => record?.id === 'a').length;
}

test('the chance grows with the days since the last spin', () => {
  expect(countSuggestionsOfA({ a: '2027-01-01', b: '2027-01-09' })).toBe(90);
});

test('a record never played is as likely as one unplayed for years', () => {
  expect(countSuggestionsOfA({ a: '2021-01-01' })).toBe(50);
});

test('a record played today is not suggested', () => {
  expect(countSuggestionsOfA({ a: TODAY })).toBe(0);
});

test('any record is suggested when all were played today', () => {
  expect(countSuggestionsOfA({ a: TODAY, b: TODAY })).toBe(50);
});
