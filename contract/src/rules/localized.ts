import { LANGUAGES, type Language } from '../vocabulary';

export type Localized<T = string> = Partial<Record<Language, T>>;

/** The wanted language, else English, else the one that the text was written in. */
export function languageOf(map: Localized<unknown>, wanted: Language): Language {
  return [wanted, ...LANGUAGES].find((lang) => map[lang] !== undefined) ?? wanted;
}

export function localize(map: Localized, wanted: Language): string {
  return map[languageOf(map, wanted)] ?? '';
}
