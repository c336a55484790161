import { getData } from '../support/api';
import { expect, test } from '../support/fixtures';
import { createListing } from '../support/listings';
import { createModerator, openSection } from '../support/moderation';
import { fillAddress, openPaymentPage } from '../support/orders';
import { addBlueHours, BLUE_HOURS } from '../support/records';
import { saveScreenshots } from '../support/screenshots';
import { createUser } from '../support/users';

const SHEETS = { 'Add tracking': 'tracking', Rate: 'rating' };

test('every state of an order', async ({ app, page, mara }) => {
  test.slow();
  const { results: orders } = await getData(mara.api.GET('/orders'));
  await app.openAs(mara, '/my-market?section=orders');
  await expect(page.getByText(/^Ship by/)).toBeVisible();
  await saveScreenshots(page, 'order-list');

  const ordersByName = new Map(
    orders.toReversed().map((order) => [`${order.role}-${order.state}`, order]),
  );
  for (const [name, order] of ordersByName) {
    const rows = page.getByRole('button').filter({ hasText: order.title });
    const handle = order[order.role === 'buyer' ? 'seller' : 'buyer']?.handle;
    await rows.filter({ hasText: handle }).first().click();
    await expect(page.getByRole('listitem').first()).toBeVisible();
    await saveScreenshots(page, `order-${name}`);
    for (const [label, sheetName] of Object.entries(SHEETS)) {
      const button = page.getByRole('button', { name: new RegExp(`^${label}`) });
      if (!(await button.isVisible())) continue;
      await button.click();
      await saveScreenshots(page, `order-${sheetName}-sheet`);
      await page.getByRole('button', { name: 'Close' }).click();
    }
    await page.goBack();
  }

  await page.getByRole('tab', { name: /Earnings/ }).click();
  await expect(page.getByText(/^Due since/)).toBeVisible();
  await saveScreenshots(page, 'order-earnings');

  await app.open('/ratings/mara_spins');
  await expect(page.getByRole('img', { name: /stars/ }).first()).toBeVisible();
  await saveScreenshots(page, 'order-ratings');
});

test('checkout', async ({ app, page, user }) => {
  const seller = await createUser();
  const record = await addBlueHours(seller, BLUE_HOURS.original);
  const listing = await createListing(seller, { record_id: record.id });
  await app.openAs(user, `/checkout/${listing.id}`);
  await expect(page.getByLabel('Total $25.00')).toBeVisible();
  await saveScreenshots(page, 'checkout');

  await page.getByRole('button', { name: /^Pay / }).click();
  await page.getByLabel('Phone for the courier').scrollIntoViewIfNeeded();
  await saveScreenshots(page, 'checkout-invalid');

  await fillAddress(page);
  const paymentPage = await openPaymentPage(page);
  await expect(paymentPage.getByRole('button', { name: 'Decline' })).toBeVisible();
  await saveScreenshots(paymentPage, 'checkout-provider');
  await paymentPage.getByRole('button', { name: 'Decline' }).click({ noWaitAfter: true });
  await expect(page.getByText('Payment declined.')).toBeVisible();
  await saveScreenshots(page, 'order-declined');

  await page.setViewportSize({ width: 320, height: 640 });
  await app.goOffline();
  await expect(page.getByText('Offline.').last()).toBeVisible();
  await saveScreenshots(page, 'order-offline-narrow');
  await app.goOnline();

  await app.open(`/checkout/${listing.id}`);
  await expect(page.getByRole('heading', { name: 'No longer for sale' })).toBeVisible();
  await saveScreenshots(page, 'checkout-not-for-sale');
});

test('loading, failed and empty states, and the dispute form', async ({ app, page, user }) => {
  const orderPath = '/order/00000000-0000-4000-8000-000000000000';
  let continueRequest = () => {};
  const barrier = new Promise<void>((resolve) => (continueRequest = resolve));
  await page.route('**/orders/0000*', (route) => barrier.then(() => route.continue()));
  await app.openAs(user, orderPath);
  await expect(page.getByRole('heading', { name: 'Order' })).toBeVisible();
  await saveScreenshots(page, 'order-loading');
  continueRequest();
  await expect(page.getByText('That no longer exists.')).toBeVisible();
  await saveScreenshots(page, 'order-error');

  await app.open(`${orderPath}/dispute`);
  await page.getByRole('button', { name: 'Send to a moderator' }).click();
  await saveScreenshots(page, 'order-dispute-form');

  await app.open('/my-market?section=orders');
  await expect(page.getByRole('heading', { name: 'No orders yet' })).toBeVisible();
  await saveScreenshots(page, 'order-list-empty');
  await page.getByRole('tab', { name: /Earnings/ }).click();
  await expect(page.getByRole('heading', { name: 'No earnings yet' })).toBeVisible();
  await saveScreenshots(page, 'order-earnings-empty');
});

test('the moderators’ queues', async ({ app, page }) => {
  await app.openAs(await createModerator(), '/moderator');
  await openSection(page, 'Disputes');
  await expect(page.getByRole('button', { name: 'Settle' }).first()).toBeVisible();
  await saveScreenshots(page, 'dispute-queue');
  await page.getByRole('button', { name: 'Open photo 2' }).first().click();
  await expect(page.getByText(/^Photo 2 of/)).toBeVisible();
  await saveScreenshots(page, 'dispute-photos');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Settle' }).first().click();
  await page.getByRole('radio', { name: /^Refund/ }).click();
  await saveScreenshots(page, 'dispute-settlement');
  await page.getByRole('button', { name: 'Close' }).click();

  await openSection(page, 'Payouts');
  await expect(page.getByRole('button', { name: 'Record transfer' }).first()).toBeVisible();
  await saveScreenshots(page, 'payout-queue');
  await page.getByRole('button', { name: 'Record transfer' }).first().click();
  await saveScreenshots(page, 'payout-transfer');
});
