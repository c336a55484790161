import { randomUUID } from 'node:crypto';

import { getData } from './support/api';
import { expectHeading, getOpenDealId, moveDeadlines } from './support/deals';
import { expect, test } from './support/fixtures';
import { createListing } from './support/listings';
import { createModerator, openSection } from './support/moderation';
import { createPaidOrder, createShippedOrder, fillAddress, submitPayment } from './support/orders';
import { addPhotoFromLibrary } from './support/records';
import { createUser } from './support/users';

test('6. Seller fee and payout', async ({ app, page, user }) => {
  const seller = await createUser();
  const listing = await createListing(seller, { price: '20.00', shipping_price: '5.00' });
  await app.openAs(user, `/listing/${listing.id}`);

  await page.getByRole('button', { name: 'Buy' }).click();
  await fillAddress(page);
  await submitPayment(page, 'Pay');
  await expectHeading(page, 'Being packed');
  await expect(page.getByLabel('Total $25.00')).toBeVisible();

  await app.openAs(seller, `/order/${getOpenDealId(page)}`);
  await expect(page.getByLabel('Seller fee −$0.80')).toBeVisible();
  await expect(page.getByLabel('You receive $24.20')).toBeVisible();
});

test('7. Unpaid checkout releases the listing', async ({ app, page, user }) => {
  const { id } = await createListing(await createUser());
  const params = { path: { listing_id: id } };
  const getState = async () =>
    (await getData(user.api.GET('/listings/{listing_id}', { params }))).state;
  await app.openAs(user, `/checkout/${id}`);
  await fillAddress(page);
  await submitPayment(page, 'Abandon');
  await expectHeading(page, 'Payment due');
  expect(await getState()).toBe('reserved');

  moveDeadlines(getOpenDealId(page), { minutes: 30 });

  expect(await getState()).toBe('active');
  await page.reload();
  await expect(page.getByText('Not paid within 30 minutes')).toBeVisible();
});

test('8. Completed order moves the record', async ({ app, page, user }) => {
  const orderId = await createShippedOrder(await createUser(), user);
  await app.openAs(user, `/order/${orderId}`);
  await page.getByRole('button', { name: 'Confirm received' }).click();
  await page.getByRole('button', { name: 'It has arrived' }).click();
  await expectHeading(page, 'Delivered');

  moveDeadlines(orderId, { days: 3 });

  await page.reload();
  await expectHeading(page, 'It’s yours');
  await app.open('/');
  await expect(page.getByRole('button', { name: /Slow Burn/ }).first()).toBeVisible();
});

test('an order that is not shipped within 7 days is refunded', async ({ app, page, user }) => {
  const orderId = await createPaidOrder(await createUser(), user);

  moveDeadlines(orderId, { days: 7 });

  await app.openAs(user, `/order/${orderId}`);
  await expect(page.getByText('Not shipped within 7 days')).toBeVisible();
  await expect(page.getByText('$25.00 to the original payment method')).toBeVisible();
});

test('an order counts as delivered 14 days after shipping', async ({ app, page, user }) => {
  const orderId = await createShippedOrder(user, await createUser());

  moveDeadlines(orderId, { days: 14 });

  await app.openAs(user, `/order/${orderId}`);
  await expect(page.getByText('Counted as delivered')).toBeVisible();
});

test('a declined payment can be tried again', async ({ app, page, user }) => {
  const listing = await createListing(await createUser());
  await app.openAs(user, `/checkout/${listing.id}`);
  await fillAddress(page);
  await submitPayment(page, 'Decline');
  await expect(page.getByText('Payment declined.')).toBeVisible();

  await submitPayment(page, 'Pay');

  await expectHeading(page, 'Being packed');
});

test('the seller ships to the buyer’s address', async ({ app, page, user }) => {
  const orderId = await createPaidOrder(user, await createUser());
  await app.openAs(user, `/order/${orderId}`);
  await expect(page.getByText('12 Canal Street')).toBeVisible();

  await page.getByRole('button', { name: 'Add tracking' }).click();
  await page.getByLabel('Tracking number').fill('LX 77');
  await page.getByRole('button', { name: 'Mark as shipped' }).click();

  await expect(page.getByText('tracking LX 77')).toBeVisible();
});

test('a settled dispute refunds the buyer, who can then rate', async ({ app, page, user }) => {
  const orderId = await createShippedOrder(await createUser(), user);
  const reason = `Side B skips. ${randomUUID()}`;
  await app.openAs(user, `/order/${orderId}`);
  await page.getByRole('button', { name: 'Open dispute' }).click();
  await page.getByLabel('What went wrong?').fill(reason);
  await addPhotoFromLibrary(page);
  await page.getByRole('button', { name: 'Send to a moderator' }).click();
  await expectHeading(page, 'In dispute');

  await app.openAs(await createModerator(), '/moderator');
  await openSection(page, 'Disputes');
  const card = page.getByRole('group').filter({ hasText: reason });
  // The queue is virtualized, and the seeded disputes come first.
  await page.getByRole('button', { name: 'Settle' }).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    expect(await card.count()).toBe(1);
  }).toPass();
  await card.getByRole('button', { name: 'Settle' }).click();
  await page.getByRole('radio', { name: /^Refund/ }).click();
  await page.getByRole('button', { name: 'Settle dispute' }).click();
  await expect(page.getByText(reason)).toBeHidden();

  await app.openAs(user, `/order/${orderId}`);
  await expect(page.getByLabel(/^Done, Refunded, \$25\.00/)).toBeVisible();
  await page.getByRole('button', { name: /^Rate/ }).click();
  await page.getByRole('radio', { name: '2 stars' }).click();
  await page.getByRole('button', { name: 'Send rating' }).click();
  await expect(page.getByText('Your rating')).toBeVisible();
});
