import { randomUUID } from 'node:crypto';

import { format } from 'date-fns/format';
import { subDays } from 'date-fns/subDays';

import type { TestUser } from './users';

/** Logs one spin on each of `dayCount` days, the last of them `lastAgeInDays` before today. */
export async function addDailySpins(
  user: TestUser,
  recordId: string,
  { dayCount, lastAgeInDays }: { dayCount: number; lastAgeInDays: number },
): Promise<void> {
  for (let index = 0; index < dayCount; index += 1) {
    const playedAt = subDays(new Date(), lastAgeInDays + index);
    await user.api.POST('/spins', {
      body: {
        id: randomUUID(),
        record_id: recordId,
        played_at: playedAt.toISOString(),
        local_date: format(playedAt, 'yyyy-MM-dd'),
        utc_offset_minutes: -playedAt.getTimezoneOffset(),
      },
    });
  }
}
