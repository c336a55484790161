import { getData } from './support/api';
import { expect, test } from './support/fixtures';
import { addRecord } from './support/users';

test('search keeps the focus while its results change', async ({ app, page, user }) => {
  await addRecord(user, { artist: 'Björk', title: 'Homogenic' });
  await addRecord(user, { artist: 'AC/DC', title: 'Powerage' });
  await app.openAs(user);
  const searchField = page.getByRole('searchbox');

  await searchField.click();
  await page.keyboard.type('bjorkx');
  await expect(page.getByRole('heading', { name: 'No matches' })).toBeVisible();
  await page.keyboard.press('Backspace');

  await expect(page.getByRole('button', { name: /Homogenic/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /Powerage/ })).toBeHidden();
  await expect(searchField).toBeFocused();
});

test('ungraded records are graded in bulk offline, and sync', async ({ app, page, user }) => {
  await addRecord(user, { artist: 'Can', title: 'Tago Mago' });
  await addRecord(user, { artist: 'Neu!', title: 'Neu! 75' });
  await addRecord(user, { artist: 'Faust', title: 'So Far', media_grade: 'G' });
  await app.openAs(user);
  await page.getByRole('button', { name: 'Filter', exact: true }).click();
  await app.goOffline();

  await page.getByRole('checkbox', { name: 'Ungraded' }).click();
  await page.getByRole('button', { name: 'Show 2 records' }).click();
  await page.getByRole('button', { name: 'Select', exact: true }).click();
  await page.getByRole('button', { name: 'Select all' }).click();
  await page.getByRole('button', { name: 'Media grade' }).click();
  await page.getByRole('radio', { name: /Near Mint/ }).click();
  await expect(page.getByText('2 records graded NM')).toBeVisible();
  await app.goOnline();

  await expect
    .poll(async () => {
      const { results } = await getData(user.api.GET('/records'));
      return results.map((record) => record.media_grade).sort();
    })
    .toEqual(['G', 'NM', 'NM']);
});

test('the index jumps to the artists under a letter', async ({ app, page, mara }) => {
  await app.openAs(mara);
  await page.getByRole('button', { name: 'Sort' }).click();
  await page.getByRole('radio', { name: 'Artist' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();

  const index = page.getByRole('slider', { name: 'A to Z index' });
  await index.getByText('V', { exact: true }).click({ force: true });

  await expect(page.getByRole('button', { name: /Velvet Arcade/ }).first()).toBeInViewport();
});

test('a 320 by 640 screen shows a whole record below the overview', async ({ app, page, mara }) => {
  await page.setViewportSize({ width: 320, height: 640 });

  await app.openAs(mara);

  await expect(page.getByText(/streak at risk/)).toBeVisible();
  const firstRecord = page.getByRole('button', { name: /Blue Hours/ }).first();
  await expect(firstRecord).toBeInViewport({ ratio: 0.9 });
});
