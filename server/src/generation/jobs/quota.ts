import { FREE_GENERATIONS_A_MONTH, PRO_GENERATIONS_A_DAY } from '@city-stories/contract';
import type { Quota } from '@city-stories/contract/schemas';
import { and, eq, gte } from 'drizzle-orm';
import { takeTurn, type Db } from '../../db/database';
import { Refusal } from '../../core/errors';
import { generationCharges as charges } from './tables';

export interface Payer {
  id: string;
  isPro: boolean;
}

const DAY_SEC = 86_400;

/** Months and days are those of UTC, which a user cannot move. */
async function spentThis(db: Db, userId: string, period: Quota['period'], now: Date): Promise<number> {
  const since = new Date(
    Date.UTC(now.getUTCFullYear(), now.getUTCMonth(), period === 'day' ? now.getUTCDate() : 1),
  );
  return db.$count(charges, and(eq(charges.userId, userId), gte(charges.chargedAt, since)));
}

export async function quotaOf(db: Db, { id, isPro }: Payer, now: Date): Promise<Quota> {
  const [limit, period] = isPro
    ? [PRO_GENERATIONS_A_DAY, 'day' as const]
    : [FREE_GENERATIONS_A_MONTH, 'month' as const];
  return { left: Math.max(0, limit - (await spentThis(db, id, period, now))), limit, period };
}

export const readUsage = async (db: Db, id: string, isPro: boolean) => ({
  quota: await quotaOf(db, { id, isPro }, new Date()),
  thisMonth: await spentThis(db, id, 'month', new Date()),
});

/** Call inside a transaction: the lock makes one user's requests take turns. */
export async function charge(tx: Db, payer: Payer, cityId: string, now: Date): Promise<void> {
  await takeTurn(tx, `quota ${payer.id}`);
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

export async function refund(tx: Db, cityId: string): Promise<void> {
  await tx.delete(charges).where(eq(charges.cityId, cityId));
}

export async function forgetCharges(tx: Db, userId: string): Promise<void> {
  await tx.delete(charges).where(eq(charges.userId, userId));
}
