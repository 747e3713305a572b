import type { Ledger } from '@city-stories/contract';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { UserRow } from '../accounts/repository';
import type { Db } from '../db/database';
import { progress } from '../db/schema';

/** A user's whole ledger, or the part that concerns some chapters. */
export async function readLedger(db: Db, user: UserRow, chapterIds?: string[]): Promise<Ledger> {
  const rows = await db
    .select({
      chapterId: progress.chapterId,
      readAt: progress.readAt,
      unlockedOn: progress.unlockedOn,
      place: progress.place,
    })
    .from(progress)
    .where(and(eq(progress.userId, user.id), chapterIds && inArray(progress.chapterId, chapterIds)));

  const ledger: Ledger = {
    finished: {},
    unlocked: {},
    places: {},
    dailyDates: user.dailyDates,
    duelXp: user.duelXp,
  };
  for (const { chapterId, readAt, unlockedOn, place } of rows) {
    if (readAt) ledger.finished[chapterId] = readAt;
    if (unlockedOn) ledger.unlocked[chapterId] = unlockedOn;
    if (place) ledger.places[chapterId] = place;
  }
  return ledger;
}

export const chapterIdsOf = ({ finished, unlocked, places }: Ledger) =>
  Object.keys({ ...finished, ...unlocked, ...places });

export async function writeChapters(tx: Db, userId: string, ledger: Ledger): Promise<void> {
  const rows = chapterIdsOf(ledger).map((chapterId) => ({
    userId,
    chapterId,
    readAt: ledger.finished[chapterId],
    unlockedOn: ledger.unlocked[chapterId],
    place: ledger.places[chapterId],
  }));
  await tx
    .insert(progress)
    .values(rows)
    .onConflictDoUpdate({
      target: [progress.userId, progress.chapterId],
      set: {
        readAt: sql`excluded.read_at`,
        unlockedOn: sql`excluded.unlocked_on`,
        place: sql`excluded.place`,
      },
    });
}
