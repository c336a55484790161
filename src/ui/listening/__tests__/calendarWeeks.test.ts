import { listCalendarWeeks } from '@/ui/listening/calendarWeeks';

test.each([
  [0, '2026-12-27', '2027-02-06'],
  [1, '2026-12-28', '2027-01-31'],
  [6, '2026-12-26', '2027-02-05'],
] as const)('weeks from weekday %i cover January 2027 from %s to %s', (weekday, first, last) => {
  const dates = listCalendarWeeks(new Date(2027, 0, 10), weekday).flat();

  expect([dates[0], dates.at(-1)]).toEqual([first, last]);
});
