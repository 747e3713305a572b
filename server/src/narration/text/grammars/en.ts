import { toCardinal, toOrdinal } from 'n2words/en-GB';
import { abbreviations, monarchs, ROMAN, romanValue, rule, type Grammar } from '../rules';

const MONTH = 'January|February|March|April|May|June|July|August|September|October|November|December';

/** After these, a capital I is the speaker. */
const BEFORE_PRONOUN =
  /^(Am|And|As|But|Can|Did|Do|Here|How|If|May|Now|Or|Shall|So|That|Then|Today|What|When|Where|Why|Yet)$/;

function year(value: number): string {
  const [century, rest] = [Math.floor(value / 100), value % 100];
  if (century < 10 || century > 20 || value % 1000 < 10) return toCardinal(value);
  return `${toCardinal(century)} ${rest === 0 ? 'hundred' : `${rest < 10 ? 'oh ' : ''}${toCardinal(rest)}`}`;
}

export const english: Grammar = {
  rules: [
    // A street follows its name and a saint precedes hers; a sentence's first word is no name.
    rule(/(?<=\S (?:\p{Lu}\p{Ll}+|\d+(?:st|nd|rd|th)) )St\.?(?! \p{Lu})/u, 'Street'),
    rule(/St\.?(?= \p{Lu})/u, 'Saint'),
    rule(/St\.?/, 'Street'),
    rule(/(Mt|Mr|Mrs|Dr)(?= \p{Lu})/u, '$1.'),
    rule(/(?:c|ca)\.(?= ?\d)/, 'around '),
    rule(/[Nn]o\.(?= ?\d)/, 'number '),
    rule(/A\.?D\.?(?= \d)|(?<=(?:\d|century) )A\.?D/, 'A-D'),
    rule(/B\.?C\.?E/, 'B-C-E'),
    rule(/B\.C\.|BC/, 'B-C'),
    rule(/(?<=(?:\d|century) )CE/, 'C-E'),
    ...abbreviations({
      'Mt.': 'Mount',
      'Mr.': 'Mister',
      'Mrs.': 'Missus',
      'Dr.': 'Doctor',
      'Jr.': 'Junior',
      'Ave.': 'Avenue',
      'Rd.': 'Road',
      'e.g.': 'for example',
      'i.e.': 'that is',
      'etc.': 'et cetera',
      'vs.': 'versus',
      'a.m.': 'A-M',
      'p.m.': 'P-M',
    }),
    monarchs(
      (name, number) => (BEFORE_PRONOUN.test(name) ? undefined : `${name} the ${toOrdinal(number)}`),
      "(?! am\\b|'[mdlv])",
    ),
    rule(`(War|Part|Act) (${ROMAN})`, ([, word, numeral]) => `${word} ${toCardinal(romanValue(numeral))}`),
    rule(`([1-3]?[1-9]|[1-3]0) (${MONTH})`, ([, day, month], { before }) => {
      return `${/the $/i.test(before) ? '' : 'the '}${toOrdinal(Number(day))} of ${month}`;
    }),
    rule(`(${MONTH}) ([1-3]?[1-9]|[1-3]0)`, ([, month, day]) => `${month} ${toOrdinal(Number(day))}`),
    rule(/([1-9]\d{0,5})(?:st|nd|rd|th)/, ([, value]) => toOrdinal(Number(value))),
    rule(/(\d{1,3}0)'?s/, ([, value]) => `${year(Number(value)).replace(/y$/, 'ie')}s`),
    rule(/(\d{1,2}):(\d\d)/, ([, hour, minutes = '']) => {
      return `${Number(hour)} ${minutes === '00' ? "o'clock" : minutes.replace(/^0/, 'oh ')}`;
    }),
    rule(/(\d+) ?ft/, '$1 feet'),
  ],
  number: (value, { isGrouped }) => (isGrouped ? toCardinal(value) : year(value)),
  cardinal: toCardinal,
  groupMark: ',\u202f',
  decimalMark: '.',
  words: { point: 'point', to: 'to', and: 'and', minus: 'minus' },
  units: {
    'km/h': ['one kilometre an hour', 'kilometres an hour'],
    'km²': ['one square kilometre', 'square kilometres'],
    'm²': ['one square metre', 'square metres'],
    km: ['one kilometre', 'kilometres'],
    cm: ['one centimetre', 'centimetres'],
    mm: ['one millimetre', 'millimetres'],
    kg: ['one kilogram', 'kilograms'],
    m: ['one metre', 'metres'],
    '°C': ['one degree Celsius', 'degrees Celsius'],
    '°': ['one degree', 'degrees'],
    '%': ['one percent', 'percent'],
    '€': ['one euro', 'euros'],
    $: ['one dollar', 'dollars'],
    '£': ['one pound', 'pounds'],
  },
};
