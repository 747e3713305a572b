import { execFile } from 'node:child_process';
import { cpSync, existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { version } from '../../../package.json';
import { signUp } from '../support/client';
import { makeSite, ROOT, runCommand, spawnServer } from '../support/server';

const site = makeSite({ cities: [], voices: true });
const repository = join(site.folder, 'repository');

// What npm and Vitest set for this run must not steer the installs.
const inherited =
  /^(npm_(package|lifecycle|command|config_(local_prefix|onnxruntime))|INIT_CWD|NODE_ENV|VITEST)/;
const env = Object.fromEntries(Object.entries(process.env).filter(([name]) => !inherited.test(name)));
const run = async (cwd, program, ...args) =>
  (await promisify(execFile)(program, args, { cwd, env, maxBuffer: 1e8 })).stdout.trim();

beforeAll(async () => {
  const files = await run(ROOT, 'git', 'ls-files', '-z', '--cached', '--others', '--exclude-standard');
  for (const file of files.split('\0')) {
    if (file && existsSync(join(ROOT, file))) cpSync(join(ROOT, file), join(repository, file));
  }
  await run(repository, 'git', 'init');
  await run(repository, 'git', 'add', '.');
  await run(
    repository,
    'git',
    '-c',
    'user.name=test',
    '-c',
    'user.email=test@localhost',
    'commit',
    '-m',
    'Test',
  );
});
afterAll(site.remove);

async function packTarball() {
  await run(repository, 'npm', 'ci');
  expect(existsSync(join(repository, 'dist'))).toBe(false);
  return join(repository, (await run(repository, 'npm', 'pack', '--silent')).split('\n').at(-1));
}

test.for([
  ['git', async () => `git+file://${repository}`],
  ['tarball', packTarball],
])('installed from %s, the command serves the API and the web app and narrates', async ([name, source]) => {
  const folder = join(site.folder, name);
  mkdirSync(folder);
  writeFileSync(join(folder, 'package.json'), '{}');
  // As docs/deployment.md says: this package's own .npmrc does not reach those who install it.
  await run(folder, 'npm', 'install', '--onnxruntime-node-install=skip', await source());

  const command = [join(folder, 'node_modules/.bin/city-stories')];
  expect((await runCommand(['--version'], {}, command)).output.trim()).toBe(version);
  expect((await runCommand(['--help'], {}, command)).output).toMatch(/render[^]*editor/);

  const settings = { ...site.env, CONTENT_DIR: '', DATA_DIR: join(folder, 'data') };
  const server = await spawnServer(settings, command);
  onTestFinished(() => server.stop());
  const page = await (await fetch(`${server.url}/city/lisbon`)).text();
  expect((await fetch(server.url + /<script src="([^"]+)"/.exec(page)[1])).status).toBe(200);

  const user = await signUp(server.url);
  expect((await user.get('/places?q=hallstatt')).places[0].name).toBe('Hallstatt');
  const { chapters } = await user.get('/cities/lisbon?lang=de');
  const audio = await fetch(server.url + chapters[0].audio.de.standard);
  expect(audio.headers.get('content-type')).toBe('audio/mpeg');
  expect((await audio.arrayBuffer()).byteLength).toBeGreaterThan(100_000);
  expect(await runCommand(['editor', '--server', server.url, 'list'], settings, command)).toMatchObject({
    code: 0,
  });
});
