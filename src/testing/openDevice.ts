import { openUserData } from '@/repositories/openUserData';
import { Session } from '@/services/auth/Session';
import { synchronize } from '@/services/sync/synchronize';
import { createFakeServices } from '@/testing/createFakeServices';
import type { FakeApi } from '@dev/api/FakeApi';

/** Opens a signed-in user's data without rendering. Nothing syncs until the test calls `sync`. */
export async function openDevice(api: FakeApi, services = createFakeServices(api)) {
  const session = new Session(services);
  await session.load();
  const { collection, repositories } = await openUserData(services, session, api.account.id);
  return {
    ...repositories,
    services,
    collection,
    getState: collection.store.getState,
    sync: () => synchronize(collection, session.api),
    restart: () => openDevice(api, services),
  };
}
