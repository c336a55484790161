import { getData } from './support/api';
import { confirmDialog } from './support/deals';
import { expect, test } from './support/fixtures';
import { createListing } from './support/listings';
import { addPhotoFromLibrary, listRecords } from './support/records';
import { addRecord, createUser, generateHandle } from './support/users';

test('a record is listed through the form', async ({ app, page, user }) => {
  const record = await addRecord(user, { artist: 'Haru Mori', title: 'Ferns', media_grade: 'NM' });
  await app.openAs(user, `/record/${record.id}`);
  await page.getByRole('button', { name: 'Sell or trade' }).click();

  for (const number of [1, 2]) {
    await addPhotoFromLibrary(page);
    await page.getByRole('button', { name: `Remove photo ${number}` }).waitFor();
  }
  await page.getByRole('button', { name: /Sleeve: Not graded/ }).click();
  await page.getByRole('radio', { name: /Very Good Plus/ }).click();
  await page.getByRole('switch', { name: 'My copy matches both descriptions' }).click();
  await page.getByRole('textbox', { name: 'Price' }).fill('12,50');
  await page.getByRole('textbox', { name: 'Shipping' }).fill('4');
  await page.getByRole('button', { name: /^Ships from/ }).click();
  await page.getByRole('searchbox', { name: 'Search all countries' }).fill('portu');
  await page.getByRole('radio', { name: 'Portugal' }).click();
  await expect(page.getByText('$16.00')).toBeVisible();
  await page.getByRole('button', { name: 'Publish listing' }).click();

  await expect(page.getByRole('button', { name: 'Edit listing' })).toBeVisible();
  expect((await getData(user.api.GET('/listings/mine'))).results).toMatchObject([
    { price: '12.50', shipping_price: '4.00', country: 'PT', sleeve_grade: 'VG+' },
  ]);
});

test('an edited price shows on the listing', async ({ app, page, user }) => {
  const listing = await createListing(user);
  await app.openAs(user, `/listing/${listing.id}`);

  await page.getByRole('button', { name: 'Edit listing' }).click();
  await page.getByRole('textbox', { name: 'Price' }).fill('17.25');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByLabel('$17.25')).toBeVisible();
});

test('a withdrawn record can be listed again', async ({ app, page, user }) => {
  const listing = await createListing(user);
  await app.openAs(user, `/record/${listing.record_id}`);
  await page.getByRole('button', { name: 'View listing' }).click();

  await page.getByRole('button', { name: 'Withdraw' }).click();
  await confirmDialog(page, 'Withdraw');

  await expect(page.getByText('Only you can see this listing.')).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('button', { name: 'Sell or trade' })).toBeVisible();
});

test('search and a filter narrow the Market', async ({ app, page, user }) => {
  const seller = await createUser();
  const artist = generateHandle();
  for (const [title, kind] of [
    ['Only sold', 'sale'],
    ['Only traded', 'trade'],
  ] as const) {
    const record = await addRecord(seller, { artist, title });
    await createListing(seller, { record_id: record.id, kind });
  }
  await app.openAs(user, '/market');

  await page.getByRole('searchbox', { name: 'Search listings' }).fill(artist);
  await page.getByRole('button', { name: 'Sale or trade' }).click();
  await page.getByRole('radio', { name: 'For trade' }).click();

  await expect(page.getByRole('link', { name: /Media/ })).toHaveText([/Only traded/]);
});

test('at 320 pt a tile shows its rating beside its grades', async ({ app, page, user }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await app.openAs(user, '/listings?sellerHandle=mara_spins');

  const tile = page.getByRole('link', { name: /or trade.*Rated/ }).first();
  const grades = await tile.getByLabel(/^Media/).boundingBox();
  const rating = await tile.getByLabel(/^Rated/).boundingBox();

  expect(rating?.y).toBeLessThan(Number(grades?.y) + Number(grades?.height));
});

test('an offline delete of a record listed meanwhile is refused', async ({ app, page, user }) => {
  const record = await addRecord(user, { artist: 'Haru Mori', title: 'Ferns' });
  await app.openAs(user, `/record/${record.id}`);
  await page.getByRole('button', { name: 'More actions' }).click();
  await app.goOffline();
  await createListing(user, { record_id: record.id });

  await page.getByRole('button', { name: 'Delete record' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
  await page.getByText('Deleted “Ferns”').waitFor();
  await app.goOnline();

  await page.getByRole('button', { name: 'Review' }).click();
  await expect(page.getByText(/Withdraw its listing first/)).toBeVisible();
  expect(await listRecords(user)).toMatchObject([{ market_state: 'listed' }]);
});
