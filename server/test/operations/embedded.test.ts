import { readdirSync, readFileSync, rmSync, statfsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { newestSnapshot, snapshotIfDue } from '../../src/backup/snapshots';
import { clientOf, eventOf, signUp } from '../support/client';
import { startInProcess } from '../support/inProcess';
import { makeSite, runCommand, spawnServer } from '../support/server';

// Filling a real disk would need a mount, and so root.
vi.mock('node:fs', async (importOriginal) => {
  const fs = await importOriginal();
  return { ...fs, statfsSync: vi.fn(fs.statfsSync) };
});

function newSite() {
  const site = makeSite({ cities: ['rome'] });
  onTestFinished(site.remove);
  return site;
}

async function xpAfterRestart(env, token) {
  const server = await startInProcess(env);
  return (await clientOf(server.url, token).get('/me').finally(server.close)).user.xp;
}

test('a folder has one server, a backup goes through it, and restoring brings that moment back', async () => {
  const { env, folder } = newSite();
  const server = await spawnServer(env);
  onTestFinished(() => server.stop());
  const file = join(folder, 'saved.backup.gz');
  const user = await signUp(server.url);
  await user.post('/progress', eventOf('rome_food'));
  expect(await runCommand(['backup', file], { ...env, PORT: new URL(server.url).port })).toMatchObject({
    code: 0,
  });
  await user.post('/progress', eventOf('rome_legends'));

  for (const command of [['serve'], ['restore', file]]) {
    expect(await runCommand(command, env)).toMatchObject({
      code: 1,
      output: expect.stringMatching(/^Another City Stories process/),
    });
  }
  expect(await server.stop()).toBe(0);
  expect(server.output()).not.toMatch(/"level":50/);

  writeFileSync(`${file}.cut`, readFileSync(file).subarray(0, -20));
  expect((await runCommand(['restore', `${file}.cut`], env)).output).toMatch(/is not a whole backup/);
  expect(await xpAfterRestart(env, user.token)).toBe(20);
  expect(await runCommand(['restore', file], env)).toMatchObject({ code: 0 });
  expect(await xpAfterRestart(env, user.token)).toBe(10);
});

test('a damaged or missing database names the snapshot that brings it back, and four are kept', async () => {
  const { env } = newSite();
  const server = await startInProcess(env);
  const user = await server.signUp();
  await user.post('/progress', eventOf('rome_food'));
  for (let turn = 0; turn < 6; turn++) {
    vi.setSystemTime(Date.now() + 7 * 3_600_000);
    await snapshotIfDue(server.services.database.db, env.DATA_DIR);
  }
  vi.useRealTimers();
  await server.close();
  expect(readdirSync(join(env.DATA_DIR, 'snapshots'))).toHaveLength(4);
  const { file } = newestSnapshot(env.DATA_DIR);

  const advice = (state) => ({
    code: 1,
    output: expect.stringContaining(`is ${state}. Bring it back with "city-stories restore ${file}"`),
  });
  writeFileSync(join(env.DATA_DIR, 'database/global/pg_control'), Buffer.alloc(8192, 7));
  expect(await runCommand(['serve'], env)).toMatchObject(advice('damaged'));
  rmSync(join(env.DATA_DIR, 'database'), { recursive: true });
  expect(await runCommand(['serve'], env)).toMatchObject(advice('missing'));
  await runCommand(['restore', file], env);
  expect(await xpAfterRestart(env, user.token)).toBe(10);
});

test('on a full disk changes are refused by name and reads go on, until there is room', async () => {
  const server = await startInProcess(newSite().env);
  onTestFinished(server.close);
  const user = await server.signUp();
  vi.mocked(statfsSync).mockReturnValue({ bavail: 1, bsize: 4096 });
  await vi.waitFor(
    async () =>
      expect(await user.put('/me/favourites/rome')).toMatchObject({ status: 507, error: 'storage_full' }),
    30_000,
  );
  expect(server.logged.join()).toMatch(/is full\. Nothing is saved/);
  for (const path of ['/me', '/cities/rome']) expect((await user.get(path)).status).toBe(200);
  vi.mocked(statfsSync).mockReset();
  await vi.waitFor(
    async () => expect((await user.post('/progress', eventOf('rome_food'))).user?.xp).toBe(10),
    30_000,
  );
});

test('with upkeep, rewriting the same rows does not grow the database', async () => {
  const server = await startInProcess(newSite().env);
  onTestFinished(server.close);
  await server.query(
    "insert into rate_counters select n::text, 0, now() + interval '1 day' from generate_series(1, 5000) n",
  );
  const sizes = [];
  for (let round = 0; round < 8; round++) {
    await server.query('update rate_counters set used = used + 1');
    await server.services.database.engine.tidy();
    sizes.push((await server.query("select pg_relation_size('rate_counters')::int as bytes"))[0].bytes);
  }
  expect(sizes.at(-1)).toBeLessThan(sizes[0] * 1.2);
});
