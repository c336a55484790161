import type { CollectionRecord, Gear, Spin, Valuation } from '@/core/types';
import type { JsonStorage } from '@/db/keyValueStore';

export interface Tables {
  /** Includes tombstones, which past spins refer to. */
  records: ReadonlyMap<string, CollectionRecord>;
  gear: ReadonlyMap<string, Gear>;
  spins: ReadonlyMap<string, Spin>;
  valuations: ReadonlyMap<number, Valuation>;
}

export interface Changes {
  records?: CollectionRecord[];
  gear?: Gear[];
  spins?: Spin[];
  valuations?: Valuation[];
}

export interface SyncPosition {
  cursor: number;
  valuationsUpdatedSince: string | null;
  /** Whether the rows and their valuations have ever been pulled to the end. */
  isComplete: boolean;
}

interface Manifest {
  position: SyncPosition;
  shardNames: string[];
}

type TableName = keyof Tables;
type RowKey = string | number;

const TABLE_NAMES: readonly TableName[] = ['records', 'gear', 'spins', 'valuations'];
const INITIAL_POSITION: SyncPosition = {
  cursor: 0,
  valuationsUpdatedSince: null,
  isComplete: false,
};

export function createEmptyTables(): Tables {
  return { records: new Map(), gear: new Map(), spins: new Map(), valuations: new Map() };
}

/** A table has up to 256 shards: by the first byte of a UUID, or the last byte of a release id. */
function getShardName(tableName: TableName, key: RowKey): string {
  return `${tableName}/${typeof key === 'number' ? key % 256 : key.slice(0, 2)}`;
}

/** The rows that the server has confirmed, held in memory and stored in shards. */
export class CollectionCache {
  tables = createEmptyTables();
  position = INITIAL_POSITION;

  private readonly shardStorage: JsonStorage;
  private readonly shardNames = new Set<string>();
  private readonly unsavedShardNames = new Set<string>();
  private isManifestOutdated = false;

  constructor(private readonly storage: JsonStorage) {
    this.shardStorage = storage.createChild('shards');
  }

  /** Reads the stored rows. If a shard is missing, the next pull starts from the beginning. */
  async load(): Promise<void> {
    const manifest = await this.storage.read<Manifest>('manifest');
    const shards = await this.shardStorage.readAll<unknown[]>();
    const getRows = <Row>(tableName: TableName) =>
      Array.from(shards).flatMap(([name, rows]) =>
        name.startsWith(tableName) ? (rows as Row[]) : [],
      );
    const indexById = <Row extends { id: string }>(rows: Row[]) =>
      new Map(rows.map((row) => [row.id, row]));

    this.tables = {
      records: indexById(getRows<CollectionRecord>('records')),
      gear: indexById(getRows<Gear>('gear')),
      spins: indexById(getRows<Spin>('spins')),
      valuations: new Map(getRows<Valuation>('valuations').map((row) => [row.release_id, row])),
    };
    shards.forEach((_, name) => this.shardNames.add(name));
    if (manifest?.shardNames.every((name) => shards.has(name))) this.position = manifest.position;
  }

  /** Applies `changes` and `position` in memory. A table without changes keeps its identity. */
  merge(
    { records = [], gear = [], spins = [], valuations = [] }: Changes,
    position: Partial<SyncPosition>,
  ): void {
    const getLiveEntry = <Row extends Gear | Spin>(row: Row): [string, Row | null] => [
      row.id,
      row.deleted ? null : row,
    ];
    const { tables } = this;
    this.tables = {
      records: this.mergeTable('records', tables.records, records, (row) => [row.id, row]),
      gear: this.mergeTable('gear', tables.gear, gear, getLiveEntry),
      spins: this.mergeTable('spins', tables.spins, spins, getLiveEntry),
      valuations: this.mergeTable('valuations', tables.valuations, valuations, (row) => [
        row.release_id,
        row,
      ]),
    };
    const { cursor, isComplete } = this.position;
    this.position = { ...this.position, ...position };
    // valuationsUpdatedSince advances on every poll. An older stored value only widens one window.
    this.isManifestOutdated ||=
      this.unsavedShardNames.size > 0 ||
      this.position.cursor !== cursor ||
      this.position.isComplete !== isComplete;
  }

  /** Writes the changed shards and then the position, so the position is never ahead of them. */
  async save(): Promise<void> {
    if (!this.isManifestOutdated) return;
    const manifest: Manifest = { position: this.position, shardNames: [...this.shardNames] };
    const shards = this.collectUnsavedShards();
    await this.shardStorage.writeAll(shards);
    shards.forEach((_, name) => this.unsavedShardNames.delete(name));
    await this.storage.write('manifest', manifest);
    this.isManifestOutdated = false;
  }

  /** Frees all of `storage`. The rows stay in memory for the next `save`. */
  async evict(): Promise<void> {
    this.shardNames.forEach((name) => this.unsavedShardNames.add(name));
    this.isManifestOutdated = true;
    await this.storage.remove('manifest');
    await this.storage.clear();
  }

  async reset(): Promise<void> {
    await this.evict();
    this.tables = createEmptyTables();
    this.position = INITIAL_POSITION;
  }

  private mergeTable<Key extends RowKey, Row>(
    tableName: TableName,
    table: ReadonlyMap<Key, Row>,
    rows: Row[],
    getEntry: (row: Row) => [key: Key, storedRow: Row | null],
  ): ReadonlyMap<Key, Row> {
    if (rows.length === 0) return table;
    const mergedTable = new Map(table);
    for (const [key, storedRow] of rows.map(getEntry)) {
      if (storedRow) mergedTable.set(key, storedRow);
      else mergedTable.delete(key);
      const shardName = getShardName(tableName, key);
      this.shardNames.add(shardName);
      this.unsavedShardNames.add(shardName);
    }
    return mergedTable;
  }

  private collectUnsavedShards(): Map<string, unknown[]> {
    const shardNames = [...this.unsavedShardNames];
    const shards = new Map<string, unknown[]>(shardNames.map((name) => [name, []]));
    for (const tableName of TABLE_NAMES) {
      if (!shardNames.some((name) => name.startsWith(tableName))) continue;
      const table: ReadonlyMap<RowKey, unknown> = this.tables[tableName];
      table.forEach((row, key) => shards.get(getShardName(tableName, key))?.push(row));
    }
    return shards;
  }
}
