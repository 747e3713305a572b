import type { Language } from '@city-stories/contract';

type Respelling = [RegExp, string];

/** Kokoro writes diphthongs and affricates as one symbol. In espeak's output no `_` parts their halves. */
const JOINED: Respelling[] = [
  [/aɪ/g, 'I'],
  [/aʊ/g, 'W'],
  [/eɪ/g, 'A'],
  [/oʊ/g, 'O'],
  [/əʊ/g, 'Q'],
  [/ɔɪ/g, 'Y'],
  [/dʒ/g, 'ʤ'],
  [/tʃ/g, 'ʧ'],
  [/dz/g, 'ʣ'],
  [/ts/g, 'ʦ'],
];

const BY_LANGUAGE: Record<Language, Respelling[]> = {
  en: [
    [/ɚ(?:_ɹ)?/g, 'əɹ'],
    [/ɜː(?:_ɹ)?/g, 'ɜɹ'],
    [/əl/g, 'ᵊl'],
    [/ʔ_ˌ?n̩/g, 'tᵊn'],
    [/oː?(?=ɹ)|oː/g, 'ɔ'],
    [/ɾ/g, 'T'],
    [/r/g, 'ɹ'],
    [/x/g, 'k'],
    [/ː/g, ''],
  ],
  es: [],
  fr: [],
  it: [[/ss/g, 'S']],
  // Kokoro learnt no German, so its sounds are spelt with the nearest that it knows.
  de: [
    [/ʏ/g, 'y'],
    [/ɔø/g, 'ɔɪ'],
    [/ɑ(?!\u0303)/g, 'a'],
    [/ɜ/g, 'əɾ'],
  ],
};

export const toKokoroSymbols = (phonemes: string, lang: Language) =>
  [...BY_LANGUAGE[lang], ...JOINED]
    .reduce((text, [pattern, symbol]) => text.replace(pattern, symbol), phonemes)
    .replaceAll('_', '');
