import { createHash } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { trackUrlOf } from '@city-stories/contract';
import { expect, onTestFinished, test, vi } from 'vitest';
import { clientOf, eventOf, signUp } from '../support/client';
import { makeSite, runCommand, spawnServer } from '../support/server';

const KILLS = 20;

test(
  'twenty kill -9s during writes and renders lose no acknowledged progress and break no audio',
  { timeout: 900_000 },
  async () => {
    const site = makeSite({ cities: ['lisbon'], voices: true });
    await runCommand(['voices'], site.env);
    const env = { ...site.env, FETCH_MODELS: 'off' };
    let server = await spawnServer(env);
    onTestFinished(() => server.stop().finally(site.remove));

    const { chapters, landmarkStories } = await clientOf(server.url).get('/cities/lisbon?lang=de');
    const audioUrls = landmarkStories.slice(0, 3).map(({ audio }) => audio.de.standard);
    const acknowledged = new Map();

    async function writeUntilKilled(url, onWritten) {
      for (;;) {
        const user = await signUp(url);
        acknowledged.set(user.token, []);
        for (const { id } of chapters) {
          expect((await user.post('/progress', eventOf(id))).status).toBe(200);
          acknowledged.get(user.token).push(id);
          onWritten();
        }
      }
    }

    for (let round = 0; round < KILLS; round++) {
      let writes = 0;
      const heard = fetch(server.url + audioUrls[round % audioUrls.length]);
      const work = Promise.allSettled([
        heard.then((reply) => reply.arrayBuffer()),
        ...[1, 2].map(() => writeUntilKilled(server.url, () => writes++)),
      ]);
      // Every other round waits for first sound, so that kills fall both before and inside a render.
      if (round % 2) await heard;
      await vi.waitUntil(() => writes > 3, { timeout: 60_000 });
      await sleep(round * 13);
      await server.stop('SIGKILL');
      for (const { reason } of await work) expect(reason?.name).not.toBe('AssertionError');
      server = await spawnServer(env);
    }

    for (const [token, chapterIds] of acknowledged) {
      const { ledger } = await clientOf(server.url, token).get('/me');
      expect(Object.keys(ledger.finished)).toEqual(expect.arrayContaining(chapterIds));
    }
    for (const url of audioUrls) {
      const bytes = Buffer.from(await (await fetch(server.url + url)).arrayBuffer());
      const whole = { bytes: bytes.length, sha256: createHash('sha256').update(bytes).digest('hex') };
      await vi.waitFor(
        async () => expect(await clientOf(server.url).get(trackUrlOf(url))).toMatchObject(whole),
        30_000,
      );
    }
  },
);
