import type {
  ChapterKind,
  City,
  Interest,
  Language,
  Localized,
  Place,
  Plan,
  QuizQuestion,
  Scene,
  Topic,
} from '@city-stories/contract';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

// After a change here, run `npm run migration -- --name what_changed`.

const instant = () => timestamp({ withTimezone: true });
const createdAt = () =>
  instant()
    .notNull()
    .$defaultFn(() => new Date());

/** Deleting a user deletes every row that is theirs. */
const owner = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

/** Shared things outlive whoever started them. */
const starter = () => uuid().references(() => users.id, { onDelete: 'set null' });

export const serverSecrets = pgTable('server_secrets', {
  name: text().primaryKey(),
  value: text().notNull(),
});

export const rateCounters = pgTable('rate_counters', {
  key: text().primaryKey(),
  used: integer().notNull(),
  resetsAt: instant().notNull(),
});

/** A purchase names no user, so its restore code still works after "delete data". */
export const purchases = pgTable('purchases', {
  restoreCodeHash: text().primaryKey(),
  plan: text().$type<Plan>().notNull(),
  inTrial: boolean().notNull(),
  expiresAt: instant(),
});

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  deviceSecretHash: text().notNull().unique(),
  language: text().$type<Language>().notNull(),
  interests: text().array().$type<Interest[]>().notNull(),
  timezone: text().notNull(),
  voiceId: text().notNull(),
  notifyHour: integer(),
  dailyDates: text().array().notNull().default([]),
  duelXp: integer().notNull().default(0),
  purchase: text().references(() => purchases.restoreCodeHash),
  trialUsed: boolean().notNull().default(false),
});

export const sessions = pgTable(
  'sessions',
  { tokenHash: text().primaryKey(), userId: owner(), createdAt: createdAt() },
  (table) => [index().on(table.userId)],
);

/** No column says when a row was written: for a landmark, that would say when someone stood there. */
export const progress = pgTable(
  'progress',
  {
    userId: owner(),
    chapterId: text().notNull(),
    readAt: text(),
    unlockedOn: text(),
    place: jsonb().$type<Place>(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.chapterId] })],
);

export const favourites = pgTable(
  'favourites',
  { userId: owner(), cityId: text().notNull(), addedAt: createdAt() },
  (table) => [primaryKey({ columns: [table.userId, table.cityId] })],
);

export const dailyStories = pgTable('daily_stories', {
  date: text().primaryKey(),
  chapterId: text().notNull(),
});

export type Question = Required<QuizQuestion>;

export const duels = pgTable(
  'duels',
  {
    id: uuid().primaryKey().defaultRandom(),
    code: text().notNull().unique(),
    cityId: text().notNull(),
    creatorId: starter(),
    questions: jsonb().$type<Question[]>().notNull(),
    completed: boolean().notNull().default(false),
    createdAt: createdAt(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.creatorId)],
);

export const duelEntries = pgTable(
  'duel_entries',
  {
    duelId: uuid()
      .notNull()
      .references(() => duels.id, { onDelete: 'cascade' }),
    userId: owner(),
    answers: integer().array().notNull(),
    score: integer().notNull(),
    timeMs: integer().notNull(),
    won: boolean().notNull().default(false),
  },
  (table) => [primaryKey({ columns: [table.duelId, table.userId] }), index().on(table.userId)],
);

/** A quiz question pays its XP once a user. */
export const paidQuestions = pgTable(
  'paid_questions',
  { userId: owner(), cityId: text().notNull(), question: integer().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.cityId, table.question] })],
);

export const reports = pgTable(
  'reports',
  { userId: owner(), chapterId: text().notNull(), reason: text().notNull(), createdAt: createdAt() },
  (table) => [primaryKey({ columns: [table.userId, table.chapterId] }), index().on(table.chapterId)],
);

/** `flagged` waits for an editor in plain sight, `hidden` waits out of sight, and `removed` is decided. */
export const flags = pgTable('flags', {
  chapterId: text().primaryKey(),
  state: text().$type<'flagged' | 'hidden' | 'removed'>().notNull(),
  flaggedAt: createdAt(),
});

/** Whoever changes a row here or in `generatedChapters` announces `('city', cityId)`. */
export const generatedCities = pgTable(
  'generated_cities',
  {
    /** No underscore: chapter ids are split at it. */
    id: text().primaryKey(),
    geonamesId: integer().notNull().unique(),
    name: jsonb().$type<Localized>().notNull(),
    tagline: jsonb().$type<Localized>().notNull().default({}),
    aliases: text().array().notNull().default([]),
    countryCode: text().notNull(),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
    scene: jsonb().$type<Scene>().notNull(),
    status: text().$type<City['status']>().notNull(),
    quiz: jsonb().$type<Question[]>().notNull().default([]),
    /** The languages that are being written now. */
    writing: jsonb().$type<Localized<{ done: number; total: number }>>().notNull().default({}),
    createdBy: starter(),
    createdAt: createdAt(),
  },
  (table) => [index().on(table.createdBy)],
);

/** The chapters of generated cities, and the `daily` chapters of any city. */
export const generatedChapters = pgTable(
  'generated_chapters',
  {
    id: text().primaryKey(),
    cityId: text().notNull(),
    kind: text().$type<ChapterKind>().notNull(),
    title: jsonb().$type<Localized>().notNull(),
    body: jsonb().$type<Localized>().notNull(),
    topics: text().array().$type<Topic[]>().notNull().default([]),
    sources: text().array().notNull(),
    publishedOn: text(),
  },
  (table) => [index().on(table.cityId)],
);

export { generationCharges, generationJobs } from '../generation/jobs/tables';
