import type { Page, Route } from '@playwright/test';

import { getData } from '../support/api';
import { addresses } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { createListing } from '../support/listings';
import { addBlueHours, BLUE_HOURS } from '../support/records';
import { saveScreenshots } from '../support/screenshots';
import { createUser } from '../support/users';

const SUGGESTIONS_URL = `${addresses.apiUrl}/discover`;
const SERVER_ERROR = { status: 500, json: { code: 'unknown', detail: '', fields: {} } };

function getSearchField(page: Page) {
  return page.getByRole('searchbox', { name: 'Records, collectors and rooms' });
}

test('suggestions and a pressing', async ({ app, mara, page }) => {
  await app.openAs(mara, '/discover');
  await expect(page.getByText('Pressings for you')).toBeVisible();
  await saveScreenshots(page, 'discover');

  await page.mouse.move(195, 500);
  await page.mouse.wheel(0, 2000);
  await saveScreenshots(page, 'discover-end');

  for (const [index, name] of ['pressings', 'collectors', 'rooms'].entries()) {
    await page.getByRole('button', { name: 'See all' }).nth(index).click();
    await page.waitForURL(`**/discover/${name}`);
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    await saveScreenshots(page, `discover-all-${name}`);
    await page.goBack();
  }

  await page
    .getByRole('link', { name: /\. You (own|like)/ })
    .first()
    .click();
  await expect(page.getByRole('heading', { name: 'Tracklist' })).toBeVisible();
  await saveScreenshots(page, 'release');

  await page.getByRole('heading', { name: 'Tracklist' }).scrollIntoViewIfNeeded();
  await saveScreenshots(page, 'release-details');
  await page.goBack();

  await app.goOffline();
  await page.setViewportSize({ width: 320, height: 640 });
  await expect(page.getByText('This needs a connection.').last()).toBeVisible();
  await saveScreenshots(page, 'discover-offline-small');

  await page
    .getByRole('link', { name: /\. You (own|like)/ })
    .nth(1)
    .click();
  await expect(page.getByText('Prices can’t be loaded right now.')).toBeVisible();
  await saveScreenshots(page, 'release-offline-small');
});

test('search', async ({ app, mara, page }) => {
  await app.openAs(mara, '/discover');
  await getSearchField(page).fill('dub');
  await expect(page.getByRole('heading', { name: 'Records' })).toBeVisible();
  await expect(page.getByText('Look for “dub” on Discogs')).toBeVisible();
  await saveScreenshots(page, 'discover-search');

  await page.getByRole('radio', { name: 'Collectors' }).click();
  await saveScreenshots(page, 'discover-search-collectors');

  await page.getByRole('radio', { name: 'All' }).click();
  await getSearchField(page).fill('zzyzx');
  await expect(page.getByText('Nothing found')).toBeVisible();
  await saveScreenshots(page, 'discover-search-empty');

  await getSearchField(page).fill('marlwoe blue hours');
  await page.getByText('You own this').first().click();
  await expect(page.getByRole('img', { name: /^Value at each grade/ })).toBeVisible();
  await saveScreenshots(page, 'release-owned');
});

test('loading, failure and a new server', async ({ app, page, user }) => {
  const suggestions = await getData(user.api.GET('/discover'));
  const heldRoute = new Promise<Route>((resolve) => void page.route(SUGGESTIONS_URL, resolve));
  await app.openAs(user, '/discover');
  const route = await heldRoute;
  await saveScreenshots(page, 'discover-loading');

  await route.fulfill(SERVER_ERROR);
  await expect(page.getByText('That didn’t load')).toBeVisible();
  await saveScreenshots(page, 'discover-error');

  const json = { ...suggestions, pressings: [], collectors: [] };
  await page.route(SUGGESTIONS_URL, (nextRoute) => nextRoute.fulfill({ json }));
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText('The crates are still filling')).toBeVisible();
  await saveScreenshots(page, 'discover-new-server');

  await page.getByRole('button', { name: 'Edit my genres' }).scrollIntoViewIfNeeded();
  await saveScreenshots(page, 'discover-new-server-end');
});

test('a pressing that is for sale', async ({ app, page, user }) => {
  const seller = await createUser();
  const record = await addBlueHours(seller, BLUE_HOURS.coloredReissue);
  await createListing(seller, { record_id: record.id });
  await app.openAs(user, `/release/${BLUE_HOURS.coloredReissue}`);
  await expect(page.getByRole('img', { name: /^Value at each grade/ })).toBeVisible();
  await saveScreenshots(page, 'release-listed');

  await page.getByRole('heading', { name: 'Pressing' }).scrollIntoViewIfNeeded();
  await saveScreenshots(page, 'release-listings');
});
