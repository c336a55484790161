import { BLACK_VINYL, getDiscColor } from '@/core/discColor';

test('the first named colour decides', () => {
  expect(getDiscColor('180g, Red With White Splatter')).toBe(getDiscColor('red'));
  expect(getDiscColor('red')).not.toBe(BLACK_VINYL);
});

test.each(['', 'Remastered', 'Blue Labels'])('variant %p is black', (variant) => {
  expect(getDiscColor(variant)).toBe(BLACK_VINYL);
});
