import type { Ledger, Place, ProgressEvent } from '../schemas/progress';
import { parseChapterId } from './chapterId';

export const EMPTY_LEDGER: Ledger = { finished: {}, unlocked: {}, dailyDates: [], places: {}, duelXp: 0 };

export const startOfDate = (date: string) => `${date}T00:00:00.000Z`;

/**
 * What one event adds. `isDaily` says that the chapter is the daily story of the event's date.
 * Nothing about a landmark keeps a time of day, which would say when someone stood there.
 */
export function ledgerOfEvent(event: ProgressEvent, isDaily: boolean): Ledger {
  const { chapterId, localDate, place } = event;
  switch (event.type) {
    case 'finished': {
      const isTimed = parseChapterId(chapterId).kind !== 'landmark';
      const readAt = event.at && isTimed ? new Date(event.at).toISOString() : startOfDate(localDate);
      return { ...EMPTY_LEDGER, finished: { [chapterId]: readAt }, dailyDates: isDaily ? [localDate] : [] };
    }
    case 'unlocked':
      return { ...EMPTY_LEDGER, unlocked: { [chapterId]: localDate } };
    case 'position':
      return place && parseChapterId(chapterId).kind !== 'landmark'
        ? { ...EMPTY_LEDGER, places: { [chapterId]: place } }
        : EMPTY_LEDGER;
  }
}

function mergeRecords<T>(a: Record<string, T>, b: Record<string, T>, choose: (a: T, b: T) => T) {
  const merged = { ...a };
  for (const [key, value] of Object.entries(b)) {
    const known = merged[key];
    merged[key] = known === undefined ? value : choose(known, value);
  }
  return merged;
}

const earlier = (a: string, b: string) => (a <= b ? a : b);

/** The newer place wins; the further one breaks a tie. The amount heard never shrinks. */
export function newerPlace(a: Place, b: Place): Place {
  const newer = (b.at - a.at || b.positionSec - a.positionSec) > 0 ? b : a;
  return { ...newer, listenedSec: Math.max(a.listenedSec, b.listenedSec) };
}

/** Commutative, associative and idempotent, so neither the order of events nor a replay matters. */
export function mergeLedgers(a: Ledger, b: Ledger): Ledger {
  return {
    finished: mergeRecords(a.finished, b.finished, earlier),
    unlocked: mergeRecords(a.unlocked, b.unlocked, earlier),
    dailyDates: [...new Set([...a.dailyDates, ...b.dailyDates])].sort(),
    places: mergeRecords(a.places, b.places, newerPlace),
    duelXp: Math.max(a.duelXp, b.duelXp),
  };
}
