import { createStore } from 'zustand/vanilla';

import { SerialQueue } from '@/core/SerialQueue';
import { applyOutbox } from '@/db/applyOutbox';
import {
  type Changes,
  CollectionCache,
  createEmptyTables,
  type SyncPosition,
  type Tables,
} from '@/db/CollectionCache';
import type { JsonStorage } from '@/db/keyValueStore';
import { getOutboxStorage, getPhotoToUpload, type Operation, type OutboxEntry } from '@/db/outbox';
import { ReleaseDetailsCache } from '@/db/ReleaseDetailsCache';
import type { PhotoFiles } from '@/services/device/photoFiles';
import { EditClock } from '@/services/sync/EditClock';

/** The confirmed rows with the outbox applied on top. */
export interface CollectionState extends Tables {
  outbox: readonly OutboxEntry[];
  /** False until the first pull is complete. Empty tables mean nothing before that. */
  hasSynced: boolean;
}

export class StorageFullError extends Error {
  constructor(cause: unknown) {
    super('The outbox entry could not be stored.', { cause });
  }
}

/** One user's copy of their collection: what screens read, and where their edits wait. */
export class LocalCollection {
  readonly store = createStore<CollectionState>(() => ({
    ...createEmptyTables(),
    outbox: [],
    hasSynced: false,
  }));
  readonly clock: EditClock;
  readonly releaseDetails: ReleaseDetailsCache;

  private readonly cache: CollectionCache;
  private readonly outboxStorage: JsonStorage;
  private readonly writeQueue = new SerialQueue();
  private lastSequence = 0;
  private isClosed = false;

  constructor(
    storage: JsonStorage,
    readonly photoFiles: PhotoFiles,
    getPhoneTime: () => number = Date.now,
  ) {
    const cacheStorage = storage.createChild('cache');
    this.cache = new CollectionCache(cacheStorage);
    this.releaseDetails = new ReleaseDetailsCache(cacheStorage);
    this.outboxStorage = getOutboxStorage(storage);
    this.clock = new EditClock(storage, getPhoneTime);
  }

  get position(): SyncPosition {
    return this.cache.position;
  }

  async load(): Promise<void> {
    const [entries] = await Promise.all([
      this.outboxStorage.readAll<OutboxEntry>(),
      this.cache.load(),
    ]);
    const outbox = [...entries.values()].sort((a, b) => a.sequence - b.sequence);
    this.lastSequence = outbox.at(-1)?.sequence ?? 0;
    await this.clock.load(outbox.at(-1)?.editedAt);
    this.publish(outbox);
  }

  /** Waits for the write in progress and refuses later ones. */
  async close(): Promise<void> {
    this.isClosed = true;
    await this.writeQueue.waitUntilIdle();
  }

  /** Stores `operation` and then shows it. Throws StorageFullError if it cannot be stored. */
  enqueue(operation: Operation): Promise<void> {
    return this.runExclusively(async () => {
      const entry: OutboxEntry = {
        sequence: ++this.lastSequence,
        operation,
        editedAt: this.clock.issueEditTime(),
        status: 'pending',
        serverErrorCount: 0,
      };
      await this.writeEntries([entry]);
      this.store.setState((state) => ({
        ...applyOutbox(state, [entry], this.photoFiles.getUri),
        outbox: [...state.outbox, entry],
      }));
    });
  }

  /** Replaces the outbox entries that have the sequences of `changedEntries`. */
  updateEntries(changedEntries: readonly OutboxEntry[]): Promise<void> {
    return this.runExclusively(async () => {
      await this.writeEntries(changedEntries);
      const entriesBySequence = new Map(changedEntries.map((entry) => [entry.sequence, entry]));
      const { outbox } = this.store.getState();
      this.publish(outbox.map((entry) => entriesBySequence.get(entry.sequence) ?? entry));
    });
  }

  removeEntries(entries: readonly OutboxEntry[]): Promise<void> {
    return this.runExclusively(async () => {
      if (entries.length === 0) return;
      for (const { sequence } of entries) await this.outboxStorage.remove(String(sequence));
      const sequences = new Set(entries.map(({ sequence }) => sequence));
      this.publish(this.store.getState().outbox.filter(({ sequence }) => !sequences.has(sequence)));
      for (const { operation } of entries) {
        const mediaId = getPhotoToUpload(operation);
        if (mediaId) await this.photoFiles.remove(mediaId);
      }
    });
  }

  /** Shows and caches rows from the server. */
  saveChanges(changes: Changes, position: Partial<SyncPosition> = {}): Promise<void> {
    return this.runExclusively(async () => {
      this.cache.merge(changes, position);
      const { outbox, hasSynced } = this.store.getState();
      const hasRows = Object.values(changes).some((rows) => rows.length > 0);
      if (hasRows || hasSynced !== this.cache.position.isComplete) this.publish(outbox);
      // On a full disk the rows stay in memory, and the stored position stays behind them.
      await this.cache.save().catch(() => undefined);
    });
  }

  /** Forgets the confirmed rows and keeps the outbox. */
  resetCache(): Promise<void> {
    return this.runExclusively(async () => {
      await this.cache.reset();
      this.publish(this.store.getState().outbox);
    });
  }

  /** Returns the gear with the outbox's edits applied, but not its deletions. */
  getGearBeforeDeletions(): Tables['gear'] {
    const gearEdits = this.store
      .getState()
      .outbox.filter(({ operation: { type } }) => type === 'createGear' || type === 'updateGear');
    return applyOutbox(this.cache.tables, gearEdits, this.photoFiles.getUri).gear;
  }

  private publish(outbox: readonly OutboxEntry[]): void {
    const visibleEntries = outbox.filter(({ status }) => status !== 'failed');
    this.store.setState({
      ...applyOutbox(this.cache.tables, visibleEntries, this.photoFiles.getUri),
      outbox,
      hasSynced: this.cache.position.isComplete,
    });
  }

  /** The server can send the cache again, so it gives way to the outbox when storage is full. */
  private async writeEntries(entries: readonly OutboxEntry[]): Promise<void> {
    const values = new Map(entries.map((entry) => [String(entry.sequence), entry]));
    try {
      await this.outboxStorage.writeAll(values).catch(async () => {
        await this.cache.evict();
        await this.outboxStorage.writeAll(values);
      });
    } catch (error) {
      throw new StorageFullError(error);
    }
  }

  private runExclusively(write: () => Promise<void>): Promise<void> {
    return this.writeQueue.run(() => {
      if (this.isClosed) throw new Error('The collection is closed.');
      return write();
    });
  }
}
