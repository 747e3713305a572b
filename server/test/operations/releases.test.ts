import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { clientOf } from '../support/client';
import { startInProcess } from '../support/inProcess';
import { makeSite, ROOT, runCommand } from '../support/server';

// Each release adds a backup of a small test server, and what that server answered. Old ones are never made again.
const FIXTURES = join(ROOT, 'server/test/fixtures');
const releases = readdirSync(FIXTURES).flatMap((name) => /^(.+)\.backup\.gz$/.exec(name)?.[1] ?? []);

test.each(releases)('the data of release %s migrates and opens', async (release) => {
  const saved = JSON.parse(readFileSync(join(FIXTURES, `${release}.json`), 'utf8'));
  const { env, remove } = makeSite({ cities: ['lisbon', 'rome'] });
  expect(await runCommand(['restore', join(FIXTURES, `${release}.backup.gz`)], env)).toMatchObject({
    code: 0,
  });
  const server = await startInProcess(env);
  onTestFinished(() => server.close().finally(remove));

  const user = clientOf(server.url, saved.token);
  expect(await user.get('/me')).toMatchObject(saved.account);
  expect((await user.get(`/duels/${saved.duelCode}`)).entries).toMatchObject([
    { score: 4, won: true },
    { score: 1 },
  ]);
  expect((await user.get(`/cities/${saved.generatedCityId}?lang=de`)).chapters).toHaveLength(5);
  expect((await server.guest.post('/auth/anonymous', { deviceSecret: saved.deviceSecret })).user.id).toBe(
    saved.account.user.id,
  );
  expect((await (await server.signUp()).post('/purchases/restore', saved)).entitlement.plan).toBe('lifetime');
});
