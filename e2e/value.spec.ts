import type { Page } from '@playwright/test';

import { getData } from './support/api';
import { expect, test } from './support/fixtures';
import type { TestUser } from './support/users';
import {
  addCatalogRecord,
  fetchPrices,
  formatDollars,
  withholdValuations,
} from './support/valuations';

async function fetchTotal(user: TestUser): Promise<number> {
  return Number((await getData(user.api.GET('/collection/value'))).total_value);
}

function getTotal(page: Page, amount: number) {
  return page.getByText(formatDollars(amount), { exact: true }).filter({ visible: true }).first();
}

test('values fill in without a refresh', async ({ app, page, user }) => {
  await addCatalogRecord(user, 'Paper Saints No Encore', { media_grade: 'NM' });
  const releaseValuations = await withholdValuations(page);
  await app.openAs(user, '/value');
  await expect(page.getByText('0 of 1 record valued').last()).toBeVisible();

  await releaseValuations();

  await expect(page.getByText('1 of 1 record valued').last()).toBeVisible();
  await expect(getTotal(page, await fetchTotal(user))).toBeVisible();
});

test('a grade given offline moves the total at once and syncs later', async ({
  app,
  page,
  user,
}) => {
  const record = await addCatalogRecord(user, 'Haru Mori Garden Music');
  const [, , veryGoodPlusPrice = 0] = await fetchPrices(user, record.release_id);
  await app.openAs(user, '/value');
  await expect(page.getByText(/more, VG to NM/).last()).toBeVisible();
  await app.goOffline();

  await page.getByRole('button', { name: 'Grade one by one' }).click();
  await page.getByRole('button', { name: /Very Good Plus/ }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(getTotal(page, veryGoodPlusPrice)).toBeVisible();
  await app.goOnline();
  await expect.poll(() => fetchTotal(user)).toBe(veryGoodPlusPrice);
});

test('grading all ungraded records leaves an existing grade alone', async ({ app, page, user }) => {
  await addCatalogRecord(user, 'Ada Marlowe Blue Hours', { media_grade: 'M' });
  await addCatalogRecord(user, 'Haru Mori Garden Music');
  await app.openAs(user, '/value');

  await page.getByRole('button', { name: 'Grade 1 ungraded record' }).last().click();
  await page.getByRole('dialog').getByText('Very Good', { exact: true }).click();

  await expect
    .poll(async () =>
      (await getData(user.api.GET('/records'))).results.map((row) => row.media_grade),
    )
    .toEqual(['VG', 'M']);
});

test('the app and the server agree on the total of a large collection', async ({
  app,
  mara,
  page,
}) => {
  await app.openAs(mara, '/value');

  await expect(getTotal(page, await fetchTotal(mara))).toBeVisible();
});

test('dragging along the chart shows the total of a past day', async ({ app, mara, page }) => {
  const { snapshots } = await getData(mara.api.GET('/collection/value/history'));
  const chart = page.getByRole('img', { name: /Chart of total value/ });
  await app.openAs(mara, '/value');
  await expect(page.getByText(/from community sales/)).toBeVisible();

  await chart.hover({ position: { x: 200, y: 60 } });
  await page.mouse.down();
  await chart.hover({ position: { x: 100, y: 60 } });

  const dayText = await page.getByText(/^\w{3}\s\d+,\s\d{4}$/).innerText();
  const snapshot = snapshots.find(({ date }) => Date.parse(date) === Date.parse(`${dayText} UTC`));
  await expect(getTotal(page, Number(snapshot?.total_value))).toBeVisible();
});

test('history seen once opens without the server', async ({ app, mara, page }) => {
  const chart = page.getByRole('img', { name: /Chart of total value/ });
  await app.openAs(mara, '/value');
  await expect(page.getByRole('heading', { name: /Biggest risers/ })).toBeVisible();
  await expect(chart).toBeVisible();
  await app.disconnectServer();

  await app.open('/value');

  await expect(chart).toBeVisible();
  await expect(page.getByRole('heading', { name: /Biggest risers/ })).toBeVisible();
});
