import { getDeviceCountry, searchCountries } from '@/i18n/countries';

jest.mock('expo-localization', () => ({ getLocales: () => [{ regionCode: '419' }] }));

test('a region that is not a country gives no default', () => {
  expect(getDeviceCountry()).toBe('');
});

test.each([
  ['cote', 'CI'],
  ['zealand', 'NZ'],
  ['holland', 'NL'],
  ['guinea', 'GN'],
])('the first country for "%s" is %s', (text, code) => {
  expect(searchCountries(text)[0]).toBe(code);
});

test('the middle of a word does not match', () => {
  expect(searchCountries('ortugal')).toEqual([]);
});
