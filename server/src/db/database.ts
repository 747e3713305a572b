import { randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import { withoutQuery, type Log } from '../core/log';
import { randomSecret } from '../core/secrets';
import type { Settings } from '../core/settings';
import { CHANGES_CHANNEL, MIGRATIONS_DIR, type Db, type Engine } from './engine';
import { serverSecrets } from './schema';

export type { Db };

/** What servers keep in memory: a user's plan and reports, a city's stored parts, flags, daily stories. */
export type Subject = 'user' | 'city' | 'flag' | 'daily';

/** Tells every server, once the transaction commits, to drop what it remembers of something. */
export type Announce = (subject: Subject, key: string) => Promise<void>;

/** With no key, anything of the subject may have changed. */
type Watcher = (key?: string) => void | Promise<void>;

const DEADLOCK = '40P01';
const DEADLOCK_RETRIES = 3;

export const errorCodeOf = (error: unknown) => (withoutQuery(error) as { code?: string } | undefined)?.code;

/** From the system, from PostgreSQL, and the read-only state that the embedded database takes. */
export const isDiskFull = (error: unknown) =>
  ['ENOSPC', 'EDQUOT', '53100', '25006'].includes(errorCodeOf(error) ?? '');

export async function openEngine(settings: Settings, log: Log): Promise<Engine> {
  return settings.DATABASE_URL
    ? (await import('./postgres')).openPostgres(settings.DATABASE_URL, log)
    : (await import('./embedded')).openEmbedded(settings.DATA_DIR, log);
}

/** Holds other servers off the named work until the transaction ends. */
export async function takeTurn(tx: Db, name: string): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext(${name}))`);
}

export class Database {
  readonly db: Db;
  private readonly serverId = randomUUID();
  private readonly watchers: { subject: Subject; watcher: Watcher }[] = [];

  private constructor(
    readonly engine: Engine,
    private readonly log: Log,
  ) {
    this.db = engine.db;
  }

  static async open(settings: Settings, log: Log): Promise<Database> {
    const engine = await openEngine(settings, log);
    const database = new Database(engine, log);
    try {
      await engine.migrate(MIGRATIONS_DIR);
      await engine.listen((payload) => database.hear(payload));
    } catch (error) {
      await engine.close();
      throw error;
    }
    return database;
  }

  watch(subject: Subject, watcher: Watcher): void {
    this.watchers.push({ subject, watcher });
  }

  /** One use case. When it resolves, this server's memory shows what it announced. */
  async transaction<T>(
    work: (tx: Db, announce: Announce) => Promise<T>,
    retries = DEADLOCK_RETRIES,
  ): Promise<T> {
    const announced: [Subject, string][] = [];
    try {
      return await this.db.transaction((tx) =>
        work(tx, async (subject, key) => {
          announced.push([subject, key]);
          await tx.execute(
            sql`select pg_notify(${CHANGES_CHANNEL}, ${`${this.serverId} ${subject} ${key}`})`,
          );
        }),
      );
    } catch (error) {
      if (errorCodeOf(error) !== DEADLOCK || !retries) throw error;
      return await this.transaction(work, retries - 1);
    } finally {
      // Also after an error: a commit whose answer was lost may have gone through.
      for (const [subject, key] of announced) await this.tell(subject, key);
    }
  }

  /** A random key that the first server makes and all of them share. */
  async secret(name: string): Promise<Buffer> {
    await this.db.insert(serverSecrets).values({ name, value: randomSecret() }).onConflictDoNothing();
    const [row] = await this.db.select().from(serverSecrets).where(eq(serverSecrets.name, name));
    return Buffer.from(row!.value, 'base64url');
  }

  private hear(payload?: string): void {
    const [serverId, subject, key] = payload?.split(' ') ?? [];
    if (serverId !== this.serverId) void this.tell(subject, key);
  }

  private async tell(subject?: string, key?: string): Promise<void> {
    const concerned = this.watchers.filter((each) => !subject || each.subject === subject);
    await Promise.all(concerned.map(async ({ watcher }) => watcher(key))).catch((err: unknown) =>
      this.log.error({ err }, 'Could not read a change from the database'),
    );
  }
}
