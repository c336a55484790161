import { getUserStorage } from '@/db/keyValueStore';
import { createGearRepository } from '@/repositories/gear';
import { createOutboxRepository } from '@/repositories/outbox';
import { Preferences } from '@/repositories/Preferences';
import { createRecordRepository, listOwnedRecords } from '@/repositories/records';
import { createSpinRepository } from '@/repositories/spins';
import type { Session } from '@/services/auth/Session';
import type { Services } from '@/services/device/services';
import { type CollectionState, LocalCollection } from '@/services/sync/LocalCollection';
import { synchronize } from '@/services/sync/synchronize';
import { SyncScheduler } from '@/services/sync/SyncScheduler';
import { ThumbnailPrefetcher } from '@/services/sync/ThumbnailPrefetcher';

export type UserData = Awaited<ReturnType<typeof openUserData>>;

const IDLE_POLL_INTERVAL_MS = 60_000;
const PRICING_POLL_INTERVAL_MS = 4000;

/** Whether the server has yet to fetch the price or the details of an owned release. */
function isCatalogDataPending({ records, valuations }: CollectionState): boolean {
  return listOwnedRecords(records).some(
    ({ release_id: releaseId, barcodes }) =>
      releaseId !== null && (barcodes === null || !valuations.has(releaseId)),
  );
}

/** Loads what this phone stores for `userId`, without any request. */
export async function openUserData(
  services: Pick<Services, 'keyValueStore' | 'photoFiles' | 'imageCache' | 'createId'>,
  session: Session,
  userId: string,
) {
  const storage = getUserStorage(services.keyValueStore, userId);
  const collection = new LocalCollection(storage, services.photoFiles);
  const preferences = new Preferences(storage.createChild('preferences'));
  await Promise.all([collection.load(), preferences.load()]);

  const prefetcher = new ThumbnailPrefetcher(
    services.imageCache,
    () =>
      session.connection.store.getState().isOnline &&
      session.store.getState().account?.id === userId,
  );
  const scheduler = new SyncScheduler(
    async () => {
      await synchronize(collection, session.api);
      await collection.clock.setOffset(session.connection.store.getState().clockOffsetMs ?? 0);
      void prefetcher.prefetch(collection.store.getState());
    },
    () =>
      session.store.getState().account?.estimates_available &&
      isCatalogDataPending(collection.store.getState())
        ? PRICING_POLL_INTERVAL_MS
        : IDLE_POLL_INTERVAL_MS,
  );
  collection.store.subscribe((state, previousState) => {
    if (countPendingEntries(state) > countPendingEntries(previousState)) {
      void scheduler.requestSync();
    }
  });

  return {
    collection,
    preferences,
    scheduler,
    repositories: {
      records: createRecordRepository(collection, services.createId),
      gear: createGearRepository(collection, services.createId),
      spins: createSpinRepository(collection, services.createId),
      outbox: createOutboxRepository(collection),
    },
  };
}

function countPendingEntries({ outbox }: CollectionState): number {
  return outbox.filter(({ status }) => status === 'pending').length;
}
