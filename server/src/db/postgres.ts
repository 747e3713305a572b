import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { OperatorError } from '../core/errors';
import type { Log } from '../core/log';
import { CHANGES_CHANNEL, type Engine } from './engine';

const CONNECT_TIMEOUT_MS = 5000;
const RELISTEN_MS = 1000;

function keepListening(config: pg.ClientConfig, log: Log, hear: (payload?: string) => void) {
  let client: pg.Client | undefined;
  let retry: NodeJS.Timeout | undefined;
  let isStopped = false;

  async function connect() {
    client = new pg.Client(config);
    client.on('notification', ({ payload }) => hear(payload));
    client.on('error', (err) => log.warn({ err }, 'Lost the database; reconnecting'));
    client.once('end', () => {
      if (!isStopped) retry = setTimeout(reconnect, RELISTEN_MS);
    });
    await client.connect();
    await client.query(`listen ${CHANGES_CHANNEL}`);
  }
  const reconnect = () =>
    connect().then(
      () => hear(),
      () => client?.end(),
    );

  return {
    ready: connect(),
    async stop() {
      isStopped = true;
      clearTimeout(retry);
      await client?.end();
    },
  };
}

export async function openPostgres(connectionString: string, log: Log): Promise<Engine> {
  const config = { connectionString, connectionTimeoutMillis: CONNECT_TIMEOUT_MS, keepAlive: true };
  const pool = new pg.Pool(config);
  // A broken connection fails its query, and the pool drops it. Unheard, the event would end the process.
  pool.on('error', () => {}).on('connect', (client) => client.on('error', () => {}));
  await pool.query('select').catch(async (error: NodeJS.ErrnoException) => {
    await pool.end();
    throw new OperatorError(`Cannot reach the database at DATABASE_URL: ${error.message || error.code}`);
  });

  let listener: ReturnType<typeof keepListening> | undefined;
  return {
    db: drizzle({ client: pool, casing: 'snake_case' }),
    async migrate(migrationsFolder) {
      const client = await pool.connect();
      try {
        // Servers that start together take turns. Closing the connection frees the lock.
        await client.query("select pg_advisory_lock(hashtext('migrations'))");
        await migrate(drizzle({ client }), { migrationsFolder });
      } finally {
        client.release(true);
      }
    },
    listen: (hear) => (listener = keepListening(config, log, hear)).ready,
    tidy: async () => {},
    async close() {
      await listener?.stop();
      await pool.end();
    },
  };
}
