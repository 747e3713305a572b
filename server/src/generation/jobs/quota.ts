import { FREE_GENERATIONS_A_MONTH, PRO_GENERATIONS_A_DAY } from '@city-stories/contract';
import type { Quota } from '@city-stories/contract/schemas';
import { and, count, eq, gte, sql } from 'drizzle-orm';
import { Refusal } from '../../core/errors';
import { generationCharges as charges, type Database } from './tables';

export interface Payer {
  id: string;
  isPro: boolean;
}

const DAY_SEC = 86_400;

/** Months and days are those of UTC, which a user cannot move. */
export async function quotaOf(db: Database, { id, isPro }: Payer, now: Date): Promise<Quota> {
  const since = new Date(Date.UTC(now.getUTCFullYear(), now.getUTCMonth(), isPro ? now.getUTCDate() : 1));
  const [used] = await db
    .select({ count: count() })
    .from(charges)
    .where(and(eq(charges.userId, id), gte(charges.chargedAt, since)));
  const limit = isPro ? PRO_GENERATIONS_A_DAY : FREE_GENERATIONS_A_MONTH;
  return { left: Math.max(0, limit - used!.count), limit, period: isPro ? 'day' : 'month' };
}

/** Call inside a transaction: the lock makes one user's requests take turns. */
export async function charge(tx: Database, payer: Payer, cityId: string, now: Date): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext(${payer.id}))`);
  if ((await quotaOf(tx, payer, now)).left === 0) {
    const untilTomorrow = DAY_SEC - (Math.floor(now.getTime() / 1000) % DAY_SEC);
    throw payer.isPro
      ? new Refusal(
          'fair_use_reached',
          `Pro allows ${PRO_GENERATIONS_A_DAY} new cities a day.`,
          untilTomorrow,
        )
      : new Refusal('quota_exhausted', "You have used this month's free cities.");
  }
  await tx.insert(charges).values({ cityId, userId: payer.id, chargedAt: now });
}

export async function refund(tx: Database, cityId: string): Promise<void> {
  await tx.delete(charges).where(eq(charges.cityId, cityId));
}

export async function forgetCharges(tx: Database, userId: string): Promise<void> {
  await tx.delete(charges).where(eq(charges.userId, userId));
}
