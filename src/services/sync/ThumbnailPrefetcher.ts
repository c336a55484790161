import type { Tables } from '@/db/CollectionCache';
import type { ImageCache } from '@/services/device/imageCache';

const BATCH_SIZE = 4;
const MAX_ATTEMPT_COUNT = 3;

function listThumbnailUrls({ records, gear }: Tables): string[] {
  return [
    ...[...records.values()].flatMap(({ thumbnail_url, photos }) => [
      thumbnail_url,
      ...photos.map((photo) => photo.thumbnail_url),
    ]),
    ...[...gear.values()].map(({ photo }) => photo?.thumbnail_url),
  ].filter((url): url is string => Boolean(url));
}

/** Caches every thumbnail in the background, so that the collection looks the same offline. */
export class ThumbnailPrefetcher {
  private readonly remainingAttemptCounts = new Map<string, number>();
  private isRunning = false;

  constructor(
    private readonly imageCache: ImageCache,
    private readonly canContinue: () => boolean,
  ) {}

  /** Does nothing while an earlier call is still at work. */
  async prefetch(tables: Tables): Promise<void> {
    if (this.isRunning) return;
    this.isRunning = true;
    const urls = [...new Set(listThumbnailUrls(tables))].filter(
      (url) => this.remainingAttemptCounts.get(url) !== 0,
    );
    for (let index = 0; index < urls.length && this.canContinue(); index += BATCH_SIZE) {
      await Promise.all(urls.slice(index, index + BATCH_SIZE).map((url) => this.prefetchUrl(url)));
    }
    this.isRunning = false;
  }

  private async prefetchUrl(url: string): Promise<void> {
    const attemptCount = this.remainingAttemptCounts.get(url) ?? MAX_ATTEMPT_COUNT;
    const isCached = await this.imageCache.prefetch(url).catch(() => false);
    this.remainingAttemptCounts.set(url, isCached ? 0 : attemptCount - 1);
  }
}
