import { pressDialogButton } from './support/account';
import { expect, test } from './support/fixtures';
import {
  addBlueHours,
  addPhotoFromLibrary,
  BLUE_HOURS,
  fetchBlueHours,
  listRecords,
  scanBarcode,
} from './support/records';
import { addRecord } from './support/users';

const MANUAL_RECORD = { artist: 'Ada Marlowe', title: 'Blue Hours' };

test('acceptance check 2: manual add and total value', async ({ app, page, user }) => {
  await app.openAs(user);
  await expect(page.getByText('No records yet')).toBeVisible();

  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await page.getByRole('button', { name: /^Enter it by hand/ }).click();
  await page.getByLabel('Artist', { exact: true }).fill('The Porch Lights');
  await page.getByLabel('Title', { exact: true }).fill('Live at the Grange');
  await page.getByRole('button', { name: 'Media grade: Not graded' }).click();
  await page.getByRole('radio', { name: /Very Good Plus/ }).click();
  await page.getByRole('button', { name: 'Add to collection' }).click();
  await expect(page.getByText('Recently added')).toBeVisible();
  await page.goBack();

  await expect(page.getByText(/\b1 record\b/).first()).toBeVisible();
  await expect(page.getByText('—', { exact: true }).first()).toBeVisible();
  await expect.poll(() => listRecords(user)).toMatchObject([{ media_grade: 'VG+' }]);
});

test('acceptance check 11: offline behaviour', async ({ app, page, user }) => {
  await addRecord(user, MANUAL_RECORD);
  await app.openAs(user);
  await page.getByRole('button', { name: /Blue Hours/ }).click();
  await expect(page.getByRole('heading', { name: 'Blue Hours' })).toBeVisible();
  await app.goOffline();

  await page.getByRole('button', { name: 'Edit record' }).click();
  await page.getByRole('textbox', { name: 'Notes' }).fill('Bought on the ferry');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: 'Save' })).toBeHidden();
  await expect(page.getByText('Bought on the ferry')).toBeVisible();
  expect(await listRecords(user)).toMatchObject([{ notes: '' }]);

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Market' }).click();
  const offlineBanner = page.getByText('Offline. This needs a connection.');
  await expect(offlineBanner).toBeVisible();

  await app.goOnline();
  await expect(offlineBanner).toBeHidden();
  await expect.poll(() => listRecords(user)).toMatchObject([{ notes: 'Bought on the ferry' }]);
});

test('a record added from search gets its value', async ({ app, page, user }) => {
  await app.openAs(user, '/add');

  await page.getByRole('searchbox').last().fill('marlowe blue hours');
  await page.getByRole('button', { name: /1961 · US/ }).click();
  await page.getByRole('button', { name: 'Media grade: Not graded' }).click();
  await page.getByRole('radio', { name: /Near Mint/ }).click();
  await page.getByRole('button', { name: 'Add to collection' }).click();
  await page.getByRole('button', { name: 'View', exact: true }).click();

  await expect(page.getByText(/^Median of \d+ sales at NM/)).toBeVisible();
  expect(await listRecords(user)).toMatchObject([{ release_id: BLUE_HOURS.original }]);
});

test('a second copy is added after a prompt', async ({ app, page, user }) => {
  await addBlueHours(user, BLUE_HOURS.original);
  await app.openAs(user, '/add');

  await page.getByRole('searchbox').last().fill('marlowe blue hours');
  await page.getByRole('button', { name: /You own this/ }).click();
  await pressDialogButton(page, 'Add a copy');
  await page.getByRole('button', { name: 'Add to collection' }).click();

  await expect(page.getByText('You own 2 copies')).toBeVisible();
  await expect.poll(() => listRecords(user)).toHaveLength(2);
});

test('matching keeps notes, grades, photos and spins', async ({ app, page, user }) => {
  const copyFields = { notes: 'Signed', media_grade: 'VG', sleeve_grade: 'G+' } as const;
  const record = await addRecord(user, { ...MANUAL_RECORD, ...copyFields });
  await app.openAs(user, `/record/${record.id}`);
  await addPhotoFromLibrary(page);
  await page.getByRole('button', { name: 'Log spin' }).click();

  await page.getByRole('button', { name: 'More actions' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Match to catalog/ })
    .click();
  await page.getByRole('button', { name: /1961 · US/ }).click();
  await pressDialogButton(page, 'Use pressing');

  await expect(page.getByRole('heading', { name: 'Tracklist' })).toBeVisible();
  await expect
    .poll(() => listRecords(user))
    .toMatchObject([
      { ...copyFields, release_id: BLUE_HOURS.original, spin_count: 1, photos: [{}] },
    ]);
});

test('a photo is uploaded, viewed and removed', async ({ app, page, user }) => {
  const record = await addRecord(user, MANUAL_RECORD);
  await app.openAs(user, `/record/${record.id}`);

  await addPhotoFromLibrary(page);
  await expect.poll(() => listRecords(user)).toMatchObject([{ photos: [{}] }]);
  await page.getByRole('button', { name: 'Photo 1 of 1' }).click();
  await page.getByRole('button', { name: 'Remove photo' }).click();
  await pressDialogButton(page, 'Remove');

  await expect(page.getByRole('button', { name: 'Log spin' })).toBeVisible();
  await expect.poll(() => listRecords(user)).toMatchObject([{ photos: [] }]);
});

test('Scan recognizes an owned record offline', async ({ app, page, user }) => {
  const record = await addBlueHours(user, BLUE_HOURS.coloredReissue);
  await app.openAs(user, '/add');
  await expect(page.getByText('Recently added')).toBeVisible();
  await app.goOffline();

  await page.getByRole('button', { name: /^Scan a barcode/ }).click();
  await scanBarcode(page, record.barcodes?.[0]);

  await expect(page.getByRole('heading', { name: 'You own this' })).toBeVisible();
});

test('Scan adds another pressing and stays open', async ({ app, page, user }) => {
  await addBlueHours(user, BLUE_HOURS.original);
  const { barcodes } = await fetchBlueHours(user, BLUE_HOURS.coloredReissue);
  await app.openAs(user, '/scan');

  await scanBarcode(page, barcodes[0]);
  await page.getByRole('button', { name: /You own another pressing/ }).click();
  await page.getByRole('button', { name: 'Add to collection' }).click();

  await expect(page.getByRole('heading', { name: 'You own this' })).toBeVisible();
  await expect(page.getByText('Ready for the next record')).toBeVisible();
});
