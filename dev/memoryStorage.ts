import type { Schemas } from '@/core/types';
import type { KeyValueStore } from '@/db/keyValueStore';
import type { PhotoFiles } from '@/services/device/photoFiles';
import type { TokenStore } from '@/services/device/tokenStore';

export function createFakeKeyValueStore(values = new Map<string, string>()): KeyValueStore {
  return {
    getAllKeys: async () => [...values.keys()],
    getValues: async (keys) => keys.map((key) => values.get(key) ?? null),
    setValues: async (entries) => entries.forEach(([key, value]) => values.set(key, value)),
    removeValues: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}

export function createFakeTokenStore(tokens: Schemas['TokenPair'] | null = null): TokenStore {
  return {
    read: async () => tokens,
    write: async (newTokens) => void (tokens = newTokens),
    clear: async () => void (tokens = null),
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
