import type { KeyValueStore } from '@/db/keyValueStore';
import type { PhotoFiles } from '@/services/device/photoFiles';
import type { SecureValueStore } from '@/services/device/secureStore';

export function createFakeKeyValueStore(values = new Map<string, string>()): KeyValueStore {
  return {
    getAllKeys: async () => [...values.keys()],
    getValues: async (keys) => keys.map((key) => values.get(key) ?? null),
    setValues: async (entries) => entries.forEach(([key, value]) => values.set(key, value)),
    removeValues: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}

export function createFakeSecureValueStore<Value>(
  value: Value | null = null,
): SecureValueStore<Value> {
  return {
    read: async () => value,
    write: async (newValue) => void (value = newValue),
    clear: async () => void (value = null),
  };
}

export function createFakePhotoFiles(content = new Blob(['photo'])): PhotoFiles {
  const mediaIds = new Set<string>();
  return {
    save: async (mediaId) => void mediaIds.add(mediaId),
    getUri: (mediaId) => `file:///photos/${mediaId}.jpg`,
    open: async (mediaId) => (mediaIds.has(mediaId) ? content : null),
    remove: async (mediaId) => void mediaIds.delete(mediaId),
    async removeAllExcept(keptMediaIds) {
      for (const mediaId of mediaIds) {
        if (!keptMediaIds.includes(mediaId)) mediaIds.delete(mediaId);
      }
    },
    openPicked: async () => content,
  };
}
