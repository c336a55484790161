import { readFile } from 'node:fs/promises';

import { getData } from './support/api';
import { COLLECTION_CSV, pickCsvFile, WANTLIST_CSV } from './support/csvFiles';
import { expect, test } from './support/fixtures';
import { addRecord, createUser } from './support/users';

test('a file imports and its bad row is reported by number', async ({ app, page, user }) => {
  await app.openAs(user, '/import');

  await pickCsvFile(page, COLLECTION_CSV);

  await page.getByRole('button', { name: /Unreadable rows/ }).click();
  await expect(page.getByText(/Row 4/)).toBeVisible();
  await expect(page.getByText(/isn’t a full Discogs release number/)).toBeVisible();
  expect((await getData(user.api.GET('/records'))).results).toHaveLength(2);
});

test('a wantlist is refused as a wantlist', async ({ app, page, user }) => {
  await app.openAs(user, '/import');

  await pickCsvFile(page, WANTLIST_CSV);

  await expect(page.getByRole('alert')).toContainText('That’s a wantlist');
});

test('an export imports into an empty account', async ({ app, page, user }) => {
  const fields = { artist: 'Haru Mori', title: 'Garden Music', notes: '=rare\n“first” press' };
  await addRecord(user, fields);
  await addRecord(user, fields);
  await app.openAs(user, '/settings');
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: /Export as CSV/ }).click();
  const content = await readFile(await (await download).path());
  const newUser = await createUser();
  await app.openAs(newUser, '/import');

  await pickCsvFile(page, content);

  await expect(page.getByText('Imported from collection.csv')).toBeVisible();
  expect((await getData(newUser.api.GET('/records'))).results).toMatchObject([fields, fields]);
});
