import { randomUUID } from 'node:crypto';

import { JsonStorage, type KeyValueStore } from '@/db/keyValueStore';
import { createRecordRepository } from '@/repositories/records';
import { createSpinRepository } from '@/repositories/spins';
import { createApiClient } from '@/services/api/client';
import { LocalCollection } from '@/services/sync/LocalCollection';
import { synchronize } from '@/services/sync/synchronize';
import { createFakeKeyValueStore, createFakePhotoFiles } from '@dev/memoryStorage';

import { addresses } from './environment';

export type NetworkFault = 'none' | 'lostRequest' | 'lostResponse' | 'repeatedRequest';

/** The app's cache, outbox and sync without screens, on storage and a network that can fail. */
export class SimulatedPhone {
  collection!: LocalCollection;

  private readonly disk = createFakeKeyValueStore();
  private remainingWriteCount = Infinity;
  private hasCrashed = false;

  constructor(
    private readonly accessToken: string,
    private readonly clockSkewMs: number,
  ) {}

  get records() {
    return createRecordRepository(this.collection, randomUUID);
  }

  get spins() {
    return createSpinRepository(this.collection, randomUUID);
  }

  /** Starts the app from what its storage holds. */
  async start(): Promise<void> {
    this.remainingWriteCount = Infinity;
    this.hasCrashed = false;
    this.collection = new LocalCollection(
      new JsonStorage(this.createStore()),
      createFakePhotoFiles(),
      () => Date.now() + this.clockSkewMs,
    );
    await this.collection.load();
  }

  /** After writeCount more keys, the app dies: it neither writes nor sends anything. */
  crashAfterWrites(writeCount: number): void {
    this.remainingWriteCount = writeCount;
  }

  async restartIfCrashed(): Promise<void> {
    if (this.hasCrashed) await this.start();
  }

  /** faults[n] applies to request n of this sync. */
  async sync(faults: NetworkFault[] = []): Promise<void> {
    const remainingFaults = [...faults];
    const api = createApiClient(addresses.apiUrl, async (request) => {
      const fault = remainingFaults.shift();
      if (this.hasCrashed || fault === 'lostRequest') throw new Error('The request was lost.');
      request.headers.set('Authorization', `Bearer ${this.accessToken}`);
      if (fault === 'repeatedRequest') await fetch(request.clone());
      const response = await fetch(request);
      if (fault === 'lostResponse') throw new Error('The response was lost.');
      return response;
    });
    await synchronize(this.collection, api);
  }

  private createStore(): KeyValueStore {
    const countWrite = () => {
      this.hasCrashed ||= this.remainingWriteCount-- <= 0;
      if (this.hasCrashed) throw new Error('The app has crashed.');
    };
    return {
      ...this.disk,
      setValues: async (entries) => {
        for (const entry of entries) {
          countWrite();
          await this.disk.setValues([entry]);
        }
      },
      removeValues: async (keys) => {
        for (const key of keys) {
          countWrite();
          await this.disk.removeValues([key]);
        }
      },
    };
  }
}
