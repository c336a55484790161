import { getUserStorage } from '@/db/keyValueStore';
import { listPhotosToUpload } from '@/db/outbox';
import type { Services } from '@/services/device/services';

/** Removes everything that the phone holds of `userId`, unsent edits included. */
export async function removeUserData(
  { keyValueStore, photoFiles, reminders, imageCache }: Services,
  userId: string,
): Promise<void> {
  await getUserStorage(keyValueStore, userId).clear();
  // The remaining outboxes belong to users whose sessions have expired.
  await photoFiles.removeAllExcept(await listPhotosToUpload(keyValueStore));
  await Promise.all([reminders.replaceAll([]), imageCache.clear()]);
}
