import { EMPTY_FILTER, filterRecords, listFacetOptions, UNGRADED } from '@/core/recordFilter';
import { buildRecord } from '@dev/api/rows';

const RECORDS = [
  buildRecord({ title: 'A', genres: ['Jazz'], year: 1959, media_grade: 'VG' }),
  buildRecord({ title: 'B', genres: ['Jazz', 'Rock'], year: 1970, media_grade: 'NM' }),
  buildRecord({ title: 'C', genres: ['Reggae'], year: 1979 }),
  buildRecord({ title: 'D', media_grade: 'VG+' }),
];

function getFilteredTitles(filter) {
  return filterRecords(RECORDS, { ...EMPTY_FILTER, ...filter }).map(({ title }) => title);
}

test('a record needs only one of the options chosen in a facet', () => {
  expect(getFilteredTitles({ genre: ['Rock', 'Reggae'] })).toEqual(['B', 'C']);
});

test('a record must satisfy every facet', () => {
  expect(getFilteredTitles({ genre: ['Jazz'], decade: ['1970'] })).toEqual(['B']);
});

test('a decade runs from its year 0 to its year 9', () => {
  expect(getFilteredTitles({ decade: ['1970'] })).toEqual(['B', 'C']);
});

test('ungraded selects the records without a media grade', () => {
  expect(getFilteredTitles({ grade: [UNGRADED] })).toEqual(['C']);
});

test('grade options are those in the collection, best first', () => {
  expect(listFacetOptions(RECORDS, 'grade')).toEqual(['NM', 'VG+', 'VG', UNGRADED]);
});

test.each([
  ['2xLP, Album, Reissue', ['LP']],
  ['7", 45 RPM, EP', ['7"', 'EP']],
  ['Box Set + 3x12"', ['12"', 'Box Set']],
  ['10 inch', ['10"']],
  ['Repress, Help', []],
])('the format %s gives the options %j', (format, expected) => {
  expect(listFacetOptions([buildRecord({ format })], 'format')).toEqual(expected);
});
