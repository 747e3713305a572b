import type { Language } from '@city-stories/contract';
import type { SpokenText } from '../types';

export const PAUSE_SEC = { clause: 0.4, sentence: 0.55, paragraph: 0.95, title: 1.1 };

/** What the length of a phrase is predicted from: a constant, its vowels, other sounds, words and inner pauses. */
export function pacingFeatures(phonemes: string): number[] {
  const count = (pattern: RegExp) => phonemes.match(pattern)?.length ?? 0;
  const vowels = count(/[aeiouyæɐɑɒɔəɚɛɜɪʊʌʏøœᵻ]/g);
  return [1, vowels, count(/[^_ ,;:.!?…ˈˌː\p{M}]/gu) - vowels, count(/ˈ/g), count(/[,;:.!?…] /g)];
}

/** Seconds for each feature: a least-squares fit to the durations that the voices choose by themselves. */
const SECONDS_PER_FEATURE: Record<Language, number[]> = {
  en: [0.4, 0.07, 0.06, 0.03, 0.2],
  es: [0.3, 0.06, 0.06, 0.03, 0.2],
  fr: [0.4, 0.07, 0.06, 0.03, 0.2],
  de: [0.4, 0.06, 0.06, 0.03, 0.2],
  it: [0.4, 0.06, 0.06, 0.03, 0.2],
};

export const speechSeconds = (phonemes: string, lang: Language) =>
  pacingFeatures(phonemes).reduce((sum, count, index) => sum + count * SECONDS_PER_FEATURE[lang][index]!, 0);

/** Of the standard voice, pauses included. */
const CHARACTERS_PER_SEC: Record<Language, number> = { en: 14, es: 15, fr: 15, de: 14, it: 15 };

/** A quick figure for lists, without planning the chapter. */
export const estimateDurationSec = ({ title, body }: SpokenText, lang: Language) =>
  Math.round((title.length + body.length) / CHARACTERS_PER_SEC[lang]);
