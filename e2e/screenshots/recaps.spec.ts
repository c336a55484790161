import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { addCatalogRecord, addSpins, CARD_STYLE_NAMES, shareCard } from '../support/recaps';
import { saveScreenshots } from '../support/screenshots';
import { addRecord } from '../support/users';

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
const SPIN_TIME = new Date('2025-09-17T12:00:00Z');
const WEEK_PATH = '/recaps?kind=week&date=2025-09-17';
const LAST_YEAR_PATH = `/recaps?kind=year&date=${new Date().getFullYear() - 1}-01-01`;

async function saveExportedCards(page: Page, name: string) {
  for (const styleName of CARD_STYLE_NAMES) {
    await page.getByRole('radio', { name: styleName }).click();
    const image = await shareCard(page);
    await image.saveAs(`screenshots/recap-card-${name}-${styleName.toLowerCase()}.png`);
  }
}

for (const recordCount of [1, 2, 3, 4, 5, 6, 9]) {
  test(`cards with ${recordCount} records`, async ({ app, page, user }) => {
    for (const [index, title] of TITLES.slice(0, recordCount).entries()) {
      const record = await addCatalogRecord(user, title);
      await addSpins(user, record.id, recordCount + 1 - index, SPIN_TIME);
    }
    await app.openAs(user, WEEK_PATH);
    await saveExportedCards(page, String(recordCount));
  });
}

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

for (const recordCount of [1, 3, 5]) {
  test(`cards with ${recordCount} long names and no covers`, async ({ app, page, user }) => {
    for (const [index, names] of LONG_RECORDS.slice(0, recordCount).entries()) {
      const record = await addRecord(user, {
        ...names,
        genres: ['Folk, World, & Country'],
        variant: 'Red',
      });
      await addSpins(user, record.id, 40 - 6 * index, SPIN_TIME);
    }
    await app.openAs(user, WEEK_PATH);
    await saveExportedCards(page, `long-${recordCount}`);
  });
}

test('a year', async ({ app, mara, page }) => {
  await app.openAs(mara, LAST_YEAR_PATH);
  await saveExportedCards(page, 'year');
  for (const styleName of CARD_STYLE_NAMES) {
    await page.getByRole('radio', { name: styleName }).click();
    await saveScreenshots(page, `recaps-${styleName.toLowerCase()}`);
  }
  await page
    .getByText('days played')
    .evaluate((element) => element.parentElement?.scrollIntoView());
  await saveScreenshots(page, 'recaps-details');
  await page.getByText('First-time plays').evaluate((element) => element.scrollIntoView());
  await saveScreenshots(page, 'recaps-first-plays');
});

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
