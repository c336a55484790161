export const BLACK_VINYL = '#151412';

const COLORS_BY_WORD = new Map(
  Object.entries({
    amber: '#D98A1F',
    black: BLACK_VINYL,
    blue: '#2F6FBA',
    bone: '#E6DCC3',
    brown: '#6B4528',
    clear: '#C9D3D6',
    cream: '#EBDFC0',
    gold: '#C9A23A',
    gray: '#85888C',
    green: '#2C8A55',
    grey: '#85888C',
    magenta: '#BE2A7C',
    orange: '#EE7723',
    oxblood: '#6A1A20',
    pink: '#EC8FB4',
    purple: '#6B3FA0',
    red: '#C5302A',
    silver: '#B3B7BC',
    teal: '#14898A',
    turquoise: '#2FB8B0',
    violet: '#7B52B8',
    white: '#EFECE4',
    yellow: '#EDC531',
  }),
);

/** Returns the first colour that `variant` gives the disc. "Blue Labels" describes no disc. */
export function getDiscColor(variant: string): string {
  const discPhrases = variant
    .toLowerCase()
    .split(',')
    .filter((phrase) => !/label|sleeve|cover|text/.test(phrase));
  const words = discPhrases.join(' ').split(/[^a-z]+/);
  return words.map((word) => COLORS_BY_WORD.get(word)).find(Boolean) ?? BLACK_VINYL;
}
