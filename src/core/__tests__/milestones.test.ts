import { findPassedMilestone, listMilestoneDates } from '@/core/milestones';
import { buildDailySpins } from '@dev/api/rows';

test.each([
  [5, 6, undefined],
  [6, 7, 7],
  [7, 8, undefined],
  [364, 365, 365],
  [5, 31, 30],
])('going from %i to %i days passes milestone %s', (previousDays, days, expected) => {
  expect(findPassedMilestone(previousDays, days)).toBe(expected);
});

test('the dates of a milestone are those that last reached it', () => {
  const spins = [
    ...buildDailySpins('a', '2026-03-09', 9),
    ...buildDailySpins('a', '2026-08-20', 20),
  ];

  expect(listMilestoneDates(spins, 7)).toEqual(
    [1, 2, 3, 4, 5, 6, 7].map((day) => `2026-08-0${day}`),
  );
});

test('a milestone that was never reached has no dates', () => {
  expect(listMilestoneDates(buildDailySpins('a', '2026-03-09', 6), 7)).toEqual([]);
});
