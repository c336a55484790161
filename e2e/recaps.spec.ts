import { readFile } from 'node:fs/promises';

import type { Download, Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { addCatalogRecord, addSpins, CARD_STYLE_NAMES, shareCard } from './support/recaps';
import type { TestUser } from './support/users';

test.use({ timezoneId: 'UTC' });

/** Each colour is the ground of that record's cover in the fake Discogs. */
const PLAYS = [
  { title: 'Lagos Night Bus', spinCount: 5, coverColor: [0xe9, 0xb8, 0x24] },
  { title: 'Slow Burn', spinCount: 3, coverColor: [0xf3, 0xb5, 0xa8] },
  { title: 'Undertow', spinCount: 2, coverColor: [0x0f, 0x8a, 0x8c] },
];
/** The smallest of these covers is 300 pixels square, and its ground is over a quarter of it. */
const MIN_COVER_PIXEL_COUNT = 22_500;

async function addPlays(user: TestUser) {
  for (const { title, spinCount } of PLAYS) {
    const record = await addCatalogRecord(user, title);
    await addSpins(user, record.id, spinCount, new Date());
  }
}

/** Returns the PNG's size, and the titles whose cover colour it contains. */
async function inspectImage(page: Page, download: Download) {
  const base64 = await readFile(await download.path(), 'base64');
  return page.evaluate(
    async ({ url, plays, minPixelCount }) => {
      const image = await createImageBitmap(await (await fetch(url)).blob());
      const { width, height } = image;
      const context = new OffscreenCanvas(width, height).getContext('2d')!;
      context.drawImage(image, 0, 0);
      const { data } = context.getImageData(0, 0, width, height);
      const visiblePlays = plays.filter(({ coverColor }) => {
        let pixelCount = 0;
        for (let offset = 0; offset < data.length; offset += 4) {
          // The tolerance allows for the covers' JPEG compression.
          if (
            coverColor.every((value, channel) => Math.abs(data[offset + channel]! - value) <= 6)
          ) {
            pixelCount += 1;
          }
        }
        return pixelCount >= minPixelCount;
      });
      return { width, height, coverTitles: visiblePlays.map(({ title }) => title) };
    },
    { url: `data:image/png;base64,${base64}`, plays: PLAYS, minPixelCount: MIN_COVER_PIXEL_COUNT },
  );
}

const EXPECTED_IMAGE = { width: 1080, height: 1920, coverTitles: PLAYS.map(({ title }) => title) };

test('acceptance check 10: weekly recap card', async ({ app, page, user }) => {
  await addPlays(user);
  await app.openAs(user, '/listening');

  await page.getByRole('button', { name: 'This week recap, 10 spins' }).click();

  const card = page.getByRole('img', { name: '10 spins. Top genre: Funk / Soul.' });
  await expect(card.getByText('10', { exact: true })).toBeVisible();
  await expect(card.getByText('Funk / Soul')).toBeVisible();
  for (const styleName of CARD_STYLE_NAMES) {
    await page.getByRole('radio', { name: styleName }).click();
    expect(await inspectImage(page, await shareCard(page))).toEqual(EXPECTED_IMAGE);
  }
});

test('a card is shared offline with its cached covers', async ({ app, page, user }) => {
  await addPlays(user);
  await app.openAs(user, '/recaps');
  await shareCard(page);

  await app.goOffline();

  expect(await inspectImage(page, await shareCard(page))).toEqual(EXPECTED_IMAGE);
});
