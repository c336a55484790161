import { ARTWORK_PALETTES } from '@/ui/artworkPalettes';
import { DARK_COLORS, LIGHT_COLORS } from '@/ui/tokens';

function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s scheme', (_, colors) => {
  test.each(['text', 'textMuted', 'accentText', 'success', 'danger'])(
    '%s is readable on every background',
    (colorName) => {
      for (const background of [colors.background, colors.surface, colors.surfaceMuted]) {
        expect(getContrast(colors[colorName], background)).toBeGreaterThanOrEqual(4.5);
      }
    },
  );

  test('text on the accent is readable', () => {
    expect(getContrast(colors.onAccent, colors.accent)).toBeGreaterThanOrEqual(4.5);
  });

  test('control edges are visible', () => {
    expect(getContrast(colors.borderStrong, colors.surface)).toBeGreaterThanOrEqual(3);
  });
});

test.each(ARTWORK_PALETTES)('artwork text is readable on $background', ({ text, background }) => {
  expect(getContrast(text, background)).toBeGreaterThanOrEqual(4.5);
});
