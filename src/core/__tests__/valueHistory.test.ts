import {
  accumulatePriceMovement,
  getPeriodStart,
  listGradePriceChanges,
  selectPeriod,
  splitChange,
} from '@/core/valueHistory';

const TODAY = '2027-03-31';

function buildSnapshot(date, amount, changes = {}) {
  return { date, amount, price: 0, added: 0, removed: 0, regraded: 0, coverage: 0, ...changes };
}

test.each([
  ['month', '2027-02-28'],
  ['quarter', '2026-12-31'],
  ['year', '2026-03-31'],
  ['all', undefined],
])('the period %s starts on %s', (period, expectedStart) => {
  expect(getPeriodStart(period, TODAY)).toBe(expectedStart);
});

test('a period starts with the last snapshot at or before its first day', () => {
  const snapshots = ['2027-01-01', '2027-02-20', '2027-03-10'].map((date) =>
    buildSnapshot(date, 1),
  );

  const points = selectPeriod(snapshots, 'month', { date: TODAY, amount: 1 });

  expect(points.map(({ date }) => date)).toEqual(['2027-02-20', '2027-03-10', TODAY]);
});

test("the phone's total replaces the server's for today, which keeps its changes", () => {
  const snapshots = [buildSnapshot(TODAY, 500, { price: 20 })];

  expect(selectPeriod(snapshots, 'all', { date: TODAY, amount: 700 })).toEqual([
    buildSnapshot(TODAY, 700, { price: 20 }),
  ]);
});

test("a split sums every day's causes except those that led to its first day", () => {
  const change = splitChange([
    buildSnapshot('2027-03-29', 1000, { added: 1000 }),
    buildSnapshot('2027-03-30', 1350, { price: 50, added: 300 }),
    buildSnapshot(TODAY, 1230, { price: -20, removed: -100 }),
  ]);

  expect(change).toMatchObject({ total: 230, price: 30, added: 300, removed: -100, unsynced: 0 });
});

test('an edit that the server has not seen is not price movement', () => {
  const snapshots = [buildSnapshot('2027-03-30', 1000), buildSnapshot(TODAY, 1000)];

  const change = splitChange(selectPeriod(snapshots, 'month', { date: TODAY, amount: 1400 }));

  expect(change).toMatchObject({ price: 0, unsynced: 400 });
});

test('an import and its first prices leave the price movement flat', () => {
  const points = accumulatePriceMovement([
    buildSnapshot('2027-03-29', 1000, { price: 99 }),
    buildSnapshot('2027-03-30', 9000, { added: 3000, coverage: 5000 }),
    buildSnapshot(TODAY, 9040, { price: 40 }),
  ]);

  expect(points.map(({ amount }) => amount)).toEqual([0, 0, 40]);
});

test("a grade's price changes omit first prices and changes at other grades", () => {
  const changes = [
    { date: '2027-03-03', previous_prices: ['9.00', '5.00'], prices: ['9.00', '6.50'] },
    { date: '2027-03-02', previous_prices: ['8.00', '5.00'], prices: ['9.00', '5.00'] },
    { date: '2027-03-01', previous_prices: ['8.00', null], prices: ['8.00', '5.00'] },
  ];

  expect(listGradePriceChanges(changes, 'NM')).toEqual([
    { date: '2027-03-03', previousAmount: 500, amount: 650 },
  ]);
});
