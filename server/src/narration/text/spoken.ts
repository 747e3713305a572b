import type { Language } from '@city-stories/contract';
import { german } from './grammars/de';
import { english } from './grammars/en';
import { spanish } from './grammars/es';
import { french } from './grammars/fr';
import { italian } from './grammars/it';
import { escapePattern, LONG_ROMAN, ROMAN, romanValue, rule, type Grammar, type Rule } from './rules';

/** Longer runs of digits are codes, and are read one digit at a time. */
const MAX_DIGITS = 12;

function rulesOf({ rules, number, cardinal, groupMark, decimalMark, words, units }: Grammar): Rule[] {
  const whole = `[1-9]\\d{0,2}(?:[${groupMark}]\\d{3})+(?!\\d)|\\d+`;
  const amount = `(?:${whole})(?:[${decimalMark}]\\d+)?`;
  const digitByDigit = (digits: string) => [...digits].map((digit) => cardinal(Number(digit))).join(' ');
  const unitNames = Object.keys(units).map(escapePattern).join('|');
  return [
    rule(`([€$£]) ?(${amount})( (?:million|billion))?`, '$2$3 $1'),
    (text) => text.replace(/(?<=\d)(?:–|(?<=\d{3})-)(?=\d)/g, ` ${words.to} `),
    (text) => text.replace(/(?<=^| )[−-](?=\d)/g, `${words.minus} `).replaceAll('&', ` ${words.and} `),
    ...rules,
    rule(`(${amount}(?: million| billion)?) ?(${unitNames})(?!')`, ([, value, unit]) => {
      const [one, many] = units[unit as keyof typeof units];
      return value === '1' ? one : `${value} ${many}`;
    }),
    rule(`(?=[A-Z]{2})${ROMAN}|${LONG_ROMAN}`, ([numeral]) => cardinal(romanValue(numeral))),
    (text) => text.replace(/(?<=\p{L})(?=\d)|(?<=\d)(?=\p{L})/gu, ' '),
    rule(`(${whole})(?:[${decimalMark}](\\d+))?`, ([, written = '', decimals], around) => {
      const digits = written.replace(/\D/g, '');
      const isCode = digits.length > MAX_DIGITS || /^0\d/.test(digits);
      if (decimals)
        return `${isCode ? digitByDigit(digits) : cardinal(Number(digits))} ${words.point} ${digitByDigit(decimals)}`;
      return isCode
        ? digitByDigit(digits)
        : number(Number(digits), { isGrouped: digits !== written, ...around });
    }),
  ];
}

const RULES: Record<Language, Rule[]> = {
  en: rulesOf(english),
  es: rulesOf(spanish),
  fr: rulesOf(french),
  de: rulesOf(german),
  it: rulesOf(italian),
};

/** One way to write what can be typed in several. Every space that groups digits becomes a narrow one. */
const tidy = (text: string) =>
  text
    .normalize()
    .replace(/[’‘ʼ]/g, "'")
    .replace(/[\u00ad\u200b-\u200d\u2060]/g, '')
    .replace(/[ᵉʳ]/g, (letter) => letter.normalize('NFKC'))
    .replace(/\s+/g, ' ')
    .replace(/(?<=(?<!\d)\d{1,3}) (?=\d{3}(?!\d))/g, '\u202f');

/** A key in lower case also stands for the word at the start of a sentence. A plural or genitive s is kept. */
function respell(text: string, say: Record<string, string>): string {
  const capitalised = (word: string) => word.charAt(0).toUpperCase() + word.slice(1);
  const pairs = Object.entries(say).map(([word, sound]) => [tidy(word), sound] as const);
  const sounds = new Map([...pairs.map(([word, sound]) => [capitalised(word), sound] as const), ...pairs]);
  const found = [...sounds.keys()]
    .filter((word) => word && text.includes(word))
    .sort((a, b) => b.length - a.length);
  if (!found.length) return text;
  return rule(
    `(${found.map(escapePattern).join('|')})(s?)`,
    ([, word = '', ending]) => sounds.get(word) + ending!,
  )(text);
}

/** Leaves words and the punctuation that a voice can speak. Dashes and brackets become commas. */
const keepSpeakable = (text: string) =>
  text
    .replace(/\s*[—–()[\]]\s*| - /g, ', ')
    .replace(/\.{3}/g, '…')
    .replace(/(?<=\p{Lu})\.(?= ?\p{L})/gu, ' ')
    .replace(/(?<!\p{L})['-]|['-](?!\p{L})/gu, '')
    .replace(/[^\p{Script=Latin}\p{M}' ,;:.!?…-]|\p{N}/gu, ' ')
    .replace(/ *([,;:.!?…])[ ,;:.!?…]*/g, (marks, first) => `${/[.!?…]/.exec(marks)?.[0] ?? first} `)
    .replace(/^[ ,;:.!?…]+/, '')
    .replace(/ +/g, ' ')
    .trim();

/** A sentence as a guide would say it: names respelt, and numbers, numerals, units and abbreviations in words. */
export function spokenForm(text: string, lang: Language, say: Record<string, string> = {}): string {
  return keepSpeakable(RULES[lang].reduce((spoken, apply) => apply(spoken), respell(tidy(text), say)));
}
