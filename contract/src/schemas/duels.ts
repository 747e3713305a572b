import { z } from 'zod';
import { QUIZ_LENGTH, QUIZ_OPTIONS } from '../vocabulary';
import { city } from './catalogue';
import { id, instant, localized } from './common';

export const quizQuestion = z.object({
  prompt: localized,
  options: z.array(localized),
  correctIndex: z.int().optional().describe('Only once the caller has answered.'),
});
export type QuizQuestion = z.infer<typeof quizQuestion>;

export const duel = z.object({
  id: z.string(),
  code: z.string(),
  cityId: id,
  city,
  questions: z.array(quizQuestion).describe('Empty in the history.'),
  status: z.enum(['open', 'completed', 'expired']),
  role: z.enum(['creator', 'invitee', 'visitor']).describe("The caller's part: a visitor has not answered."),
  createdAt: instant,
  expiresAt: instant,
});
export type Duel = z.infer<typeof duel>;

export const duelEntry = z.object({
  mine: z.boolean(),
  answers: z.array(z.int()),
  score: z.int(),
  timeMs: z.int(),
  won: z.boolean(),
});
export type DuelEntry = z.infer<typeof duelEntry>;

/** `entries` is empty until the caller has answered. */
export const duelReply = z.object({ duel, entries: z.array(duelEntry) });
export type DuelReply = z.infer<typeof duelReply>;

export const duelHistory = z.object({ duels: z.array(duelReply) });
export type DuelHistory = z.infer<typeof duelHistory>;

export const duelRequest = z.object({ cityId: id });

export const entryRequest = z.object({
  answers: z
    .array(
      z
        .int()
        .min(0)
        .max(QUIZ_OPTIONS - 1),
    )
    .length(QUIZ_LENGTH),
  timeMs: z.int32().min(0),
});
export type EntryRequest = z.infer<typeof entryRequest>;

/** Where someone without the app can get it. Null until the operator sets a link. */
export const storeLinks = z.object({ appStore: z.string().nullable(), playStore: z.string().nullable() });
export type StoreLinks = z.infer<typeof storeLinks>;
