import { z } from 'zod';
import { INTERESTS } from '../vocabulary';
import { entitlement } from './billing';
import { id, instant, language, localDate } from './common';
import { quota } from './generation';
import { ledger } from './progress';

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

export const preferences = z.object({
  language,
  interests: z.array(z.enum(INTERESTS)).max(INTERESTS.length),
  timezone: z.string().max(64).refine(isTimeZone, 'must be a time zone such as Europe/Lisbon'),
  voiceId: id,
  notifyHour: z.int().min(0).max(23).nullable(),
});
export type Preferences = z.infer<typeof preferences>;

export const user = preferences.extend({
  id: z.string(),
  xp: z.int(),
  cq: z.int(),
  streakCount: z.int(),
  streakBest: z.int(),
  lastStreakDate: localDate.nullable(),
  isPro: z.boolean(),
  aiGenerationsThisMonth: z.int(),
  monthKey: z.string(),
});
export type User = z.infer<typeof user>;

export const stamp = z.object({ cityId: id, medalDesign: z.string(), earnedAt: instant });
export type Stamp = z.infer<typeof stamp>;

/** With `deviceSecret` it renews that account, or answers `account_gone`; without, it makes a new one. */
export const sessionRequest = preferences
  .pick({ language: true, interests: true, timezone: true })
  .extend({ deviceSecret: z.string().min(1).max(200) })
  .partial();
export type SessionRequest = z.infer<typeof sessionRequest>;

export const session = z.object({ token: z.string(), deviceSecret: z.string(), user });
export type Session = z.infer<typeof session>;

export const progressReply = z.object({ user, stamps: z.array(stamp) });
export type ProgressReply = z.infer<typeof progressReply>;

export const account = progressReply.extend({
  entitlement,
  quota,
  ledger,
  favourites: z.array(id).describe('City ids, newest first.'),
  hiddenChapterIds: z.array(id).describe('Chapters that this user reported.'),
});
export type Account = z.infer<typeof account>;
