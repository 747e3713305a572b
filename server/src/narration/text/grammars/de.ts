import { toCardinal, toOrdinal } from 'n2words/de-DE';
import { abbreviations, isQueen, monarchs, ROMAN, romanValue, rule, type Grammar } from '../rules';

const DATIVE = 'von|unter|mit|bei|nach|zu|vor|seit|aus|neben|hinter|in|ab|gegenüber|dank';
const ACCUSATIVE = 'für|durch|gegen|an|um|ohne|auf|über';
/** Titles and first names may stand between a preposition and the monarch. */
const TITLE =
  '(König|Königin|Kaiser|Kaiserin|Papst|Sultan|Zar|Zarin|Pharao|Herzog|Großherzog|Fürst|Kurfürst|Graf|Prinz|Kalif|Emir|Schah|Bischof|Erzbischof|Dom|Friedrich|Johannes|Karl|Franz|Viktor|Gustav|August)';
const governedBy = (prepositions: string) =>
  new RegExp(`(^|\\P{L})(${prepositions}) (${TITLE} ){0,2}$`, 'iu');
const [AFTER_DATIVE, AFTER_ACCUSATIVE] = [governedBy(DATIVE), governedBy(ACCUSATIVE)];
/** Names whose final s is no genitive. */
const ENDS_IN_S = /([aeiou]|[eo]n|^Han)s$/;
const GENITIVES =
  /^(Napoleon|Sven|Haakon|Otto|Pedro|Cosimo|Rama|Katharina|Maria|Isabella|Mustafa|Leo|João|Afonso)s$/;

function regnal(name: string, number: number, before: string): string {
  const isGenitive = name.endsWith('s') && (!ENDS_IN_S.test(name) || GENITIVES.test(name));
  const isDative = AFTER_DATIVE.test(before);
  const ordinal = toOrdinal(number);
  if (isQueen(name)) return isGenitive || isDative ? `${name} der ${ordinal}n` : `${name} die ${ordinal}`;
  const article = isGenitive ? 'des' : isDative ? 'dem' : AFTER_ACCUSATIVE.test(before) ? 'den' : undefined;
  return article ? `${name} ${article} ${ordinal}n` : `${name} der ${ordinal}`;
}

/** An ordinal declines like an adjective, so the words before it give its ending. */
function ordinalEnding(before: string, after: string): string {
  // "vom 14. bis 16." and "im 3. oder 4." share one article.
  const lead = before.toLowerCase().replace(/(\d+|[ivx]+)\.(,| und| oder| bis|–| -)? ?$/, '');
  const [, earlier = '', last = ''] = /(?:(\p{L}+) )?(\p{L}+) $/u.exec(lead) ?? [];
  const isFeminine = /^ (Dynastie|Straße|Armee|Sinfonie|Symphonie|Legion|Etage|Avenue|Republik)/.test(after);
  if (last === 'der') return isFeminine || new RegExp(`^(${DATIVE}|an|auf)$`).test(earlier) ? 'n' : '';
  if (/^(das|die|ins|ans|ums|aufs|fürs|dieses|jedes)$/.test(last))
    return /^ \p{L}+erts/u.test(after) ? 'n' : '';
  if (/^([aiz]u?m|vom|beim|zur|des|ab|seit|bis)$|(em|en|[ns]er|ihrer|eines|ihres)$/.test(last)) return 'n';
  if (isFeminine || /^(früh|spät|ausgehend|beginnend|ganz|gesamt)e$/.test(last)) return '';
  return /^ Jahr/.test(after) ? 's' : 'r';
}

const ordinal = (value: number, { before, after }: { before: string; after: string }) =>
  toOrdinal(value) + ordinalEnding(before, after);

const cardinal = (value: number) => toCardinal(value).replace(/^ein(?=hundert|tausend)/, '');

const year = (value: number) =>
  value >= 1100 && value < 2000
    ? `${toCardinal(Math.floor(value / 100))}hundert${value % 100 ? toCardinal(value % 100) : ''}`
    : cardinal(value);

export const german: Grammar = {
  rules: [
    ...abbreviations({
      'v. Chr.': 'vor Christus',
      'n. Chr.': 'nach Christus',
      'z. B.': 'zum Beispiel',
      'd. h.': 'das heißt',
      'u. a.': 'unter anderem',
      'St.': 'Sankt',
      'Dr.': 'Doktor',
      'Prof.': 'Professor',
      'Nr.': 'Nummer',
      'Str.': 'Straße',
      'Mio.': 'Millionen',
      'Mrd.': 'Milliarden',
      'ca.': 'zirka',
      'bzw.': 'beziehungsweise',
      'usw.': 'und so weiter',
    }),
    rule(/Jh\./, (_, { before }) => (/des (\p{L}+ )?\d+\. $/u.test(before) ? 'Jahrhunderts' : 'Jahrhundert')),
    rule(`(${ROMAN})\\.(?= (?:Jahrhundert|Bezirk|Dynastie|Olympi))`, ([, numeral], around) =>
      ordinal(romanValue(numeral), around),
    ),
    rule(`(\\p{L}+)-(${ROMAN})\\.-(\\p{L}+)`, '$1 $2 $3'),
    monarchs(regnal, '\\.?'),
    rule(/([1-9]\d{0,2})\.(?= \S|[,–])/, ([, value], around) => ordinal(Number(value), around)),
    rule(/(\d{1,3}0)(ern?)/, ([, value, ending]) => year(Number(value)) + ending),
    rule(/(\d{1,2})[:.](\d\d) Uhr/, ([, hour, minutes]) => `${Number(hour)} Uhr ${Number(minutes) || ''}`),
    rule(/1(?= (?:Million|Milliarde)\b)/, 'eine'),
    rule(
      /(\d{1,4})-?(jährig\p{L}*|mal|fach\p{L}*)/u,
      ([, value, word]) => cardinal(Number(value)).replace(/eins$/, 'ein') + word,
    ),
  ],
  number(value, { isGrouped, after }) {
    if (value === 1 && /^ \p{Lu}/u.test(after)) return 'ein';
    return isGrouped ? cardinal(value) : year(value);
  },
  cardinal,
  groupMark: '.\u202f',
  decimalMark: ',',
  words: { point: 'Komma', to: 'bis', and: 'und', minus: 'minus' },
  units: {
    'km/h': ['ein Kilometer pro Stunde', 'Kilometer pro Stunde'],
    'km²': ['ein Quadratkilometer', 'Quadratkilometer'],
    'm²': ['ein Quadratmeter', 'Quadratmeter'],
    km: ['ein Kilometer', 'Kilometer'],
    cm: ['ein Zentimeter', 'Zentimeter'],
    mm: ['ein Millimeter', 'Millimeter'],
    kg: ['ein Kilo', 'Kilo'],
    m: ['ein Meter', 'Meter'],
    '°C': ['ein Grad', 'Grad'],
    '°': ['ein Grad', 'Grad'],
    '%': ['ein Prozent', 'Prozent'],
    '€': ['ein Euro', 'Euro'],
    $: ['ein Dollar', 'Dollar'],
    '£': ['ein Pfund', 'Pfund'],
  },
};
