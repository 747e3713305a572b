import { eq, gte } from 'drizzle-orm';
import type { Db } from '../db/database';
import { dailyStories } from '../db/schema';

export async function findDailyChapterId(db: Db, date: string): Promise<string | undefined> {
  return (await db.select().from(dailyStories).where(eq(dailyStories.date, date)))[0]?.chapterId;
}

export const listServedSince = (db: Db, date: string) =>
  db.select().from(dailyStories).where(gte(dailyStories.date, date));

export async function saveDaily(tx: Db, date: string, chapterId: string) {
  await tx
    .insert(dailyStories)
    .values({ date, chapterId })
    .onConflictDoUpdate({ target: dailyStories.date, set: { chapterId } });
}
