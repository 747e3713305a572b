import type { Language } from '@city-stories/contract';
import type { SpokenText } from '../types';

export const PAUSE_SEC = { clause: 0.4, sentence: 0.55, paragraph: 0.95, title: 1.1 };

/** What the length of a phrase is predicted from: a constant, its vowels, other sounds, stresses and inner pauses. */
export function pacingFeatures(phonemes: string): number[] {
  const count = (pattern: RegExp) => phonemes.match(pattern)?.length ?? 0;
  const vowels = count(/[aeiouyæɐɑɒɔəɚɛɜɪʊʌʏøœᵻ]/g);
  return [1, vowels, count(/[^_ ,;:.!?…ˈˌː\p{M}]/gu) - vowels, count(/ˈ/g), count(/[,;:.!?…] /g)];
}

/** Seconds for each feature: fitted by bench/narration/pacing.ts to the durations that the voices choose. */
const SECONDS_PER_FEATURE: Record<Language, number[]> = {
  en: [0.278, 0.081, 0.063, 0.071, 0.068],
  es: [0.34, 0.082, 0.057, 0.031, 0.049],
  fr: [0.219, 0.089, 0.073, 0.044, 0.034],
  de: [0.444, 0.079, 0.056, 0.068, 0.03],
  it: [0.419, 0.088, 0.054, 0.02, 0.051],
};

export const speechSeconds = (phonemes: string, lang: Language) =>
  pacingFeatures(phonemes).reduce((sum, count, index) => sum + count * SECONDS_PER_FEATURE[lang][index]!, 0);

/** Of the standard voice, pauses included. */
const CHARACTERS_PER_SEC: Record<Language, number> = { en: 14, es: 15, fr: 15, de: 14, it: 15 };

/** A quick figure for lists, without planning the chapter. */
export const estimateDurationSec = ({ title, body }: SpokenText, lang: Language) =>
  Math.round((title.length + body.length) / CHARACTERS_PER_SEC[lang]);
