import { comparePrice } from '@/ui/market/comparePrice';

test.each([
  [8000, 'below', 20],
  [9700, 'close', 3],
  [10_400, 'above', 4],
])('a price of %i is %s a value of 10000', (price, relation, percent) => {
  expect(comparePrice(price, 10_000)).toEqual({ relation, percent });
});

test('a value of 0 gives no comparison', () => {
  expect(comparePrice(100, 0)).toBeNull();
});
