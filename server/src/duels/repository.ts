import { and, desc, eq, inArray, sql } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';
import type { Db } from '../db/database';
import { duelEntries, duels, paidQuestions, users } from '../db/schema';

export type DuelRow = typeof duels.$inferSelect;
export type EntryRow = typeof duelEntries.$inferSelect;

/** Returns nothing if the code is taken. */
export async function insertDuel(db: Db, duel: typeof duels.$inferInsert): Promise<DuelRow | undefined> {
  return (await db.insert(duels).values(duel).onConflictDoNothing().returning())[0];
}

export async function findDuel(db: Db, code: string, { lock = false } = {}): Promise<DuelRow | undefined> {
  const query = db.select().from(duels).where(eq(duels.code, code));
  return (await (lock ? query.for('update') : query))[0];
}

export function listDuelsOf(db: Db, userId: string, limit: number) {
  const theirs = union(
    db.select({ id: duels.id }).from(duels).where(eq(duels.creatorId, userId)),
    db.select({ id: duelEntries.duelId }).from(duelEntries).where(eq(duelEntries.userId, userId)),
  );
  const { id, code, cityId, creatorId, completed, createdAt, expiresAt } = duels;
  return db
    .select({ id, code, cityId, creatorId, completed, createdAt, expiresAt })
    .from(duels)
    .where(inArray(duels.id, theirs))
    .orderBy(desc(duels.createdAt))
    .limit(limit);
}

export function listEntries(db: Db, duelIds: string[]): Promise<EntryRow[]> {
  return db.select().from(duelEntries).where(inArray(duelEntries.duelId, duelIds));
}

export async function insertEntry(tx: Db, entry: EntryRow) {
  await tx.insert(duelEntries).values(entry);
}

export async function markCompleted(tx: Db, duelId: string) {
  await tx.update(duels).set({ completed: true }).where(eq(duels.id, duelId));
}

export async function markWon(tx: Db, { duelId, userId }: EntryRow) {
  await tx
    .update(duelEntries)
    .set({ won: true })
    .where(and(eq(duelEntries.duelId, duelId), eq(duelEntries.userId, userId)));
}

/** Returns how many of these questions had not paid this user before. */
export async function markPaid(tx: Db, userId: string, cityId: string, questions: number[]): Promise<number> {
  if (!questions.length) return 0;
  const rows = questions.map((question) => ({ userId, cityId, question }));
  return (await tx.insert(paidQuestions).values(rows).onConflictDoNothing().returning()).length;
}

export async function payXp(tx: Db, userId: string, xp: number) {
  await tx
    .update(users)
    .set({ duelXp: sql`${users.duelXp} + ${xp}` })
    .where(eq(users.id, userId));
}

export async function deleteOpenDuels(tx: Db, creatorId: string) {
  await tx.delete(duels).where(and(eq(duels.creatorId, creatorId), eq(duels.completed, false)));
}
