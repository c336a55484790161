import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { getData } from './api';
import { createListing } from './listings';
import type { TestUser } from './users';

const SHIP_TO = { name: 'Mara Lind', line1: '12 Canal Street', city: 'Utrecht', country: 'NL' };

const toOrderParams = (orderId: string) => ({ params: { path: { order_id: orderId } } });

/** Lists "Slow Burn" at 20.00 plus 5.00, and has `buyer` order and pay for it. Returns the order's id. */
export async function createPaidOrder(
  seller: TestUser,
  buyer: TestUser,
  terms?: Parameters<typeof createListing>[1],
): Promise<string> {
  const listing = await createListing(seller, terms);
  const id = randomUUID();
  await buyer.api.POST('/orders', {
    body: { id, listing_id: listing.id, expected_total: '25.00', ship_to: SHIP_TO },
  });
  const checkout = await getData(
    buyer.api.POST('/orders/{order_id}/payment', {
      ...toOrderParams(id),
      body: { return_url: 'ringwear://order' },
    }),
  );
  await fetch(checkout.checkout_url, {
    method: 'POST',
    body: new URLSearchParams({ decision: 'pay' }),
    redirect: 'manual',
  });
  await buyer.api.POST('/orders/{order_id}/payment/refresh', toOrderParams(id));
  return id;
}

export async function createShippedOrder(
  ...parameters: Parameters<typeof createPaidOrder>
): Promise<string> {
  const [seller] = parameters;
  const id = await createPaidOrder(...parameters);
  await seller.api.POST('/orders/{order_id}/ship', {
    ...toOrderParams(id),
    body: { tracking: 'LX 4410 2291 7 NL' },
  });
  return id;
}

export async function fillAddress(page: Page): Promise<void> {
  await page.getByLabel('Full name').fill(SHIP_TO.name);
  await page.getByLabel('Street address').fill(SHIP_TO.line1);
  await page.getByLabel('City or town').fill(SHIP_TO.city);
}

/** Presses the app's pay button, and returns the provider's page. */
export async function openPaymentPage(page: Page): Promise<Page> {
  const popup = page.waitForEvent('popup');
  await page.getByRole('button', { name: /^Pay / }).click();
  return popup;
}

export async function submitPayment(page: Page, decision: 'Pay' | 'Decline' | 'Abandon') {
  const paymentPage = await openPaymentPage(page);
  await paymentPage.getByRole('button', { name: decision }).click({ noWaitAfter: true });
}
