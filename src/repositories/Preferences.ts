import { createStore } from 'zustand/vanilla';

import type { JsonStorage } from '@/db/keyValueStore';

/** Small values that one user keeps on this phone, such as the sort order or a draft. */
export class Preferences {
  readonly store = createStore<Record<string, unknown>>(() => ({}));

  constructor(private readonly storage: JsonStorage) {}

  async load(): Promise<void> {
    this.store.setState(Object.fromEntries(await this.storage.readAll()));
  }

  set(name: string, value: unknown): void {
    this.store.setState({ [name]: value });
    // On a full disk the value lasts until the app closes.
    this.storage.write(name, value).catch(() => undefined);
  }
}
