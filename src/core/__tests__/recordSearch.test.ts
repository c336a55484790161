import { searchRecords } from '@/core/recordSearch';
import { buildRecord } from '@dev/api/rows';

function isMatch(query, fields) {
  return searchRecords([buildRecord(fields)], query).length === 1;
}

test.each(['artist', 'title', 'label', 'catno', 'variant', 'notes'])('searches %s', (field) => {
  expect(isMatch('zephyr', { [field]: 'The Zephyr Song' })).toBe(true);
});

test.each([
  ['bjork', 'Björk'],
  ['BJÖRK', 'Bjork'],
  ['acdc', 'AC/DC'],
  ['ac dc', 'AC/DC'],
  ['ac/dc', 'ACDC'],
  ['rem', 'R.E.M.'],
  ['blp1577', 'BLP 1577'],
  ['blp 1577', 'BLP-1577'],
  ['dont', 'Don’t Look Back'],
  ['simon & garfunkel', 'Simon And Garfunkel'],
  ['royksopp', 'Røyksopp'],
  ['stanislaw', 'Stanisław Sojka'],
  ['strasse', 'Straße'],
  ['agaetis', 'Ágætis Byrjun'],
  ['istanbul', 'İstanbul'],
  ['кино', 'КИНО'],
  ['елка', 'Ёлка'],
  ['達郎', '山下達郎'],
  ['かしおぺあ', 'カシオペア'],
  ['ｶｼｵﾍﾟｱ', 'カシオペア'],
  ['ymo', 'ＹＭＯ'],
  ['!!!', '!!!'],
])('"%s" finds "%s"', (query, artist) => {
  expect(isMatch(query, { artist })).toBe(true);
});

test('words match in any order and in different fields', () => {
  expect(isMatch('blue davis', { artist: 'Miles Davis', title: 'Kind Of Blue' })).toBe(true);
});

test('every word must match', () => {
  expect(isMatch('davis red', { artist: 'Miles Davis', title: 'Kind Of Blue' })).toBe(false);
});

test('a term does not run from the middle of one word into the next', () => {
  expect(isMatch('eno', { label: 'Blue Note' })).toBe(false);
});

test('a term does not run from one field into the next', () => {
  expect(isMatch('cantago', { artist: 'Can', title: 'Tago Mago' })).toBe(false);
});

test('punctuation alone does not match everything', () => {
  expect(isMatch('(*', {})).toBe(false);
});

test('a blank query returns every record', () => {
  const records = [buildRecord(), buildRecord()];

  expect(searchRecords(records, '  ')).toBe(records);
});
