import { toCardinal, toOrdinal } from 'n2words/it-IT';
import { abbreviations, isQueen, monarchs, ROMAN, romanValue, rule, type Grammar } from '../rules';

/** After these, a capital I is the article that opens a title. */
const BEFORE_ARTICLE = /^(Da|De|Ne|In|Con|Per|Su|Tra|Ma|Anche|Poi)$/;

const ordinal = (value: number, isFeminine = false) => toOrdinal(value).replace(/o$/, isFeminine ? 'a' : 'o');

const cardinal = (value: number) => toCardinal(value).replace(/uno(?= mili)/, 'un');

/** "S." is San, Santa, Santo or Sant', by the name that follows. */
function saint(name: string): string {
  if (/^[AEIOU]/.test(name)) return `Sant'${name}`;
  if (/^S[^aeiou]/.test(name)) return `Santo ${name}`;
  const isFeminine =
    /a$|^Croce$/.test(name) && !/^(Luca|Nicola|Mattia|Barnaba|Bonaventura|Zaccaria)$/.test(name);
  return `${isFeminine ? 'Santa' : 'San'} ${name}`;
}

export const italian: Grammar = {
  rules: [
    ...abbreviations({
      'a. C.': 'avanti Cristo',
      'd. C.': 'dopo Cristo',
      'SS.': 'Santi',
      'Sig.': 'signor',
      'sig.': 'signor',
      'Dott.': 'dottor',
      'dott.': 'dottor',
      'Prof.': 'professor',
      'prof.': 'professor',
      'sec.': 'secolo',
      'ca.': 'circa',
      'ecc.': 'eccetera',
    }),
    // After a first name it is an initial.
    rule(/(?<!\S \p{Lu}\p{Ll}+ |^(?:Harry|Ulysses|William|Thomas) )S\. ?(\p{Lu}\p{Ll}+)/u, ([, name = '']) =>
      saint(name),
    ),
    rule(/(?<=(?:Piazza|Via|Porta|Ponte|Castel|Monte|Basilica) )S\. ?(\p{Lu}\p{Ll}+)/u, ([, name = '']) =>
      saint(name),
    ),
    rule(/n[.°º] ?(\d+)/, 'numero $1'),
    rule(`(${ROMAN})(?=(?:(?:,| e| o| al| e il| e l'| all') ?[IVX]+)* (?:secol|millenni)o)`, ([, numeral]) =>
      ordinal(romanValue(numeral)),
    ),
    rule(`(?<=[Ss]ecol[oi] (?:[IVX]+(?:,| e) )*)${ROMAN}`, ([numeral]) => ordinal(romanValue(numeral))),
    monarchs((name, number) =>
      BEFORE_ARTICLE.test(name) ? undefined : `${name} ${ordinal(number, isQueen(name))}`,
    ),
    // An article makes any other numeral an ordinal: "la XVIII dinastia", "nel V".
    rule(`(?<=(?:^| )(\\p{L}*l[a']?) ?)(?!I[^IVX])(${ROMAN})`, ([whole = '', article = '', numeral = '']) =>
      article.endsWith('a') && numeral.length === 1
        ? whole
        : ordinal(romanValue(numeral), article.endsWith('a')),
    ),
    rule(/([1-9]\d{0,2})([º°ª])(?= \p{Ll}|$)(?! (?:di|all)\b)/u, ([, value, mark]) =>
      ordinal(Number(value), mark === 'ª'),
    ),
    rule(/1(?= (?:gennaio|febbraio|marzo|aprile|maggio|giugno|luglio|agosto|\p{Ll}+bre)\b)/u, 'primo'),
    rule(/1(?= (?:milione|miliardo)\b)/, 'un'),
    rule(
      /(\d{1,2}):(\d\d)/,
      ([, hour, minutes]) => `${Number(hour)}${minutes === '00' ? '' : ` e ${Number(minutes)}`}`,
    ),
  ],
  number: cardinal,
  cardinal,
  groupMark: '.\u202f',
  decimalMark: ',.',
  words: { point: 'virgola', to: 'a', and: 'e', minus: 'meno' },
  units: {
    'km/h': ["un chilometro all'ora", "chilometri all'ora"],
    'km²': ['un chilometro quadrato', 'chilometri quadrati'],
    'm²': ['un metro quadrato', 'metri quadrati'],
    km: ['un chilometro', 'chilometri'],
    cm: ['un centimetro', 'centimetri'],
    mm: ['un millimetro', 'millimetri'],
    kg: ['un chilo', 'chili'],
    m: ['un metro', 'metri'],
    '°C': ['un grado', 'gradi'],
    '°': ['un grado', 'gradi'],
    '%': ['uno per cento', 'per cento'],
    '€': ['un euro', 'euro'],
    $: ['un dollaro', 'dollari'],
    '£': ['una sterlina', 'sterline'],
  },
};
