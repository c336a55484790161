import path from 'node:path';

import type { Page } from '@playwright/test';

import { getData } from './support/api';
import { expect, test } from './support/fixtures';
import { createListing } from './support/listings';
import { fillAddress, moveDeadlines, submitPayment } from './support/orders';
import { listRecords } from './support/records';
import { createProposal, giveAddress, shipTrade, toTradeParams } from './support/trades';
import { addRecord, createUser } from './support/users';

async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).click();
}

async function confirmDialog(page: Page, name: string) {
  await page.getByRole('alertdialog').getByRole('button', { name }).click();
}

async function expectHeadline(page: Page, name: string) {
  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}

test('a countered trade with a top-up swaps the records', async ({ app, page, user }) => {
  test.slow();
  const seller = await createUser();
  const listing = await createListing(seller);
  await addRecord(user, { artist: 'Eli Brandt Trio', title: 'Embers', media_grade: 'NM' });

  await app.openAs(user, `/listing/${listing.id}`);
  await pressButton(page, 'Propose trade');
  await pressButton(page, 'Add from your collection');
  await page.getByRole('checkbox', { name: /Embers/ }).click();
  await pressButton(page, /^Done/);
  await page.getByLabel('Message (optional)').fill('Would you swap?');
  await pressButton(page, 'Send proposal');
  await expectHeadline(page, 'Waiting for an answer');
  const tradeId = path.basename(new URL(page.url()).pathname);

  await app.openAs(seller, `/trade/${tradeId}`);
  await expect(page.getByText('Would you swap?')).toBeVisible();
  await pressButton(page, 'Counter');
  await page.getByRole('tab', { name: 'They pay' }).click();
  await page.getByLabel('Amount').fill('12,50');
  await pressButton(page, 'Send counter-offer');
  await expectHeadline(page, 'Waiting for an answer');

  await app.openAs(user, `/trade/${tradeId}`);
  await pressButton(page, 'Accept');
  await confirmDialog(page, 'Accept');
  await pressButton(page, 'Add address');
  await giveAddress(seller, tradeId);
  await fillAddress(page);
  await pressButton(page, 'Save address');
  await submitPayment(page, 'Pay');
  await expectHeadline(page, 'Ready to ship');
  await expect(page.getByText('4 Kirkgate')).toBeVisible();

  await shipTrade(seller, tradeId);
  await pressButton(page, 'Add tracking');
  await page.getByLabel('Tracking number').fill('LX 4410 2291 7 NL');
  await pressButton(page, 'Mark as shipped');
  await expectHeadline(page, 'On its way');
  await seller.api.POST('/trades/{trade_id}/receive', toTradeParams(tradeId));
  await pressButton(page, 'Confirm received');
  await confirmDialog(page, 'All good');
  await expectHeadline(page, 'Traded');

  expect(await listRecords(user)).toMatchObject([{ title: 'Slow Burn', media_grade: 'VG+' }]);
  expect(await listRecords(seller)).toMatchObject([{ title: 'Embers', media_grade: 'NM' }]);
  const payouts = await getData(seller.api.GET('/payouts'));
  expect(payouts.results).toMatchObject([{ amount: '12.50' }]);

  await pressButton(page, /^Rate /);
  await page.getByRole('radio', { name: '5 stars' }).click();
  await pressButton(page, 'Send rating');
  await expect(page.getByText('Your rating')).toBeVisible();
});

test('a trade that neither party ships expires after 7 days', async ({ app, page, user }) => {
  const seller = await createUser();
  const { tradeId } = await createProposal(user, seller);
  await seller.api.POST('/trades/{trade_id}/accept', {
    ...toTradeParams(tradeId),
    body: { version: 1 },
  });

  moveDeadlines(tradeId, { days: 7 });

  await app.openAs(user, `/trade/${tradeId}`);
  await expect(page.getByText('Not shipped within 7 days')).toBeVisible();
  expect(await listRecords(seller)).toMatchObject([{ market_state: 'listed' }]);
});
