import type { Account, CollectionRecord, Gear, Schemas, Spin } from '@/core/types';
import { FakeRouter } from '@dev/api/FakeRouter';
import { buildAccount, buildGear, buildPhoto, buildRecord } from '@dev/api/rows';

export interface FakeApiData {
  account?: Account;
  records?: CollectionRecord[];
  gear?: Gear[];
  spins?: Spin[];
  valuations?: Schemas['ReleaseValuation'][];
}

/** Rows with the version at which each was last written. */
class FakeTable<Row extends { id: string }> {
  private readonly entries = new Map<string, { row: Row; version: number }>();

  constructor(private readonly getNextVersion: () => number) {}

  get(id: string): Row | undefined {
    return this.entries.get(id)?.row;
  }

  getChanges(cursor = 0): Row[] {
    return [...this.entries.values()]
      .filter(({ version }) => version > cursor)
      .map(({ row }) => row);
  }

  save(row: Row): void {
    this.entries.set(row.id, { row, version: this.getNextVersion() });
  }

  update(id: string | undefined, getChanges: (row: Row) => Partial<Row>): void {
    const row = this.get(id ?? '');
    if (row) this.save({ ...row, ...getChanges(row) });
  }
}

/**
 * The account and collection routes, in memory and without business rules. A test adds the other
 * routes that it needs with `on`.
 */
export class FakeApi extends FakeRouter {
  account: Account;
  valuations: Schemas['ReleaseValuation'][];
  readonly records = new FakeTable<CollectionRecord>(() => ++this.version);
  readonly gear = new FakeTable<Gear>(() => ++this.version);
  readonly spins = new FakeTable<Spin>(() => ++this.version);

  private version = 0;

  constructor(data: FakeApiData = {}) {
    super();
    this.account = data.account ?? buildAccount();
    this.valuations = data.valuations ?? [];
    data.records?.forEach((row) => this.records.save(row));
    data.gear?.forEach((row) => this.gear.save(row));
    data.spins?.forEach((row) => this.spins.save(row));
    this.addAccountRoutes();
    this.addSyncRoutes();
    this.addRecordRoutes();
    this.addGearAndSpinRoutes();
  }

  private addAccountRoutes(): void {
    const tokens = { access: 'access', refresh: 'refresh' };
    this.on('post', '/auth/start', () => undefined);
    this.on('post', '/auth/verify', () => ({ ...tokens, user: this.account }));
    this.on('post', '/auth/refresh', () => tokens);
    this.on('post', '/auth/sign-out', () => undefined);
    this.on('get', '/account', () => this.account);
    this.on('patch', '/account', ({ body }) => (this.account = { ...this.account, ...body }));
    this.on('post', '/media', () => buildPhoto('uploaded'));
  }

  private addSyncRoutes(): void {
    this.on('get', '/sync', ({ query }) => {
      const cursor = Number(query.get('cursor'));
      return {
        records: this.records.getChanges(cursor),
        gear: this.gear.getChanges(cursor),
        spins: this.spins.getChanges(cursor),
        cursor: this.version,
        has_more: false,
      };
    });
    this.on('get', '/valuations', () => ({
      results: this.valuations,
      next_cursor: null,
      next_updated_since: new Date().toISOString(),
    }));
  }

  private addRecordRoutes(): void {
    const { records } = this;
    this.on('post', '/records', ({ body }) => records.save(buildRecord(body)));
    this.on('patch', '/records/{record_id}', ({ params, body }) =>
      records.update(params.record_id, () => body),
    );
    this.on('delete', '/records/{record_id}', ({ params }) =>
      records.update(params.record_id, () => ({ deleted: true })),
    );
    this.on('patch', '/records', ({ body: { record_ids: recordIds, ...changes } }) => {
      recordIds?.forEach((id) => records.update(id, () => changes));
      return { rejected_record_ids: [], rejection_codes: [] };
    });
    this.on('post', '/records/bulk-delete', ({ body }) => {
      body.record_ids.forEach((id) => records.update(id, () => ({ deleted: true })));
      return { rejected_record_ids: [], rejection_codes: [] };
    });
    this.on('post', '/records/{record_id}/photos', ({ params, body }) =>
      records.update(params.record_id, ({ photos }) => ({
        photos: [...photos, buildPhoto(body.media_id)],
      })),
    );
    this.on('delete', '/records/{record_id}/photos/{media_id}', ({ params }) =>
      records.update(params.record_id, ({ photos }) => ({
        photos: photos.filter(({ id }) => id !== params.media_id),
      })),
    );
  }

  private addGearAndSpinRoutes(): void {
    const { gear, spins } = this;
    const getPhotoField = (id: string | null | undefined) =>
      id === undefined ? {} : { photo: id === null ? null : buildPhoto(id) };
    this.on('post', '/gear', ({ body }) =>
      gear.save(buildGear({ ...body, ...getPhotoField(body.photo_id) })),
    );
    this.on('patch', '/gear/{gear_id}', ({ params, body }) =>
      gear.update(params.gear_id, () => ({ ...body, ...getPhotoField(body.photo_id) })),
    );
    this.on('delete', '/gear/{gear_id}', ({ params }) =>
      gear.update(params.gear_id, () => ({ deleted: true })),
    );
    this.on('post', '/spins', ({ body }) => spins.save({ ...body, deleted: false }));
    this.on('delete', '/spins/{spin_id}', ({ params }) =>
      spins.update(params.spin_id, () => ({ deleted: true })),
    );
  }
}
