import { Image } from 'expo-image';

export interface ImageCache {
  /** Downloads `url` to the disk cache unless it is there. Resolves to whether it succeeded. */
  prefetch(url: string): Promise<boolean>;
  clear(): Promise<void>;
}

export const imageCache: ImageCache = {
  prefetch: (url) => Image.prefetch(url, 'disk'),
  async clear() {
    await Image.clearDiskCache();
  },
};
