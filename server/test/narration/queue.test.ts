import { readdirSync, rmSync, statSync, utimesSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { trackUrlOf } from '@city-stories/contract';
import { afterEach, beforeAll, expect, test, vi } from 'vitest';
import { EngineProcess } from '../../src/narration/engine/engineProcess';
import { QUEUE_LIMITS } from '../../src/narration/render/queue';
import { startNarration } from './harness';
import { download, eventually, piperOnlyModelDir, sha256, story, trackOf, wholeTrackOf } from './support';

let modelDir;
beforeAll(async () => {
  modelDir = await piperOnlyModelDir();
  return () => rmSync(modelDir, { recursive: true });
});

const servers = [];
async function start(options = {}) {
  servers.push(await startNarration({ modelDir, ...options }));
  const server = servers.at(-1);
  await server.warm();
  return server;
}
afterEach(async () => {
  for (const server of servers.splice(0)) await server.close();
  vi.restoreAllMocks();
});

const wholeFiles = ({ audioDir }) => readdirSync(audioDir).filter((name) => name.endsWith('.mp3'));

test('each phrase is rendered once, however many ask and through however many servers', async () => {
  const one = await start();
  const two = await start({ audioDir: one.audioDir });
  const started = vi.spyOn(EngineProcess.prototype, 'start');
  const urls = [one, two].map((server) => server.publish('shared', story('Shared', 4)));
  const copies = await Promise.all([...urls, ...urls, ...urls].map((url) => download(url)));
  expect(new Set(copies.map(sha256))).toEqual(new Set([(await wholeTrackOf(urls[1])).sha256]));
  expect(started).toHaveBeenCalledTimes(5);
});

test('a listener goes before work ahead, and an open chapter before background work', async () => {
  const server = await start();
  server.publish('background', story('Background', 12));
  server.narration.renderAhead('background', 'en');
  const opened = server.publish('opened', story('Opened', 12));
  await trackOf(opened);
  await download(server.publish('heard', story('Heard', 3)));
  expect((await trackOf(opened)).sha256).toBeNull();
  await wholeTrackOf(opened);
  expect(wholeFiles(server)).toHaveLength(2);
  await eventually(() => expect(wholeFiles(server)).toHaveLength(3));
});

test('listeners who wait together all start before any of them finishes', async () => {
  const server = await start();
  const events = [];
  const listen = async (title) => {
    const response = await fetch(server.publish(title, story(title, 6)));
    events.push('started');
    await response.arrayBuffer();
    events.push('finished');
  };
  await Promise.all(['One', 'Two', 'Three'].map(listen));
  expect(events.slice(0, 3)).toEqual(['started', 'started', 'started']);
});

test('a full queue refuses more work ahead and still takes a listener', async () => {
  const server = await start();
  const urls = Array.from({ length: QUEUE_LIMITS.reader + 3 }, (_, index) =>
    server.publish(`c${index}`, story(`Part ${index}`, 8)),
  );
  const statuses = await Promise.all(urls.map(async (url) => (await fetch(trackUrlOf(url))).status));
  expect(statuses.filter((status) => status === 503)).toHaveLength(3);
  expect((await download(server.publish('heard', story('Heard', 0)))).length).toBeGreaterThan(0);
});

test('the audio unused for longest makes way once the cap is reached', async () => {
  const server = await start({ maxAudioBytes: 90_000 });
  writeFileSync(join(server.audioDir, 'notes.txt'), 'not ours');
  const render = async (title, hoursAgo) => {
    const url = server.publish(title, story(title, 0));
    await wholeTrackOf(url);
    const name = new URL(url).pathname.split('/').at(-1);
    const usedAt = new Date(Date.now() - hoursAgo * 3600_000);
    utimesSync(join(server.audioDir, name), usedAt, usedAt);
    return { url, name };
  };
  const replayed = await render('Replayed', 3);
  await render('Forgotten', 2);
  await download(replayed.url);
  const newest = await render('Newest', 0);
  await eventually(() => expect(wholeFiles(server).sort()).toEqual([replayed.name, newest.name].sort()));
  expect(statSync(join(server.audioDir, 'notes.txt')).size).toBe(8);
});

test('rendering everything reports progress, skips what is done, and stops at the cap', async () => {
  const server = await start({ maxAudioBytes: 90_000 });
  const items = ['One', 'Two', 'Three'].map((chapterId) => ({ chapterId, lang: 'en' }));
  items.forEach(({ chapterId }) => server.publish(chapterId, story(chapterId, 0)));
  const started = vi.spyOn(EngineProcess.prototype, 'start');
  const onProgress = vi.fn();
  await server.narration.renderAll(items.slice(0, 1), { onProgress() {} });
  await server.narration.renderAll(items.slice(0, 2), { onProgress });
  expect(onProgress.mock.calls).toEqual([
    [0, 2],
    [1, 2],
    [2, 2],
  ]);
  expect(started).toHaveBeenCalledTimes(2);
  await expect(server.narration.renderAll(items, { onProgress })).rejects.toThrow('AUDIO_CAP_MB');
});
