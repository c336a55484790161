import { format } from 'date-fns/format';

import { memoizeByIdentity } from '@/core/memoizeByIdentity';
import type { Spin } from '@/core/types';
import type { Tables } from '@/db/CollectionCache';
import type { LocalCollection } from '@/services/sync/LocalCollection';

/** In no particular order. */
export const listSpins = memoizeByIdentity((spins: Tables['spins']): readonly Spin[] => [
  ...spins.values(),
]);

export function createSpinRepository(collection: LocalCollection, createId: () => string) {
  return {
    /** Returns the new spin's id. */
    async log(recordId: string): Promise<string> {
      const spinId = createId();
      const playedAt = collection.clock.getServerTime();
      await collection.enqueue({
        type: 'createSpin',
        spinId,
        recordId,
        playedAt: playedAt.toISOString(),
        localDate: format(playedAt, 'yyyy-MM-dd'),
      });
      return spinId;
    },

    remove: (spinId: string): Promise<void> => collection.enqueue({ type: 'deleteSpin', spinId }),
  };
}
