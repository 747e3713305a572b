import { mkdirSync, writeFileSync } from 'node:fs';
import { get } from 'node:http';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { readSettings } from '../../src/core/settings';
import { makeSite } from '../support/server';
import { useServer } from './shared';

const site = makeSite({ cities: ['lisbon'] });
const WEB_DIR = join(site.folder, 'web');
const BUNDLE = `index-${'0f'.repeat(16)}.js`;
const files = {
  'index.html': '<p>app',
  'sw.js': '',
  [BUNDLE]: 'code',
  [`${BUNDLE}.br`]: brotliCompressSync('code'),
};
mkdirSync(WEB_DIR);
for (const [name, content] of Object.entries(files)) writeFileSync(join(WEB_DIR, name), content);

const PLAY_STORE_URL = 'https://example.org/app';
const server = useServer(
  { WEB_DIR, PLAY_STORE_URL, APPLE_TEAM_ID: 'ABCDE12345', NO_CHARGE_BILLING: 'off' },
  site,
);

test("the app's paths get its page, and only hashed files are cached", async () => {
  for (const path of ['/', '/passport', '/duel/ABCD2345', '/story/lisbon_food?x=1']) {
    const page = await fetch(server.url + path);
    expect([await page.text(), page.headers.get('cache-control')]).toEqual(['<p>app', 'no-cache']);
  }
  expect((await fetch(`${server.url}/sw.js`)).headers.get('cache-control')).toBe('no-cache');
  const bundle = await fetch(`${server.url}/${BUNDLE}`, { headers: { 'accept-encoding': 'br' } });
  expect(Object.fromEntries(bundle.headers)).toMatchObject({
    'content-encoding': 'br',
    'cache-control': expect.stringContaining('immutable'),
    vary: expect.stringMatching(/accept-encoding/i),
  });
  expect(await server.guest.get('/missing.js')).toMatchObject({ status: 404, error: 'not_found' });
});

test('no path leads out of the web or audio folder', async () => {
  const target = 'content/cities/lisbon/city.yaml';
  const escapes = [
    `/../${target}`,
    `/%2e%2e/${target}`,
    `/audio/${encodeURIComponent(`../../${target}`)}.mp3`,
    '/%00',
    '/%zz',
  ];
  for (const path of escapes) {
    // fetch would tidy the path before sending it.
    const status = await new Promise((resolve) =>
      get(server.url, { path }, (reply) => resolve(reply.resume().statusCode)),
    );
    expect([400, 403, 404]).toContain(status);
  }
});

test('store links, app links and billing follow the settings', async () => {
  const user = await server.signUp();
  expect(await user.get('/store-links')).toMatchObject({ appStore: null, playStore: PLAY_STORE_URL });
  const { applinks } = await user.get('/.well-known/apple-app-site-association');
  expect(applinks.details[0].appIDs).toEqual(['ABCDE12345.travel.citystories.app']);
  expect((await user.get('/.well-known/assetlinks.json')).status).toBe(404);
  expect((await user.get('/plans')).plans).toEqual([]);
  expect((await user.post('/purchases', { plan: 'monthly' })).error).toBe('billing_disabled');
});

test('a wrong setting is named, and an empty one is unset', () => {
  expect(() => readSettings({ PORT: 'http', DATABASE_URL: 'mysql://x' })).toThrow(
    /Setting PORT.*\nSetting DATABASE_URL/,
  );
  expect(() => readSettings({ TRUST_PROXY: 'yes' })).toThrow(/Setting TRUST_PROXY/);
  expect(readSettings({ PORT: '', RENDER_AHEAD: 'OFF' })).toMatchObject({
    PORT: 8080,
    HOST: '127.0.0.1',
    RENDER_AHEAD: false,
  });
});
