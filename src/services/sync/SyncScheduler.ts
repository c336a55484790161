import { createStore } from 'zustand/vanilla';

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

export interface SyncState {
  /** Why the last run failed, or null if it succeeded. */
  error: unknown;
}

/** Runs one sync at a time: on request, then at the poll interval, or with backoff on failure. */
export class SyncScheduler {
  readonly store = createStore<SyncState>(() => ({ error: null }));

  private currentRun: Promise<void> = Promise.resolve();
  private queuedRun: Promise<void> | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private isActive = false;

  constructor(
    private readonly synchronize: () => Promise<void>,
    private readonly getPollIntervalMs: () => number,
  ) {}

  start(): void {
    this.isActive = true;
    void this.requestSync();
  }

  stop(): void {
    this.isActive = false;
    clearTimeout(this.timer);
  }

  /** Resolves, without ever rejecting, when a run that began after this call has ended. */
  requestSync = (): Promise<void> => {
    this.queuedRun ??= this.currentRun.then(() => {
      this.queuedRun = null;
      this.currentRun = this.run();
      return this.currentRun;
    });
    return this.queuedRun;
  };

  private async run(): Promise<void> {
    if (!this.isActive) return;
    try {
      await this.synchronize();
      this.failureCount = 0;
      this.store.setState({ error: null });
    } catch (error) {
      this.failureCount += 1;
      this.store.setState({ error });
    }
    clearTimeout(this.timer);
    if (this.isActive) this.timer = setTimeout(this.requestSync, this.getNextDelayMs());
  }

  private getNextDelayMs(): number {
    if (this.failureCount === 0) return this.getPollIntervalMs();
    return Math.min(MIN_RETRY_DELAY_MS * 2 ** (this.failureCount - 1), MAX_RETRY_DELAY_MS);
  }
}
