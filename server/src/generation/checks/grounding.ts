import type { Language } from '@city-stories/contract';
import { distance } from 'fastest-levenshtein';
import * as de from 'n2words/de-DE';
import * as en from 'n2words/en-GB';
import * as es from 'n2words/es-ES';
import * as fr from 'n2words/fr-FR';
import * as it from 'n2words/it-IT';
import { fold } from '../../gazetteer/format';
import type { CitySeed } from '../../seeds/format';
import { passagesOf } from '../../seeds/passages';

const SPELLERS = { en, es, fr, de, it };
/** "One" and "two" are left out: they are articles and idioms more often than figures. */
const SPELLED = [
  ...Array.from({ length: 97 }, (_, i) => i + 3),
  ...[1, 2, 3, 4, 5, 6, 7, 8, 9, 10].map((i) => i * 100),
];
const LARGE =
  /^(hundreds?|thousands?|[mb]illions?|cientos|miles|millon(es)?|centaines|milliers|mila|milion[ei]|millionen)$|hundert$|tausend/;
const CENTURY =
  /\p{L}+(th|st|nd|rd)[ -]century|\p{L}+(ième| premier) siècle|\p{L}+(esimo|ono|avo|imo) secolo|\p{L}+ten Jahrhundert/giu;
const GERMAN_ARTICLE =
  /^(de[rmns]|die|das|k?ein(e[mnrs]?)?|(sein|ihr|dies|jed)(e[mnrs]?)?|[aiv]o?m|zu[mr]|ins)$/;

const wordsIn = (text: string) => text.match(/\p{L}+/gu) ?? [];
const isCapitalised = (word: string) => /^\p{Lu}/u.test(word);
const figuresIn = (text: string) =>
  text
    .replace(/(?<=\d)[,.\s](?=\d{3}(?!\d))/g, '')
    .match(/\p{N}+([.,]\d+)?/gu)
    ?.map((figure) => figure.replace(',', '.')) ?? [];

/**
 * Words that are not names, learnt from the curated stories: those written in lower case, and for German,
 * which capitalises nouns, those that the English text of the same city lacks.
 */
export function ordinaryWords(curated: CitySeed[], lang: Language): Set<string> {
  const wordsOf = (seed: CitySeed, language: Language) =>
    passagesOf(seed.text[language]).flatMap(({ text }) => wordsIn(text));
  const ordinary = new Set<string>();
  for (const seed of curated) {
    const english = lang === 'de' && new Set(wordsOf(seed, 'en'));
    for (const word of wordsOf(seed, lang))
      if (!isCapitalised(word) || (english && !english.has(word))) ordinary.add(word.toLowerCase());
  }
  return ordinary;
}

/** Makes a test that lists the years, figures and names of a sentence or title that the sources lack. */
export function groundingIn(sources: string, lang: Language, ordinary: Set<string>) {
  const folded = fold(sources);
  const known = new Set(folded.split(' '));
  const figures = new Set(figuresIn(sources));
  const spelled = new Map(SPELLED.map((value) => [fold(SPELLERS[lang].toCardinal(value)), String(value)]));

  // "Austrian" follows from "Austria": a long stem may take another ending.
  const isKnown = (word: string) =>
    known.has(word) ||
    (word.length > 5 &&
      [...known].some(
        (other) => other.length > 5 && other.startsWith(word.slice(0, 5)) && distance(word, other) <= 2,
      ));

  function isUnknownFigure(word: string): boolean {
    const value = spelled.get(word);
    return (value ? !figures.has(value) : LARGE.test(word) && !word.startsWith('jahr')) && !known.has(word);
  }

  return (text: string, form: 'sentence' | 'title' = 'sentence'): string[] => {
    const words = wordsIn(text);
    const isUnknownName = (word: string, index: number) => {
      if (!isCapitalised(word) || word === 'I' || isKnown(fold(word))) return false;
      if (lang === 'de' && GERMAN_ARTICLE.test(words[index - 1]?.toLowerCase() ?? '')) return false;
      const mayBeOrdinary = index === 0 || form === 'title' || lang === 'de';
      return !(mayBeOrdinary && ordinary.has(word.toLowerCase()));
    };
    return [
      ...figuresIn(text).filter((figure) => !figures.has(figure)),
      ...words.filter((word) => isUnknownFigure(fold(word))),
      ...(text.match(CENTURY) ?? []).filter((century) => !folded.includes(fold(century))),
      ...words.filter(isUnknownName),
    ];
  };
}
export type Grounding = ReturnType<typeof groundingIn>;
