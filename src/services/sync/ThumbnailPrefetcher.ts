import type { Tables } from '@/db/CollectionCache';
import type { ImageCache } from '@/services/device/imageCache';

const BATCH_SIZE = 4;
const MAX_ATTEMPT_COUNT = 3;

/** Caches every thumbnail in the background, so that the collection looks the same offline. */
export class ThumbnailPrefetcher {
  private readonly scannedTables = new WeakSet<object>();
  private readonly knownUrls = new Set<string>();
  /** The URLs that are not cached yet and have attempts left. */
  private readonly attemptCountsByPendingUrl = new Map<string, number>();
  private isRunning = false;

  constructor(
    private readonly imageCache: Pick<ImageCache, 'prefetch'>,
    private readonly canContinue: () => boolean,
  ) {}

  /** Does nothing while an earlier call is still at work. */
  async prefetch({ records, gear }: Tables): Promise<void> {
    if (this.isRunning) return;
    this.isRunning = true;
    this.scanTable(records, (record) => [record, ...record.photos]);
    this.scanTable(gear, ({ photo }) => (photo ? [photo] : []));
    const urls = [...this.attemptCountsByPendingUrl.keys()];
    for (let index = 0; index < urls.length && this.canContinue(); index += BATCH_SIZE) {
      await Promise.all(urls.slice(index, index + BATCH_SIZE).map((url) => this.prefetchUrl(url)));
    }
    this.isRunning = false;
  }

  /** Queues the new URLs of `table`. A table is immutable, so one scan of it suffices. */
  private scanTable<Row>(
    table: ReadonlyMap<string, Row>,
    listImages: (row: Row) => { thumbnail_url: string | null }[],
  ): void {
    if (this.scannedTables.has(table)) return;
    this.scannedTables.add(table);
    for (const { thumbnail_url: url } of [...table.values()].flatMap(listImages)) {
      if (!url || this.knownUrls.has(url)) continue;
      this.knownUrls.add(url);
      this.attemptCountsByPendingUrl.set(url, 0);
    }
  }

  private async prefetchUrl(url: string): Promise<void> {
    const attemptCount = (this.attemptCountsByPendingUrl.get(url) ?? 0) + 1;
    const isCached = await this.imageCache.prefetch(url).catch(() => false);
    if (isCached || attemptCount === MAX_ATTEMPT_COUNT) this.attemptCountsByPendingUrl.delete(url);
    else this.attemptCountsByPendingUrl.set(url, attemptCount);
  }
}
