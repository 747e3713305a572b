import { randomUUID } from 'node:crypto';
import { mkdir, readdir, readFile, rm, stat, utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { id3Tag } from '../audio/mp3';
import { codeOf, unlessMissing, writeOnce } from './files';
import type { Plan } from './plan';

/** A claim that has not been renewed for this long belongs to a server that died or has other work. */
const CLAIM_LIFETIME_MS = 3000;
export const CLAIM_RENEWAL_MS = 500;

/** The draft's folder was removed or begun again by someone else, or holds another machine's bytes. */
export class DraftLost extends Error {}

/**
 * A render in progress: a folder of pieces named `<start>-<end>` by their bytes in the file. A piece is
 * on disk before anyone hears it and never changes, so a crash loses nothing and servers can share the work.
 */
export class Draft {
  /** End by start. */
  private pieces = new Map<number, number>();

  private constructor(
    private readonly folder: string,
    private readonly plan: Plan,
    /** Tells this render from any other of the same URL. */
    readonly renderId: string,
  ) {}

  static async open(folder: string, plan: Plan): Promise<Draft> {
    await mkdir(folder, { recursive: true });
    const renderId = await writeOnce(join(folder, 'id'), Buffer.from(randomUUID()));
    const draft = new Draft(folder, plan, renderId.toString());
    await draft.refresh();
    return draft;
  }

  /** Learns what other servers have added. */
  async refresh() {
    const names = await unlessMissing(readdir(this.folder));
    const renderId = await unlessMissing(readFile(join(this.folder, 'id'), 'utf8'));
    if (!names || renderId !== this.renderId) throw new DraftLost();
    const spans = names.filter((name) => /^\d+-\d+$/.test(name)).map((name) => name.split('-').map(Number));
    this.pieces = new Map(spans as [number, number][]);
  }

  /** The first byte at or after `offset` that is not rendered; the file's size when there is none. */
  firstGap(offset = 0): number {
    let gap = Math.max(offset, this.plan.tagBytes);
    for (let piece = this.pieceAt(gap); piece; piece = this.pieceAt(gap)) gap = piece[1];
    return gap;
  }

  get renderedBytes(): number {
    return [...this.pieces].reduce((sum, [start, end]) => sum + end - start, 0);
  }

  /** From a rendered `offset` to the end of its piece. */
  async read(offset: number): Promise<Buffer> {
    if (offset < this.plan.tagBytes) return id3Tag(this.plan.tagBytes).subarray(offset);
    const [start, end] = this.pieceAt(offset)!;
    const piece = await unlessMissing(readFile(join(this.folder, `${start}-${end}`)));
    if (!piece) throw new DraftLost();
    if (piece.length !== end - start) await this.abandon();
    return piece.subarray(offset - start);
  }

  /** Rendering is repeatable, so a piece that is already there must equal this one. */
  async add(start: number, piece: Uint8Array) {
    const end = start + piece.length;
    if ((this.pieces.get(start) ?? end) !== end) await this.abandon();
    const kept = await unlessMissing(writeOnce(join(this.folder, `${start}-${end}`), piece));
    if (!kept) throw new DraftLost();
    if (Buffer.compare(kept, piece) !== 0) await this.abandon();
    this.pieces.set(start, end);
  }

  async assemble(): Promise<Buffer> {
    const parts: Buffer[] = [];
    for (let offset = 0; offset < this.plan.bytes; offset += parts.at(-1)!.length)
      parts.push(await this.read(offset));
    return Buffer.concat(parts);
  }

  /** Claims only save work: if two servers did render one phrase, they would write the same pieces. */
  async claim(phraseOffset: number): Promise<boolean> {
    const path = this.claimPath(phraseOffset);
    try {
      await writeFile(path, '', { flag: 'wx' });
      return true;
    } catch (error) {
      if (codeOf(error) === 'ENOENT') throw new DraftLost();
      if (codeOf(error) !== 'EEXIST') throw error;
    }
    const held = await unlessMissing(stat(path));
    if (!held || Date.now() - held.mtimeMs < CLAIM_LIFETIME_MS) return false;
    await this.renewClaim(phraseOffset);
    return true;
  }

  async renewClaim(phraseOffset: number) {
    await unlessMissing(utimes(this.claimPath(phraseOffset), new Date(), new Date()));
  }

  async releaseClaim(phraseOffset: number) {
    await rm(this.claimPath(phraseOffset), { force: true });
  }

  async remove() {
    await rm(this.folder, { recursive: true, force: true, maxRetries: 3 });
  }

  private async abandon(): Promise<never> {
    await this.remove();
    throw new DraftLost();
  }

  private claimPath(phraseOffset: number) {
    return join(this.folder, `claim-${phraseOffset}`);
  }

  private pieceAt(offset: number) {
    return [...this.pieces].find(([start, end]) => start <= offset && offset < end);
  }
}
