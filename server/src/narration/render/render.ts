import { readFile } from 'node:fs/promises';
import type { Track } from '@city-stories/contract';
import { Refusal } from '../../core/errors';
import { EngineCrash, type EngineProcess, type EngineTask } from '../engine/engineProcess';
import { CLAIM_RENEWAL_MS, DraftLost, type Draft } from './draft';
import { codeOf } from './files';
import type { Phrase, Plan } from './plan';
import { trackOf, type Shelf, type WholeAudio } from './shelf';

/** How often to look for the pieces of a phrase that another server is rendering. */
const POLL_MS = 50;
/** Crashes in a row, with no new piece between them, before the listener is told. */
const MAX_CRASHES = 3;

export interface Waiter {
  offset: number;
  /** When this listener runs out of sound, on the clock of `performance.now()`. */
  deadline: number;
  wake(): void;
}

interface Speaking {
  task: EngineTask;
  /** Where its next piece belongs. */
  offset: number;
}

export function refusalOf(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  if (codeOf(error) === 'ENOSPC' || codeOf(error) === 'EDQUOT') {
    return new Refusal('storage_full', 'The server has no disk space left for new audio.');
  }
  const cause =
    error instanceof EngineCrash ? 'The speech engine keeps stopping.' : 'The render was interrupted.';
  return new Refusal('voice_unavailable', `${cause} Try again.`);
}

/** One file being rendered, however many listen to it. The queue calls `advance` when it is its turn. */
export class Render {
  readonly waiters = new Set<Waiter>();
  /** Until then another server holds the phrase that is wanted. */
  restsUntil = 0;
  outcome: WholeAudio | Refusal | undefined;
  private readonly speaking = new Map<Phrase, Speaking>();
  private crashes = 0;

  constructor(
    readonly key: string,
    readonly plan: Plan,
    readonly draft: Draft,
    private readonly shelf: Shelf,
    private readonly onWaiter: () => void,
  ) {}

  get renderId() {
    return this.draft.renderId;
  }

  get track(): Track {
    return trackOf(this.plan, this.draft.renderedBytes, null);
  }

  get mostUrgent(): Waiter | undefined {
    return [...this.waiters].sort((a, b) => a.deadline - b.deadline)[0];
  }

  get isMidPhrase() {
    return this.speaking.size > 0;
  }

  /** Some bytes from `offset` on, as soon as there are any. */
  async read(offset: number, deadline: number, signal: AbortSignal): Promise<Buffer> {
    for (;;) {
      if (this.outcome instanceof Refusal) throw this.outcome;
      if (this.outcome) {
        const whole = await readFile(this.outcome.path).catch((error) => Promise.reject(refusalOf(error)));
        return whole.subarray(offset);
      }
      if (this.draft.firstGap(offset) === offset) {
        await this.waitFor(offset, deadline, signal);
        continue;
      }
      try {
        return await this.draft.read(offset);
      } catch (error) {
        await this.settleLost(error);
      }
    }
  }

  /** Does one step towards the byte that is most wanted. */
  async advance(engine: EngineProcess) {
    try {
      const gap = this.draft.firstGap(this.mostUrgent?.offset);
      const phrase = this.plan.phrases.find(({ offset, bytes }) => offset <= gap && gap < offset + bytes);
      const speaking = phrase && this.speaking.get(phrase);
      if (speaking) await this.step(phrase, speaking);
      else if (phrase) await this.begin(phrase, engine);
      this.wakeSatisfied();
      if (this.draft.firstGap() === this.plan.bytes)
        this.settle(await this.shelf.keep(this.key, this.plan, this.draft));
    } catch (error) {
      await this.dropPhrases();
      if (!(error instanceof EngineCrash && ++this.crashes < MAX_CRASHES)) await this.settleLost(error);
    }
  }

  /** Frees the engine's memory for the phrases that are half done; they will start over. */
  async dropPhrases() {
    const dropped = [...this.speaking];
    this.speaking.clear();
    for (const [phrase, { task }] of dropped) {
      task.forget();
      await this.draft.releaseClaim(phrase.offset).catch(() => {}); // It lapses by itself.
    }
  }

  settle(outcome: WholeAudio | Refusal) {
    this.outcome ??= outcome;
    this.waiters.forEach((waiter) => waiter.wake());
  }

  /** A draft that vanished has usually been finished, here or by another server. */
  private async settleLost(error: unknown) {
    const whole = error instanceof DraftLost ? await this.shelf.find(this.key) : undefined;
    if (whole?.renderId === this.renderId) this.settle(whole);
    else this.settle(Object.assign(refusalOf(error), error instanceof Refusal ? {} : { cause: error }));
  }

  private async begin(phrase: Phrase, engine: EngineProcess) {
    const isOurs = await this.draft.claim(phrase.offset);
    await this.draft.refresh();
    if (this.draft.firstGap(phrase.offset) >= phrase.offset + phrase.bytes) return;
    if (!isOurs) {
      this.restsUntil = performance.now() + POLL_MS;
      return;
    }
    // Listeners who seek about must not leave a task behind at every sentence.
    if (this.speaking.size > this.waiters.size) await this.dropPhrases();
    this.speaking.set(phrase, { task: engine.start(phrase), offset: phrase.offset });
  }

  private async step(phrase: Phrase, speaking: Speaking) {
    const renew = () => this.draft.renewClaim(phrase.offset).catch(() => {});
    const renewal = setInterval(renew, CLAIM_RENEWAL_MS);
    const [piece] = await Promise.all([speaking.task.step().finally(() => clearInterval(renewal)), renew()]);
    if (!piece) return;
    const isNew = this.draft.firstGap(speaking.offset) === speaking.offset;
    await this.draft.add(speaking.offset, piece);
    speaking.offset += piece.length;
    if (isNew) this.crashes = 0;
    if (speaking.offset < phrase.offset + phrase.bytes) return;
    speaking.task.forget();
    this.speaking.delete(phrase);
  }

  private wakeSatisfied() {
    for (const waiter of this.waiters) if (this.draft.firstGap(waiter.offset) > waiter.offset) waiter.wake();
  }

  private waitFor(offset: number, deadline: number, signal: AbortSignal) {
    signal.throwIfAborted();
    return new Promise<void>((resolve) => {
      const wake = () => {
        this.waiters.delete(waiter);
        signal.removeEventListener('abort', wake);
        resolve();
      };
      const waiter = { offset, deadline, wake };
      this.waiters.add(waiter);
      signal.addEventListener('abort', wake);
      this.onWaiter();
    });
  }
}
