import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

export const OLDEST_STREAK_DAYS = 30;

/** Calendar days from one `YYYY-MM-DD` to another, whatever the clocks did between them. */
export const daysBetween = (from: string, to: string) =>
  differenceInCalendarDays(parseISO(to), parseISO(from));

/** From 30 days back, for days spent offline, to one day ahead, for the far side of the date line. */
export function isAcceptedDate(localDate: string, today: string): boolean {
  const age = daysBetween(localDate, today);
  return age >= -1 && age <= OLDEST_STREAK_DAYS;
}

export interface Streak {
  streakCount: number;
  streakBest: number;
  lastStreakDate: string | null;
}

/** `dates` are the local dates on which that date's daily story was finished. */
export function streakOf(dates: readonly string[], today: string): Streak {
  let run = 0;
  let streakBest = 0;
  let lastStreakDate: string | null = null;
  for (const date of [...new Set(dates)].sort()) {
    run = lastStreakDate && daysBetween(lastStreakDate, date) === 1 ? run + 1 : 1;
    streakBest = Math.max(streakBest, run);
    lastStreakDate = date;
  }
  const isAlive = lastStreakDate !== null && daysBetween(lastStreakDate, today) <= 1;
  return { streakCount: isAlive ? run : 0, streakBest, lastStreakDate };
}
