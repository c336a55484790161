import { countRemainingCharacters } from '@/ui/feed/textLimits';

test('an emoji counts as one character', () => {
  expect(countRemainingCharacters('🎷🎷', 5)).toBe(3);
});

test('surrounding white space does not count', () => {
  expect(countRemainingCharacters('  mono \n', 4)).toBe(0);
});

test('the count is negative over the limit', () => {
  expect(countRemainingCharacters('stereo', 4)).toBe(-2);
});
