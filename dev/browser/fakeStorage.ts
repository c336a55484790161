import * as idb from 'idb-keyval';

import type { KeyValueStore } from '@/db/keyValueStore';
import type { PhotoFiles } from '@/services/device/photoFiles';
import type { SecureValueStore } from '@/services/device/secureStore';

export function createFakeSecureValueStore<Value>(key: string): SecureValueStore<Value> {
  return {
    read: async () => JSON.parse(localStorage.getItem(key) ?? 'null'),
    write: async (value) => localStorage.setItem(key, JSON.stringify(value)),
    clear: async () => localStorage.removeItem(key),
  };
}

/** IndexedDB, because localStorage is too small for a large collection. */
export const fakeKeyValueStore: KeyValueStore = {
  getAllKeys: () => idb.keys<string>(),
  getValues: async (keys) => (await idb.getMany<string>([...keys])).map((value) => value ?? null),
  setValues: (entries) => idb.setMany(entries),
  removeValues: (keys) => idb.delMany([...keys]),
};

export async function createFakePhotoFiles(): Promise<PhotoFiles> {
  const store = idb.createStore('photos', 'photos');
  const storedPhotos = await idb.entries<string, Blob>(store);
  const uris = new Map(storedPhotos.map(([id, blob]) => [id, URL.createObjectURL(blob)]));
  const openPicked = async (sourceUri: string) => (await fetch(sourceUri)).blob();
  return {
    async save(mediaId, sourceUri) {
      await idb.set(mediaId, await openPicked(sourceUri), store);
      uris.set(mediaId, sourceUri);
    },
    getUri: (mediaId) => uris.get(mediaId) ?? '',
    open: async (mediaId) => (await idb.get<Blob>(mediaId, store)) ?? null,
    remove: (mediaId) => idb.del(mediaId, store),
    async removeAllExcept(keptMediaIds) {
      const mediaIds = await idb.keys<string>(store);
      await idb.delMany(
        mediaIds.filter((mediaId) => !keptMediaIds.includes(mediaId)),
        store,
      );
    },
    openPicked,
  };
}
