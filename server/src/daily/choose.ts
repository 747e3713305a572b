import { parseChapterId } from '@city-stories/contract';
import { DAY_MS } from '../core/dates';
import { digest } from '../core/secrets';

const CHAPTER_REST_DAYS = 366;
const CITY_REST_DAYS = 60;

export interface Served {
  date: string;
  chapterId: string;
}

/**
 * The chapter that has rested longest, up to a year, and then the city that has; chance settles the rest.
 * Dates are not asked for in order, so distance counts in both directions.
 */
export function chooseDaily(date: string, chapterIds: string[], served: Served[]): string | undefined {
  const daysFrom = new Map<string, number>();
  for (const { date: other, chapterId } of served) {
    const days = Math.abs(Date.parse(other) - Date.parse(date)) / DAY_MS;
    for (const id of [chapterId, parseChapterId(chapterId).cityId]) {
      daysFrom.set(id, Math.min(days, daysFrom.get(id) ?? days));
    }
  }
  const restOf = (id: string, enough: number) => Math.min(enough, daysFrom.get(id) ?? enough);
  const scores = chapterIds.map(
    (id) =>
      restOf(id, CHAPTER_REST_DAYS + 1) * (CITY_REST_DAYS + 1) +
      restOf(parseChapterId(id).cityId, CITY_REST_DAYS),
  );
  const best = scores.reduce((a, b) => Math.max(a, b), 0);
  const rested = chapterIds.filter((_, index) => scores[index] === best);
  return rested[parseInt(digest(date).slice(0, 8), 16) % rested.length];
}
