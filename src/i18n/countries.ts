import { getLocales } from 'expo-localization';

import { foldText } from '@/core/foldText';
import { COUNTRY_NAMES } from '@/i18n/en/countryNames';

/** Everyday names that a search also accepts. */
const OTHER_NAMES: Record<string, string> = {
  AE: 'UAE',
  CI: 'Ivory Coast',
  CZ: 'Czech Republic',
  GB: 'UK, Great Britain, England, Scotland, Wales, Northern Ireland',
  NL: 'Holland',
  TR: 'Turkey',
  US: 'USA, America',
};

export function getCountryName(code: string): string {
  return COUNTRY_NAMES[code] ?? code;
}

/** Returns the code of the phone's region, or an empty string if that is not a country. */
export function getDeviceCountry(): string {
  const code = getLocales()[0].regionCode ?? '';
  return code in COUNTRY_NAMES ? code : '';
}

/** Returns the codes of the countries with a word, or a code, that starts with `text`. */
export function searchCountries(text: string): string[] {
  const query = foldText(text);
  const getMatchIndex = (code: string) =>
    ` ${foldText(`${COUNTRY_NAMES[code]} ${OTHER_NAMES[code] ?? ''} ${code}`)}`.indexOf(
      ` ${query}`,
    );
  return Object.keys(COUNTRY_NAMES)
    .map((code) => ({ code, matchIndex: getMatchIndex(code) }))
    .filter(({ matchIndex }) => matchIndex >= 0)
    .sort((first, second) => first.matchIndex - second.matchIndex)
    .map(({ code }) => code);
}
