import { getNextPeriod, getPeriod, getPreviousPeriod } from '@/core/recapPeriod';

test.each([
  ['Monday', 1, '2027-01-04', '2027-01-10'],
  ['Sunday', 0, '2027-01-10', '2027-01-16'],
  ['Saturday', 6, '2027-01-09', '2027-01-15'],
] as const)('a week can start on %s', (_name, firstWeekday, startDate, endDate) => {
  expect(getPeriod('week', '2027-01-10', firstWeekday)).toMatchObject({ startDate, endDate });
});

test('a week spans New Year', () => {
  expect(getPeriod('week', '2027-01-01', 1)).toMatchObject({
    startDate: '2026-12-28',
    endDate: '2027-01-03',
  });
});

test('the month before March of a leap year ends on 29 February', () => {
  expect(getPreviousPeriod(getPeriod('month', '2028-03-31', 1))).toMatchObject({
    startDate: '2028-02-01',
    endDate: '2028-02-29',
  });
});

test('the next year starts on 1 January', () => {
  expect(getNextPeriod(getPeriod('year', '2026-06-15', 1))).toMatchObject({
    startDate: '2027-01-01',
    endDate: '2027-12-31',
  });
});
