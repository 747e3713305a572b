import {
  LANGUAGES,
  languageOf,
  localize,
  QUIZ_LENGTH,
  type Chapter,
  type CityDetail,
  type Landmark,
  type Language,
} from '@city-stories/contract';
import { digest } from '../core/secrets';
import type { Narration } from '../narration';
import { spokenTextOf } from './catalogue';
import { countryFactsOf } from './countries';
import type { ChapterEntry, CityEntry, LandmarkEntry } from './entries';

/** Keeps the reply of a long-favourited city small. */
const DAILY_CHAPTERS_SHOWN = 30;

export interface Reader {
  /** With none, a chapter comes in every language that it has. */
  lang?: Language;
  isPro: boolean;
}

export function chapterView(entry: ChapterEntry, { lang, isPro }: Reader, narration: Narration): Chapter {
  const { say: _say, ...shared } = entry;
  const texts = (lang ? [languageOf(entry.body, lang)] : LANGUAGES).flatMap((shown) => {
    const text = spokenTextOf(entry, shown);
    return text ? [[shown, text] as const] : [];
  });
  const [first] = texts;
  return {
    ...shared,
    title: Object.fromEntries(texts.map(([shown, { title }]) => [shown, title])),
    body: Object.fromEntries(texts.map(([shown, { body }]) => [shown, body])),
    audio: Object.fromEntries(
      texts.map(([shown, text]) => [shown, narration.audioUrls(entry.id, shown, text, isPro)]),
    ),
    durationSec: first ? Math.round(narration.estimateDurationSec(first[1], first[0])) : 0,
    revision: digest(JSON.stringify(texts)).slice(0, 12),
  };
}

export function landmarkView(entry: LandmarkEntry, lang: Language | undefined): Landmark {
  const teaser = lang ? { [lang]: localize(entry.teaser, lang) } : entry.teaser;
  return { ...entry, name: localize(entry.name, lang ?? 'en'), teaser };
}

/** `visible` are the city's chapters that are not hidden from this reader. Daily chapters are for Pro. */
export function cityView(
  entry: CityEntry,
  visible: ChapterEntry[],
  reader: Reader,
  narration: Narration,
): CityDetail {
  const lang = reader.lang ?? 'en';
  const view = (chapter: ChapterEntry) => chapterView(chapter, reader, narration);
  const core = visible.filter(({ kind }) => kind !== 'landmark' && kind !== 'daily');
  const daily = reader.isPro
    ? visible.filter(({ kind }) => kind === 'daily').slice(-DAILY_CHAPTERS_SHOWN)
    : [];
  return {
    city: entry.city,
    chapters: [...core, ...daily].map(view),
    landmarks: entry.landmarks
      .filter(({ storyChapterId }) => visible.some(({ id }) => id === storyChapterId))
      .map((landmark) => landmarkView(landmark, reader.lang)),
    landmarkStories: visible.filter(({ kind }) => kind === 'landmark').map(view),
    country: countryFactsOf(entry.city.countryCode, lang),
    quizTeaser: entry.quiz.length === QUIZ_LENGTH ? localize(entry.quiz[0]!.prompt, lang) : null,
    writing: (reader.lang ? entry.writing[reader.lang] : Object.values(entry.writing)[0]) ?? null,
  };
}
