import { LANGUAGES, type CountryFacts, type Language, type Localized } from '@city-stories/contract';
import { countries, type ICountry } from 'countries-list';
import { capitalName } from './capitals';

export const inEachLanguage = <T>(valueIn: (lang: Language) => T) =>
  Object.fromEntries(LANGUAGES.map((lang) => [lang, valueIn(lang)])) as Record<Language, T>;

const displayNames = (type: Intl.DisplayNamesType) =>
  inEachLanguage((lang) => new Intl.DisplayNames(lang, { type }));
const regions = displayNames('region');
const currencies = displayNames('currency');
const languages = displayNames('language');

const namesByCode = new Map<string, Localized>();

/** Other names that people type for a country. */
const COUNTRY_ALIASES: Record<string, string[]> = {
  AE: ['UAE'],
  CZ: ['Czech Republic', 'République tchèque', 'República Checa', 'Repubblica Ceca'],
  GB: ['UK', 'Great Britain', 'Großbritannien', 'Grande-Bretagne', 'Gran Bretaña', 'Gran Bretagna'],
  NL: ['Holland', 'Holanda', 'Hollande', 'Olanda'],
  TR: ['Turkey'],
  US: ['USA', 'EEUU', 'United States of America'],
};

const countryOf = (code: string) => (countries as Record<string, ICountry | undefined>)[code];

export const isCountryCode = (code: string) => countryOf(code) !== undefined;

export function countryNameOf(code: string): Localized {
  const names = namesByCode.get(code) ?? inEachLanguage((lang) => regions[lang].of(code) ?? code);
  namesByCode.set(code, names);
  return names;
}

export const countrySearchNames = (code: string) => [
  ...Object.values(countryNameOf(code)),
  ...(COUNTRY_ALIASES[code] ?? []),
];

/** ISO 4217 also lists units of account, which nobody pays with. */
const FUNDS = new Set(['BOV', 'CHE', 'CHW', 'CLF', 'COU', 'CUC', 'MXV', 'USN', 'USS', 'UYI', 'UYW']);

export function countryFactsOf(code: string, lang: Language): CountryFacts {
  const country = countryOf(code);
  return {
    capital: capitalName(country?.capital ?? '', lang),
    currencies: (country?.currency ?? [])
      .filter((unit) => !FUNDS.has(unit))
      .map((unit) => currencies[lang].of(unit) ?? unit),
    languages: (country?.languages ?? []).map((spoken) => languages[lang].of(spoken) ?? spoken),
  };
}
