import { eq } from 'drizzle-orm';
import type { Db } from '../db/database';
import { purchases } from '../db/schema';
import type { Terms } from './entitlement';

export async function findPurchase(db: Db, restoreCodeHash: string | null): Promise<Terms | undefined> {
  if (!restoreCodeHash) return undefined;
  const [row] = await db.select().from(purchases).where(eq(purchases.restoreCodeHash, restoreCodeHash));
  return row;
}

export async function insertPurchase(db: Db, restoreCodeHash: string, terms: Terms) {
  await db.insert(purchases).values({ ...terms, restoreCodeHash });
}
