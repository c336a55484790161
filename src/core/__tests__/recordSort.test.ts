import { getDefaultSort, getIndexSections, sortRecords } from '@/core/recordSort';
import { getSpinStatisticsByRecordId } from '@/core/spinStatistics';
import { buildRecord, buildSpin, buildValuation } from '@dev/api/rows';

const buildByArtists = (artists) => artists.map((artist) => buildRecord({ artist }));
const getArtists = (records) => records.map(({ artist }) => artist);
const getTitles = (records) => records.map(({ title }) => title);

test.each([
  ['a leading "The" is ignored', ['ABBA', 'The Beatles', 'Can', 'Them', 'The Who']],
  ['case and accents are ignored', ['air', 'Édith Piaf', 'Eno', 'Øystein Sunde', 'Pixies']],
  ['a name precedes its extensions', ['Can', 'Can Do', 'Canned Heat']],
])('by artist, %s', (_, expected) => {
  const records = buildByArtists(expected).reverse();

  expect(getArtists(sortRecords(records, getDefaultSort('artist')))).toEqual(expected);
});

test("an artist's records are in order of release, with unknown years last", () => {
  const records = [null, 1971, 1959].map((year) => buildRecord({ year }));

  const sorted = sortRecords(records, getDefaultSort('artist'));

  expect(sorted.map(({ year }) => year)).toEqual([1959, 1971, null]);
});

test('titles sort in descending order', () => {
  const records = ['Embers', 'The Wall', 'Afterglow'].map((title) => buildRecord({ title }));

  const sorted = sortRecords(records, { field: 'title', direction: 'descending' });

  expect(getTitles(sorted)).toEqual(['The Wall', 'Embers', 'Afterglow']);
});

test('added dates compare as instants, whatever their precision', () => {
  const records = [
    buildRecord({ title: 'Older', created_at: '2026-01-01T12:00:00Z' }),
    buildRecord({ title: 'Newer', created_at: '2026-01-01T12:00:00.500Z' }),
  ];

  expect(getTitles(sortRecords(records, getDefaultSort('added')))).toEqual(['Newer', 'Older']);
});

test.each([
  ['descending', ['Mint', 'Good', 'Ungraded']],
  ['ascending', ['Good', 'Mint', 'Ungraded']],
] as const)('records without a value come last in %s order', (direction, expected) => {
  const prices = [800, 700, 600, 500, 400, 300, 200, 100];
  const valuations = new Map([[1, { ...buildValuation({ release_id: 1 }), prices }]]);
  const records = [
    buildRecord({ title: 'Ungraded', release_id: 1 }),
    buildRecord({ title: 'Good', release_id: 1, media_grade: 'G' }),
    buildRecord({ title: 'Mint', release_id: 1, media_grade: 'M' }),
  ];

  const sorted = sortRecords(records, { field: 'value', direction }, { valuations });

  expect(getTitles(sorted)).toEqual(expected);
});

describe('by listening', () => {
  const records = ['Never', 'Often', 'Lately'].map((title) => buildRecord({ id: title, title }));
  const spinStatistics = getSpinStatisticsByRecordId([
    buildSpin({ record_id: 'Often', local_date: '2026-01-01' }),
    buildSpin({ record_id: 'Often', local_date: '2026-01-02' }),
    buildSpin({ record_id: 'Lately', local_date: '2026-06-01' }),
  ]);

  test.each([
    ['spins', 'descending', ['Often', 'Lately', 'Never']],
    ['lastPlayed', 'descending', ['Lately', 'Often', 'Never']],
    ['lastPlayed', 'ascending', ['Never', 'Often', 'Lately']],
  ] as const)('%s %s gives %j', (field, direction, expected) => {
    const sorted = sortRecords(records, { field, direction }, { spinStatistics });

    expect(getTitles(sorted)).toEqual(expected);
  });
});

test('the index gives the first record of each letter', () => {
  const records = buildByArtists(['10cc', 'The Beatles', 'Björk', 'Can', 'Кино', '山下達郎']);

  expect(getIndexSections(records, 'artist')).toEqual([
    { letter: '#', firstIndex: 0 },
    { letter: 'B', firstIndex: 1 },
    { letter: 'C', firstIndex: 3 },
    { letter: '…', firstIndex: 4 },
  ]);
});

test('a numeric sort has no index', () => {
  expect(getIndexSections([buildRecord()], 'value')).toEqual([]);
});
