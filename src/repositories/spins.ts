import { subDays } from 'date-fns/subDays';

import { toLocalDate } from '@/core/localDate';
import { memoizeByIdentity } from '@/core/memoizeByIdentity';
import { SerialQueue } from '@/core/SerialQueue';
import { isSpinLimitReached } from '@/core/spinLimit';
import type { Spin } from '@/core/types';
import type { Tables } from '@/db/CollectionCache';
import type { LocalCollection } from '@/services/sync/LocalCollection';

export type SpinDay = 'today' | 'yesterday';

/** Has the code of the server's refusal, so that both show the same text. */
class SpinLimitError extends Error {
  readonly code = 'spin_limit_reached';
}

/** In no particular order. */
export const listSpins = memoizeByIdentity((spins: Tables['spins']): readonly Spin[] => [
  ...spins.values(),
]);

export function createSpinRepository(collection: LocalCollection, createId: () => string) {
  const listCurrentSpins = () => listSpins(collection.store.getState().spins);
  const createQueue = new SerialQueue();

  /** Waits for earlier calls, so that the limit counts spins that are still being stored. */
  function createSpin(recordId: string, playedAt: string, localDate: string): Promise<string> {
    return createQueue.run(async () => {
      if (isSpinLimitReached(listCurrentSpins(), recordId, localDate)) {
        throw new SpinLimitError(`Record ${recordId} has reached the spin limit on ${localDate}.`);
      }
      const spinId = createId();
      await collection.enqueue({ type: 'createSpin', spinId, recordId, playedAt, localDate });
      return spinId;
    });
  }

  return {
    list: listCurrentSpins,

    /** Returns the new spin's id. A spin for yesterday takes the current time of day. */
    log(recordId: string, day: SpinDay = 'today'): Promise<string> {
      const now = collection.clock.getServerTime();
      const playedAt = day === 'today' ? now : subDays(now, 1);
      return createSpin(recordId, playedAt.toISOString(), toLocalDate(playedAt));
    },

    remove: (spinId: string): Promise<void> => collection.enqueue({ type: 'deleteSpin', spinId }),

    /** Logs a removed spin again under a new id, because a tombstone is final. */
    restore: (spin: Spin): Promise<string> =>
      createSpin(spin.record_id, spin.played_at, spin.local_date),
  };
}
