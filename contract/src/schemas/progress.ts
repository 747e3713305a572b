import { z } from 'zod';
import { MAX_BATCH_EVENTS } from '../vocabulary';
import { id, instant, language, localDate } from './common';

const seconds = z.number().min(0).max(86_400);

/** Where a listener stopped. `sentence` indexes the script, so it holds for any voice. */
export const place = z.object({
  lang: language,
  voiceId: id,
  sentence: z.int().min(0).max(10_000),
  positionSec: seconds,
  durationSec: seconds,
  listenedSec: seconds.describe('Distinct audio heard.'),
  at: z.int().min(0).describe("The phone's clock, in milliseconds."),
});
export type Place = z.infer<typeof place>;

export const progressEvent = z.object({
  eventId: z.string().min(1).max(100),
  chapterId: id,
  type: z.enum(['finished', 'unlocked', 'position']),
  localDate,
  at: instant.optional().describe('When a chapter was finished.'),
  place: place.optional(),
});
export type ProgressEvent = z.infer<typeof progressEvent>;

/** All that a user has done. XP, stamps and the streak are derived from it. */
export const ledger = z.object({
  finished: z
    .record(z.string(), z.string())
    .describe('Chapter id to the instant when it was first finished.'),
  unlocked: z.record(z.string(), z.string()).describe('Landmark story id to the local date of its unlock.'),
  dailyDates: z.array(z.string()),
  places: z.record(z.string(), place),
  duelXp: z.int(),
});
export type Ledger = z.infer<typeof ledger>;

export const progressBatch = z.object({ events: z.array(progressEvent).max(MAX_BATCH_EVENTS) });

/** One bad event never blocks a phone's queue. A date out of range only keeps the event from the streak. */
export const progressBatchReply = z.object({
  skipped: z.array(z.string()).describe('Events that name no chapter that they could apply to.'),
});
export type ProgressBatchReply = z.infer<typeof progressBatchReply>;
