import {
  chapterIdOf,
  CORE_KINDS,
  GENERAL_KNOWLEDGE,
  QUIZ_OPTIONS,
  UNLOCK_RADIUS_M,
  type Chapter,
  type City,
  type Landmark,
  type Localized,
} from '@city-stories/contract';
import type { generatedChapters, generatedCities, Question } from '../db/schema';
import { ANSWER_LETTERS, type CitySeed } from '../seeds/format';
import { countryNameOf, inEachLanguage } from './countries';

/** A chapter in every language that it has, before a caller's language and voices are known. */
export interface ChapterEntry extends Omit<Chapter, 'audio' | 'durationSec' | 'revision'> {
  say: Localized<Record<string, string>>;
}

export interface LandmarkEntry extends Omit<Landmark, 'name'> {
  name: Localized;
}

/** A city as the server holds it, curated or generated. */
export interface CityEntry {
  city: City;
  /** `city`, written out once for lists. */
  json: string;
  geonamesId: number;
  aliases: string[];
  /** From the seed, landmark stories included. The rest are in the database. */
  seededChapters: ChapterEntry[];
  landmarks: LandmarkEntry[];
  quiz: Question[];
  writing: Localized<{ done: number; total: number }>;
}

const citationOf = (source: string) => (source === 'general' ? GENERAL_KNOWLEDGE : source.replace('/', ': '));

function chaptersOf({ id: cityId, facts, text }: CitySeed): ChapterEntry[] {
  const shared = {
    cityId,
    source: 'curated',
    publishedOn: null,
    say: inEachLanguage((lang) => text[lang].say),
  } as const;
  const chapters = CORE_KINDS.map((kind, order): ChapterEntry => ({
    id: chapterIdOf(cityId, kind),
    kind,
    order,
    title: inEachLanguage((lang) => text[lang].chapters[kind].title),
    body: inEachLanguage((lang) => text[lang].chapters[kind].body),
    topics: facts.chapters[kind].topics,
    sources: facts.chapters[kind].sources.map(citationOf),
    ...shared,
  }));
  const landmarkStories = Object.keys(facts.landmarks).map((key, order): ChapterEntry => ({
    id: chapterIdOf(cityId, 'landmark', key),
    kind: 'landmark',
    order,
    title: inEachLanguage((lang) => text[lang].landmarks[key]!.name),
    body: inEachLanguage((lang) => text[lang].landmarks[key]!.story),
    topics: [],
    // Seeds name no article for a landmark's story, so none is claimed.
    sources: [GENERAL_KNOWLEDGE],
    ...shared,
  }));
  return [...chapters, ...landmarkStories];
}

export function entryOfSeed(seed: CitySeed): CityEntry {
  const { id, facts, text } = seed;
  const city: City = {
    id,
    name: inEachLanguage((lang) => text[lang].name),
    tagline: inEachLanguage((lang) => text[lang].tagline),
    countryCode: facts.country,
    countryName: countryNameOf(facts.country),
    lat: facts.lat,
    lon: facts.lon,
    source: 'curated',
    status: 'ready',
    scene: facts.scene,
  };
  return {
    city,
    json: JSON.stringify(city),
    geonamesId: facts.geonamesId,
    aliases: facts.aliases,
    seededChapters: chaptersOf(seed),
    landmarks: Object.entries(facts.landmarks).map(([key, { lat, lon, externalId }]) => ({
      id: `${id}_${key}`,
      externalPlaceId: externalId,
      cityId: id,
      name: inEachLanguage((lang) => text[lang].landmarks[key]!.name),
      lat,
      lon,
      teaser: inEachLanguage((lang) => text[lang].landmarks[key]!.teaser),
      storyChapterId: chapterIdOf(id, 'landmark', key),
      unlockRadiusM: UNLOCK_RADIUS_M,
    })),
    quiz: facts.answers.map((letter, index) => ({
      prompt: inEachLanguage((lang) => text[lang].quiz[index]!.ask),
      options: Array.from({ length: QUIZ_OPTIONS }, (_, option) =>
        inEachLanguage((lang) => text[lang].quiz[index]!.options[option]!),
      ),
      correctIndex: ANSWER_LETTERS.indexOf(letter),
    })),
    writing: {},
  };
}

export function entryOfRow(row: typeof generatedCities.$inferSelect): CityEntry {
  const { id, name, tagline, countryCode, lat, lon, status, scene, geonamesId, aliases, quiz, writing } = row;
  const city: City = {
    ...{ id, name, tagline, countryCode, lat, lon, status, scene },
    countryName: countryNameOf(countryCode),
    source: 'ai',
    createdAt: row.createdAt.toISOString(),
  };
  return {
    city,
    json: JSON.stringify(city),
    geonamesId,
    aliases,
    seededChapters: [],
    landmarks: [],
    quiz,
    writing,
  };
}

/** The five core chapters in reading order, then the daily ones, oldest first. */
export function chaptersOfRows(rows: (typeof generatedChapters.$inferSelect)[]): ChapterEntry[] {
  let nextDaily = CORE_KINDS.length;
  return rows
    .toSorted((a, b) => (a.id < b.id ? -1 : 1))
    .map(({ id, cityId, kind, title, body, topics, sources, publishedOn }): ChapterEntry => {
      const order = kind === 'daily' ? nextDaily++ : CORE_KINDS.findIndex((core) => core === kind);
      return { id, cityId, kind, order, title, body, topics, sources, publishedOn, source: 'ai', say: {} };
    })
    .sort((a, b) => a.order - b.order);
}
