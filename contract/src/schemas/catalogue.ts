import { z } from 'zod';
import { FLORAS, LIGHTS, MOTIFS, SKYLINES, TERRAINS, WATERS } from '../scene';
import { CHAPTER_KINDS, REPORT_REASONS, TOPICS } from '../vocabulary';
import { id, instant, language, localDate, localized } from './common';

export const scene = z.object({
  terrain: z.enum(TERRAINS),
  water: z.enum(WATERS),
  skyline: z.enum(SKYLINES),
  flora: z.enum(FLORAS),
  light: z.enum(LIGHTS),
  motif: z.enum(MOTIFS),
});

/** A city's maps always hold every language that it has. */
export const city = z.object({
  id,
  name: localized,
  tagline: localized,
  countryCode: z.string(),
  countryName: localized,
  lat: z.number(),
  lon: z.number(),
  source: z.enum(['curated', 'ai']),
  status: z.enum(['generating', 'ready', 'failed', 'flagged']),
  scene,
  createdAt: instant.optional(),
});
export type City = z.infer<typeof city>;

export const chapter = z.object({
  id,
  cityId: id,
  kind: z.enum(CHAPTER_KINDS),
  order: z.int(),
  title: localized,
  body: localized.describe('Paragraphs are separated by a blank line.'),
  topics: z.array(z.enum(TOPICS)),
  sources: z.array(z.string()).describe('Such as "Wikipedia: Lisbon" or "general knowledge".'),
  source: z.enum(['curated', 'ai']),
  audio: z
    .partialRecord(language, z.record(z.string(), z.string()))
    .describe(
      'A URL, relative to the server, for each voice that the caller may play. Empty with no voice model.',
    ),
  durationSec: z.int().describe('An estimate; the track has the exact figure.'),
  revision: z.string().describe('Changes when the shown or spoken text does.'),
  publishedOn: localDate.nullable(),
});
export type Chapter = z.infer<typeof chapter>;

export const landmark = z.object({
  id,
  externalPlaceId: z.string(),
  cityId: id,
  name: z.string(),
  lat: z.number(),
  lon: z.number(),
  teaser: localized,
  storyChapterId: id,
  unlockRadiusM: z.int(),
});
export type Landmark = z.infer<typeof landmark>;

/** Names are in the requested language. */
export const countryFacts = z.object({
  capital: z.string(),
  currencies: z.array(z.string()),
  languages: z.array(z.string()),
});
export type CountryFacts = z.infer<typeof countryFacts>;

export const cityList = z.object({ cities: z.array(city), total: z.int() });
export type CityList = z.infer<typeof cityList>;

export const cityDetail = z.object({
  city,
  chapters: z.array(chapter),
  landmarks: z.array(landmark),
  landmarkStories: z.array(chapter),
  country: countryFacts,
  quizTeaser: z
    .string()
    .nullable()
    .describe('One question, without its options. Null if the city has no quiz.'),
  writing: z
    .object({ done: z.int(), total: z.int() })
    .nullable()
    .describe('Set while chapters are being written in the requested language.'),
});
export type CityDetail = z.infer<typeof cityDetail>;

export const story = z.object({ city, chapter });
export type Story = z.infer<typeof story>;

export const dailyStory = story.extend({ date: localDate });
export type DailyStory = z.infer<typeof dailyStory>;

export const nearbyRequest = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  lang: language.default('en'),
});
export const nearbyReply = z.object({ landmarks: z.array(landmark) });
export type NearbyReply = z.infer<typeof nearbyReply>;

export const MAX_REPORT_LENGTH = 500;
export const reportRequest = z.object({
  reason: z
    .string()
    .min(1)
    .max(MAX_REPORT_LENGTH)
    .describe(`Free text; the app sends ${REPORT_REASONS.join(', ')}.`),
});
