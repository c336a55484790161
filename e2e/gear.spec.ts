import { pickLibraryPhoto } from './support/account';
import { getData } from './support/api';
import { expect, test } from './support/fixtures';

test('gear added offline with a photo survives a restart and syncs', async ({
  app,
  page,
  user,
}) => {
  await app.openAs(user);
  await expect(page.getByRole('heading', { name: 'No records yet' })).toBeVisible();
  await app.disconnectServer();

  await page.getByRole('tab', { name: 'Gear' }).click();
  await page.getByRole('button', { name: 'Add gear' }).click();
  await page.getByLabel('Brand').fill('Rega');
  await page.getByLabel('Model').fill('Planar 3');
  await page.getByRole('button', { name: 'Add a photo' }).click();
  await pickLibraryPhoto(page);
  await expect(page.getByRole('button', { name: 'Change photo' })).toBeVisible();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: /Rega Planar 3/ })).toBeVisible();

  await app.close();
  await app.open();
  await page.getByRole('tab', { name: 'Gear' }).click();
  await expect(page.getByAltText('Photo of Rega Planar 3')).not.toHaveJSProperty('naturalWidth', 0);

  await app.reconnectServer();
  await app.open();
  await expect
    .poll(async () => (await getData(user.api.GET('/gear'))).results)
    .toMatchObject([{ brand: 'Rega', model: 'Planar 3', photo: { url: expect.any(String) } }]);
});
