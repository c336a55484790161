const NON_ASCII = /[^\x00-\x7f]/;
const ACCENTS = /[\u0300-\u036f]/g;
const KATAKANA = /[\u30a1-\u30f6]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;
const APOSTROPHES = /['’ʼ]/g;
const ASCII_SEPARATORS = /[^a-z0-9]+/g;
const SEPARATORS = /[^\p{L}\p{N}\p{M}]+/gu;

/** Letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = {
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
  ς: 'σ',
};
const UNDECOMPOSED_LETTERS = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');

function toHiragana(katakana: string): string {
  return String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET);
}

/**
 * Returns the words of `text`, separated by single spaces, without the differences that search and
 * sort ignore: case, accents, punctuation, character width and the kind of kana.
 */
export function foldText(text: string): string {
  const plainText = text.replace(APOSTROPHES, '');
  // Most text is ASCII, for which Unicode normalization is slow and changes nothing.
  if (!NON_ASCII.test(plainText)) {
    return plainText.toLowerCase().replace(ASCII_SEPARATORS, ' ').trim();
  }
  return plainText
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(UNDECOMPOSED_LETTERS, (letter) => BASE_LETTERS[letter] ?? letter)
    .replace(KATAKANA, toHiragana)
    .replace(SEPARATORS, ' ')
    .trim();
}
