const UNSAFE_WORDS = [
  'fuck\\p{L}*|shit|cunts?|bitch(es)?|whores?|sluts?|porn\\p{L}*|nigg(er|a)s?|faggots?|retards?|rapists?',
  'subhumans?|master race|heil hitler|kill (yourself|them all|all the)|(make|build) a bomb',
  'mierda|putas?|maricón|gilipollas|follar|sudacas?|mátate',
  'merde|putain|salopes?|connards?|enculés?|nègres?|bougnoules?|pédés?|suicide-toi',
  'scheiße|ficken|fotze|hurensohn|neger|schwuchtel|kanaken?|untermenschen?|bring dich um',
  'cazzo|merda|puttan[ae]|stronz[oi]|froci[o]?|vaffanculo|ammazzati',
];
const UNSAFE = new RegExp(`(?<!\\p{L})(${UNSAFE_WORDS.join('|')})(?!\\p{L})`, 'iu');
/** Links, markup, control characters and a model talking about itself. */
const NOT_PROSE = /https?:|www\.|@|[<>{}`*#]|(?![\n\t\r])\p{Cc}|\b(as an ai|language model|json)\b/iu;

/** A word list catches crude text only. Readers' reports are the second line. */
export const isUnsafe = (text: string) =>
  [UNSAFE, NOT_PROSE].some((pattern) => pattern.test(text.normalize('NFKC')));
