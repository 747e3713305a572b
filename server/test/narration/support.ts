import { execFileSync, spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { cpSync } from 'node:fs';
import { trackUrlOf, type Track } from '@city-stories/contract';
import { expect, vi } from 'vitest';
import { fetchModelFile, modelPath } from '../../src/core/modelFiles';
import { piperFiles } from '../../src/narration/voices/files';
import { MODEL_DIR, newFolder } from './harness';

const SENTENCES = [
  'The river runs past the old market, and the boats tie up beside it.',
  'Bakers light their ovens long before the first tram leaves the yard.',
  'Nobody remembers who planted the lime trees on the hill.',
  'In the evening the whole town walks down to the water.',
];

/** Different titles make different renders. */
export const story = (title: string, sentences = 2) => ({
  title,
  body: Array.from({ length: sentences }, (_, index) => SENTENCES[index % SENTENCES.length]).join(' '),
  say: {},
});

export const sha256 = (bytes: Uint8Array) => createHash('sha256').update(bytes).digest('hex');

export async function download(url: string, headers = {}) {
  const response = await fetch(url, { headers });
  expect(response.status).toBeLessThan(300);
  return Buffer.from(await response.arrayBuffer());
}

export const trackOf = async (url: string): Promise<Track> => (await fetch(trackUrlOf(url))).json();

export const eventually = <Value>(check: () => Value | Promise<Value>) =>
  vi.waitFor(check, { timeout: 100_000, interval: 25 });

export const wholeTrackOf = (url: string) =>
  eventually(async () => {
    const track = await trackOf(url);
    expect(track.sha256).toBeTruthy();
    return track;
  });

/** Speech engines that this process started. */
export const enginePids = () =>
  execFileSync('ps', ['-A', '-ww', '-o', 'pid=,ppid=,args='], { encoding: 'utf8' })
    .split('\n')
    .map((line) => line.trim().split(/\s+/))
    .filter(
      ([, parent, ...args]) => Number(parent) === process.pid && args.join(' ').includes('workers/voice'),
    )
    .map(([pid]) => Number(pid));

export const hasFfmpeg = spawnSync('ffmpeg', ['-version']).status === 0;

/** A folder with the English standard voice alone, which loads and renders quickest. */
export async function piperOnlyModelDir() {
  const folder = newFolder();
  for (const file of piperFiles('en_US-ljspeech-medium')) {
    await fetchModelFile(MODEL_DIR, file);
    cpSync(modelPath(MODEL_DIR, file), modelPath(folder, file));
  }
  return folder;
}
