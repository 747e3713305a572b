import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import pg from 'pg';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { clientOf, dateIn, eventOf, signUp } from '../support/client';
import { startPostgres } from '../support/postgres';
import { EDITOR_SECRET, makeSite, runCommand, spawnServer } from '../support/server';
import { startStandInModel } from '../support/standInModel';

const site = makeSite({ cities: ['lisbon', 'rome', 'paris'], voices: true });
const soon = (check) => vi.waitFor(check, { timeout: 90_000, interval: 200 });
let postgres, writer, env, servers;

beforeAll(async () => {
  [postgres, writer] = await Promise.all([startPostgres(), startStandInModel()]);
  env = {
    ...site.env,
    DATABASE_URL: postgres.createDatabase('shared'),
    WRITER_URL: writer.url,
    AUDIO_DIR: join(site.folder, 'audio'),
  };
  await runCommand(['voices'], env);
  // Together, so that both find the migrations waiting.
  servers = await Promise.all(
    ['a', 'b'].map((name) => spawnServer({ ...env, DATA_DIR: join(site.folder, name) })),
  );
});
afterAll(async () => {
  await Promise.all(servers?.map((server) => server.stop()) ?? []);
  writer?.close();
  postgres?.remove();
  site.remove();
});

async function query(text, connectionString = env.DATABASE_URL) {
  const client = new pg.Client({ connectionString });
  await client.connect();
  return (await client.query(text).finally(() => client.end())).rows;
}

/** One account, with a client for each server. */
async function userOnBoth() {
  const { token } = await signUp(servers[0].url);
  return servers.map(({ url }) => clientOf(url, token));
}

test('each migration ran once', async () => {
  const hashes = (await query('select hash from drizzle.__drizzle_migrations')).map(({ hash }) => hash);
  expect(hashes.length).toBeGreaterThan(0);
  expect(new Set(hashes).size).toBe(hashes.length);
});

test('a purchase, a removal and a deletion through one server show on the other', async () => {
  const [a, b] = await userOnBoth();
  const chapters = async () => (await b.get('/cities/paris?lang=en')).chapters;
  expect(Object.keys((await chapters())[0].audio.en)).toEqual(['standard']);
  await a.post('/purchases', { plan: 'monthly' });
  await soon(async () => expect(Object.keys((await chapters())[0].audio.en)).toHaveLength(6));
  await clientOf(servers[0].url, EDITOR_SECRET).post('/editor/chapters/paris_food/remove');
  await soon(async () => expect((await chapters()).map(({ id }) => id)).not.toContain('paris_food'));
  await a.delete('/me');
  await soon(async () => expect((await b.get('/cities')).status).toBe(401));
});

test('both choose the same daily stories, and count an event and a rate limit once', async () => {
  const user = await userOnBoth();
  const week = (client) =>
    Promise.all(
      [1, 2, 3, 4, 5].map(async (days) => (await client.get(`/daily?date=${dateIn(days)}`)).chapter.id),
    );
  const [fromA, fromB] = await Promise.all(user.map(week));
  expect(fromB).toEqual(fromA);
  expect(new Set(fromA).size).toBe(5);

  await Promise.all(
    ['rome_food', 'rome_legends'].flatMap((id) =>
      user.map((client) => client.post('/progress', eventOf(id))),
    ),
  );
  expect(await user[1].get('/me')).toMatchObject({ user: { xp: 20 }, stamps: [{ cityId: 'rome' }] });

  const guesses = await Promise.all(
    Array.from({ length: 40 }, (_, turn) => user[turn % 2].post('/purchases/restore', { restoreCode: 'A' })),
  );
  expect(guesses.filter(({ status }) => status === 429)).toHaveLength(10);
});

test('invitees who finish at once on different servers leave one winner', async () => {
  const [creator] = await userOnBoth();
  const { code } = (await creator.post('/duels', { cityId: 'rome' })).duel;
  const { duel } = await creator.post(`/duels/${code}/entries`, { answers: [0, 0, 0, 0, 0], timeMs: 9 });
  const entry = { answers: duel.questions.map(({ correctIndex }) => correctIndex), timeMs: 1 };
  const friends = await Promise.all([...servers, ...servers].map(({ url }) => signUp(url)));
  const replies = await Promise.all(friends.map((friend) => friend.post(`/duels/${code}/entries`, entry)));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
  expect(
    (await Promise.all(friends.map(async (friend) => (await friend.get('/me')).user.xp))).sort(),
  ).toEqual([0, 0, 0, 50]);
});

test('the quota holds across servers, and each town is written once and shows on both', async () => {
  const user = await userOnBoth();
  const towns = ['Hallstatt', 'Telč', 'Kinsale', 'Sigtuna', 'Akaroa'];
  await Promise.all(towns.flatMap((name) => user.map((client) => client.post('/cities/generate', { name }))));
  const cities = await query('select id, name from generated_cities');
  expect(cities).toHaveLength(3);
  for (const client of user) {
    expect((await client.get('/me')).user.aiGenerationsThisMonth).toBe(3);
    for (const { id, name } of cities) {
      await soon(async () =>
        expect(await client.get(`/cities/${id}?lang=en`)).toMatchObject({
          city: { status: 'ready' },
          writing: null,
        }),
      );
      expect((await client.get(`/cities/${id}?lang=en`)).chapters).toHaveLength(5);
      expect((await client.get(`/cities?q=${name.en}`)).cities.map((city) => city.id)).toContain(id);
    }
  }
});

test(
  'listeners on both servers get the same bytes and leave one file, and an altered URL gets nothing',
  { timeout: 300_000 },
  async () => {
    const url = (await clientOf(servers[0].url).get('/cities/rome?lang=de')).landmarkStories[0].audio.de
      .standard;
    const [fromA, fromB] = await Promise.all(
      servers.map(async (server) => Buffer.from(await (await fetch(server.url + url)).arrayBuffer())),
    );
    expect(fromA.length).toBeGreaterThan(50_000);
    expect(fromA.equals(fromB)).toBe(true);
    const files = () =>
      readdirSync(env.AUDIO_DIR, { recursive: true }).filter((file) => file.endsWith('.mp3'));
    await soon(() => expect(files()).toHaveLength(1));
    expect((await fetch(servers[1].url + url.replace('lang=de', 'lang=fr'))).status).toBe(403);
  },
);

test('a lost database is named, stories stay readable, and both recover with what they missed', async () => {
  const [a, b] = await userOnBoth();
  await b.get('/cities/lisbon?lang=en');
  postgres.stop();
  try {
    expect(await a.post('/progress', eventOf('rome_food'))).toMatchObject({
      status: 503,
      error: 'unavailable',
    });
    expect((await a.get('/health')).status).toBe(503);
    expect((await b.get('/cities/lisbon?lang=en')).chapters).toHaveLength(5);
    expect((await b.get('/cities/lisbon?lang=it')).chapters).toHaveLength(5);
    expect(await runCommand(['serve', '--no-fetch'], env)).toMatchObject({
      code: 1,
      output: expect.stringMatching(/^Cannot reach the database/),
    });
  } finally {
    postgres.start();
  }
  // Made behind their backs, as a change is whose announcement came while they were cut off.
  await query("insert into flags values ('lisbon_food', 'removed', now())");
  await query("select pg_terminate_backend(pid) from pg_stat_activity where query like 'listen %'");
  await soon(async () => expect((await a.post('/progress', eventOf('rome_food'))).user?.xp).toBe(10));
  await soon(async () => expect((await b.get('/cities/lisbon?lang=en')).chapters).toHaveLength(4));
  for (const server of servers) expect(server.output()).not.toMatch(/params:|rome_food/);
});

test('a backup restores into an empty database, and not over a used one', async () => {
  const file = join(site.folder, 'shared.backup.gz');
  const DATABASE_URL = postgres.createDatabase('restored');
  expect(await runCommand(['backup', file], env)).toMatchObject({ code: 0 });
  expect((await runCommand(['restore', file], env)).output).toMatch(/is not empty/);
  expect(await runCommand(['restore', file], { ...env, DATABASE_URL })).toMatchObject({ code: 0 });
  for (const table of ['users', 'progress', 'duels', 'generated_chapters', 'server_secrets']) {
    const all = `select * from ${table} order by 1, 2`;
    expect(await query(all, DATABASE_URL)).toEqual(await query(all));
  }
});
