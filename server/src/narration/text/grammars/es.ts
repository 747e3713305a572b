import { toCardinal, toOrdinal } from 'n2words/es-ES';
import { abbreviations, isQueen, monarchs, ROMAN, romanValue, rule, type Grammar } from '../rules';

const NOT_NOUNS =
  /^(l[aeo]s|sus|un[ao]s|est[ao]s|es[ao]s|much[ao]s|vari[ao]s|antes|después|más|menos|tras|es|nos|mientras|pues|de|del|en|y|a|o|la|el|se|que)$/;
const FEMININE =
  /(as?|ión|iones|dad|dades)$|^(torre|calle|nave|noche|parte|fuente|llave|clase|ave|pirámide)s?$|^(veces|mujeres|catedrales|imágenes|cruces|luces|flores|paredes|leyes)$/;
const MASCULINE =
  /^(día|idioma|mapa|tranvía|planeta|poema|problema|sistema|tema|poeta|artista|turista|papa)s?$|^(avi|cami)(ón|ones)$/;

/** "Uno" is clipped before a noun, and "mil" and "millones" count as nouns. */
const clipped = (words: string) => words.replace(/veintiuno$/, 'veintiún').replace(/uno$/, 'un');
const cardinal = (value: number) => toCardinal(value).replace(/\S*uno(?= mil)/g, clipped);

function counting(value: number, noun: string): string {
  if (!FEMININE.test(noun) || MASCULINE.test(noun)) return clipped(cardinal(value));
  return cardinal(value)
    .replace(/ientos(?!.*millones)/g, 'ientas')
    .replace(/uno$/, 'una');
}

function ordinal(value: number, isFeminine: boolean): string {
  const words = { 11: 'undécimo', 12: 'duodécimo' }[value] ?? toOrdinal(value);
  return isFeminine ? words.replace(/o(?= |$)/g, 'a') : words;
}

export const spanish: Grammar = {
  rules: [
    ...abbreviations({
      'a. de C.': 'antes de Cristo',
      'd. de C.': 'después de Cristo',
      'a. C.': 'antes de Cristo',
      'd. C.': 'después de Cristo',
      'EE. UU.': 'Estados Unidos',
      'Sr.': 'señor',
      'Sra.': 'señora',
      'Dr.': 'doctor',
      'Dra.': 'doctora',
      'Dña.': 'doña',
      'Sta.': 'Santa',
      'Sto.': 'Santo',
      'Av.': 'avenida',
      'Avda.': 'avenida',
      'núm.': 'número',
      'n.º': 'número',
      'p. ej.': 'por ejemplo',
      'aprox.': 'aproximadamente',
      'etc.': 'etcétera',
    }),
    rule(`s\\.(?= ${ROMAN})`, 'siglo'),
    // Centuries are plain numbers, though the first is "primero".
    rule(`(?<=[Ss]iglos? (?:[IVX]+(?:,| y| e| o| al?| y el| hasta el) )*)${ROMAN}`, ([numeral]) =>
      numeral === 'I' ? 'primero' : cardinal(romanValue(numeral)),
    ),
    rule(/(?<=(?:[ad]?el) )[VX](?=[ ,.;:])/, ([numeral]) => cardinal(romanValue(numeral))),
    // Monarchs are ordinals up to ten: Carlos quinto, but Alfonso trece.
    monarchs((name, number) => `${name} ${number <= 10 ? ordinal(number, isQueen(name)) : cardinal(number)}`),
    rule(/([13])\.?er/, ([, value]) => toOrdinal(Number(value)).slice(0, -1)),
    rule(/([1-9]\d{0,2})\.?([ºª])(?! ?C\b)/, ([, value, mark]) => ordinal(Number(value), mark === 'ª')),
    rule(
      /(\d{1,2}):(\d\d)/,
      ([, hour, minutes]) => `${Number(hour)} ${minutes === '00' ? 'en punto' : `y ${Number(minutes)}`}`,
    ),
  ],
  number(value, { isGrouped, after }) {
    const noun = /^ (\p{Ll}+)/u.exec(after)?.[1] ?? '';
    const isYear =
      !isGrouped && value >= 1000 && value < 2100 && !/^(años|metros|kilómetros|personas)$/.test(noun);
    const isCounting = !isYear && !NOT_NOUNS.test(noun) && (value === 1 ? noun !== '' : noun.endsWith('s'));
    return isCounting ? counting(value, noun) : cardinal(value);
  },
  cardinal,
  groupMark: '.\u202f',
  decimalMark: ',.',
  words: { point: 'coma', to: 'a', and: 'y', minus: 'menos' },
  units: {
    'km/h': ['un kilómetro por hora', 'kilómetros por hora'],
    'km²': ['un kilómetro cuadrado', 'kilómetros cuadrados'],
    'm²': ['un metro cuadrado', 'metros cuadrados'],
    km: ['un kilómetro', 'kilómetros'],
    cm: ['un centímetro', 'centímetros'],
    mm: ['un milímetro', 'milímetros'],
    kg: ['un kilo', 'kilos'],
    m: ['un metro', 'metros'],
    '°C': ['un grado', 'grados'],
    '°': ['un grado', 'grados'],
    '%': ['uno por ciento', 'por ciento'],
    '€': ['un euro', 'euros'],
    $: ['un dólar', 'dólares'],
    '£': ['una libra', 'libras'],
  },
};
