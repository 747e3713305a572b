import { rmSync } from 'node:fs';
import { LANGUAGES, scriptOf, trackUrlOf } from '@city-stories/contract';
import { voiceList } from '@city-stories/contract/schemas';
import { afterAll, afterEach, beforeAll, describe, expect, test, vi } from 'vitest';
import { fetchVoiceModels, VOICE_IDS } from '../../src/narration';
import { previewText } from '../../src/narration/voices/voices';
import { decode, loudnessOf } from './ffmpeg';
import { MODEL_DIR, startNarration } from './harness';
import { download, hasFfmpeg, sha256, story, trackOf, wholeTrackOf } from './support';

let server;
beforeAll(async () => {
  await fetchVoiceModels(MODEL_DIR);
  server = await startNarration();
});
afterAll(() => server.close());
afterEach(() => vi.useRealTimers());

const voicesOf = async (lang) =>
  voiceList.parse(await (await fetch(`${server.origin}/voices?lang=${lang}`)).json()).voices;

describe('a chapter that was never rendered', () => {
  test('has its final length and timings from the start, and streams the bytes that are kept', async () => {
    const text = story('The market', 4);
    const url = server.publish('market', text);
    const planned = await trackOf(url);
    expect(planned.sha256).toBeNull();
    expect(planned.starts).toHaveLength(scriptOf(text.title, text.body, 'en').length);

    const response = await fetch(url);
    expect(response.headers.get('content-length')).toBe(String(planned.bytes));
    expect(response.headers.get('content-type')).toBe('audio/mpeg');
    const streamed = Buffer.from(await response.arrayBuffer());
    expect(await wholeTrackOf(url)).toEqual({
      ...planned,
      renderedSec: planned.durationSec,
      sha256: sha256(streamed),
    });

    const kept = await fetch(url);
    expect(kept.headers.get('etag')).toBe(response.headers.get('etag'));
    expect(sha256(Buffer.from(await kept.arrayBuffer()))).toBe(sha256(streamed));
  });

  test('serves its end before its middle to a listener who seeks', async () => {
    const url = server.publish('seek', story('A long way', 24));
    const tail = await download(url, { range: 'bytes=-20000' });
    const { renderedSec, durationSec } = await trackOf(url);
    expect(renderedSec).toBeLessThan(durationSec / 2);
    expect((await download(url)).subarray(-20000).equals(tail)).toBe(true);
  });

  test('answers ranges as the finished file does', async () => {
    const url = server.publish('ranges', story('Ranges'));
    const ask = async (headers, method = 'GET') => {
      const response = await fetch(url, { headers, method });
      const body = sha256(Buffer.from(await response.arrayBuffer()));
      return [
        response.status,
        response.headers.get('content-range'),
        response.headers.get('content-length'),
        body,
      ];
    };
    const askAll = () =>
      Promise.all([
        ask({ range: 'bytes=0-1' }),
        ask({ range: 'bytes=40000-40099' }),
        ask({ range: 'bytes=9999999-' }),
        ask({ range: 'bytes=40000-', 'if-range': '"another render"' }),
        ask({}, 'HEAD'),
      ]);
    const early = await askAll();
    const { bytes } = await wholeTrackOf(url);
    expect(early.map(([status, range]) => [status, range])).toEqual([
      [206, `bytes 0-1/${bytes}`],
      [206, `bytes 40000-40099/${bytes}`],
      [416, `bytes */${bytes}`],
      [200, null],
      [200, null],
    ]);
    expect(early[4][2]).toBe(String(bytes));
    expect(await askAll()).toEqual(early);
  });

  test.each([
    ['no speakable line', { title: '東京', body: '…', say: {} }],
    [
      'a sentence too long for one breath',
      { title: 'Breath', body: 'and over the old stone bridge '.repeat(25), say: {} },
    ],
  ])('with %s is still rendered', async (_, text) => {
    const url = server.publish('odd', text);
    expect((await download(url)).length).toBe((await wholeTrackOf(url)).bytes);
  });
});

test.each([
  ['Piper', 'standard'],
  ['Kokoro', 'harbour'],
])('%s gives the same bytes when a removed file is rendered again', async (_, voice) => {
  const url = server.publish('again', story('Again', 1), 'en', voice);
  await server.narration.renderAll([{ chapterId: 'again', lang: 'en' }], {
    voiceIds: [voice],
    onProgress() {},
  });
  const first = await trackOf(url);
  rmSync(server.audioDir + new URL(url).pathname.replace('/audio', ''));
  expect(sha256(await download(url))).toBe(first.sha256);
});

describe.each(LANGUAGES)('voices in %s', (lang) => {
  test('are one free and five premium, each with its own name and sound', async () => {
    const voices = await voicesOf(lang);
    expect(voices.map(({ id, premium }) => [id, premium])).toEqual(
      VOICE_IDS.map((id) => [id, id !== 'standard']),
    );
    expect(new Set(voices.map(({ name }) => name)).size).toBe(6);
    expect(new Set(voices.map(({ previewUrl }) => previewUrl.split('?')[0])).size).toBe(6);
  });

  test.runIf(hasFfmpeg)('speak at -16 LUFS, each line in its place', async () => {
    const voices = await voicesOf(lang);
    for (const { previewUrl } of [voices[0], voices[1 + LANGUAGES.indexOf(lang)]]) {
      const mp3 = await download(server.origin + previewUrl);
      const { starts, durationSec } = await trackOf(server.origin + previewUrl);
      const { samples, errors } = decode(mp3);
      const peak = (from, to) => Math.max(...samples.subarray(from * 24000, to * 24000).map(Math.abs));
      expect(errors).toBe('');
      expect(samples.length / 24000).toBeCloseTo(durationSec, 1);
      expect(peak(starts[1] - 0.2, starts[1])).toBeLessThan(0.001);
      expect(peak(starts[1], starts[1] + 0.5)).toBeGreaterThan(0.1);
      const { lufs, truePeakDb } = loudnessOf(mp3);
      expect(Math.abs(lufs + 16)).toBeLessThanOrEqual(1);
      expect(truePeakDb).toBeLessThan(0);
      expect(
        Math.abs(server.narration.estimateDurationSec(previewText(lang), lang) - durationSec),
      ).toBeLessThan(3);
    }
  });
});

describe('audio URLs', () => {
  const statusOf = async (url) => (await fetch(url, { headers: { range: 'bytes=0-1' } })).status;

  test('of premium voices go to Pro users alone', () => {
    const urlsFor = (isPro) => Object.keys(server.narration.audioUrls('a', 'de', story('A'), isPro));
    expect(urlsFor(false)).toEqual(['standard']);
    expect(urlsFor(true)).toEqual(VOICE_IDS);
  });

  test('are refused when any part is altered', async () => {
    const url = server.publish('signed', story('Signed', 0));
    const premium = new URL(server.publish('signed', story('Signed', 0), 'en', 'velvet'));
    const altered = [
      url.replace('voice=standard', 'voice=velvet'),
      url.replace('lang=en', 'lang=de'),
      url.replace('chapter=signed', 'chapter=market'),
      url.replace(/&sig=.*/, ''),
      url.replace(/sig=.*/, `sig=${'é'.repeat(22)}`),
      url.replace(/audio\/\w+/, 'audio/..%2F..%2Fsecret'),
      server.origin + premium.pathname + new URL(url).search,
      premium.href.replace(/expires=\d+/, 'expires=0'),
    ];
    for (const forged of altered)
      expect([await statusOf(forged), await statusOf(trackUrlOf(forged))]).toEqual([403, 403]);
    expect(await statusOf(url)).toBe(206);
  });

  test('of premium voices expire within a day, and free ones never', async () => {
    const urls = ['standard', 'velvet'].map((voice) => server.publish('old', story('Old', 0), 'en', voice));
    const now = Date.now();
    vi.useFakeTimers({ toFake: ['Date'], now: now + 11.9 * 3600_000 });
    expect(await Promise.all(urls.map(statusOf))).toEqual([206, 206]);
    vi.setSystemTime(now + 24.1 * 3600_000);
    expect(await Promise.all(urls.map(statusOf))).toEqual([206, 403]);
  });

  test('change with the text and its respellings, and stop working when the chapter is hidden', async () => {
    const text = story('Tejo', 0);
    const stale = server.publish('edited', text);
    const url = server.publish('edited', { ...text, say: { Tejo: 'Tezhoo' } });
    expect(await statusOf(stale)).toBe(404);
    await wholeTrackOf(url);
    server.texts.delete('edited');
    expect(await statusOf(url)).toBe(404);
  });
});
