import type { Page } from '@playwright/test';
import { addWeeks } from 'date-fns/addWeeks';

import type { AppDriver } from '../support/appDriver';
import { expect, test } from '../support/fixtures';
import { addCatalogRecord, addSpins, CARD_STYLE_NAMES, shareCard } from '../support/recaps';
import { saveScreenshots } from '../support/screenshots';
import { addRecord, type TestUser } from '../support/users';

const TITLES = [
  'Lagos Night Bus',
  'Slow Burn',
  'Undertow',
  'Garden Music',
  'Blue Hours',
  'Floresta',
  'Embers',
  'Afterglow',
  'Red Weather',
];
const FIRST_SPIN_TIME = new Date('2025-09-17T12:00:00Z');
const FIRST_WEEK_PATH = '/recaps?kind=week&date=2025-09-17';
const LAST_YEAR_PATH = `/recaps?kind=year&date=${new Date().getFullYear() - 1}-01-01`;

async function saveExportedCards(page: Page, name: string) {
  for (const styleName of CARD_STYLE_NAMES) {
    await page.getByRole('radio', { name: styleName }).click();
    const image = await shareCard(page);
    await image.saveAs(`screenshots/recap-card-${name}-${styleName.toLowerCase()}.png`);
  }
}

/** Gives each record count a week of its own, and saves that week's cards as NAME-COUNT. */
async function saveCardsByRecordCount(
  { app, page, user }: { app: AppDriver; page: Page; user: TestUser },
  name: string,
  recordIds: string[],
  recordCounts: number[],
) {
  test.slow();
  for (const [weekIndex, recordCount] of recordCounts.entries()) {
    for (const [index, recordId] of recordIds.slice(0, recordCount).entries()) {
      const spinCount = Math.max(1, Math.min(recordCount, 5) + 1 - index);
      await addSpins(user, recordId, spinCount, addWeeks(FIRST_SPIN_TIME, weekIndex));
    }
  }
  await app.openAs(user, FIRST_WEEK_PATH);
  for (const recordCount of recordCounts) {
    await saveExportedCards(page, `${name}-${recordCount}`);
    await page.getByRole('button', { name: 'Next week' }).click();
  }
}

test('cards by record count', async ({ app, page, user }) => {
  const recordIds: string[] = [];
  for (const title of TITLES) recordIds.push((await addCatalogRecord(user, title)).id);
  await saveCardsByRecordCount({ app, page, user }, 'records', recordIds, [1, 2, 3, 4, 5, 6, 9]);
});

const LONG_RECORDS = [
  {
    artist: 'The Metropolitan Orchestra of Extraordinary Patience and Friends',
    title: 'Music for Eighteen Lighthouses, Recorded Live on the Longest Night of the Year',
  },
  { artist: '森はるか', title: '真夜中のドアと東京の夜明けのためのピアノ小品集' },
  { artist: 'Ансамбль «Мелодия»', title: 'Лабиринт: джазовые композиции' },
  { artist: 'فرقة النيل', title: 'ليالي القاهرة الطويلة' },
  { artist: '산울림 밴드', title: 'Donaudampfschifffahrtsgesellschaft' },
];

test('cards with long names and no covers', async ({ app, page, user }) => {
  const records = await Promise.all(
    LONG_RECORDS.map((names) =>
      addRecord(user, { ...names, genres: ['Folk, World, & Country'], variant: 'Red' }),
    ),
  );
  const recordIds = records.map(({ id }) => id);
  await saveCardsByRecordCount({ app, page, user }, 'long', recordIds, [1, 3, 5]);
});

test('the cards of a year', async ({ app, mara, page }) => {
  test.slow();
  await app.openAs(mara, LAST_YEAR_PATH);
  await saveExportedCards(page, 'year');
  for (const styleName of CARD_STYLE_NAMES) {
    await page.getByRole('radio', { name: styleName }).click();
    await saveScreenshots(page, `recaps-${styleName.toLowerCase()}`);
  }
});

test('the details of a year', async ({ app, mara, page }) => {
  await app.openAs(mara, LAST_YEAR_PATH);
  await page
    .getByText('days played')
    .evaluate((element) => element.parentElement?.scrollIntoView());
  await saveScreenshots(page, 'recaps-details');
  await page.getByText('Top artists').evaluate((element) => element.scrollIntoView());
  await saveScreenshots(page, 'recaps-artists');
  await page.getByText('First-time plays').evaluate((element) => element.scrollIntoView());
  await saveScreenshots(page, 'recaps-first-plays');
});

for (const kind of ['week', 'month']) {
  test(`the cards and the chart of a ${kind}`, async ({ app, mara, page }) => {
    await app.openAs(mara, `/recaps?kind=${kind}`);
    await page.getByRole('button', { name: `Previous ${kind}` }).click();
    await saveExportedCards(page, kind);
    await page.getByText('Spins by day').evaluate((element) => element.scrollIntoView());
    await saveScreenshots(page, `recaps-chart-${kind}`);
  });
}

test('a month on a small phone, offline', async ({ app, mara, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.openAs(mara, '/recaps?kind=month');
  await expect(page.getByRole('button', { name: 'Share' })).toBeVisible();
  await app.goOffline();
  await saveScreenshots(page, 'recaps-small-offline');
});

test('no spins', async ({ app, page, user }) => {
  await app.openAs(user, '/recaps');
  await expect(page.getByText('No spins this period')).toBeVisible();
  await saveScreenshots(page, 'recaps-empty');
});

test('loading', async ({ app, page, user }) => {
  await page.route('**/sync?*', () => undefined);
  await app.openAs(user, '/recaps');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await saveScreenshots(page, 'recaps-loading');
});

test('a failed first sync', async ({ app, page, user }) => {
  await app.disconnectServer();
  await app.openAs(user, '/recaps');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await saveScreenshots(page, 'recaps-error');
});
