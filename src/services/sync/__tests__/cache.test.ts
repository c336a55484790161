import { NetworkError } from '@/services/api/errors';
import { StorageFullError } from '@/services/sync/LocalCollection';
import { openDevice } from '@/testing/openDevice';
import { FakeApi } from '@dev/api/FakeApi';
import { createErrorResponse } from '@dev/api/FakeRouter';
import { buildRecord, buildSpin, buildValuation } from '@dev/api/rows';

const records = Array.from({ length: 50 }, () => buildRecord());
const [record] = records;
let api;
let device;
let store;

beforeEach(async () => {
  api = new FakeApi({ records, valuations: [buildValuation({ release_id: 7 })] });
  device = await openDevice(api);
  store = device.services.keyValueStore;
  await device.sync();
  api.requests.length = 0;
});

const getShardKeys = async () => (await store.getAllKeys()).filter((key) => key.includes('shards'));
const getRequestedCursors = () =>
  api.requests.filter(({ path }) => path === '/sync').map(({ query }) => query.get('cursor'));

test('a restart shows the collection without a request', async () => {
  const state = (await device.restart()).getState();

  expect([state.records.size, state.valuations.get(7).prices[0], state.hasSynced]).toEqual([
    50,
    8000,
    true,
  ]);
  expect(api.requests).toEqual([]);
});

test('a restart continues from the stored cursor', async () => {
  await (await device.restart()).sync();

  expect(getRequestedCursors()).toEqual(['50']);
});

test('an edit rewrites one shard', async () => {
  const setValues = jest.spyOn(store, 'setValues');

  await device.records.update(record, { notes: 'Cleaned' });
  await device.sync();

  const writtenKeys = setValues.mock.calls.flatMap(([entries]) => entries.map(([key]) => key));
  expect(writtenKeys.filter((key) => key.includes('shards'))).toHaveLength(1);
});

test('a removed spin leaves the cache', async () => {
  const spin = buildSpin({ record_id: record.id, local_date: '2026-01-01' });
  api.spins.save(spin);
  await device.sync();
  api.spins.save({ ...spin, deleted: true });
  await device.sync();

  expect((await device.restart()).getState().spins.size).toBe(0);
});

test('a poll without changes leaves the state as it is', async () => {
  const stateBefore = device.getState();

  await device.sync();

  expect(device.getState()).toBe(stateBefore);
});

test('a poll without changes writes nothing', async () => {
  const setValues = jest.spyOn(store, 'setValues');

  await device.sync();

  expect(setValues).not.toHaveBeenCalled();
});

test('a manifest that failed to store is written by the next poll', async () => {
  const { setValues } = store;
  jest
    .spyOn(store, 'setValues')
    .mockImplementationOnce(setValues)
    .mockRejectedValueOnce(new Error('Disk full'));
  api.records.update(record.id, () => ({ notes: 'Cleaned' }));

  await device.sync();

  expect((await device.restart()).collection.position.cursor).toBe(51);
});

test('a missing shard forces a full sync that keeps the outbox', async () => {
  await device.records.update(record, { notes: 'Cleaned' });
  await store.removeValues((await getShardKeys()).slice(0, 1));

  device = await device.restart();
  await device.sync();

  expect([device.getState().records.size, api.records.get(record.id).notes]).toEqual([
    50,
    'Cleaned',
  ]);
});

test("a cursor above the server's replaces the cache", async () => {
  const restoredPage = { records: [record], gear: [], spins: [], cursor: 1, has_more: false };
  api.on('get', '/sync', ({ query }) =>
    query.get('cursor') === '0' ? restoredPage : createErrorResponse(409, 'cursor_ahead'),
  );

  await device.sync();

  expect([...(await device.restart()).getState().records.keys()]).toEqual([record.id]);
});

test('on a full disk the cache gives way to an edit', async () => {
  jest.spyOn(store, 'setValues').mockRejectedValueOnce(new Error('Disk full'));

  await device.records.update(record, { notes: 'Cleaned' });

  expect(await getShardKeys()).toEqual([]);
  expect((await device.restart()).getState().outbox).toHaveLength(1);
});

test('on a full disk release details give way to an edit', async () => {
  const { releaseDetails } = device.collection;
  await releaseDetails.write(7, { tracklist: [], identifiers: [] });
  jest.spyOn(store, 'setValues').mockRejectedValueOnce(new Error('Disk full'));

  await device.records.update(record, { notes: 'Cleaned' });

  expect(await releaseDetails.read(7)).toBeNull();
});

test('an evicted cache is stored again once there is room', async () => {
  jest.spyOn(store, 'setValues').mockRejectedValueOnce(new Error('Disk full'));
  await device.records.update(record, { notes: 'Cleaned' });

  await device.sync();

  expect((await device.restart()).getState().records.size).toBe(50);
});

test('an edit that cannot be stored is refused and not shown', async () => {
  jest.spyOn(store, 'setValues').mockRejectedValue(new Error('Disk full'));

  await expect(device.records.update(record, { notes: 'Cleaned' })).rejects.toThrow(
    StorageFullError,
  );
  expect(device.getState().records.get(record.id).notes).toBe('');
});

test("a captive portal's JSON leaves the cursor as it was", async () => {
  const { cursor } = device.collection.position;
  api.on('get', '/sync', () => Response.json({ captive: true }));

  await expect(device.sync()).rejects.toThrow(NetworkError);

  expect(device.collection.position.cursor).toBe(cursor);
});
