import { createHmac } from 'node:crypto';
import { lte, sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import { LRUCache } from 'lru-cache';
import { isDiskFull, type Db } from '../db/database';
import { rateCounters } from '../db/schema';
import { HOUR_MS, MINUTE_MS } from './dates';
import { Refusal } from './errors';

export interface Limit {
  name: string;
  max: number;
  windowMs: number;
  /** Whatever an account can be held to is counted by account, so that a hotel's guests share nothing. */
  per: 'account' | 'address';
}

export const LIMITS = {
  signIn: { name: 'sign-ins', max: 2000, windowMs: 10 * MINUTE_MS, per: 'address' },
  editor: { name: 'editor calls', max: 120, windowMs: MINUTE_MS, per: 'address' },
  write: { name: 'changes', max: 600, windowMs: MINUTE_MS, per: 'account' },
  duel: { name: 'duel calls', max: 120, windowMs: MINUTE_MS, per: 'account' },
  purchase: { name: 'purchases and restores', max: 30, windowMs: HOUR_MS, per: 'account' },
  placeSearch: { name: 'place searches', max: 1200, windowMs: MINUTE_MS, per: 'address' },
  generate: { name: 'requests for cities', max: 120, windowMs: HOUR_MS, per: 'account' },
  report: { name: 'reports', max: 20, windowMs: HOUR_MS, per: 'account' },
} satisfies Record<string, Limit>;

/** One subscriber holds a whole IPv6 /64. */
function networkOf(address: string): string {
  if (!ipaddr.isValid(address)) return 'unknown';
  return ipaddr.process(address).toByteArray().slice(0, 8).join('.');
}

/** Counts in the database, so that all servers share one allowance. It stores no address or user id. */
export class RateLimits {
  /** Spares the database once a caller is over the limit. */
  private readonly blockedUntil = new LRUCache<string, number>({ max: 10_000 });

  constructor(
    private readonly db: Db,
    private readonly secret: Buffer,
    private readonly factor: number,
  ) {}

  /** An `onRequest` hook. A limit per account goes after the hook that signs the caller in. */
  hook(limit: Limit) {
    return (request: FastifyRequest) =>
      this.spend(limit, limit.per === 'account' ? request.caller.userId : networkOf(request.ip));
  }

  private async spend({ name, max, windowMs }: Limit, who: string): Promise<void> {
    const now = Date.now();
    const key = createHmac('sha256', this.secret).update(`${name}:${who}`).digest('base64url');
    let until = this.blockedUntil.get(key) ?? 0;
    if (until <= now) {
      const { used, resetsAt } = await this.count(key, new Date(now), new Date(now + windowMs)).catch(
        (error: unknown) => {
          // On a full disk reads go on uncounted, and writes fail by themselves.
          if (isDiskFull(error)) return { used: 0, resetsAt: new Date(now) };
          throw error;
        },
      );
      if (used <= max * this.factor) return;
      this.blockedUntil.set(key, (until = resetsAt.getTime()));
    }
    const waitSec = Math.ceil((until - now) / 1000);
    throw new Refusal('rate_limited', `Too many ${name}. Try again in ${waitSec} s.`, waitSec);
  }

  private async count(key: string, now: Date, resetsAt: Date) {
    const isOver = lte(rateCounters.resetsAt, now);
    const [counter] = await this.db
      .insert(rateCounters)
      .values({ key, used: 1, resetsAt })
      .onConflictDoUpdate({
        target: rateCounters.key,
        set: {
          used: sql`case when ${isOver} then 1 else ${rateCounters.used} + 1 end`,
          resetsAt: sql`case when ${isOver} then excluded.resets_at else ${rateCounters.resetsAt} end`,
        },
      })
      .returning();
    return counter!;
  }

  async sweep(): Promise<void> {
    await this.db.delete(rateCounters).where(lte(rateCounters.resetsAt, new Date()));
  }
}
