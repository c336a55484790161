import type { Schemas } from '@/core/types';
import { buildOrderTimeline } from '@/ui/orders/orderTimeline';
import { buildOrder, buildOrderEvents } from '@dev/api/orderRows';

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'en-US' }] }));

function listSteps(fields: Partial<Schemas['Order']>) {
  return buildOrderTimeline(buildOrder(fields)).map(({ title, status }) => `${title}: ${status}`);
}

test('a shipped order is at its second of four steps', () => {
  expect(listSteps({})).toEqual([
    'Paid: done',
    'Shipped: current',
    'Delivered: upcoming',
    'Completed: upcoming',
  ]);
});

test('the shipped step shows the tracking number', () => {
  expect(buildOrderTimeline(buildOrder())[1]?.detail).toContain('tracking LX 4410');
});

test.each([
  ['buyer', /^When you confirm, or on .*22/],
  ['seller', /^When the buyer confirms, or on .*22/],
] as const)('the next step shows its deadline to the %s', (role, expectedDetail) => {
  expect(buildOrderTimeline(buildOrder({ role }))[2]?.detail).toMatch(expectedDetail);
});

test('the deadline for a dispute has a time of day', () => {
  const steps = buildOrderTimeline(buildOrder({ state: 'delivered' }));

  expect(steps.at(-1)?.detail).toMatch(/\d:\d\d.*unless you open a dispute$/);
});

test('a dispute replaces the remaining steps', () => {
  const events = buildOrderEvents('created', 'paid', 'shipped', 'disputed');

  expect(listSteps({ state: 'disputed', events }).slice(2)).toEqual([
    'Dispute opened: current',
    'A moderator decides: upcoming',
  ]);
});

test('a completed order has only done steps', () => {
  const events = buildOrderEvents('paid', 'shipped', 'receipt_confirmed', 'completed');

  expect(listSteps({ state: 'completed', events }).at(-1)).toBe('Completed: done');
});

test('a late payment ends with its refund', () => {
  const events = buildOrderEvents('created', 'payment_expired', 'late_payment_refunded');

  expect(
    listSteps({ state: 'cancelled', paid_at: null, payment_status: 'refund_pending', events }),
  ).toEqual([
    'Ordered: done',
    'Not paid within 30 minutes: failed',
    'A payment arrived too late: done',
    'Refund on its way: current',
  ]);
});

test('a tracking number that was erased with an account leaves no label', () => {
  const details = buildOrderTimeline(buildOrder({ tracking: '' })).map(({ detail }) => detail);

  expect(details.join()).not.toContain('tracking');
});
