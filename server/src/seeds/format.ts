import {
  CORE_KINDS,
  FLORAS,
  LIGHTS,
  MOTIFS,
  QUIZ_LENGTH,
  QUIZ_OPTIONS,
  SKYLINES,
  TERRAINS,
  TOPICS,
  WATERS,
  type Language,
} from '@city-stories/contract';
import { z } from 'zod';

export const ANSWER_LETTERS = ['A', 'B', 'C', 'D'] as const;

export const seedId = z
  .string()
  .regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'use lower-case letters, digits and hyphens');

const line = z
  .string()
  .transform((value) =>
    value
      .normalize()
      .replace(/[ \t\n]+/g, ' ')
      .trim(),
  )
  .pipe(z.string().min(1, 'is empty'));

/** Paragraphs end at a blank line, however an editor wrapped them. */
const prose = z
  .string()
  .transform((value) => value.trim().split(/\n\s*\n/))
  .pipe(z.array(line))
  .transform((paragraphs) => paragraphs.join('\n\n'));

const degrees = (limit: number) =>
  z
    .string()
    .regex(/^-?\d+(\.\d+)?$/, 'must be a number with a decimal point, such as 38.71667')
    .transform(Number)
    .pipe(z.number().min(-limit).max(limit));

const source = line.pipe(
  z
    .string()
    .regex(
      /^(general|(Wikipedia|Simple Wikipedia|Wikivoyage)\/.+)$/,
      'must be like Wikipedia/Lisbon, or general',
    ),
);

export const factsFile = z.strictObject({
  geonamesId: z.string().regex(/^\d+$/, 'must be a whole number').transform(Number),
  country: z
    .string()
    .toUpperCase()
    .regex(/^[A-Z]{2}$/, 'must be a two-letter country code'),
  lat: degrees(90),
  lon: degrees(180),
  aliases: z.array(line).default([]),
  scene: z.strictObject({
    terrain: z.enum(TERRAINS),
    water: z.enum(WATERS),
    skyline: z.enum(SKYLINES),
    flora: z.enum(FLORAS),
    light: z.enum(LIGHTS),
    motif: z.enum(MOTIFS),
  }),
  chapters: z.record(
    z.enum(CORE_KINDS),
    z.strictObject({ topics: z.array(z.enum(TOPICS)).default([]), sources: z.array(source).min(1) }),
  ),
  landmarks: z
    .record(seedId, z.strictObject({ lat: degrees(90), lon: degrees(180), externalId: line }))
    .default({}),
  answers: z
    .array(z.string().toUpperCase().pipe(z.enum(ANSWER_LETTERS)))
    .length(QUIZ_LENGTH, `needs ${QUIZ_LENGTH} answers`),
});

export const textFile = z.strictObject({
  name: line,
  tagline: line.pipe(z.string().max(60, 'is longer than 60 characters')),
  chapters: z.record(z.enum(CORE_KINDS), z.strictObject({ title: line, body: prose })),
  landmarks: z
    .record(
      seedId,
      z.strictObject({
        name: line,
        teaser: line.pipe(z.string().max(140, 'is longer than 140 characters')),
        story: prose,
      }),
    )
    .default({}),
  quiz: z
    .array(
      z.strictObject({
        ask: line,
        options: z
          .array(line)
          .length(QUIZ_OPTIONS, `needs ${QUIZ_OPTIONS} options; quote any that holds a comma`),
      }),
    )
    .length(QUIZ_LENGTH, `needs ${QUIZ_LENGTH} questions`),
  say: z.record(line, line).default({}),
});

export type SeedFacts = z.output<typeof factsFile>;
export type SeedText = z.output<typeof textFile>;

export interface CitySeed {
  id: string;
  facts: SeedFacts;
  text: Record<Language, SeedText>;
}
