import { fork } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { trackUrlOf } from '@city-stories/contract';
import { afterEach, beforeAll, expect, test, vi } from 'vitest';
import { modelPath } from '../../src/core/modelFiles';
import { piperFiles } from '../../src/narration/voices/files';
import { newFolder, startNarration } from './harness';
import {
  download,
  enginePids,
  eventually,
  piperOnlyModelDir,
  sha256,
  story,
  trackOf,
  wholeTrackOf,
} from './support';

const disk = vi.hoisted(() => ({ isFull: false }));
vi.mock('node:fs/promises', async (original) => {
  const fs = await original();
  const writeFile = async (path, contents, options) => {
    await fs.writeFile(path, disk.isFull ? contents.slice(0, 10) : contents, options);
    if (disk.isFull) throw Object.assign(new Error('no space'), { code: 'ENOSPC' });
  };
  return { ...fs, writeFile: (...args) => (args[1].length > 100 ? writeFile : fs.writeFile)(...args) };
});

const TEXT = story('Faults', 8);
let modelDir;
let undisturbed;
let server;

beforeAll(async () => {
  modelDir = await piperOnlyModelDir();
  const clean = await startNarration({ modelDir, threads: 1 });
  undisturbed = await download(clean.publish('doomed', TEXT));
  await clean.close();
  return () => rmSync(modelDir, { recursive: true });
});
afterEach(async () => {
  disk.isFull = false;
  vi.unstubAllEnvs();
  await server.close();
});

const failureOf = async (url) => {
  const response = await fetch(url);
  return { status: response.status, ...(await response.json()) };
};

test('a listener hears the whole chapter though the engine is killed', async () => {
  server = await startNarration({ modelDir });
  const response = await fetch(server.publish('doomed', TEXT));
  expect(enginePids()).toHaveLength(1);
  process.kill(enginePids()[0], 'SIGKILL');
  expect(sha256(Buffer.from(await response.arrayBuffer()))).toBe(sha256(undisturbed));
  expect(server.logged.join()).toContain('The speech engine stopped');
});

test('a render survives kill -9 of its server, and is never whole before it is', async () => {
  const audioDir = newFolder();
  let renderedBefore = 0;
  for (let round = 0; round < 2; round++) {
    const settings = JSON.stringify({ audioDir, modelDir, text: TEXT });
    const child = fork(join(import.meta.dirname, 'doomedServer.ts'), [settings], {
      execArgv: ['--import', 'tsx'],
    });
    const [url] = await once(child, 'message');
    expect((await trackOf(url)).renderedSec).toBeGreaterThanOrEqual(renderedBefore);
    await eventually(async () =>
      expect((await trackOf(url)).renderedSec).toBeGreaterThan(renderedBefore + 4),
    );
    renderedBefore += 4;
    child.kill('SIGKILL');
    await once(child, 'exit');
    expect(readdirSync(audioDir).filter((name) => name.endsWith('.mp3'))).toEqual([]);
  }
  server = await startNarration({ modelDir, audioDir });
  expect(sha256(await download(server.publish('doomed', TEXT)))).toBe(sha256(undisturbed));
});

test('a full disk is named, and the same URL works once there is room', async () => {
  server = await startNarration({ modelDir });
  const url = server.publish('full', story('Full', 1));
  disk.isFull = true;
  expect(await failureOf(url)).toMatchObject({ status: 507, error: 'storage_full' });
  expect(await failureOf(trackUrlOf(url))).toMatchObject({ status: 507 });
  disk.isFull = false;
  expect(sha256(await download(url))).toBe((await wholeTrackOf(url)).sha256);
});

test('a damaged model file is named, and works once it is replaced', async () => {
  const path = modelPath(modelDir, piperFiles('en_US-ljspeech-medium')[0]);
  const intact = readFileSync(path);
  writeFileSync(path, Buffer.from(intact).fill(0, 1e6, 1e6 + 64));
  server = await startNarration({ modelDir });
  const url = server.publish('damaged', story('Damaged', 0));
  const failure = await failureOf(url);
  writeFileSync(path, intact);
  expect(failure).toMatchObject({ status: 503, error: 'voice_unavailable' });
  expect(failure.message).toContain('en_US-ljspeech-medium.onnx is damaged');
  expect((await download(url)).length).toBeGreaterThan(0);
});

test('a finished file that was cut short is rendered again', async () => {
  server = await startNarration({ modelDir });
  const url = server.publish('cut', story('Cut', 0));
  const track = await wholeTrackOf(url);
  truncateSync(join(server.audioDir, new URL(url).pathname.split('/').at(-1)), 1000);
  expect(sha256(await download(url))).toBe(track.sha256);
});

test('pieces that this machine would not have made are never continued', async () => {
  server = await startNarration({ modelDir });
  const url = server.publish('doomed', TEXT);
  disk.isFull = true;
  await failureOf(url);
  disk.isFull = false;
  const tagBytes = undisturbed.indexOf(0xff);
  writeFileSync(
    join(server.audioDir, readdirSync(server.audioDir)[0], `${tagBytes}-${tagBytes + 144}`),
    Buffer.alloc(144, 1),
  );
  await expect(download(url)).rejects.toThrow();
  expect(sha256(await download(url))).toBe(sha256(undisturbed));
});

test('with no model there are no voices and no URLs, and no engine is started', async () => {
  server = await startNarration({ modelDir: join(modelDir, 'empty') });
  expect(await (await fetch(`${server.origin}/voices`)).json()).toEqual({ voices: [] });
  expect(server.narration.audioUrls('a', 'en', TEXT, true)).toEqual({});
  expect(enginePids()).toEqual([]);
});

test('the speech runtime starts no telemetry, which would leave a device id in the cache folder', async () => {
  const home = newFolder();
  // It also holds back where it sees a CI variable.
  for (const [name, value] of Object.entries({ HOME: home, XDG_CACHE_HOME: home, CI: undefined }))
    vi.stubEnv(name, value);
  server = await startNarration({ modelDir });
  await download(server.publish('private', story('Private', 0)));
  expect(readdirSync(home)).toEqual([]);
  rmSync(home, { recursive: true });
});
