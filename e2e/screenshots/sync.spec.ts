import { expect, test } from '../support/fixtures';
import { saveScreenshots } from '../support/screenshots';
import { addRecord } from '../support/users';

test('unsent changes', async ({ app, page, user }) => {
  const record = await addRecord(user, { artist: 'Haru Mori', title: 'Garden Music' });
  await app.openAs(user, '/sync');
  await expect(page.getByText('Everything is synced')).toBeVisible();
  await saveScreenshots(page, 'sync-empty');

  await app.open(`/record/${record.id}/edit`);
  await page.getByLabel('Notes').fill('First pressing, with the insert.');
  await app.disconnectServer();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('1 change is saved on this phone.')).toBeVisible();
  await saveScreenshots(page, 'sync-banner-waiting');
  await page.getByRole('button', { name: 'View', exact: true }).click();
  await expect(page.getByText('Waiting to sync')).toBeVisible();
  await saveScreenshots(page, 'sync-waiting');

  await user.api.DELETE('/records/{record_id}', { params: { path: { record_id: record.id } } });
  await app.reconnectServer();
  await expect(page.getByText('Not saved')).toBeVisible({ timeout: 40_000 });
  await saveScreenshots(page, 'sync-refused');
});
