import { type LocalCollection, StorageFullError } from '@/services/sync/LocalCollection';

/** Keeps the photo at `photoUri` until its outbox entry is sent, and returns `mediaId`. */
export async function savePhotoFile(
  collection: LocalCollection,
  mediaId: string,
  photoUri: string,
): Promise<string> {
  await collection.photoFiles.save(mediaId, photoUri).catch((error: unknown) => {
    throw new StorageFullError(error);
  });
  return mediaId;
}
