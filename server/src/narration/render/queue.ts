import type { FastifyBaseLogger } from 'fastify';
import { Refusal } from '../../core/errors';
import { EngineProcess, type EngineTask } from '../engine/engineProcess';
import type { EngineSettings, PhraseOrder } from '../engine/protocol';
import { BLOCK_BYTES, planOf, type Recipe } from './plan';
import { refusalOf, Render } from './render';
import type { Shelf, WholeAudio } from './shelf';

/** Who wants a render: a player, an open Reader or download, or nobody yet. */
export type Demand = 'listener' | 'reader' | 'background';

/** How many renders may be queued before each kind of demand is refused; listeners can always join one. */
export const QUEUE_LIMITS: Record<Demand, number> = { background: 32, reader: 64, listener: 96 };
const MAX_PAUSED_RENDERS = 8;
/** A failure is repeated to those who ask for this long, so that a poll learns of it. */
const FAILURE_MEMORY_MS = 5000;
/** A chapter with this much rendered starts at once and stays ahead of its listener. */
const HEAD_START_BYTES = 2 * BLOCK_BYTES;

interface Entry {
  render: Render;
  isBackground: boolean;
  finished: Promise<WholeAudio | Refusal>;
  finish(outcome: WholeAudio | Refusal): void;
}

/** Lower goes first: listeners by deadline, then the openings of open chapters, their rest, and background work. */
function urgencyOf({ render, isBackground }: Entry): [rank: number, deadline: number] {
  const waiter = render.mostUrgent;
  if (waiter) return [0, waiter.deadline];
  return [isBackground ? 3 : render.draft.firstGap() < HEAD_START_BYTES ? 1 : 2, 0];
}

/** Gives the engine's next step, of a tenth of a second or so, to whichever render needs it most. */
export class RenderQueue {
  private readonly entries = new Map<string, Entry>();
  private readonly opening = new Map<string, Promise<Entry>>();
  private readonly failures = new Map<string, Refusal>();
  private readonly engine: EngineProcess;
  private readonly running: Promise<void>;
  private warmUps: PhraseOrder[];
  private warming: { task: EngineTask; bytesLeft: number } | undefined;
  private wake = () => {};
  private isClosed = false;

  constructor(
    private readonly shelf: Shelf,
    settings: EngineSettings,
    warmUps: PhraseOrder[],
    private readonly log: FastifyBaseLogger,
  ) {
    this.warmUps = [...warmUps];
    let crashedAt = -Infinity;
    this.engine = new EngineProcess(settings, (cause) => {
      log.error({ cause }, 'The speech engine stopped and will be started again');
      // An engine that cannot stay up is started only when somebody needs it.
      this.warmUps = performance.now() - crashedAt > 60_000 ? [...warmUps] : [];
      crashedAt = performance.now();
      this.wake();
    });
    this.running = this.run();
  }

  /** The render of this key if it is under way here. */
  find(key: string): Render | undefined {
    return this.entries.get(key)?.render;
  }

  /** Joins the render of a recipe, starting it if need be. */
  async request(key: string, recipe: Recipe, demand: Demand): Promise<Pick<Entry, 'render' | 'finished'>> {
    const failure = this.failures.get(key);
    if (failure && demand === 'reader') throw failure;
    const entry = this.entries.get(key) ?? (await (this.opening.get(key) ?? this.open(key, recipe, demand)));
    entry.isBackground &&= demand === 'background';
    return entry;
  }

  async close() {
    this.isClosed = true;
    this.entries.forEach(({ render }) =>
      render.settle(new Refusal('unavailable', 'The server is stopping.')),
    );
    this.wake();
    await this.engine.close();
    await this.running;
    // The last step may have started it again.
    await this.engine.close();
  }

  private open(key: string, recipe: Recipe, demand: Demand): Promise<Entry> {
    if (this.entries.size + this.opening.size >= QUEUE_LIMITS[demand]) {
      throw new Refusal('busy', 'Too many chapters are waiting to be narrated. Try again shortly.', 10);
    }
    const opened = this.createEntry(key, recipe)
      .catch((error) => {
        this.log.error({ err: error }, 'A render could not start');
        throw refusalOf(error);
      })
      .finally(() => this.opening.delete(key));
    this.opening.set(key, opened);
    return opened;
  }

  private async createEntry(key: string, recipe: Recipe): Promise<Entry> {
    const plan = await planOf(recipe);
    const render = new Render(key, plan, await this.shelf.openDraft(key, plan), this.shelf, () =>
      this.wake(),
    );
    // It may have been finished while it was being planned.
    const whole = await this.shelf.find(key);
    if (whole && whole.renderId !== render.renderId) await render.draft.remove();
    if (whole) render.settle(whole);
    if (this.isClosed) throw new Refusal('unavailable', 'The server is stopping.');
    let finish!: Entry['finish'];
    const finished = new Promise<WholeAudio | Refusal>((resolve) => (finish = resolve));
    const entry = { render, isBackground: true, finished, finish };
    this.entries.set(key, entry);
    this.wake();
    return entry;
  }

  private async run() {
    while (!this.isClosed) {
      // Lets a listener who was just handed a piece ask for the next, before less urgent work takes the turn.
      await new Promise(setImmediate);
      await this.retireSettled();
      if (this.isClosed) break;
      const ready = [...this.entries.values()].filter(({ render }) => render.restsUntil <= performance.now());
      const [next] = ready
        .map((entry) => ({ entry, urgency: urgencyOf(entry) }))
        .sort(({ urgency: a }, { urgency: b }) => a[0] - b[0] || a[1] - b[1])
        .map(({ entry }) => entry);
      const isCold = this.warming || this.warmUps.length > 0;
      if (isCold && (!next || next.isBackground)) await this.warmUp();
      else if (next) await this.advance(next.render);
      else await this.sleep();
    }
    await this.retireSettled();
  }

  private async advance(render: Render) {
    const paused = [...this.entries.values()].filter(
      (other) => other.render !== render && other.render.isMidPhrase,
    );
    if (paused.length > MAX_PAUSED_RENDERS) await paused.at(-1)!.render.dropPhrases();
    await render.advance(this.engine);
  }

  /** Loads the models and runs them once, so that the first listener waits for neither. */
  private async warmUp() {
    if (!this.warming) {
      const order = this.warmUps.shift()!;
      this.warming = { task: this.engine.start(order), bytesLeft: order.bytes };
    }
    try {
      this.warming.bytesLeft -= (await this.warming.task.step())?.length ?? 0;
      if (this.warming.bytesLeft > 0) return;
    } catch (error) {
      if (error instanceof Refusal) this.log.error(error.message);
    }
    this.warming.task.forget();
    this.warming = undefined;
    if (this.warmUps.length === 0 && !this.isClosed) this.log.info('The speech engine is warm');
  }

  private sleep() {
    const rests = [...this.entries.values()].map(({ render }) => render.restsUntil - performance.now());
    return new Promise<void>((resolve) => {
      this.wake = resolve;
      if (rests.length) setTimeout(resolve, Math.max(0, Math.min(...rests)));
    });
  }

  private async retireSettled() {
    for (const [key, { render, finish }] of this.entries) {
      const { outcome } = render;
      if (!outcome) continue;
      this.entries.delete(key);
      if (!(outcome instanceof Refusal)) this.failures.delete(key);
      else if (!this.isClosed) {
        this.log.error({ key, err: outcome.cause }, `A render failed: ${outcome.message}`);
        this.failures.set(key, outcome);
        setTimeout(() => this.failures.delete(key), FAILURE_MEMORY_MS).unref();
      }
      await render.dropPhrases();
      if (this.shelf.isSweepDue) void this.sweep();
      finish(outcome);
    }
  }

  sweep() {
    return this.shelf
      .sweep()
      .catch((error) => this.log.error({ err: error }, 'The audio folder could not be swept'));
  }
}
