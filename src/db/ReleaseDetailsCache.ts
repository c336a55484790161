import type { Schemas } from '@/core/types';
import type { JsonStorage } from '@/db/keyValueStore';

export type ReleaseDetails = Pick<Schemas['Release'], 'tracklist' | 'identifiers'>;

/** The details of the releases that the user has opened. Each is read on demand. */
export class ReleaseDetailsCache {
  private readonly storage: JsonStorage;

  constructor(cacheStorage: JsonStorage) {
    this.storage = cacheStorage.createChild('releases');
  }

  read(releaseId: number): Promise<ReleaseDetails | null> {
    return this.storage.read(String(releaseId));
  }

  /** On a full disk nothing is stored. */
  async write(releaseId: number, { tracklist, identifiers }: ReleaseDetails): Promise<void> {
    await this.storage.write(String(releaseId), { tracklist, identifiers }).catch(() => undefined);
  }
}
