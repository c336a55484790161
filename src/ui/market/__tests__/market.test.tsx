import { fireEvent, screen } from 'expo-router/testing-library';

import { pressButton } from '@/testing/pressButton';
import { advanceTime, renderApp } from '@/testing/renderApp';
import { FakeApi } from '@dev/api/FakeApi';
import { createErrorResponse } from '@dev/api/FakeRouter';
import { buildListing } from '@dev/api/listingRows';
import { buildPhoto, buildRecord, buildValuation } from '@dev/api/rows';

const record = buildRecord({
  media_grade: 'VG+',
  sleeve_grade: 'VG',
  photos: [buildPhoto(), buildPhoto()],
});

function createApi(listing = buildListing(), records = [record]) {
  const api = new FakeApi({ records });
  api.on('get', '/listings/{listing_id}', () => listing);
  api.on('get', '/listings', () => ({ results: [listing], next_cursor: null }));
  api.on('get', '/listings/mine', () => ({ results: [listing], next_cursor: null }));
  api.on('post', '/listings', () => listing);
  return api;
}

function listRequests(api, method) {
  return api.requests.filter(
    (request) => request.method === method && request.path === '/listings',
  );
}

async function fillListingForm() {
  fireEvent(screen.getByLabelText('My copy matches both descriptions'), 'valueChange', true);
  fireEvent.changeText(screen.getByLabelText('Price'), '20');
  fireEvent.changeText(screen.getByLabelText('Shipping'), '5,00');
  await pressButton(/^Ships from/);
  fireEvent.press(screen.getByRole('radio', { name: 'Japan' }));
  await advanceTime();
}

test('Market asks the server for the search text and the filters', async () => {
  const { api } = await renderApp('/market', createApi());

  fireEvent.changeText(screen.getByLabelText('Search listings'), 'okafor');
  await pressButton('Grade');
  fireEvent.press(screen.getByRole('radio', { name: /Very Good Plus/ }));
  await pressButton('Price');
  await pressButton('$20 – $50');
  await advanceTime(500);

  expect(Object.fromEntries(listRequests(api, 'get').at(-1).query)).toEqual({
    q: 'okafor',
    min_grade: 'VG+',
    min_price: '20',
    max_price: '50',
    sort: 'newest',
  });
});

test('Listing Detail compares the price with the value at its grade', async () => {
  const listing = buildListing({ price: '45.00', valuation: buildValuation({ release_id: 1 }) });

  await renderApp(`/listing/${listing.id}`, createApi(listing));

  expect(screen.getByText('25% below its value')).toBeOnTheScreen();
});

test('a listing that is gone says so', async () => {
  await renderApp(`/listing/${buildListing().id}`);

  expect(screen.getByRole('heading', { name: 'No longer listed' })).toBeOnTheScreen();
});

test('a withdrawn listing offers to list its record again', async () => {
  const listing = buildListing({ state: 'withdrawn', is_own: true, record_id: record.id });
  await renderApp(`/listing/${listing.id}`, createApi(listing));

  await pressButton('Sell or trade');

  expect(screen).toHavePathname('/listing/new');
});

test('the form shows the fee and what the seller receives', async () => {
  await renderApp(`/listing/new?recordId=${record.id}`, createApi());

  await fillListingForm();

  expect(screen.getByText('−$0.80')).toBeOnTheScreen();
  expect(screen.getByText('$24.20')).toBeOnTheScreen();
});

test('changing a grade revokes the confirmation', async () => {
  const { api } = await renderApp(`/listing/new?recordId=${record.id}`, createApi());
  await fillListingForm();

  await pressButton(/Media: Very Good Plus/);
  fireEvent.press(screen.getByRole('radio', { name: /Near Mint/ }));
  await pressButton('Publish listing');

  expect(screen.getByText('Check your copy against both grades, then confirm.')).toBeOnTheScreen();
  expect(listRequests(api, 'post')).toEqual([]);
});

test('a failed publication is retried with the same id and terms', async () => {
  const api = createApi();
  api.on('post', '/listings', () => createErrorResponse(500, 'server_error'));
  await renderApp(`/listing/new?recordId=${record.id}`, api);
  await fillListingForm();

  await pressButton('Publish listing');
  expect(screen.getByText(/^Something went wrong/)).toBeOnTheScreen();
  await pressButton('Publish listing');

  const [first, second] = listRequests(api, 'post');
  expect(first.body).toMatchObject({ price: '20.00', shipping_price: '5.00', country: 'JP' });
  expect(second.body).toEqual(first.body);
});

test('an edit after a lost response is applied to the published listing', async () => {
  const api = createApi();
  api.on('post', '/listings', () => createErrorResponse(500, 'server_error'));
  await renderApp(`/listing/new?recordId=${record.id}`, api);
  await fillListingForm();
  await pressButton('Publish listing');
  api.on('post', '/listings', () => buildListing({ price: '20.00' }));

  fireEvent.changeText(screen.getByLabelText('Price'), '18');
  await pressButton('Publish listing');

  expect(api.requests.find(({ method }) => method === 'patch')).toMatchObject({
    path: `/listings/${listRequests(api, 'post')[0].body.id}`,
    body: { price: '18.00' },
  });
});

test('My Market counts an order that is paid while it is open', async () => {
  const api = createApi();
  api.on('get', '/orders/action-count', () => ({ count: 0 }));
  await renderApp('/my-market?section=listings', api);

  api.on('get', '/orders/action-count', () => ({ count: 1 }));
  await advanceTime(30_000);

  expect(screen.getByRole('tab', { name: 'Orders · 1' })).toBeOnTheScreen();
});

test('a listed record cannot be deleted from its menu', async () => {
  const api = createApi(buildListing(), [{ ...record, market_state: 'listed' }]);
  await renderApp(`/record/${record.id}`, api);

  await pressButton('More actions');

  expect(screen.getByRole('button', { name: /Delete record/ })).toBeDisabled();
});

test('the form of a reserved record offers only its private fields', async () => {
  const api = createApi(buildListing(), [{ ...record, market_state: 'reserved' }]);

  await renderApp(`/record/${record.id}/edit`, api);

  expect(screen.getByLabelText('Notes')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Media grade/)).toBeNull();
  expect(screen.queryByLabelText('Title')).toBeNull();
});

test.each([
  ['View order', { state: 'reserved', order_id: 'order-1' }, '/order/order-1'],
  ['View trade', { state: 'reserved', trade_id: 'trade-1' }, '/trade/trade-1'],
  ['View trade', { state: 'active', trade_id: 'trade-1' }, '/trade/trade-1'],
] as const)('Listing Detail offers %s for %o', async (label, fields, expectedPath) => {
  const listing = buildListing(fields);
  await renderApp(`/listing/${listing.id}`, createApi(listing));

  await pressButton(label);

  expect(screen).toHavePathname(expectedPath);
});
