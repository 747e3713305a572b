import type { Language } from '@city-stories/contract';
import { francAll } from 'franc-min';
import { z } from 'zod';
import { fold } from '../../gazetteer/format';
import { wordsOf } from '../../seeds/passages';
import type { Grounding } from './grounding';
import { isUnsafe } from './screen';

export type Fault = 'malformed' | 'unsafe' | 'unsupported' | 'repeated' | 'too short' | 'wrong language';

/** An answer that fails a check. Another attempt may pass. */
export class Rejected extends Error {
  constructor(readonly fault: Fault) {
    super(`The model's answer was rejected: ${fault}.`);
  }
}

export interface ChapterText {
  title: string;
  body: string;
}

const MIN_WORDS = 20;
const MAX_TITLE_LENGTH = 80;
const MAX_REPEATED_SHARE = 0.6;
const ISO_639_3: Record<Language, string> = { en: 'eng', es: 'spa', fr: 'fra', de: 'deu', it: 'ita' };

export const tidyText = z
  .string()
  .max(2000)
  .transform((text) => text.normalize().replace(/\s+/g, ' ').trim());

export function parseAnswer<T>(answer: string, shape: z.ZodType<T>): T {
  try {
    return shape.parse(JSON.parse(answer));
  } catch {
    throw new Rejected('malformed');
  }
}

function trigramsOf(text: string): string[] {
  const words = fold(text).split(' ');
  return words.slice(2).map((word, index) => `${words[index]} ${words[index + 1]} ${word}`);
}

interface Standard {
  lang: Language;
  unsupportedIn: Grounding;
  /** Text that the chapter must not repeat. */
  earlier: string[];
  /** Stands in for a title that does not pass. */
  placeName: string;
}

/** Cuts each sentence that is unfinished, unsupported or repeated, and rejects a chapter that loses over half. */
export function checkChapter(
  answer: string,
  { lang, unsupportedIn, earlier, placeName }: Standard,
): ChapterText {
  const { title, story } = parseAnswer(answer, z.object({ title: tidyText, story: tidyText }));
  if (isUnsafe(`${title} ${story}`.replaceAll(placeName, ''))) throw new Rejected('unsafe');

  const sentences = [...new Intl.Segmenter(lang, { granularity: 'sentence' }).segment(story)]
    .map(({ segment }) => segment.trim())
    .filter((sentence) => /[.!?][\s"'”’»“]*$/.test(sentence));
  const supported = sentences.filter((sentence) => !unsupportedIn(sentence).length);
  if (supported.length < sentences.length / 2) throw new Rejected('unsupported');

  const said = new Set(earlier.flatMap(trigramsOf));
  const fresh = supported.filter((sentence) => {
    const trigrams = trigramsOf(sentence);
    const repeated = trigrams.filter((trigram) => said.has(trigram)).length;
    for (const trigram of trigrams) said.add(trigram);
    return repeated <= trigrams.length * MAX_REPEATED_SHARE;
  });
  if (fresh.length < sentences.length / 2) throw new Rejected('repeated');

  const body = fresh.join(' ');
  if (wordsOf(body).length < MIN_WORDS) throw new Rejected('too short');
  const score = francAll(body, { only: Object.values(ISO_639_3) }).find(([code]) => code === ISO_639_3[lang]);
  if ((score?.[1] ?? 0) < 0.9) throw new Rejected('wrong language');

  const isTitleSound = title && title.length <= MAX_TITLE_LENGTH && !unsupportedIn(title, 'title').length;
  return { title: isTitleSound ? title : placeName, body };
}
