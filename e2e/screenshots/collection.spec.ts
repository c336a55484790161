import type { Page } from '@playwright/test';

import { pressButton } from '../support/account';
import { expect, test } from '../support/fixtures';
import { saveScreenshots } from '../support/screenshots';
import { addRecord } from '../support/users';

const LONG_PRESS_MS = 700;

async function sortBy(page: Page, name: string) {
  await pressButton(page, 'Sort');
  await page.getByRole('radio', { name }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('the grid', async ({ app, page, mara }) => {
  await app.openAs(mara);
  await expect(page.getByText('Blue Hours').first()).toBeVisible();
  await saveScreenshots(page, 'collection-grid');

  await page.getByText('Blue Hours').first().click({ delay: LONG_PRESS_MS });
  await saveScreenshots(page, 'collection-quick-actions');
});

test('finding a record', async ({ app, page, mara }) => {
  await app.openAs(mara);
  await sortBy(page, 'Artist');
  await page.getByRole('slider').getByText('M', { exact: true }).click({ force: true });
  await saveScreenshots(page, 'collection-index');

  await pressButton(page, 'Search your collection');
  await page.keyboard.type('blue');
  await saveScreenshots(page, 'collection-search');
  await page.keyboard.type(' xylophone');
  await saveScreenshots(page, 'collection-no-results');
});

test('the list and the menus', async ({ app, page, mara }) => {
  await app.openAs(mara);
  await pressButton(page, 'Show as list');
  await sortBy(page, 'Spin count');
  await saveScreenshots(page, 'collection-list');

  await pressButton(page, 'Sort');
  await saveScreenshots(page, 'collection-sort');
  await pressButton(page, 'Close');

  await pressButton(page, 'Add records');
  await saveScreenshots(page, 'collection-add');
});

test('filtering and selecting', async ({ app, page, mara }) => {
  await app.openAs(mara);
  await pressButton(page, 'Filter');
  await page.getByRole('checkbox', { name: 'Jazz' }).click();
  await page.getByRole('checkbox', { name: '1960s' }).click();
  await saveScreenshots(page, 'collection-filter');
  await pressButton(page, 'Close');

  await pressButton(page, 'Select');
  await page
    .getByRole('checkbox', { name: /Blue Hours/ })
    .first()
    .click();
  await saveScreenshots(page, 'collection-selection');

  await pressButton(page, 'Shelf');
  await saveScreenshots(page, 'collection-shelf');
});

test('before there are records', async ({ app, page, user }) => {
  await page.route('**/sync?*', () => undefined);
  await app.openAs(user);
  await expect(page.getByRole('progressbar', { name: 'Loading' }).last()).toBeVisible();
  await saveScreenshots(page, 'collection-loading');

  await app.disconnectServer();
  await app.open();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await saveScreenshots(page, 'collection-error');

  await page.unrouteAll();
  await app.open();
  await expect(page.getByRole('heading', { name: 'No records yet' })).toBeVisible();
  await app.goOffline();
  await saveScreenshots(page, 'collection-empty-offline');
});

test('long names on a narrow phone', async ({ app, page, user }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await addRecord(user, { artist: '山下達郎', title: 'スペイシー', media_grade: 'NM' });
  await addRecord(user, {
    artist: 'Godspeed You! Black Emperor And The Memorial Orchestra',
    title: 'Lift Your Skinny Fists Like Antennas To Heaven, Remastered',
    media_grade: 'VG+',
  });
  await app.openAs(user);
  await expect(page.getByRole('searchbox')).toBeVisible();
  await saveScreenshots(page, 'collection-narrow-grid');

  await pressButton(page, 'Show as list');
  await pressButton(page, 'Select');
  await pressButton(page, 'Select all');
  await saveScreenshots(page, 'collection-narrow-selection');
});
