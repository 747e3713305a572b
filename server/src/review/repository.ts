import { asc, eq, inArray, ne } from 'drizzle-orm';
import type { Db } from '../db/database';
import { flags, reports } from '../db/schema';

export type FlagRow = typeof flags.$inferSelect;

export async function listReportedChapterIds(db: Db, userId: string) {
  const rows = await db.select({ id: reports.chapterId }).from(reports).where(eq(reports.userId, userId));
  return rows.map(({ id }) => id);
}

export async function listHiddenChapterIds(db: Db) {
  const rows = await db.select({ id: flags.chapterId }).from(flags).where(ne(flags.state, 'flagged'));
  return rows.map(({ id }) => id);
}

export async function insertReport(tx: Db, report: typeof reports.$inferInsert) {
  await tx.insert(reports).values(report).onConflictDoNothing();
}

/** Leaves an earlier flag, and so an editor's removal, as it is. */
export async function raiseFlag(tx: Db, chapterId: string, state: FlagRow['state']) {
  await tx.insert(flags).values({ chapterId, state }).onConflictDoNothing();
}

export async function markRemoved(tx: Db, chapterId: string) {
  const state = 'removed';
  await tx
    .insert(flags)
    .values({ chapterId, state })
    .onConflictDoUpdate({ target: flags.chapterId, set: { state } });
}

/** Returns the users whose reports were dropped. */
export async function clearFlag(tx: Db, chapterId: string): Promise<string[]> {
  await tx.delete(flags).where(eq(flags.chapterId, chapterId));
  const dropped = await tx.delete(reports).where(eq(reports.chapterId, chapterId)).returning();
  return dropped.map(({ userId }) => userId);
}

export function listWaitingFlags(db: Db) {
  return db
    .select({
      chapterId: flags.chapterId,
      state: flags.state,
      flaggedAt: flags.flaggedAt,
      reports: db.$count(reports, eq(reports.chapterId, flags.chapterId)),
    })
    .from(flags)
    .where(inArray(flags.state, ['flagged', 'hidden']))
    .orderBy(asc(flags.flaggedAt));
}

export async function findFlag(db: Db, chapterId: string): Promise<FlagRow | undefined> {
  return (await db.select().from(flags).where(eq(flags.chapterId, chapterId)))[0];
}

export async function listReasons(db: Db, chapterId: string) {
  const rows = await db
    .select({ reason: reports.reason })
    .from(reports)
    .where(eq(reports.chapterId, chapterId))
    .orderBy(asc(reports.createdAt));
  return rows.map(({ reason }) => reason);
}
