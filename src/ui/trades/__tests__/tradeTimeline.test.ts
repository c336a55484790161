import type { Trade } from '@/ui/trades/tradeSides';
import { getTradeHeadline } from '@/ui/trades/tradeText';
import { buildTradeTimeline } from '@/ui/trades/tradeTimeline';
import { buildTrade, buildTradeEvent, buildTradeParty, buildTradeTerms } from '@dev/api/tradeRows';

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'en-US' }] }));

const SHIPPED = { shipped_at: '2026-01-09T12:00:00Z', tracking: 'LX 1' };
const TERMS_WITH_TOP_UP = buildTradeTerms({ cash_top_up: '12.00', top_up_payer: 'proposer' });

function buildWaitingTrade(fields: Partial<Trade>): Trade {
  return buildTrade({
    state: 'accepted',
    required_action: null,
    parties: [buildTradeParty('proposer'), buildTradeParty('receiver')],
    ...fields,
  });
}

function getTitleWithDeadline(trade: Trade) {
  return buildTradeTimeline(trade).find(({ detail }) => detail?.includes('expires'))?.title;
}

test('an open proposal shows its deadline at the answer', () => {
  expect(getTitleWithDeadline(buildTrade())).toBe('You answer');
});

test('an unpaid top-up shows the deadline at the payment', () => {
  const trade = buildWaitingTrade({ terms: TERMS_WITH_TOP_UP });

  expect(getTitleWithDeadline(trade)).toBe('theo_digs pays the top-up');
});

test('a trade without a top-up shows the deadline at shipping', () => {
  expect(getTitleWithDeadline(buildWaitingTrade({}))).toBe('You both ship');
});

test('the timeline starts at the latest offer', () => {
  const events = [
    buildTradeEvent('proposed', 'proposer'),
    buildTradeEvent('countered', 'receiver'),
  ];

  expect(buildTradeTimeline(buildTrade({ events }))[0]?.title).toBe('You made a counter-offer');
});

test('a one-sided shipment shows its tracking and points to a dispute', () => {
  const trade = buildWaitingTrade({
    state: 'shipped',
    parties: [buildTradeParty('proposer'), buildTradeParty('receiver', SHIPPED)],
    events: [buildTradeEvent('proposed', 'proposer'), buildTradeEvent('shipped', 'receiver')],
  });

  expect(buildTradeTimeline(trade).slice(1, 3)).toMatchObject([
    { title: 'You shipped', detail: expect.stringContaining('LX 1'), status: 'current' },
    { title: 'theo_digs ships', detail: expect.stringContaining('dispute') },
  ]);
});

test('an expired trade ends with its failure and its refund', () => {
  const trade = buildTrade({
    state: 'cancelled',
    group: 'closed',
    terms: TERMS_WITH_TOP_UP,
    payment_status: 'refunded',
    events: [buildTradeEvent('proposed', 'proposer'), buildTradeEvent('shipping_expired')],
  });

  expect(buildTradeTimeline(trade).slice(1)).toMatchObject([
    { title: 'Not shipped within 7 days', status: 'failed' },
    { title: 'Refunded', detail: expect.stringContaining('$12.00') },
  ]);
});

test.each([
  [{ has_address: false }, {}, 'Waiting for their address'],
  [{}, SHIPPED, 'Waiting for them to ship'],
  [SHIPPED, SHIPPED, 'On its way'],
  [SHIPPED, { ...SHIPPED, received_at: SHIPPED.shipped_at }, 'Waiting for them to confirm'],
])('the headline says what the user waits for (%#)', (otherFields, ownFields, expected) => {
  const parties = [
    buildTradeParty('proposer', otherFields),
    buildTradeParty('receiver', ownFields),
  ];

  expect(getTradeHeadline(buildWaitingTrade({ parties }))).toBe(expected);
});

test('the timeline shows a changed address, and not a first one', () => {
  const events = [
    buildTradeEvent('proposed', 'proposer'),
    buildTradeEvent('address_set', 'proposer'),
    buildTradeEvent('address_set', 'receiver'),
    buildTradeEvent('address_set', 'proposer'),
  ];

  const titles = buildTradeTimeline(buildWaitingTrade({ events })).map(({ title }) => title);

  expect(titles.filter((title) => title.includes('address'))).toEqual([
    'theo_digs changed the address',
  ]);
});

test('a late payment leaves the expiry as the failed step', () => {
  const events = [
    buildTradeEvent('proposed', 'proposer'),
    buildTradeEvent('payment_expired'),
    buildTradeEvent('late_payment_refunded'),
  ];

  const steps = buildTradeTimeline(buildTrade({ state: 'cancelled', group: 'closed', events }));

  expect(steps.map(({ status }) => status)).toEqual(['done', 'failed', 'done']);
});
