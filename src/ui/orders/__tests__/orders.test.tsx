import { focusManager } from '@tanstack/react-query';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import type { Schemas } from '@/core/types';
import { pressButton } from '@/testing/pressButton';
import { advanceTime, renderApp } from '@/testing/renderApp';
import { GeneratedCover } from '@/ui/components/GeneratedCover';
import { FakeApi } from '@dev/api/FakeApi';
import { createErrorResponse } from '@dev/api/FakeRouter';
import { buildListing } from '@dev/api/listingRows';
import { ADDRESS, buildOrder, buildOrderEvents } from '@dev/api/orderRows';
import { buildPhoto } from '@dev/api/rows';

const CHECKOUT_URL = 'https://pay.example/1';
const UNPAID_ORDER = buildOrder({
  state: 'pending_payment',
  payment_status: 'unpaid',
  actions: ['pay', 'cancel'],
  events: buildOrderEvents('created'),
  paid_at: null,
});

function createOrderApi(order: Schemas['Order']) {
  const api = new FakeApi();
  api.on('get', '/orders/{order_id}', () => order);
  api.on('get', '/orders/action-count', () => ({ count: 0 }));
  api.on('post', '/orders/{order_id}/payment/refresh', () => order);
  return api;
}

function createCheckoutApi(address: Schemas['Address'] | null = ADDRESS) {
  const api = createOrderApi(UNPAID_ORDER);
  const listing = buildListing({ price: '20.00', shipping_price: '5.00', revision: 'first' });
  api.on('get', '/listings/{listing_id}', () => listing);
  api.on('get', '/orders/latest-address', () => ({ address }));
  api.on('post', '/orders', () => UNPAID_ORDER);
  api.on('post', '/orders/{order_id}/payment', () => ({ checkout_url: CHECKOUT_URL }));
  return api;
}

function getPostedBody(api: FakeApi, path: string) {
  return api.requests.find((request) => request.method === 'post' && request.path === path)?.body;
}

describe('Checkout', () => {
  test('orders on the terms shown, with the last address', async () => {
    const { api } = await renderApp('/checkout/listing-1', createCheckoutApi());

    await pressButton('Pay $25.00');

    expect(getPostedBody(api, '/orders')).toMatchObject({
      expected_total: '25.00',
      expected_revision: 'first',
      ship_to: ADDRESS,
    });
  });

  test('opens the provider’s page, and stays unpaid until the server says otherwise', async () => {
    const { services } = await renderApp('/checkout/listing-1', createCheckoutApi());

    await pressButton('Pay $25.00');
    await advanceTime();

    expect(jest.mocked(services.browser.openAuthSession).mock.calls[0]?.[0]).toBe(CHECKOUT_URL);
    expect(screen.getByRole('heading', { name: 'Payment due' })).toBeOnTheScreen();
  });

  test('names the missing parts of an address', async () => {
    await renderApp('/checkout/listing-1', createCheckoutApi(null));

    await pressButton('Pay $25.00');

    expect(screen.getByText('Enter the street address.')).toBeOnTheScreen();
  });

  test('shows changed terms and keeps what was typed', async () => {
    const api = createCheckoutApi();
    await renderApp('/checkout/listing-1', api);
    fireEvent.changeText(screen.getByLabelText('City or town'), 'Leiden');
    api.on('post', '/orders', () => createErrorResponse(409, 'order_terms_changed'));
    api.on('get', '/listings/{listing_id}', () =>
      buildListing({ price: '30.00', shipping_price: '5.00' }),
    );

    await pressButton('Pay $25.00');

    expect(screen.getByText(/The seller has just changed this listing/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Pay $35.00' })).toBeOnTheScreen();
    expect(screen.getByLabelText('City or town')).toHaveDisplayValue('Leiden');
  });

  test('warns of terms that changed while the app was in the background', async () => {
    const api = createCheckoutApi();
    await renderApp('/checkout/listing-1', api);
    api.on('get', '/listings/{listing_id}', () =>
      buildListing({ media_grade: 'G', revision: 'second' }),
    );

    act(() => focusManager.setFocused(false));
    await advanceTime(60_000);
    act(() => focusManager.setFocused(true));
    await advanceTime();

    expect(screen.getByText(/The seller has just changed this listing/)).toBeOnTheScreen();
  });

  test('shows a record without a cover as the Market does, and not by its photo', async () => {
    await renderApp('/checkout/listing-1', createCheckoutApi());

    expect(screen.UNSAFE_getByType(GeneratedCover).props.title).toBe('Slow Burn');
  });

  test('says that the order exists when its response was lost', async () => {
    const api = createCheckoutApi();
    await renderApp('/checkout/listing-1', api);
    api.on('post', '/orders', () => createErrorResponse(500, 'server_error'));
    api.on('get', '/listings/{listing_id}', () =>
      buildListing({ state: 'reserved', order_id: 'order-1' }),
    );

    await pressButton('Pay $25.00');

    expect(screen.getByText(/went through with the address you sent first/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'View order' })).toBeOnTheScreen();
  });

  test.each([
    ['an unchanged order reuses its id', ADDRESS.city, 1],
    ['an edited order gets a new id', 'Leiden', 2],
  ])('after a failure, %s', async (_, city, expectedIdCount) => {
    const api = createCheckoutApi();
    const ids: string[] = [];
    api.on('post', '/orders', ({ body }) => {
      ids.push(body.id);
      return createErrorResponse(500, 'server_error');
    });
    await renderApp('/checkout/listing-1', api);
    await pressButton('Pay $25.00');

    fireEvent.changeText(screen.getByLabelText('City or town'), city);
    await pressButton('Pay $25.00');

    expect(ids).toHaveLength(2);
    expect(new Set(ids).size).toBe(expectedIdCount);
  });

  test('is unavailable without a payment provider', async () => {
    const api = createCheckoutApi();
    api.on('get', '/payments/availability', () => ({ is_available: false }));

    await renderApp('/checkout/listing-1', api);

    expect(screen.getByRole('heading', { name: 'Buying is unavailable' })).toBeOnTheScreen();
  });
});

describe('Order Status', () => {
  test('shows the fee and the payout to the seller', async () => {
    await renderApp('/order/order-1', createOrderApi(buildOrder({ role: 'seller', actions: [] })));

    expect(screen.getByLabelText('Seller fee −$0.80')).toBeOnTheScreen();
    expect(screen.getByLabelText('You receive $24.20')).toBeOnTheScreen();
  });

  test('keeps the tracking number when shipping fails', async () => {
    const events = buildOrderEvents('created', 'paid');
    const api = createOrderApi(
      buildOrder({ role: 'seller', state: 'paid', actions: ['ship'], events }),
    );
    api.on('post', '/orders/{order_id}/ship', () => createErrorResponse(500, 'server_error'));
    await renderApp('/order/order-1', api);

    await pressButton('Add tracking');
    fireEvent.changeText(screen.getByLabelText('Tracking number'), 'LX 1');
    await pressButton('Mark as shipped');

    expect(screen.getByText(/Something went wrong/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Tracking number')).toHaveDisplayValue('LX 1');
  });

  test('opens the profile of the other party', async () => {
    await renderApp('/order/order-1', createOrderApi(buildOrder()));

    fireEvent.press(screen.getByRole('link', { name: /theo_digs/ }));
    await advanceTime();

    expect(screen).toHavePathname('/user/theo_digs');
  });

  test('shows a shipment that happens while it is open', async () => {
    const events = buildOrderEvents('created', 'paid');
    const api = createOrderApi(buildOrder({ state: 'paid', actions: [], events }));
    await renderApp('/order/order-1', api);

    api.on('get', '/orders/{order_id}', () => buildOrder({ state: 'shipped' }));
    await advanceTime(30_000);

    expect(screen.getByRole('heading', { name: 'On its way' })).toBeOnTheScreen();
  });

  test('confirms no receipt when the dialog is cancelled', async () => {
    const { api, services } = await renderApp('/order/order-1', createOrderApi(buildOrder()));
    jest.mocked(services.dialogs.confirm).mockResolvedValue(false);

    await pressButton('Confirm received');

    expect(api.requests.map(({ path }) => path)).not.toContain('/orders/order-1/receive');
  });

  test.each([
    ['See it in your collection', { state: 'completed', buyer_record_id: 'r1' }, '/record/r1'],
    ['See your earnings', { state: 'completed', role: 'seller' }, '/my-market'],
    ['See the listing', { state: 'cancelled' }, '/listing/listing-1'],
  ] as const)('offers "%s" for %o', async (label, fields, expectedPath) => {
    await renderApp('/order/order-1', createOrderApi(buildOrder(fields)));

    await pressButton(label);

    expect(screen).toHavePathname(expectedPath);
  });

  test('sends a rating', async () => {
    const api = createOrderApi(buildOrder({ state: 'completed', actions: ['rate'] }));
    await renderApp('/order/order-1', api);

    await pressButton('Rate this order');
    fireEvent.press(screen.getByRole('radio', { name: '4 stars' }));
    await pressButton('Send rating');

    expect(getPostedBody(api, '/ratings')).toMatchObject({ order_id: 'order-1', stars: 4 });
  });
});

describe('an order’s photos', () => {
  const photos = [buildPhoto('front'), buildPhoto('back')];

  test('open in the viewer at the one that was tapped', async () => {
    await renderApp('/order/order-1', createOrderApi(buildOrder({ photos })));

    await pressButton(/photo 2/i);

    expect(screen.getByText('Photo 2 of 2')).toBeOnTheScreen();
  });

  test('are not opened by a link, which leads to the collection', async () => {
    await renderApp('/photos/front', createOrderApi(buildOrder({ photos })));

    expect(screen).toHavePathname('/');
  });
});

test('an order is not polled while another screen covers it', async () => {
  const { api } = await renderApp('/order/order-1', createOrderApi(buildOrder()));
  act(() => router.push('/about'));
  const requestCount = api.requests.length;

  await advanceTime(60_000);

  const paths = api.requests.slice(requestCount).map(({ path }) => path);
  expect(paths.filter((path) => path.startsWith('/orders'))).toEqual([]);
});
