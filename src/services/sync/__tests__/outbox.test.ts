import { openDevice } from '@/testing/openDevice';
import { FakeApi } from '@dev/api/FakeApi';
import { createErrorResponse } from '@dev/api/FakeRouter';
import { buildRecord } from '@dev/api/rows';

const record = buildRecord();
let api;
let device;

beforeEach(async () => {
  api = new FakeApi({ records: [record] });
  device = await openDevice(api);
  await device.sync();
});

const getNotes = () => device.getState().records.get(record.id).notes;
const getStatuses = () => device.getState().outbox.map(({ status }) => status);
const trySync = () => device.sync().catch(() => undefined);

test('an edit shows before it is sent', async () => {
  await device.records.update(record, { notes: 'Cleaned' });

  expect([getNotes(), api.records.get(record.id).notes]).toEqual(['Cleaned', '']);
});

test('an edit sends only the changed fields', async () => {
  await device.records.update(record, { title: record.title, notes: 'Cleaned' });
  await device.sync();

  const { body } = api.requests.find(({ method }) => method === 'patch');
  expect(body).toEqual({ notes: 'Cleaned', edited_at: expect.any(String) });
});

test('an unsent edit survives a restart', async () => {
  await device.records.update(record, { notes: 'Cleaned' });

  device = await device.restart();

  expect([getNotes(), getStatuses()]).toEqual(['Cleaned', ['pending']]);
});

test('a sent edit stays visible until a pull has brought it', async () => {
  api.on('get', '/sync', () => createErrorResponse(503, 'unavailable'));
  await device.records.update(record, { notes: 'Cleaned' });

  await trySync();

  expect([getNotes(), getStatuses()]).toEqual(['Cleaned', ['sent']]);
});

test('a confirmed edit leaves the outbox', async () => {
  await device.records.update(record, { notes: 'Cleaned' });

  await device.sync();

  expect([getNotes(), getStatuses()]).toEqual(['Cleaned', []]);
});

test.each([
  ['429', () => createErrorResponse(429, 'throttled')],
  ['503', () => createErrorResponse(503, 'unavailable')],
  ['401', () => createErrorResponse(401, 'authentication_failed')],
  ["a proxy's error page", () => new Response('<html>', { status: 403 })],
  ["a captive portal's page", () => new Response('<html>')],
  ["a captive portal's JSON", () => Response.json({ captive: true })],
  ['an empty 200', () => new Response('', { headers: { 'Content-Length': '0' } })],
])('%s keeps the entry however often it occurs', async (_, respond) => {
  api.on('patch', '/records/{record_id}', respond);
  await device.records.update(record, { notes: 'Cleaned' });

  for (let attempt = 0; attempt < 7; attempt += 1) await trySync();

  expect(getStatuses()).toEqual(['pending']);
});

test.each([
  [4, 'pending'],
  [5, 'failed'],
])('after %i responses of 500 the entry is %s', async (attemptCount, expectedStatus) => {
  api.on('patch', '/records/{record_id}', () => createErrorResponse(500, 'server_error'));
  await device.records.update(record, { notes: 'Cleaned' });

  for (let attempt = 0; attempt < attemptCount; attempt += 1) await trySync();

  expect(getStatuses()).toEqual([expectedStatus]);
});

test('a refused edit is hidden and keeps its payload and reason', async () => {
  api.on('patch', '/records/{record_id}', () => createErrorResponse(400, 'invalid'));
  await device.records.update(record, { notes: 'Cleaned' });

  await device.sync();

  expect(getNotes()).toBe('');
  expect(device.getState().outbox).toMatchObject([
    { errorCode: 'invalid', operation: { changes: { notes: 'Cleaned' } } },
  ]);
});

describe('a refused create', () => {
  let newRecordId;

  beforeEach(async () => {
    api.on('post', '/records', () => createErrorResponse(400, 'unknown_release'));
    newRecordId = await device.records.create(buildRecord());
    await device.records.addPhoto(newRecordId, 'file:///picked.jpg');
    await device.records.update(record, { notes: 'Unrelated' });
    await device.sync();
  });

  test('takes its dependents along and lets other edits pass', () => {
    expect([getStatuses(), getNotes()]).toEqual([['failed', 'failed'], 'Unrelated']);
  });

  test('is retried with its dependents', async () => {
    api.on('post', '/records', ({ body }) => api.records.save(buildRecord({ id: body.id })));

    await device.outbox.retry(device.getState().outbox[0]);
    await device.sync();

    expect(api.records.get(newRecordId).photos).toHaveLength(1);
  });

  test('is discarded with its dependents and their files', async () => {
    const [createEntry, photoEntry] = device.getState().outbox;

    await device.outbox.discard(createEntry);

    expect(getStatuses()).toEqual([]);
    expect(await device.services.photoFiles.open(photoEntry.operation.mediaId)).toBeNull();
  });
});

test('the rejected part of a bulk edit stays as a failed entry', async () => {
  api.on('patch', '/records', () => ({
    rejected_record_ids: ['deleted'],
    rejection_codes: ['not_found'],
  }));
  await device.records.updateMany([record.id, 'deleted'], { shelf_location: 'A3' });

  await device.sync();

  expect(device.getState().outbox).toMatchObject([
    { status: 'failed', operation: { recordIds: ['deleted'] } },
  ]);
});

test('the rejected part of a bulk delete stays as a failed entry with its reason', async () => {
  api.on('post', '/records/bulk-delete', () => ({
    rejected_record_ids: [record.id],
    rejection_codes: ['record_listed'],
  }));
  await device.records.removeMany([record.id, 'other']);

  await device.sync();

  expect(device.getState().outbox).toMatchObject([
    { status: 'failed', errorCode: 'record_listed', operation: { recordIds: [record.id] } },
  ]);
  expect(device.getState().records.get(record.id).deleted).toBe(false);
});

test('a photo is uploaded before the entry that needs it', async () => {
  await device.records.addPhoto(record.id, 'file:///picked.jpg');

  await device.sync();

  const paths = api.requests.filter(({ method }) => method === 'post').map(({ path }) => path);
  expect(paths).toEqual(['/media', `/records/${record.id}/photos`]);
});

test('an edit changes the identity of its own record only', async () => {
  const otherRecordId = await device.records.create(buildRecord());
  const stateBefore = device.getState();

  await device.records.update(record, { notes: 'Cleaned' });

  expect(device.getState().records.get(otherRecordId)).toBe(stateBefore.records.get(otherRecordId));
  expect(device.getState().spins).toBe(stateBefore.spins);
});
