import type { JsonStorage } from '@/db/keyValueStore';

const OFFSET_KEY = 'clockOffsetMs';

/** The phone's clock corrected to the server's, so that edits from two phones can be ordered. */
export class EditClock {
  private offsetMs = 0;
  private lastEditTime = 0;

  constructor(
    private readonly storage: JsonStorage,
    private readonly getPhoneTime: () => number,
  ) {}

  async load(lastEditedAt: string | undefined): Promise<void> {
    this.offsetMs = (await this.storage.read<number>(OFFSET_KEY)) ?? 0;
    this.lastEditTime = lastEditedAt ? Date.parse(lastEditedAt) : 0;
  }

  async setOffset(offsetMs: number): Promise<void> {
    if (offsetMs === this.offsetMs) return;
    this.offsetMs = offsetMs;
    // On a full disk the offset is measured again after the next start.
    await this.storage.write(OFFSET_KEY, offsetMs).catch(() => undefined);
  }

  getServerTime(): Date {
    return new Date(this.getPhoneTime() + this.offsetMs);
  }

  /** Returns an ISO time that is never before the previous one, even if the clock is set back. */
  issueEditTime(): string {
    this.lastEditTime = Math.max(this.lastEditTime, this.getServerTime().getTime());
    return new Date(this.lastEditTime).toISOString();
  }
}
