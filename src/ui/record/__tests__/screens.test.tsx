import { fireEvent, screen } from 'expo-router/testing-library';

import { createFakeServices } from '@/testing/createFakeServices';
import { pressButton } from '@/testing/pressButton';
import { advanceTime, renderApp } from '@/testing/renderApp';
import { buildRelease } from '@/ui/catalog/__tests__/buildRelease';
import { FakeApi } from '@dev/api/FakeApi';
import { buildRecord, buildSpin } from '@dev/api/rows';

async function openRecord(fields = {}, subpath = '') {
  const record = buildRecord(fields);
  const api = new FakeApi({ records: [record] });
  const { services } = await renderApp(`/record/${record.id}${subpath}`, api);
  return { api, services, record, getSavedRecord: () => api.records.get(record.id) };
}

function buildPhotos(count) {
  return Array.from({ length: count }, (_, index) => ({
    id: `photo-${index}`,
    url: `https://api.test/${index}.jpg`,
    thumbnail_url: `https://api.test/${index}.jpg`,
  }));
}

async function openRecordWithTracklist() {
  const record = buildRecord({ release_id: 1 });
  const api = new FakeApi({ records: [record] });
  api.on('get', '/releases/{release_id}', () =>
    buildRelease({
      tracklist: [{ position: 'A1', title: 'Low Light', duration: '4:10', is_heading: false }],
      identifiers: [{ type: 'Matrix / Runout', value: 'MR-4021-A1', description: '' }],
    }),
  );
  const { services } = await renderApp(`/record/${record.id}`, api);
  await advanceTime();
  return { api, services, record };
}

describe('Record Detail', () => {
  test("shows the release's tracklist and identifiers", async () => {
    await openRecordWithTracklist();

    expect(screen.getByText('Low Light')).toBeOnTheScreen();
    expect(screen.getByText('MR-4021-A1')).toBeOnTheScreen();
  });

  test('keeps the tracklist after a restart without the server', async () => {
    const { api, services, record } = await openRecordWithTracklist();
    screen.unmount();
    api.isReachable = false;

    await renderApp(`/record/${record.id}`, api, services);

    expect(screen.getByText('Low Light')).toBeOnTheScreen();
  });

  test('says so when the tracklist cannot be loaded', async () => {
    await openRecord({ release_id: 1 });
    await advanceTime();

    expect(screen.getByText(/tracklist and identifiers can’t be loaded/)).toBeOnTheScreen();
  });

  test('saves a grade as soon as it is chosen', async () => {
    const { getSavedRecord } = await openRecord();

    await pressButton('Sleeve grade: Not graded');
    fireEvent.press(screen.getByRole('radio', { name: /Very Good Plus/ }));
    await advanceTime();

    expect(getSavedRecord()).toMatchObject({ media_grade: null, sleeve_grade: 'VG+' });
  });

  test('counts a logged spin', async () => {
    const record = buildRecord();
    const spins = [buildSpin({ record_id: record.id, local_date: '2026-01-01' })];
    await renderApp(`/record/${record.id}`, new FakeApi({ records: [record], spins }));

    await pressButton('Log spin');

    expect(screen.getByLabelText('Spins: 2')).toBeOnTheScreen();
  });

  test('lists another copy of the release', async () => {
    const record = buildRecord({ release_id: 1 });
    const records = [record, buildRecord({ release_id: 1 })];

    await renderApp(`/record/${record.id}`, new FakeApi({ records }));

    expect(screen.getAllByRole('button', { name: /Same pressing/ })).toHaveLength(1);
  });

  test('deletes the record after a confirmation', async () => {
    const { getSavedRecord } = await openRecord();

    await pressButton('More actions');
    await pressButton('Delete record');

    expect(getSavedRecord()?.deleted).toBe(true);
    expect(screen).toHavePathname('/');
  });

  test('keeps the record when the confirmation is declined', async () => {
    const { services, getSavedRecord } = await openRecord();
    jest.mocked(services.dialogs.confirm).mockResolvedValue(false);

    await pressButton('More actions');
    await pressButton('Delete record');

    expect(getSavedRecord()?.deleted).toBe(false);
  });

  test('explains a deleted record', async () => {
    await openRecord({ deleted: true });

    expect(screen.getByRole('heading', { name: 'No longer on your shelf' })).toBeOnTheScreen();
  });

  test('explains an unknown record', async () => {
    await renderApp('/record/unknown');

    expect(screen.getByRole('heading', { name: 'Not in your collection' })).toBeOnTheScreen();
  });

  test('does not call a record unknown before the first sync', async () => {
    const api = new FakeApi();
    api.isReachable = false;

    await renderApp('/record/unknown', api);

    expect(screen.getByRole('heading', { name: 'You’re offline' })).toBeOnTheScreen();
  });
});

describe('photos', () => {
  test('a picked photo is added to the record', async () => {
    const { getSavedRecord } = await openRecord();

    await pressButton(/^Add a photo/);
    await pressButton('Choose from library');

    expect(getSavedRecord()?.photos).toHaveLength(1);
  });

  test('a record with 12 photos offers no more', async () => {
    await openRecord({ photos: buildPhotos(12) });

    expect(screen.queryByRole('button', { name: /^Add a photo/ })).toBeNull();
  });

  test('the viewer removes the photo that it shows', async () => {
    const { getSavedRecord } = await openRecord({ photos: buildPhotos(3) });

    await pressButton('Photo 2 of 3');
    await pressButton('Remove photo');

    expect(getSavedRecord()?.photos.map(({ id }) => id)).toEqual(['photo-0', 'photo-2']);
  });

  test('removing the only photo closes the viewer', async () => {
    const { record } = await openRecord({ photos: buildPhotos(1) });

    await pressButton('Photo 1 of 1');
    await pressButton('Remove photo');

    expect(screen).toHavePathname(`/record/${record.id}`);
  });
});

describe('the record form', () => {
  async function submitNewRecord() {
    fireEvent.changeText(screen.getByLabelText('Artist'), ' Haru Mori ');
    fireEvent.changeText(screen.getByLabelText('Title'), 'Garden Music');
    await pressButton('Add to collection');
  }

  test('adds a manual record without a grade', async () => {
    const { api } = await renderApp('/record/new');

    await submitNewRecord();

    expect(api.records.getChanges()).toMatchObject([
      { artist: 'Haru Mori', title: 'Garden Music', release_id: null, media_grade: null },
    ]);
  });

  test('shows what is missing', async () => {
    await renderApp('/record/new');

    await pressButton('Add to collection');

    expect(screen.getByText('Enter the artist.')).toBeOnTheScreen();
  });

  test('keeps the typed text when the phone cannot store the record', async () => {
    const api = new FakeApi();
    const services = createFakeServices(api);
    await renderApp('/record/new', api, services);
    jest.spyOn(services.keyValueStore, 'setValues').mockRejectedValue(new Error('Disk full'));

    await submitNewRecord();

    expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Garden Music');
  });

  test('sends only the changed field, although another changed on the server', async () => {
    const { api, record } = await openRecord({ year: 1961, purchase_price: '8.00' }, '/edit');
    fireEvent.changeText(screen.getByLabelText('Notes'), 'Signed');
    api.records.update(record.id, () => ({ shelf_location: 'B2' }));
    await advanceTime(61_000);

    await pressButton('Save');

    const bodies = api.requests.filter(({ method }) => method === 'patch').map(({ body }) => body);
    expect(bodies).toEqual([{ notes: 'Signed', edited_at: expect.any(String) }]);
  });

  test('stays open when discarding is declined', async () => {
    const { record, services } = await openRecord();
    jest.mocked(services.dialogs.confirm).mockResolvedValue(false);
    await pressButton('Edit record');
    fireEvent.changeText(screen.getByLabelText('Notes'), 'Signed');

    await pressButton('Close');

    expect(screen).toHavePathname(`/record/${record.id}/edit`);
  });
});
