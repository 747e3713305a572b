import type { Language } from '@city-stories/contract';
import { index, integer, pgTable, primaryKey, text, timestamp } from 'drizzle-orm/pg-core';

/** A finished job stays, so that its key refuses the same work a second time. */
export const generationJobs = pgTable(
  'generation_jobs',
  {
    cityId: text('city_id').notNull(),
    kind: text('kind').$type<'city' | 'language' | 'daily'>().notNull(),
    /** Empty for a city, the language for a language, the date for a daily chapter. */
    key: text('key').notNull(),
    placeId: integer('place_id').notNull(),
    languages: text('languages').array().$type<Language[]>().notNull(),
    state: text('state').$type<'open' | 'done' | 'failed'>().notNull(),
    chaptersDone: integer('chapters_done').notNull(),
    starts: integer('starts').notNull(),
    leaseUntil: timestamp('lease_until', { withTimezone: true }).notNull(),
    createdAt: timestamp('created_at', { withTimezone: true }).notNull(),
  },
  (job) => [
    primaryKey({ columns: [job.cityId, job.kind, job.key] }),
    index('generation_jobs_state').on(job.state),
  ],
);
export type Job = typeof generationJobs.$inferSelect;

/** One row for each generation spent. A refund deletes the row, so it cannot happen twice. */
export const generationCharges = pgTable(
  'generation_charges',
  {
    cityId: text('city_id').primaryKey(),
    userId: text('user_id').notNull(),
    chargedAt: timestamp('charged_at', { withTimezone: true }).notNull(),
  },
  (charge) => [index('generation_charges_user').on(charge.userId)],
);
