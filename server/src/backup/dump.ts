import { once } from 'node:events';
import { createReadStream, createWriteStream, readFileSync } from 'node:fs';
import { cp, mkdtemp, rename, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import { sql, type SQL } from 'drizzle-orm';
import { OperatorError } from '../core/errors';
import { MIGRATIONS_DIR, type Db, type Engine } from '../db/engine';

// A backup is gzipped lines: a header, then "table<tab>rows as JSON". It does not depend on the engine or its version.
const FORMAT = 'city-stories-backup/1';
const ROWS_A_LINE = 2000;
const JOURNAL = join('meta', '_journal.json');

interface Header {
  format: string;
  /** How many migrations had run, and so which schema the rows have. */
  migrations: number;
}

const rowsOf = async <T>(db: Db, query: SQL) => ((await db.execute(query)) as { rows: T[] }).rows;

const readJournal = () =>
  JSON.parse(readFileSync(join(MIGRATIONS_DIR, JOURNAL), 'utf8')) as { entries: unknown[] };

/** Each table comes after those that it refers to. */
async function listTables(db: Db): Promise<string[]> {
  const tables = await rowsOf<{ name: string; parents: string[] }>(
    db,
    sql`select relname::text as name,
          array(select confrelid::regclass::text from pg_constraint
                where conrelid = t.oid and contype = 'f' and confrelid <> t.oid) as parents
        from pg_class t where relkind = 'r' and relnamespace = 'public'::regnamespace order by 1`,
  );
  const withParents = (table: string): string[] => [
    ...(tables.find(({ name }) => name === table)?.parents.flatMap(withParents) ?? []),
    table,
  ];
  return [...new Set(tables.flatMap(({ name }) => withParents(name)))];
}

async function* linesOf(tx: Db): AsyncGenerator<string> {
  const [applied] = await rowsOf<{ count: number }>(
    tx,
    sql`select count(*)::int from drizzle.__drizzle_migrations`,
  );
  yield `${JSON.stringify({ format: FORMAT, migrations: applied!.count } satisfies Header)}\n`;
  for (const table of await listTables(tx)) {
    await tx.execute(
      sql`declare batch cursor for select to_jsonb(t)::text as json from ${sql.identifier(table)} t`,
    );
    const nextRows = () => rowsOf<{ json: string }>(tx, sql.raw(`fetch ${ROWS_A_LINE} from batch`));
    for (let rows = await nextRows(); rows.length; rows = await nextRows()) {
      yield `${table}\t[${rows.map(({ json }) => json).join()}]\n`;
    }
    await tx.execute(sql`close batch`);
  }
}

/** The file appears whole and synced to disk, or not at all. */
export async function saveFile(
  file: string,
  write: (out: NodeJS.WritableStream) => Promise<void>,
): Promise<void> {
  const draft = `${file}.part`;
  const out = createWriteStream(draft, { mode: 0o600, flush: true });
  try {
    await Promise.all([once(out, 'close'), write(out)]);
    await rename(draft, file);
  } finally {
    out.destroy();
    await rm(draft, { force: true });
  }
}

export function writeDump(db: Db, file: string): Promise<void> {
  return saveFile(file, (out) =>
    db.transaction((tx) => pipeline(linesOf(tx), createGzip(), out), {
      isolationLevel: 'repeatable read',
      accessMode: 'read only',
    }),
  );
}

function readLines(file: string): AsyncIterable<string> {
  const input = createGunzip();
  // A failure reaches the reader through `input`.
  pipeline(createReadStream(file), input).catch(() => {});
  return createInterface({ input });
}

/** Reads to the end, where gzip's checksum shows a cut or altered file before anything is touched. */
export async function checkDump(file: string): Promise<Header> {
  let header: Header | undefined;
  try {
    for await (const line of readLines(file)) header ??= JSON.parse(line) as Header;
  } catch (error) {
    throw new OperatorError(`${file} is not a whole backup: ${(error as Error).message}`);
  }
  if (header?.format !== FORMAT) throw new OperatorError(`${file} is not a City Stories backup.`);
  if (header.migrations > readJournal().entries.length) {
    throw new OperatorError(`${file} is from a later release. Upgrade City Stories first.`);
  }
  return header;
}

async function migrateAsFarAs(engine: Engine, count: number): Promise<void> {
  const folder = await mkdtemp(join(tmpdir(), 'city-stories-migrations-'));
  try {
    const journal = readJournal();
    await cp(MIGRATIONS_DIR, folder, { recursive: true });
    await writeFile(
      join(folder, JOURNAL),
      JSON.stringify({ ...journal, entries: journal.entries.slice(0, count) }),
    );
    await engine.migrate(folder);
  } finally {
    await rm(folder, { recursive: true });
  }
}

/** Fills an empty database with the backup's own schema and rows. The next start migrates it from there. */
export async function loadDump(engine: Engine, file: string, { migrations }: Header): Promise<void> {
  if ((await listTables(engine.db)).length) {
    throw new OperatorError('The database at DATABASE_URL is not empty. Restore into a new one.');
  }
  await migrateAsFarAs(engine, migrations);
  await engine.db.transaction(async (tx) => {
    for await (const line of readLines(file)) {
      const [name, rows] = line.split('\t');
      if (!name || !rows) continue;
      const table = sql.identifier(name);
      await tx.execute(
        sql`insert into ${table} select * from jsonb_populate_recordset(null::${table}, ${rows}::text::jsonb)`,
      );
    }
  });
}
