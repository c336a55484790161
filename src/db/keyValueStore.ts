export interface KeyValueStore {
  getAllKeys(): Promise<readonly string[]>;
  /** Returns the value of each key, in order, with null for a key that has none. */
  getValues(keys: readonly string[]): Promise<(string | null)[]>;
  setValues(entries: [key: string, value: string][]): Promise<void>;
  removeValues(keys: readonly string[]): Promise<void>;
}

/** Part of every key. A change to a stored shape raises it and migrates the older keys. */
const STORAGE_FORMAT_VERSION = 1;

/** JSON values under one key prefix. */
export class JsonStorage {
  constructor(
    private readonly store: KeyValueStore,
    private readonly prefix = `v${STORAGE_FORMAT_VERSION}/`,
  ) {}

  createChild(name: string): JsonStorage {
    return new JsonStorage(this.store, `${this.prefix}${name}/`);
  }

  async read<Value>(name: string): Promise<Value | null> {
    const [json] = await this.store.getValues([this.prefix + name]);
    return json ? JSON.parse(json) : null;
  }

  async readAll<Value>(): Promise<Map<string, Value>> {
    const keys = await this.getKeys();
    const jsonValues = await this.store.getValues(keys);
    const values = new Map<string, Value>();
    keys.forEach((key, index) => {
      const json = jsonValues[index];
      if (json) values.set(key.slice(this.prefix.length), JSON.parse(json));
    });
    return values;
  }

  /** Returns the names under which `createChild` finds values. */
  async getChildNames(): Promise<string[]> {
    const paths = (await this.getKeys()).map((key) => key.slice(this.prefix.length));
    const nestedPaths = paths.filter((path) => path.includes('/'));
    return [...new Set(nestedPaths.map((path) => path.slice(0, path.indexOf('/'))))];
  }

  write(name: string, value: unknown): Promise<void> {
    return this.writeAll(new Map([[name, value]]));
  }

  async writeAll(values: ReadonlyMap<string, unknown>): Promise<void> {
    if (values.size === 0) return;
    await this.store.setValues(
      Array.from(values, ([name, value]) => [this.prefix + name, JSON.stringify(value)]),
    );
  }

  remove(name: string): Promise<void> {
    return this.store.removeValues([this.prefix + name]);
  }

  async clear(): Promise<void> {
    const keys = await this.getKeys();
    if (keys.length > 0) await this.store.removeValues(keys);
  }

  private async getKeys(): Promise<string[]> {
    return (await this.store.getAllKeys()).filter((key) => key.startsWith(this.prefix));
  }
}

const getUsersStorage = (store: KeyValueStore) => new JsonStorage(store).createChild('users');

export function getUserStorage(store: KeyValueStore, userId: string): JsonStorage {
  return getUsersStorage(store).createChild(userId);
}

export function listStoredUserIds(store: KeyValueStore): Promise<string[]> {
  return getUsersStorage(store).getChildNames();
}
