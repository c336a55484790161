import { COLLECTION_CSV, pickCsvFile, WANTLIST_CSV } from '../support/csvFiles';
import { expect, test } from '../support/fixtures';
import { saveScreenshots } from '../support/screenshots';

test('CSV import', async ({ app, page, user }) => {
  await app.openAs(user, '/import');
  await page.getByRole('button', { name: 'How to get your Discogs export' }).click();
  await page.getByRole('button', { name: 'Open Discogs' }).scrollIntoViewIfNeeded();
  await saveScreenshots(page, 'csv-steps');
  await page.getByRole('button', { name: 'Hide the steps' }).click();

  await pickCsvFile(page, WANTLIST_CSV);
  await expect(page.getByRole('alert')).toBeVisible();
  await saveScreenshots(page, 'csv-refused');

  await pickCsvFile(page, COLLECTION_CSV);
  await page.getByText('Row 3').scrollIntoViewIfNeeded();
  await saveScreenshots(page, 'csv-summary');

  await page.getByRole('button', { name: /Unreadable rows/ }).click();
  await expect(page.getByText(/Row 4/)).toBeVisible();
  await saveScreenshots(page, 'csv-unreadable-rows');
});
