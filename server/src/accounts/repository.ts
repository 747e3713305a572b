import type { Preferences } from '@city-stories/contract';
import { and, desc, eq, getTableColumns, notInArray } from 'drizzle-orm';
import type { Db } from '../db/database';
import { favourites, purchases, sessions, users } from '../db/schema';
import { signedOut } from '../http/errorReplies';

export type UserRow = typeof users.$inferSelect;

/** Two tabs that renew together must not sign each other out. */
const SESSIONS_KEPT = 5;

export async function insertUser(db: Db, deviceSecretHash: string, preferences: Preferences) {
  const [row] = await db
    .insert(users)
    .values({ deviceSecretHash, ...preferences })
    .returning({ id: users.id });
  return row!.id;
}

export async function findUserIdBySecret(db: Db, deviceSecretHash: string) {
  const [row] = await db
    .select({ id: users.id })
    .from(users)
    .where(eq(users.deviceSecretHash, deviceSecretHash));
  return row?.id;
}

export async function findUser(db: Db, userId: string) {
  const [row] = await db
    .select({ ...getTableColumns(users), bought: purchases })
    .from(users)
    .leftJoin(purchases, eq(users.purchase, purchases.restoreCodeHash))
    .where(eq(users.id, userId));
  return row;
}

/** Makes this user's other changes wait until the transaction ends. */
export async function lockUser(tx: Db, userId: string): Promise<UserRow> {
  const [row] = await tx.select().from(users).where(eq(users.id, userId)).for('no key update');
  if (!row) throw signedOut();
  return row;
}

export async function updateUser(db: Db, userId: string, changes: Partial<UserRow>) {
  if (Object.keys(changes).length) await db.update(users).set(changes).where(eq(users.id, userId));
}

export async function deleteUser(db: Db, userId: string) {
  await db.delete(users).where(eq(users.id, userId));
}

export async function insertSession(db: Db, userId: string, tokenHash: string) {
  await db.insert(sessions).values({ userId, tokenHash });
}

export async function dropOldSessions(db: Db, userId: string) {
  const isTheirs = eq(sessions.userId, userId);
  const newest = db
    .select({ tokenHash: sessions.tokenHash })
    .from(sessions)
    .where(isTheirs)
    .orderBy(desc(sessions.createdAt))
    .limit(SESSIONS_KEPT - 1);
  await db.delete(sessions).where(and(isTheirs, notInArray(sessions.tokenHash, newest)));
}

export async function listTokenHashes(db: Db, userId: string) {
  const rows = await db
    .select({ hash: sessions.tokenHash })
    .from(sessions)
    .where(eq(sessions.userId, userId));
  return rows.map(({ hash }) => hash);
}

export async function listFavourites(db: Db, userId: string) {
  const rows = await db
    .select({ cityId: favourites.cityId })
    .from(favourites)
    .where(eq(favourites.userId, userId))
    .orderBy(desc(favourites.addedAt));
  return rows.map(({ cityId }) => cityId);
}

export async function insertFavourite(db: Db, userId: string, cityId: string) {
  await db.insert(favourites).values({ userId, cityId }).onConflictDoNothing();
}

export async function deleteFavourite(db: Db, userId: string, cityId: string) {
  await db.delete(favourites).where(and(eq(favourites.userId, userId), eq(favourites.cityId, cityId)));
}
