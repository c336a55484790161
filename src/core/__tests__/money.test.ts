import { parseTypedAmount, roundParts, toDecimalAmount, toMinorUnits } from '@/core/money';

test('a decimal amount survives the round trip through minor units', () => {
  expect(toDecimalAmount(toMinorUnits('1.15'))).toBe('1.15');
});

test.each([
  ['12', 1200],
  ['12.5', 1250],
  [' 12,50 ', 1250],
  ['.5', 50],
])('typed amount %p is %p minor units', (text, expected) => {
  expect(parseTypedAmount(text)).toBe(expected);
});

test.each(['', '.', '-3', '1,250', '1e3', 'ten'])('typed amount %p is refused', (text) => {
  expect(parseTypedAmount(text)).toBeNull();
});

test.each([
  [
    { first: 1050, second: 2050 },
    { first: 1100, second: 2000 },
  ],
  [
    { first: 1040, second: 2040 },
    { first: 1000, second: 2100 },
  ],
  [
    { first: -1050, second: -2050 },
    { first: -1100, second: -2000 },
  ],
  [
    { first: 1050, second: 0 },
    { first: 1100, second: 0 },
  ],
  [
    { first: 0, second: 40 },
    { first: 0, second: 40 },
  ],
])('parts %j round to %j', (parts, expected) => {
  expect(roundParts(parts)).toEqual(expected);
});
