import { EMPTY_LEDGER, mergeLedgers } from '@city-stories/contract';
import { Player } from '../../features/player/Player';

export const LENGTH_SEC = 100;
const REPORT_EVERY_MS = 200;

/** Like expo-audio, it reports on its own clock, reports 0 until it has loaded, and forgets the rate on a load. */
export class FakeEngine {
  loads = [];
  isPlaying = false;
  positionSec = 0;
  rate = 1;
  loadMs = 0;
  /** Where the sound really ends, if the stream is cut. */
  cutAtSec = undefined;
  private readyAt = 0;
  private listener = undefined;
  private timer = setInterval(() => this.tick(), REPORT_EVERY_MS);

  load({ uri }, startSec) {
    this.loads.push(uri);
    Object.assign(this, { isPlaying: false, positionSec: startSec, rate: 1 });
    this.readyAt = Date.now() + this.loadMs;
  }
  play = () => void (this.isPlaying = true);
  pause = () => void (this.isPlaying = false);
  unload = this.pause;
  seek = (positionSec) => void (this.positionSec = positionSec);
  setRate = (rate) => void (this.rate = rate);
  listen = (listener) => void (this.listener = listener);
  kill = () => clearInterval(this.timer);

  report(motion, positionSec = this.positionSec) {
    this.listener({ motion, positionSec, durationSec: this.lengthSec, rate: this.rate });
  }

  private get lengthSec() {
    return this.cutAtSec ?? timingsOf(this.loads.at(-1)).durationSec;
  }

  private tick() {
    if (this.loads.length === 0) return;
    if (Date.now() < this.readyAt) return this.report('buffering', 0);
    if (!this.isPlaying) return this.report('paused');
    this.positionSec = Math.min(this.lengthSec, this.positionSec + (this.rate * REPORT_EVERY_MS) / 1000);
    this.isPlaying = this.positionSec < this.lengthSec;
    this.report(this.isPlaying ? 'playing' : 'ended');
  }
}

/** English has ten sentences of 10 s, two to a paragraph. German has five, and the slow voice takes 12 s for each. */
function timingsOf(uri) {
  const count = uri.includes('/de/') ? 5 : 10;
  const durationSec = uri.endsWith('/slow') ? 120 : LENGTH_SEC;
  const starts = Array.from({ length: count }, (_, index) => (index * durationSec) / count);
  return { durationSec, starts, sha256: 'a'.repeat(64) };
}

export const wait = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);

/** A city of two chapters, `one` and `two`. */
export class FakeWorld {
  ledger = EMPTY_LEDGER;
  heard = {};
  finished = [];
  lang = 'en';
  voiceId = 'standard';
  source = 'stream';
  delayMs = 0;
  hasTimings = true;

  async findRecording(chapterId) {
    const { lang, voiceId, delayMs } = this;
    const uri = `${this.source}/${chapterId}/${lang}/${voiceId}`;
    if (delayMs) await new Promise((resolve) => setTimeout(resolve, delayMs));
    const { starts } = timingsOf(uri);
    const script = starts.map((_, line) => ({ text: '', paragraph: Math.floor((line * 5) / starts.length) }));
    return { chapterId, lang, voiceId, uri, script, estimatedSec: 95, trackUrl: uri };
  }
  async fetchTrack({ trackUrl }) {
    if (!this.hasTimings) throw new Error('No timings');
    return timingsOf(trackUrl);
  }
  chapterAfter = async (chapterId) => (chapterId === 'one' ? 'two' : undefined);
  recall = (chapterId) => ({ place: this.ledger.places[chapterId], heard: this.heard[chapterId] ?? [] });
  finish = (chapterId) => void this.finished.push(chapterId);
  remember(chapterId, place, heard) {
    this.receive({ [chapterId]: place });
    this.heard[chapterId] = heard;
  }
  receive(places) {
    this.ledger = mergeLedgers(this.ledger, { ...EMPTY_LEDGER, places });
  }
}

/** Starts the app. Given an earlier world, it is a relaunch. */
export function launch(world = new FakeWorld()) {
  const engine = new FakeEngine();
  const player = new Player(engine, world);
  return { engine, player, world, state: player.getState };
}

export async function listenFor(seconds, rate = 1) {
  const app = launch();
  app.player.setRate(rate);
  app.player.play('one');
  await wait(seconds);
  return app;
}

export async function relaunch({ engine, world }) {
  engine.kill();
  jest.clearAllTimers();
  const app = launch(world);
  app.player.cue('one');
  await wait(0);
  return app;
}

export function withFakeClock() {
  beforeEach(() => void jest.useFakeTimers());
  afterEach(() => void jest.useRealTimers());
}
