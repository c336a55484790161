import type { Locator, Page } from '@playwright/test';

import { getData } from '../support/api';
import { expect, test } from '../support/fixtures';
import { saveScreenshots } from '../support/screenshots';
import { addRecord, type TestUser } from '../support/users';
import { addCatalogRecord, fetchPrices, withholdValuations } from '../support/valuations';

const ALBUMS = ['Blue Hours', 'Lagos Night Bus', 'Garden Music', 'Embers', 'Floresta', 'Undertow'];

function getChart(page: Page): Locator {
  return page.getByRole('img', { name: /Chart of total value/ });
}

async function scrollToHeading(page: Page, name: string): Promise<void> {
  await page.getByRole('heading', { name }).evaluate((heading) => heading.scrollIntoView());
}

async function addPricedRecord(
  user: TestUser,
  ...details: [string, Parameters<typeof addRecord>[1]?]
) {
  const record = await addCatalogRecord(user, ...details);
  await fetchPrices(user, record.release_id);
  return record;
}

test('value screen', async ({ app, mara, page }) => {
  await app.openAs(mara, '/value');
  await expect(getChart(page)).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Biggest risers' })).toBeAttached();
  await saveScreenshots(page, 'value');

  await page.getByRole('tab', { name: 'All' }).click();
  await getChart(page).hover();
  await page.mouse.down();
  await saveScreenshots(page, 'value-scrubbing');
  await page.mouse.up();

  for (const [heading, name] of [
    ['Most valuable', 'value-records'],
    ['By genre', 'value-breakdown'],
    ['Where it comes from', 'value-sources'],
  ] as const) {
    await scrollToHeading(page, heading);
    await saveScreenshots(page, name);
  }
});

test('value screen offline, at the narrowest width', async ({ app, mara, page }) => {
  await page.setViewportSize({ width: 320, height: 844 });
  await app.openAs(mara, '/value');
  await page.getByRole('tab', { name: '1Y' }).click();
  await app.goOffline();
  await expect(page.getByText('Changes are saved on this phone.').last()).toBeVisible();
  await saveScreenshots(page, 'value-offline-narrow');
});

test('value screen while loading', async ({ app, page, user }) => {
  await page.route(
    (url) => url.pathname === '/sync',
    () => undefined,
  );
  await app.openAs(user, '/value');
  await expect(page.getByRole('progressbar', { name: 'Loading' }).last()).toBeVisible();
  await saveScreenshots(page, 'value-loading');
});

test('value screen without its history', async ({ app, mara, page }) => {
  await page.route('**/collection/value/history', (route) =>
    route.fulfill({ status: 500, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await app.openAs(mara, '/value');
  await expect(page.getByText('Your history didn’t load.')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Most valuable' })).toBeVisible();
  await saveScreenshots(page, 'value-history-error');
});

test('value screen without records', async ({ app, page, user }) => {
  await app.openAs(user, '/value');
  await expect(page.getByText('Nothing to value yet')).toBeVisible();
  await saveScreenshots(page, 'value-empty');
});

test('first day and grading queue', async ({ app, page, user }) => {
  await addPricedRecord(user, 'Blue Hours', { media_grade: 'NM' });
  for (const album of ALBUMS.slice(1, 4)) await addPricedRecord(user, album);
  await app.openAs(user, '/value');
  await expect(page.getByText('Your history starts today')).toBeVisible();
  await expect(page.getByText('1 of 4 records valued').last()).toBeVisible();
  await saveScreenshots(page, 'value-first-day');

  await page.getByRole('button', { name: 'Grade one by one' }).click();
  await page.getByRole('button', { name: /Near Mint/ }).click();
  await expect(page.getByText('2 to go')).toBeVisible();
  await saveScreenshots(page, 'value-grading');

  await page.getByRole('button', { name: /Very Good Plus/ }).click();
  await expect(page.getByText('1 to go')).toBeVisible();
  await page.getByRole('button', { name: 'Skip', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Done' })).toBeVisible();
  await saveScreenshots(page, 'value-grading-done');
});

for (const cause of ['needsGrade', 'needsMatch', 'pricePending', 'noPrice']) {
  test(`unvalued records: ${cause}`, async ({ app, mara, page }) => {
    await app.openAs(mara, `/value/unvalued/${cause}`);
    await page.waitForResponse((response) => response.url().includes('/valuations'));
    await saveScreenshots(page, `value-unvalued-${cause}`);
  });
}

test('unvalued records: none left', async ({ app, page, user }) => {
  await app.openAs(user, '/value/unvalued/needsMatch');
  await expect(page.getByText('All sorted')).toBeVisible();
  await saveScreenshots(page, 'value-unvalued-empty');
});

test('value card', async ({ app, mara, page }) => {
  await app.openAs(mara);
  await expect(page.getByText('in prices this past month')).toBeVisible();
  await expect(page.getByText(/more, VG to NM/)).toBeVisible();
  await saveScreenshots(page, 'value-card');

  await page.getByRole('button', { name: /ungraded records/ }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await saveScreenshots(page, 'value-grade-all');
});

test('value card while prices arrive', async ({ app, page, user }) => {
  for (const album of ALBUMS) await addCatalogRecord(user, album, { media_grade: 'NM' });
  await withholdValuations(page);
  await app.openAs(user);
  await expect(page.getByText('Pricing 6 more records…')).toBeVisible();
  await saveScreenshots(page, 'value-card-pricing');
});

test('value screen without Discogs credentials', async ({ app, page, user }) => {
  await addCatalogRecord(user, 'Blue Hours', { media_grade: 'NM' });
  await withholdValuations(page);
  await page.route('**/account', async (route) => {
    const json = { ...user.account, estimates_available: false };
    await route.fulfill({ response: await route.fetch(), json });
  });
  await app.openAs(user, '/value');
  await expect(page.getByText('Waiting for community sales')).toBeVisible();
  await saveScreenshots(page, 'value-no-estimates');
});

test('record with a community value and price changes', async ({ app, mara, page }) => {
  const { results } = await getData(mara.api.GET('/records'));
  await app.openAs(mara, `/record/${results[0]?.id}`);
  await expect(page.getByText(/Median of \d+ sales/)).toBeVisible();
  await saveScreenshots(page, 'value-record');

  const { risers } = await getData(mara.api.GET('/collection/value/movers'));
  await app.open(`/record/${risers[0]?.record_id}`);
  await page.getByRole('button', { name: /Price changes/ }).click();
  await page
    .getByRole('img', { name: /Value at each grade/ })
    .evaluate((chart) => chart.scrollIntoView({ block: 'center' }));
  await saveScreenshots(page, 'value-record-changes');
});

test('records without a value', async ({ app, page, user }) => {
  const ungradedRecord = await addPricedRecord(user, 'Embers', { purchase_price: '35.00' });
  const manualRecord = await addRecord(user, { artist: 'The Attic Lights', title: 'Demo Acetate' });
  await app.openAs(user, `/record/${ungradedRecord.id}`);
  await expect(page.getByText(/from VG to NM/)).toBeVisible();
  await saveScreenshots(page, 'value-record-ungraded');

  await app.open(`/record/${manualRecord.id}`);
  await expect(page.getByText('Needs a catalog match')).toBeVisible();
  await saveScreenshots(page, 'value-record-unmatched');
});
