import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { addBlueHours, addPhotoFromLibrary, BLUE_HOURS } from '../support/records';
import { saveScreenshots } from '../support/screenshots';
import { addRecord } from '../support/users';

const LONG_RECORD = {
  artist: 'The Greater Northumberland Amateur Radio Orchestra & Пётр Вознесенский',
  title: 'Music for Waiting Rooms, Night Ferries and Other Places Between Places (Volume Two)',
  label: 'Éditions de la Société Phonographique Internationale',
  catno: 'ESPI-2041/2042-DLX',
  year: 1978,
  country: 'UK & Europe',
  format: '2×LP, Album, Limited Edition, Numbered, Gatefold',
  variant: 'Orange and white marbled, 180 g, half-speed mastered',
  media_grade: 'VG+',
  sleeve_grade: 'Generic',
  shelf_location: 'Living room, second shelf from the window, far left',
  purchase_price: '1250.50',
  notes: 'Found at a church sale in Hexham.\nOne tick at the start of side C, otherwise silent.',
} as const;

async function scrollToHeading(page: Page, name: string): Promise<void> {
  await page
    .getByRole('heading', { name, exact: true })
    .evaluate((heading) => heading.scrollIntoView({ block: 'center' }));
}

test('record detail', async ({ app, page, user }) => {
  const record = await addBlueHours(user, BLUE_HOURS.original, {
    media_grade: 'NM',
    sleeve_grade: 'VG+',
    purchase_price: '26.00',
  });
  await app.openAs(user, `/record/${record.id}`);
  await expect(page.getByText(/^Median of/)).toBeVisible();
  await saveScreenshots(page, 'record-detail');

  await scrollToHeading(page, 'Tracklist');
  await saveScreenshots(page, 'record-detail-tracklist');

  await page.getByRole('button', { name: 'More actions' }).click();
  await saveScreenshots(page, 'record-menu');
});

test('photos and other copies', async ({ app, page, user }) => {
  await addBlueHours(user, BLUE_HOURS.original, { media_grade: 'VG', shelf_location: 'Jazz M' });
  const record = await addBlueHours(user, BLUE_HOURS.coloredReissue, { notes: 'A birthday gift.' });
  await app.openAs(user, `/record/${record.id}`);
  await expect(page.getByRole('heading', { name: 'Tracklist' })).toBeVisible();
  await saveScreenshots(page, 'record-detail-ungraded');

  await addPhotoFromLibrary(page);
  await addPhotoFromLibrary(page);
  await scrollToHeading(page, 'Your other copies');
  await saveScreenshots(page, 'record-detail-copies');

  await page.getByRole('button', { name: 'Photo 2 of 2' }).click();
  await saveScreenshots(page, 'record-photo-viewer');
});

test('offline', async ({ app, page, user }) => {
  const record = await addBlueHours(user, BLUE_HOURS.original, { media_grade: 'NM' });
  await app.openAs(user, `/record/${record.id}`);
  await expect(page.getByText(/^Updated/)).toBeVisible();
  await app.disconnectServer();
  await page.reload();
  await expect(page.getByText('Changes are saved on this phone.').last()).toBeVisible();
  await saveScreenshots(page, 'record-detail-offline');
});

test('long text on a small phone', async ({ app, page, user }) => {
  const record = await addRecord(user, { ...LONG_RECORD, genres: ['Electronic', 'Classical'] });
  await page.setViewportSize({ width: 320, height: 640 });
  await app.openAs(user, `/record/${record.id}`);
  await expect(page.getByRole('heading', { name: LONG_RECORD.title })).toBeVisible();
  await saveScreenshots(page, 'record-detail-long');

  await scrollToHeading(page, 'Your copy');
  await saveScreenshots(page, 'record-detail-long-copy');

  await page.getByRole('button', { name: 'Edit record' }).click();
  await saveScreenshots(page, 'record-edit-long');
});

test('deleted and unknown records', async ({ app, page, user }) => {
  const record = await addBlueHours(user, BLUE_HOURS.original);
  await user.api.DELETE('/records/{record_id}', { params: { path: { record_id: record.id } } });
  await app.openAs(user, `/record/${record.id}`);
  await expect(page.getByText('No longer on your shelf')).toBeVisible();
  await saveScreenshots(page, 'record-deleted');

  await app.open('/record/unknown');
  await expect(page.getByText('Not in your collection')).toBeVisible();
  await saveScreenshots(page, 'record-unknown');
});

test('before the first sync', async ({ app, page, user }) => {
  await page.route('**/sync?*', () => undefined);
  await app.openAs(user, '/record/unknown');
  await expect(page.getByRole('progressbar').last()).toBeVisible();
  await saveScreenshots(page, 'record-loading');
});

test('manual entry', async ({ app, page, user }) => {
  await app.openAs(user, '/record/new');
  await expect(page.getByLabel('Artist')).toBeVisible();
  await saveScreenshots(page, 'record-new');

  await page.getByLabel('Purchase price').fill('12,505');
  await page.getByRole('button', { name: 'Add to collection' }).click();
  await expect(page.getByText('Enter the artist.')).toBeVisible();
  await saveScreenshots(page, 'record-new-errors');

  await scrollToHeading(page, 'Genres');
  await saveScreenshots(page, 'record-new-pressing');
});
