import fc from 'fast-check';

import {
  findNearestPoint,
  getAmountTicks,
  getDateTicks,
  plotPoints,
} from '@/ui/value/chartGeometry';

const SIZE = { width: 106, height: 100 };
const POINTS = ['2027-01-01', '2027-01-02', '2027-01-11'].map((date) => ({ date, amount: 500 }));

test('amount ticks are round', () => {
  expect(getAmountTicks({ min: 1_612_300, max: 1_846_200 })).toEqual([
    1_600_000, 1_700_000, 1_800_000, 1_900_000,
  ]);
});

test('two to five amount ticks enclose any domain', () => {
  fc.assert(
    fc.property(fc.nat(1e9), fc.nat(1e9), (min, span) => {
      const ticks = getAmountTicks({ min, max: min + span });

      expect([2, 3, 4, 5]).toContain(ticks.length);
      expect(ticks[0]).toBeLessThanOrEqual(min);
      expect(ticks.at(-1)).toBeGreaterThanOrEqual(min + span);
    }),
    { seed: 1 },
  );
});

test('a two-day history has two date ticks', () => {
  expect(getDateTicks('2027-01-01', '2027-01-02', 300)).toEqual(['2027-01-01', '2027-01-02']);
});

test('a narrow chart has fewer date ticks', () => {
  expect(getDateTicks('2027-01-01', '2027-01-31', 200)).toHaveLength(3);
});

test('points are spaced by date', () => {
  expect(plotPoints(POINTS, { min: 0, max: 1000 }, SIZE).map(({ x }) => x)).toEqual([0, 10, 100]);
});

test('a flat line is drawn at half height', () => {
  expect(plotPoints(POINTS, { min: 500, max: 500 }, SIZE)[0].y).toBe(50);
});

test('a touch selects the nearest day', () => {
  const points = plotPoints(POINTS, { min: 0, max: 1000 }, SIZE);

  expect(findNearestPoint(points, 50).date).toBe('2027-01-02');
});
