/** What a match is replaced with. `groups[0]` is the whole match; a group that took no part is empty. */
type Replacer = (groups: string[], around: { before: string; after: string }) => string;

export type Rule = (text: string) => string;

const CONTEXT_LENGTH = 60;

/** A pattern that matches only between words. `\b` would not do: to it, an accented letter is no letter. */
export function rule(pattern: RegExp | string, replacement: string | Replacer): Rule {
  const source = typeof pattern === 'string' ? pattern : pattern.source;
  const words = new RegExp(`(?<![\\p{L}\\d])(?:${source})(?![\\p{L}\\d])`, 'gu');
  if (typeof replacement === 'string') return (text) => text.replace(words, replacement);
  return (text) =>
    text.replace(words, (...found) => {
      const index: number = found.at(-2);
      const groups: string[] = found.slice(0, -2).map((group) => group ?? '');
      const end = index + groups[0]!.length;
      const before = text.slice(Math.max(0, index - CONTEXT_LENGTH), index);
      return replacement(groups, { before, after: text.slice(end, end + CONTEXT_LENGTH) });
    });
}

export const escapePattern = (text: string) => text.replace(/[\\^$.*+?()[\]{}|/]/g, '\\$&');

/** A space in a key is optional in the text: "v. Chr." and "v.Chr.". */
export const abbreviations = (table: Record<string, string>): Rule[] =>
  Object.entries(table).map(([short, long]) => rule(escapePattern(short).replaceAll(' ', ' ?'), long));

const ROMAN_DIGITS: Record<string, number> = { I: 1, V: 5, X: 10, L: 50, C: 100, D: 500, M: 1000 };

/** 1 to 49: every monarch and century, and hardly a word or an initial. */
export const ROMAN = '(?=[IVX]|XL)(?:XL|X{0,3})(?:IX|IV|V?I{0,3})(?<=[IVXL])';
/** Inscriptions, such as MDCCLV. Shorter ones would catch DC and CD. */
export const LONG_ROMAN =
  '(?=[MDCLXVI]{4}|LX|L[IV]I)M{0,3}(?:CM|CD|D?C{0,3})(?:XC|XL|L?X{0,3})(?:IX|IV|V?I{0,3})';

export function romanValue(numeral = ''): number {
  const values = [...numeral].map((digit) => ROMAN_DIGITS[digit]!);
  return values.reduce((sum, value, index) => sum + (value < (values[index + 1] ?? 0) ? -value : value), 0);
}

const QUEENS =
  /^(Isabel|Eli[sz]abet|[CK]at(h?[ae]r|al)in|Mar[ií]a|Juana|Giovanna|Johanna|Marg(ar|her|re)|[CK]leopatra|Ranavalona|Urraca|Ann?as?$|Bereni[ck]e|Arsino|E?[Ll]eonor)/;
export const isQueen = (name = '') => QUEENS.test(name);

/** Words after which a numeral is a plain number or a letter: "World War II", "Malcolm X". */
const NOT_MONARCHS =
  /^(War|Part|Parte|Partie|Teil|Act|Acto|Acte|Atto|Akt|Vatican|Vatikan|Malcolm|Terminal|District|Distrito|Bezirk|Apollo|Tor|Gate|Generation)$/;

/** A name and its numeral. `trailing` is a pattern for what the language puts after the numeral. */
export function monarchs(
  say: (name: string, number: number, before: string) => string | undefined,
  trailing = '',
): Rule {
  return rule(
    `(\\p{Lu}[\\p{L}\\p{M}]+) (${ROMAN})${trailing}`,
    ([whole = '', name = '', numeral], { before }) =>
      NOT_MONARCHS.test(name) ? whole : (say(name, romanValue(numeral), before) ?? whole),
  );
}

/** A unit's words after "1", the number included, and after any other number. */
export type UnitWords = [one: string, many: string];

/** What differs between the languages in writing out numbers. */
export interface Grammar {
  /** Run first, on numbers that are still digits. */
  rules: Rule[];
  /** A whole number that no rule took. `isGrouped` says it was written with thousands separators, so is no year. */
  number(value: number, context: { isGrouped: boolean; before: string; after: string }): string;
  cardinal(value: number): string;
  groupMark: string;
  decimalMark: string;
  words: Record<'point' | 'to' | 'and' | 'minus', string>;
  units: Record<
    'km/h' | 'km²' | 'm²' | 'km' | 'cm' | 'mm' | 'kg' | 'm' | '°C' | '°' | '%' | '€' | '$' | '£',
    UnitWords
  >;
}
