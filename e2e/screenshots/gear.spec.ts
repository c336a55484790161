import { expect, test } from '../support/fixtures';
import { saveScreenshots } from '../support/screenshots';

test('a full system', async ({ app, page, mara }) => {
  await app.openAs(mara);
  await expect(page.getByRole('searchbox')).toBeVisible();
  await page.getByRole('tab', { name: 'Gear' }).click();
  await saveScreenshots(page, 'gear-list');

  await page.getByRole('button', { name: /Thorens/ }).click();
  await saveScreenshots(page, 'gear-edit');
});

test('no gear on a narrow phone', async ({ app, page, user }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await app.openAs(user);
  await page.getByRole('tab', { name: 'Gear' }).click();
  await expect(page.getByRole('heading', { name: 'No gear yet' })).toBeVisible();
  await saveScreenshots(page, 'gear-empty');

  await page.getByRole('button', { name: 'Add gear' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Enter the brand.')).toBeVisible();
  await saveScreenshots(page, 'gear-invalid');

  await app.open('/gear/unknown');
  await expect(page.getByRole('heading', { name: 'This gear is gone' })).toBeVisible();
  await saveScreenshots(page, 'gear-missing');
});
