import { sql } from 'drizzle-orm';
import { createLog } from '../../src/core/log';
import { readSettings } from '../../src/core/settings';
import { startServer } from '../../src/server';
import { clientOf, signUp } from './client';
import { EDITOR_SECRET } from './server';

/** A server inside the test's process, for tests that move the clock or look into the database. */
export async function startInProcess(env) {
  const logged = [];
  const server = await startServer(
    readSettings(env),
    createLog('debug', { write: (line) => logged.push(line) }),
  );
  const query = async (text) => (await server.services.database.db.execute(sql.raw(text))).rows;
  return {
    ...server,
    logged,
    query,
    guest: clientOf(server.url),
    editor: clientOf(server.url, EDITOR_SECRET),
    signUp: (preferences?) => signUp(server.url, preferences),
    /** Every row of every table, as text. */
    async everythingStored() {
      const tables = await query("select tablename from pg_tables where schemaname = 'public'");
      return JSON.stringify(
        await Promise.all(tables.map(({ tablename }) => query(`select * from ${tablename}`))),
      );
    },
  };
}
