import { isSpinLimitReached } from '@/core/spinLimit';
import { buildSpin } from '@dev/api/rows';

import vectors from '../../../server/test_vectors/spin_limit.json';

test.each(vectors)('$name', ({ existing_spins: groups, new_spin: spin, is_accepted: expected }) => {
  // The phone's table holds no tombstones of spins.
  const spins = groups
    .filter(({ deleted }) => !deleted)
    .flatMap(({ count, record, local_date }) =>
      Array.from({ length: count }, () => buildSpin({ record_id: record, local_date })),
    );

  expect(!isSpinLimitReached(spins, spin.record, spin.local_date)).toBe(expected);
});
