import { and, eq, lte, sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { generationJobs as jobs, type Job } from './tables';

export type Order = Pick<Job, 'cityId' | 'kind' | 'key' | 'placeId' | 'languages'>;

/** A server renews its lease while it works. When one dies, its job is taken up after this long. */
export const LEASE_MS = 20_000;
const RETRY_LANGUAGE_AFTER_MS = 60 * 60_000;

const named = ({ cityId, kind, key }: Pick<Job, 'cityId' | 'kind' | 'key'>) =>
  and(eq(jobs.cityId, cityId), eq(jobs.kind, kind), eq(jobs.key, key));

export const leaseFrom = (now: Date) => new Date(now.getTime() + LEASE_MS);

/** False if the job is there already. A failed city starts again at once, a failed language after an hour. */
export async function enqueue(db: Db, order: Order, now: Date): Promise<boolean> {
  const fresh = {
    ...order,
    state: 'open' as const,
    chaptersDone: 0,
    starts: 0,
    leaseUntil: new Date(0),
    createdAt: now,
  };
  const mayRestart = {
    city: sql`true`,
    language: lte(jobs.createdAt, new Date(now.getTime() - RETRY_LANGUAGE_AFTER_MS)),
    daily: sql`false`,
  }[order.kind];
  const added = await db
    .insert(jobs)
    .values(fresh)
    .onConflictDoUpdate({
      target: [jobs.cityId, jobs.kind, jobs.key],
      set: fresh,
      setWhere: and(eq(jobs.state, 'failed'), mayRestart),
    })
    .returning();
  return added.length > 0;
}

/** Takes the oldest free job; work that someone waits for goes before the night's. */
export function claim(db: Db, now: Date): Promise<Job | undefined> {
  return db.transaction(async (tx) => {
    const [job] = await tx
      .select()
      .from(jobs)
      .where(and(eq(jobs.state, 'open'), lte(jobs.leaseUntil, now)))
      .orderBy(sql`${jobs.kind} = 'daily'`, jobs.createdAt)
      .limit(1)
      .for('update', { skipLocked: true });
    const taken = job && { starts: job.starts + 1, leaseUntil: leaseFrom(now) };
    return taken && (await updateHeld(tx, job, taken)) ? { ...job, ...taken } : undefined;
  });
}

/** False if another server has taken the job over since it was claimed. */
export async function updateHeld(db: Db, job: Job, change: Partial<Job>): Promise<boolean> {
  const held = and(
    named(job),
    eq(jobs.state, 'open'),
    eq(jobs.starts, job.starts),
    eq(jobs.createdAt, job.createdAt),
  );
  return (await db.update(jobs).set(change).where(held).returning()).length > 0;
}

export const jobsOf = (db: Db, cityId: string): Promise<Job[]> =>
  db
    .select()
    .from(jobs)
    .where(and(eq(jobs.cityId, cityId), sql`${jobs.kind} <> 'daily'`));
