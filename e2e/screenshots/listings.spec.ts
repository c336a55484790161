import type { Page } from '@playwright/test';

import { pressButton } from '../support/account';
import { getData } from '../support/api';
import { confirmDialog } from '../support/deals';
import { addresses } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { createListing } from '../support/listings';
import { addBlueHours, addPhotoFromLibrary, BLUE_HOURS } from '../support/records';
import { saveScreenshots } from '../support/screenshots';
import { addRecord } from '../support/users';
import { fetchPrices } from '../support/valuations';

const isListingRequest = (url: URL) =>
  url.port === String(addresses.apiPort) && url.pathname.startsWith('/listings');

function scrollToHeading(page: Page, name: string): Promise<void> {
  return page
    .getByRole('heading', { name, exact: true })
    .evaluate((heading) => heading.scrollIntoView());
}

test('browsing the Market', async ({ app, page, user }) => {
  test.slow();
  await app.openAs(user, '/market');
  await page.getByRole('link', { name: /Media/ }).first().waitFor();
  await saveScreenshots(page, 'market');

  for (const name of ['Sort listings', 'Grade', 'Price', 'Sale or trade']) {
    await pressButton(page, name);
    await saveScreenshots(page, `market-sheet-${name.toLowerCase().replaceAll(' ', '-')}`);
    await pressButton(page, 'Close');
    await page.getByRole('dialog').waitFor({ state: 'hidden' });
  }
  await pressButton(page, 'Genre');
  await page.getByRole('dialog').getByRole('checkbox', { name: 'Jazz' }).click();
  await saveScreenshots(page, 'market-sheet-genre');
  await pressButton(page, 'Show listings');
  await saveScreenshots(page, 'market-filtered');

  await page
    .getByRole('link', { name: /Ada Marlowe/ })
    .last()
    .click();
  await page.getByRole('heading', { name: 'Condition' }).waitFor();
  await saveScreenshots(page, 'listing');
  await scrollToHeading(page, 'Condition');
  await saveScreenshots(page, 'listing-scrolled');
  await pressButton(page, /^Photo 2 of/);
  await saveScreenshots(page, 'listing-photos');
  await pressButton(page, 'Back');
  await page.goBack();

  await page.getByRole('searchbox', { name: 'Search listings' }).fill('zither');
  await page.getByText('Nothing in this crate').waitFor();
  await saveScreenshots(page, 'market-no-matches');
  await pressButton(page, 'Show all listings');
  await page.getByRole('link', { name: /Media/ }).first().waitFor();
  await page.setViewportSize({ width: 320, height: 640 });
  await app.goOffline();
  await expect(page.getByText('This needs a connection.')).toBeVisible();
  await saveScreenshots(page, 'market-offline-narrow');
});

test('the Market without listings', async ({ app, page, user }) => {
  test.slow();
  await page.route(isListingRequest, () => undefined);
  await app.openAs(user, '/market');
  await page.getByRole('progressbar').waitFor();
  await saveScreenshots(page, 'market-loading');

  const headers = { 'Access-Control-Allow-Origin': '*' };
  await page.route(isListingRequest, (route) =>
    route.fulfill({ headers, status: 500, json: { code: 'server_error', detail: '', fields: {} } }),
  );
  await pressButton(page, 'Sort listings');
  await page.getByRole('radio', { name: 'Lowest price first' }).click();
  await page.getByText('That didn’t load').waitFor();
  await saveScreenshots(page, 'market-error');

  await page.route(isListingRequest, (route) =>
    route.fulfill({ headers, json: { results: [], next_cursor: null } }),
  );
  await pressButton(page, 'Try again');
  await page.getByText('The crates are empty').waitFor();
  await saveScreenshots(page, 'market-empty');
  await pressButton(page, 'My Market');
  await expect(page.getByText('Nothing listed')).toBeVisible();
  await saveScreenshots(page, 'my-market-empty');
});

test('listing a record', async ({ app, page, user }) => {
  test.slow();
  const record = await addBlueHours(user, BLUE_HOURS.original, {
    media_grade: 'VG+',
    sleeve_grade: 'VG',
  });
  await fetchPrices(user, record.release_id);
  await app.openAs(user, `/record/${record.id}`);
  await page.getByRole('button', { name: 'Sell or trade' }).scrollIntoViewIfNeeded();
  await saveScreenshots(page, 'record-market-actions');
  await pressButton(page, 'Sell or trade');
  await saveScreenshots(page, 'listing-form');
  await pressButton(page, 'Publish listing');
  await scrollToHeading(page, 'Photos');
  await saveScreenshots(page, 'listing-form-errors');

  for (const number of [1, 2]) {
    await addPhotoFromLibrary(page);
    await page.getByRole('button', { name: `Remove photo ${number}` }).waitFor();
  }
  await page.getByRole('switch').click();
  await saveScreenshots(page, 'listing-form-photos');
  await page.getByRole('textbox', { name: 'Price' }).fill('48,50');
  await page.getByRole('textbox', { name: 'Shipping' }).fill('5');
  await pressButton(page, /^Ships from/);
  await saveScreenshots(page, 'listing-form-country');
  await page.getByRole('radio', { name: 'Japan' }).click();
  await scrollToHeading(page, 'Terms');
  await saveScreenshots(page, 'listing-form-terms');

  await pressButton(page, 'Publish listing');
  await page.getByRole('button', { name: 'Edit listing' }).waitFor();
  await saveScreenshots(page, 'listing-own');
  await pressButton(page, 'Withdraw');
  await confirmDialog(page, 'Withdraw');
  await expect(page.getByText('Only you can see this listing.')).toBeVisible();
  await saveScreenshots(page, 'listing-withdrawn');
});

test('a trade-only listing with long text, then gone', async ({ app, page, user, mara }) => {
  test.slow();
  const record = await addRecord(user, {
    artist: 'The Amalgamated Dockworkers’ Brass and Steel Orchestra of Rotterdam',
    title: 'Music for a Harbour That Was Filled In Before Any of Us Were Born, Volume Two',
  });
  const listing = await createListing(user, {
    record_id: record.id,
    kind: 'trade',
    sleeve_grade: 'Generic',
  });
  await page.setViewportSize({ width: 320, height: 640 });
  await app.openAs(mara, `/listing/${listing.id}`);
  await page.getByText('Open to trades').waitFor();
  await saveScreenshots(page, 'listing-trade-narrow');

  await user.api.DELETE('/listings/{listing_id}', { params: { path: { listing_id: listing.id } } });
  await page.setViewportSize({ width: 390, height: 844 });
  await page.reload();
  await expect(page.getByText('No longer listed')).toBeVisible();
  await saveScreenshots(page, 'listing-gone');
});

test('My Market', async ({ app, page, mara }) => {
  test.slow();
  const { results } = await getData(
    mara.api.GET('/listings/mine', { params: { query: { state: ['active'] } } }),
  );
  await app.openAs(mara, '/my-market?section=listings');
  await expect(page.getByText(String(results[0]?.title)).last()).toBeVisible();
  await saveScreenshots(page, 'my-market');
});
