import { createHash } from 'node:crypto';
import { mkdir, readdir, readFile, rm, stat, utimes } from 'node:fs/promises';
import { join } from 'node:path';
import type { Track } from '@city-stories/contract';
import { track } from '@city-stories/contract/schemas';
import { z } from 'zod';
import { secondsOfBytes } from '../audio/mp3';
import { Draft } from './draft';
import { unlessMissing, writeOnce } from './files';
import type { Plan } from './plan';

const MINUTE_MS = 60_000;
const LEFTOVER_LIFETIME_MS = 60 * MINUTE_MS;
/** A sweep frees this share of the cap, and the next is due once half of that is filled again. */
const SWEEP_SHARE = 0.1;

const label = z.object({ version: z.literal(1), renderId: z.string(), track });

export interface WholeAudio {
  path: string;
  renderId: string;
  track: Track;
}

export function trackOf(plan: Plan, renderedBytes: number, sha256: string | null): Track {
  const durationSec = secondsOfBytes(plan.bytes - plan.tagBytes);
  return {
    durationSec,
    bytes: plan.bytes,
    starts: plan.starts,
    renderedSec: secondsOfBytes(renderedBytes),
    sha256,
  };
}

function parseLabel(json: string | undefined) {
  try {
    return label.parse(JSON.parse(json ?? ''));
  } catch {
    return undefined;
  }
}

/** The audio folder: `<key>.mp3` with its label `<key>.json` once whole, and `<key>.draft/` until then. */
export class Shelf {
  private bytesSinceSweep = 0;

  constructor(
    private readonly folder: string,
    readonly maxBytes: number,
  ) {}

  openDraft(key: string, plan: Plan) {
    return Draft.open(this.pathOf(key, 'draft'), plan);
  }

  /** Finding a file counts as using it: its time of change orders the sweep. */
  async find(key: string): Promise<WholeAudio | undefined> {
    const path = this.pathOf(key, 'mp3');
    const file = await unlessMissing(stat(path));
    if (!file) return undefined;
    const found = parseLabel(await unlessMissing(readFile(this.pathOf(key, 'json'), 'utf8')));
    if (found?.track.bytes !== file.size) {
      await this.discard(key);
      return undefined;
    }
    if (Date.now() - file.mtimeMs > MINUTE_MS) await unlessMissing(utimes(path, new Date(), new Date()));
    return { path, ...found };
  }

  /** The label goes first, so an MP3 without a fitting one can only be damage. */
  async keep(key: string, plan: Plan, draft: Draft): Promise<WholeAudio> {
    const mp3 = await draft.assemble();
    const sha256 = createHash('sha256').update(mp3).digest('hex');
    const kept = { renderId: draft.renderId, track: trackOf(plan, plan.bytes - plan.tagBytes, sha256) };
    const json = Buffer.from(JSON.stringify({ version: 1, ...kept }));
    if (!json.equals(await writeOnce(this.pathOf(key, 'json'), json))) {
      await this.discard(key);
      await writeOnce(this.pathOf(key, 'json'), json);
    }
    const path = this.pathOf(key, 'mp3');
    await writeOnce(path, mp3);
    await draft.remove();
    this.bytesSinceSweep += mp3.length;
    return { path, ...kept };
  }

  get isSweepDue() {
    return this.bytesSinceSweep >= (this.maxBytes * SWEEP_SHARE) / 2;
  }

  /** Removes what crashes left behind, then the audio unused for longest until the rest is under the cap. */
  async sweep() {
    this.bytesSinceSweep = 0;
    await mkdir(this.folder, { recursive: true });
    const names = new Set(await readdir(this.folder));
    const files: { key: string; size: number; usedAt: number }[] = [];
    for (const name of names) {
      const [, key, kind] = /^([0-9a-f]{32})\.(.+)$/.exec(name) ?? [];
      if (!key || (kind === 'json' && names.has(`${key}.mp3`))) continue;
      const entry = await unlessMissing(stat(join(this.folder, name)));
      if (entry && kind === 'mp3') files.push({ key, size: entry.size, usedAt: entry.mtimeMs });
      else if (entry && Date.now() - entry.mtimeMs > LEFTOVER_LIFETIME_MS) {
        await rm(join(this.folder, name), { recursive: true, force: true });
      }
    }
    let total = 0;
    for (const [index, { key, size }] of files.sort((a, b) => b.usedAt - a.usedAt).entries()) {
      total += size;
      // The newest stays whatever the cap: somebody is about to fetch it.
      if (index > 0 && total > this.usableBytes) await this.discard(key);
    }
  }

  /** What a sweep leaves in place. */
  get usableBytes() {
    return this.maxBytes * (1 - SWEEP_SHARE);
  }

  private async discard(key: string) {
    await rm(this.pathOf(key, 'mp3'), { force: true });
    await rm(this.pathOf(key, 'json'), { force: true });
  }

  private pathOf(key: string, extension: string) {
    return join(this.folder, `${key}.${extension}`);
  }
}
