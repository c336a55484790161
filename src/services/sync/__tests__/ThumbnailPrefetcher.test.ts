import { createEmptyTables } from '@/db/CollectionCache';
import { ThumbnailPrefetcher } from '@/services/sync/ThumbnailPrefetcher';
import { buildRecord } from '@dev/api/rows';

const record = buildRecord({
  thumbnail_url: 'cover.jpg',
  photos: [{ id: 'photo', url: 'large.jpg', thumbnail_url: 'photo.jpg' }],
});
const tables = { ...createEmptyTables(), records: new Map([[record.id, record]]) };

async function getRequestedUrls({ isSuccessful = true, canContinue = true }) {
  const prefetch = jest.fn(async () => isSuccessful);
  const prefetcher = new ThumbnailPrefetcher({ prefetch }, () => canContinue);
  for (let run = 0; run < 5; run += 1) await prefetcher.prefetch(tables);
  return prefetch.mock.calls.flat();
}

test('each cover and photo thumbnail is fetched once', async () => {
  expect(await getRequestedUrls({})).toEqual(['cover.jpg', 'photo.jpg']);
});

test('a failing thumbnail is tried three times', async () => {
  const urls = await getRequestedUrls({ isSuccessful: false });

  expect(urls.filter((url) => url === 'cover.jpg')).toHaveLength(3);
});

test('nothing is fetched while offline', async () => {
  expect(await getRequestedUrls({ canContinue: false })).toEqual([]);
});

test('an unchanged table is scanned once', async () => {
  const listRecords = jest.spyOn(tables.records, 'values');

  await getRequestedUrls({});

  expect(listRecords).toHaveBeenCalledTimes(1);
});

test('a changed table adds only its new thumbnails', async () => {
  const prefetch = jest.fn(async () => true);
  const prefetcher = new ThumbnailPrefetcher({ prefetch }, () => true);
  await prefetcher.prefetch(tables);
  const newRecord = buildRecord({ thumbnail_url: 'new.jpg' });

  await prefetcher.prefetch({
    ...tables,
    records: new Map(tables.records).set(newRecord.id, newRecord),
  });

  expect(prefetch.mock.calls.flat()).toEqual(['cover.jpg', 'photo.jpg', 'new.jpg']);
});
