import { pressButton } from './support/account';
import { getData } from './support/api';
import { confirmDialog, expectHeading, getOpenDealId, moveDeadlines } from './support/deals';
import { expect, test } from './support/fixtures';
import { createListing } from './support/listings';
import { fillAddress, submitPayment } from './support/orders';
import { listRecords } from './support/records';
import {
  acceptTrade,
  createProposal,
  setTradeAddress,
  shipTrade,
  toTradeParams,
} from './support/trades';
import { addRecord, createUser } from './support/users';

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
  await expectHeading(page, 'Waiting for an answer');
  const tradeId = getOpenDealId(page);

  await app.openAs(seller, `/trade/${tradeId}`);
  await expect(page.getByText('Would you swap?')).toBeVisible();
  await pressButton(page, 'Counter');
  await page.getByRole('tab', { name: 'They pay' }).click();
  await page.getByLabel('Amount').fill('12,50');
  await pressButton(page, 'Send counter-offer');
  await expectHeading(page, 'Waiting for an answer');

  await app.openAs(user, `/trade/${tradeId}`);
  await pressButton(page, 'Accept');
  await confirmDialog(page, 'Accept');
  await pressButton(page, 'Add address');
  await setTradeAddress(seller, tradeId);
  await fillAddress(page);
  await pressButton(page, 'Save address');
  await submitPayment(page, 'Pay');
  await expectHeading(page, 'Ready to ship');
  await expect(page.getByText('4 Kirkgate')).toBeVisible();

  await shipTrade(seller, tradeId);
  await pressButton(page, 'Add tracking');
  await page.getByLabel('Tracking number').fill('LX 4410 2291 7 NL');
  await pressButton(page, 'Mark as shipped');
  await expectHeading(page, 'On its way');
  await seller.api.POST('/trades/{trade_id}/receive', toTradeParams(tradeId));
  await pressButton(page, 'Confirm received');
  await confirmDialog(page, 'All good');
  await expectHeading(page, 'Traded');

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
  await acceptTrade(seller, tradeId);

  moveDeadlines(tradeId, { days: 7 });

  await app.openAs(user, `/trade/${tradeId}`);
  await expect(page.getByText('Not shipped within 7 days')).toBeVisible();
  expect(await listRecords(seller)).toMatchObject([{ market_state: 'listed' }]);
});

test('cancelling an accepted trade releases its records', async ({ app, page, user }) => {
  const seller = await createUser();
  const { tradeId } = await createProposal(user, seller);
  await acceptTrade(seller, tradeId);
  await app.openAs(user, `/trade/${tradeId}`);

  await pressButton(page, 'Cancel trade');
  await confirmDialog(page, 'Cancel trade');

  await expectHeading(page, 'Cancelled');
  expect(await listRecords(user)).toMatchObject([{ market_state: 'none' }]);
});
