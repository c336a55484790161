import { fireEvent, screen } from 'expo-router/testing-library';

import { pressButton } from '@/testing/pressButton';
import { advanceTime, renderApp } from '@/testing/renderApp';
import type { TradeRecord } from '@/ui/trades/tradeSides';
import { FakeApi } from '@dev/api/FakeApi';
import { createErrorResponse } from '@dev/api/FakeRouter';
import { buildListing } from '@dev/api/listingRows';
import { buildTrade, buildTradeItem, buildTradeTerms } from '@dev/api/tradeRows';

const EMBERS = buildTradeItem('Embers', '50.00');
const SLOW_BURN = buildTradeItem('Slow Burn', '30.00');
const PROPOSAL_PATH = '/trade/new?listingId=listing-1';

function serveCandidates(api: FakeApi, results: TradeRecord[]) {
  api.on('get', '/trades/candidates', () => ({ results, next_cursor: null }));
}

function createTradeApi(trade = buildTrade()) {
  const api = new FakeApi();
  api.on('get', '/listings/{listing_id}', () =>
    buildListing({ id: 'listing-1', kind: 'both', record_id: SLOW_BURN.record_id }),
  );
  api.on('get', '/trades/{trade_id}', () => trade);
  api.on('post', '/trades', () => trade);
  api.on('post', '/trades/{trade_id}/accept', () => trade);
  api.on('post', '/trades/{trade_id}/counter', () => trade);
  serveCandidates(api, [EMBERS, SLOW_BURN]);
  return api;
}

async function openForm(path: string, api = createTradeApi()) {
  await renderApp(path, api);
  await advanceTime();
  return api;
}

function getPostedBodies(api: FakeApi) {
  return api.requests
    .filter(({ method, path }) => method === 'post' && path.startsWith('/trades'))
    .map(({ body }) => body);
}

test('a proposal sends the chosen record and a top-up with its payer', async () => {
  const api = await openForm(PROPOSAL_PATH);

  await pressButton('Add from your collection');
  fireEvent.press(screen.getByRole('checkbox', { name: /Embers/ }));
  await pressButton(/^Done/);
  fireEvent.press(screen.getByRole('tab', { name: 'They pay' }));
  fireEvent.changeText(screen.getByLabelText('Amount'), '12,50');
  await pressButton('Send proposal');

  expect(getPostedBodies(api)).toMatchObject([
    {
      offered_record_ids: [EMBERS.record_id],
      requested_record_ids: [SLOW_BURN.record_id],
      cash_top_up: '12.50',
      top_up_payer: 'receiver',
    },
  ]);
});

test('a proposal without a record of the user is not sent', async () => {
  const api = await openForm(PROPOSAL_PATH);

  await pressButton('Send proposal');

  expect(screen.getByText('Choose at least one record.')).toBeOnTheScreen();
  expect(getPostedBodies(api)).toEqual([]);
});

test('a counter that is refused for a regraded record shows the new grade and keeps the message', async () => {
  const api = await openForm('/trade/trade-1/counter');
  api.on('post', '/trades/{trade_id}/counter', () =>
    createErrorResponse(409, 'trade_record_changed'),
  );
  serveCandidates(api, [{ ...EMBERS, media_grade: 'G' }, SLOW_BURN]);

  fireEvent.changeText(screen.getByLabelText('Message (optional)'), 'Deal?');
  await pressButton('Send counter-offer');

  expect(screen.getByText('Media G')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message (optional)')).toHaveDisplayValue('Deal?');
});

test('a counter that is edited after a lost response is refused, and not dropped', async () => {
  const api = await openForm('/trade/trade-1/counter');
  let storedId: string | undefined;
  api.on('post', '/trades/{trade_id}/counter', ({ body }) => {
    if (body.id === storedId) return buildTrade();
    if (storedId) return createErrorResponse(409, 'trade_state_conflict');
    storedId = body.id;
    return createErrorResponse(500, 'server_error');
  });
  await pressButton('Send counter-offer');

  fireEvent.changeText(screen.getByLabelText('Message (optional)'), 'Deal?');
  await pressButton('Send counter-offer');

  expect(screen.getByText(/^That didn’t go through/)).toBeOnTheScreen();
});

test('a trade shows the difference between the sides', async () => {
  await renderApp('/trade/trade-1', createTradeApi());

  expect(screen.getByText('$20 in your favour')).toBeOnTheScreen();
});

test('accepting names the version on screen', async () => {
  const api = createTradeApi(buildTrade({ terms: buildTradeTerms({ version: 3 }) }));
  await renderApp('/trade/trade-1', api);

  await pressButton('Accept');

  expect(getPostedBodies(api)).toEqual([{ version: 3 }]);
});

test('an offer that is out of date cannot be accepted', async () => {
  const trade = buildTrade({ outdated_record_ids: [EMBERS.record_id] });
  await renderApp('/trade/trade-1', createTradeApi(trade));

  expect(screen.getByText('Changed or no longer available')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Accept' })).toBeDisabled();
});
