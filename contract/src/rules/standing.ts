import type { Ledger } from '../schemas/progress';
import { parseChapterId } from './chapterId';
import { startOfDate } from './ledger';
import { streakOf, type Streak } from './streak';

export const XP = { chapter: 10, unlock: 20, correctAnswer: 5, duelWin: 25 } as const;
export const CHAPTERS_FOR_STAMP = 2;
export const MAX_CQ = 999;

export interface EarnedStamp {
  cityId: string;
  earnedAt: string;
}

export interface Standing extends Streak {
  xp: number;
  cq: number;
  /** Oldest first. */
  stamps: EarnedStamp[];
}

const chaptersRead = (ledger: Ledger) =>
  Object.entries(ledger.finished)
    .map(([chapterId, readAt]) => ({ ...parseChapterId(chapterId), readAt }))
    .filter(({ kind }) => kind !== 'landmark');

function stampsOf(ledger: Ledger): EarnedStamp[] {
  const steps = [
    ...chaptersRead(ledger).map(({ cityId, readAt }) => ({ cityId, earnedAt: readAt, worth: 1 })),
    ...Object.entries(ledger.unlocked).map(([chapterId, date]) => ({
      cityId: parseChapterId(chapterId).cityId,
      earnedAt: startOfDate(date),
      worth: CHAPTERS_FOR_STAMP,
    })),
  ].sort((a, b) => (a.earnedAt + a.cityId < b.earnedAt + b.cityId ? -1 : 1));

  const collected = new Map<string, number>();
  return steps.flatMap(({ cityId, earnedAt, worth }) => {
    const before = collected.get(cityId) ?? 0;
    collected.set(cityId, before + worth);
    return before < CHAPTERS_FOR_STAMP && before + worth >= CHAPTERS_FOR_STAMP ? [{ cityId, earnedAt }] : [];
  });
}

/** Everything that a user has earned, derived the same way on the phone and on the server. */
export function standingOf(ledger: Ledger, today: string): Standing {
  const stamps = stampsOf(ledger);
  const kindsRead = new Set(chaptersRead(ledger).map(({ kind }) => kind)).size;
  return {
    xp:
      Object.keys(ledger.finished).length * XP.chapter +
      Object.keys(ledger.unlocked).length * XP.unlock +
      ledger.duelXp,
    cq: Math.min(MAX_CQ, kindsRead * 10 + stamps.length * 5),
    stamps,
    ...streakOf(ledger.dailyDates, today),
  };
}
