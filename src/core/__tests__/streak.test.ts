import { calculateStreak } from '@/core/streak';
import { buildSpin } from '@dev/api/rows';

import vectors from '../../../server/test_vectors/streak.json';

/** The vectors' times are written in the phone's zone, so their date part is the local date. */
const getDatePart = (localTime: string) => localTime.slice(0, 10);

// A removed spin is absent from the phone's table, so `removed_spins` has no part here.
test.each(vectors)('$name', ({ spins, now, expected }) => {
  const rows = spins.map((localTime) =>
    buildSpin({ record_id: 'a', played_at: localTime, local_date: getDatePart(localTime) }),
  );

  expect(calculateStreak(rows, getDatePart(now))).toEqual({
    currentDays: expected.streak_days,
    longestDays: expected.longest_days,
    isAtRisk: expected.is_at_risk,
    lastSpinDate: expected.last_spin_date,
  });
});
