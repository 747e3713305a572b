import { toCardinal, toOrdinal } from 'n2words/fr-FR';
import { abbreviations, monarchs, ROMAN, romanValue, rule, type Grammar } from '../rules';

const FEMININE =
  /^ (\p{Ll}+(tion|ée|ette|elle)|tour|île|église|marche|porte|arche|colonne|maison|rue|heure|minute|personne|statue|tonne|ville|cloche|langue|fenêtre|colline|pièce|salle|livre)s?(?!\p{L})/u;
const MASCULINE = /^ (musée|lycée|mausolée|trophée|bastion|squelette)/;

const valueOf = (numeral = '') => Number(numeral) || romanValue(numeral);

export const french: Grammar = {
  rules: [
    ...abbreviations({
      'av. J.-C.': 'avant Jésus-Christ',
      'apr. J.-C.': 'après Jésus-Christ',
      'ap. J.-C.': 'après Jésus-Christ',
      'J.-C.': 'Jésus-Christ',
      'MM.': 'messieurs',
      Mme: 'madame',
      Mlle: 'mademoiselle',
      Mgr: 'monseigneur',
      'av.': 'avenue',
      bd: 'boulevard',
      'env.': 'environ',
      'etc.': 'et cetera',
    }),
    rule(/(?<!\p{Lu}\p{Ll}+ )M\.(?= \p{Lu})/u, 'monsieur'),
    rule(/Dr\.?(?= \p{Lu})/u, 'docteur'),
    rule(/St(e?)\.?(?=[ -]\p{Lu})/u, 'Saint$1'),
    rule(/[Nn][°º] ?(\d+)/, 'numéro $1'),
    // eSpeak takes these for English words.
    ...abbreviations({
      dos: 'dô',
      vécut: 'vécu',
      survécut: 'survécu',
      luth: 'lute',
      Élisabeth: 'Élisabette',
    }),
    rule(/(?<=(?:d|qu)')aujourd'hui/, 'aujourdui'),
    rule(/([Rr])ythm(\p{L}+)/u, '$1itm$2'),
    rule(/([Cc])arthag(\p{L}+)/u, '$1artag$2'),
    rule(/[I1]er/, 'premier'),
    rule(/[I1](?:re|ère)/, 'première'),
    rule(`(?!Ie|Xe[^ ,.])(${ROMAN}|[1-9]\\d{0,3})(?:e|ème)`, ([, numeral]) => toOrdinal(valueOf(numeral))),
    rule(`(${ROMAN})(?= siècle)`, ([, numeral]) => toOrdinal(valueOf(numeral))),
    rule(/Charles V(?= d'Espagne| de Habsbourg)/, 'Charles Quint'),
    // Only the first of a name is an ordinal: François premier, but Louis quatorze.
    monarchs((name, number) => `${name} ${number === 1 ? 'premier' : toCardinal(number)}`),
    rule(
      /(\d{1,2}) ?h(?: ?(\d\d))?/,
      ([, hour, minutes]) => `${Number(hour)} heures ${Number(minutes) || ''}`,
    ),
  ],
  number(value, { isGrouped, after }) {
    const isFeminine = (isGrouped || value < 1000) && FEMININE.test(after) && !MASCULINE.test(after);
    return isFeminine ? toCardinal(value).replace(/un$/, 'une') : toCardinal(value);
  },
  cardinal: toCardinal,
  groupMark: '.\u202f',
  decimalMark: ',.',
  words: { point: 'virgule', to: 'à', and: 'et', minus: 'moins' },
  units: {
    'km/h': ['un kilomètre-heure', 'kilomètres-heure'],
    'km²': ['un kilomètre carré', 'kilomètres carrés'],
    'm²': ['un mètre carré', 'mètres carrés'],
    km: ['un kilomètre', 'kilomètres'],
    cm: ['un centimètre', 'centimètres'],
    mm: ['un millimètre', 'millimètres'],
    kg: ['un kilo', 'kilos'],
    m: ['un mètre', 'mètres'],
    '°C': ['un degré', 'degrés'],
    '°': ['un degré', 'degrés'],
    '%': ['un pour cent', 'pour cent'],
    '€': ['un euro', 'euros'],
    $: ['un dollar', 'dollars'],
    '£': ['une livre', 'livres'],
  },
};
