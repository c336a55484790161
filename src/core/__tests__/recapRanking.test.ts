import fc from 'fast-check';

import { selectTop } from '@/core/recapRanking';

test('selectTop returns the start of the fully sorted list', () => {
  const total = fc.record({
    spinCount: fc.integer({ min: 1, max: 4 }),
    lastPlayedAt: fc.constantFrom('2027-01-01', '2027-01-02', '2027-01-03'),
  });

  fc.assert(
    fc.property(
      fc.array(total, { maxLength: 40 }),
      fc.integer({ min: 1, max: 12 }),
      (totals, limit) => {
        const sortedTotals = [...totals].sort(
          (first, second) =>
            second.spinCount - first.spinCount ||
            second.lastPlayedAt.localeCompare(first.lastPlayedAt),
        );
        expect(selectTop(totals, limit)).toEqual(sortedTotals.slice(0, limit));
      },
    ),
    { seed: 1 },
  );
});
