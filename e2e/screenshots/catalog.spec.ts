import { expect, test } from '../support/fixtures';
import { addBlueHours, BLUE_HOURS, fetchBlueHours, scanBarcode } from '../support/records';
import { saveScreenshots } from '../support/screenshots';

const UNKNOWN_BARCODE = '4006381333931';

test('search', async ({ app, page, user }) => {
  await app.openAs(user, '/add');
  await expect(page.getByText('Find your pressing')).toBeVisible();
  await saveScreenshots(page, 'add-first-open');

  await addBlueHours(user, BLUE_HOURS.original, { media_grade: 'NM' });
  await app.open('/add');
  await expect(page.getByText('Recently added')).toBeVisible();
  await saveScreenshots(page, 'add-recent');

  await page.getByRole('searchbox').last().fill('marlowe blue hours');
  await expect(page.getByText('You own this')).toBeVisible();
  await saveScreenshots(page, 'add-results');

  await page.getByText('You own another pressing').last().click();
  await expect(page.getByRole('button', { name: 'Add to collection' })).toBeVisible();
  await saveScreenshots(page, 'add-release-form');
});

test('searches without results', async ({ app, discogs, page, user }) => {
  await discogs.addFault({ query: 'stalled search', stall: true });
  await discogs.addFault({ query: 'failed search', status: 500 });
  await app.openAs(user, '/add');
  const field = page.getByRole('searchbox').last();

  await field.fill('stalled search');
  await saveScreenshots(page, 'add-loading');

  await field.fill('zzyzx road quartet');
  await expect(page.getByText('No pressings found')).toBeVisible();
  await saveScreenshots(page, 'add-no-results');

  await field.fill('failed search');
  await expect(page.getByText('The search didn’t work')).toBeVisible();
  await saveScreenshots(page, 'add-error');

  await app.goOffline();
  await field.fill('blue hours');
  await expect(page.getByText('You’re offline')).toBeVisible();
  await saveScreenshots(page, 'add-offline');
});

test('server without Discogs credentials', async ({ app, page, user }) => {
  const account = { ...user.account, catalog_available: false, estimates_available: false };
  await page.route('**/account', (route) => route.abort());
  await app.openAs({ ...user, account }, '/add');
  await expect(page.getByText('Catalog search is off')).toBeVisible();
  await saveScreenshots(page, 'add-not-configured');
});

test('match on a small phone', async ({ app, page, user }) => {
  const record = await addBlueHours(user, BLUE_HOURS.original);
  await page.setViewportSize({ width: 320, height: 640 });
  await app.openAs(user, `/record/${record.id}/match`);
  await expect(page.getByText('Current match')).toBeVisible();
  await saveScreenshots(page, 'record-match');
});

test('scan', async ({ app, page, user }) => {
  const otherPressing = await fetchBlueHours(user, BLUE_HOURS.reissue);
  const record = await addBlueHours(user, BLUE_HOURS.coloredReissue, { media_grade: 'VG+' });
  await app.openAs(user, '/scan');
  await expect(page.getByText('Do I own this?')).toBeVisible();
  await saveScreenshots(page, 'scan-first-open');

  await scanBarcode(page, record.barcodes?.[0]);
  await expect(page.getByText('You own this')).toHaveCount(2);
  await saveScreenshots(page, 'scan-owned');

  await scanBarcode(page, otherPressing.barcodes[0]);
  await expect(page.getByText('You own another pressing')).toHaveCount(2);
  await saveScreenshots(page, 'scan-other-pressing');

  await app.goOffline();
  await scanBarcode(page, UNKNOWN_BARCODE);
  await expect(page.getByText('Searching the catalog needs a connection.')).toBeVisible();
  await saveScreenshots(page, 'scan-offline');
});

test('scan without the camera on a small phone', async ({ app, page, user }) => {
  await page.addInitScript(() => localStorage.setItem('denyPermission.camera', 'true'));
  await page.setViewportSize({ width: 320, height: 640 });
  await app.openAs(user, '/scan');
  await page.getByLabel('Barcode').fill(UNKNOWN_BARCODE);
  await page.getByRole('button', { name: 'Check' }).click();
  await expect(page.getByText('The catalog has no vinyl with this barcode.')).toBeAttached();
  await saveScreenshots(page, 'scan-denied');
});
