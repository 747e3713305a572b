import type { AudioEngine, EngineStatus, Sound } from '@/shared/platform/audioEngine';
import { isPlayedThrough } from './heard';

const BUFFERING_AFTER_MS = 1500;
export const GIVE_UP_AFTER_MS = 45_000;
/** How far from where it was sent the engine may first report. */
const LANDING_WINDOW_SEC = 2;

/** What really happened to the sound. */
export type DeckEvent =
  | { type: 'moved'; positionSec: number; durationSec: number; playedFromSec?: number }
  | { type: 'ended'; positionSec: number; durationSec: number }
  | { type: 'buffering' | 'failed' | 'pausedOutside' | 'playedOutside' };

/**
 * Stands between the player and the engine, whose reports lag behind commands. It drops those about an earlier
 * sound or position, and tells the user's own pause from a lost headphone or a call.
 */
export class Deck {
  private isLoaded = false;
  private wantsPlay = false;
  private hasStarted = false;
  private rate = 1;
  /** Where the engine was last sent, until it reports from there. */
  private landingSec?: number;
  private last = { positionSec: 0, at: 0 };
  private timers: ReturnType<typeof setTimeout>[] = [];

  constructor(
    private readonly engine: AudioEngine,
    private readonly emit: (event: DeckEvent) => void,
  ) {
    engine.listen((status) => this.hear(status));
  }

  start(sound: Sound, startSec: number, rate: number): void {
    this.isLoaded = true;
    this.expect(startSec);
    this.engine.load(sound, startSec);
    this.setRate(rate);
    this.play();
  }

  play(): void {
    this.wantsPlay = true;
    this.hasStarted = false;
    this.last.at = Date.now();
    this.engine.play();
    this.watchForSilence();
  }

  pause(): void {
    this.wantsPlay = false;
    this.engine.pause();
    this.watchForSilence();
  }

  /** Pauses, and ignores this sound from now on. */
  drop(): void {
    this.isLoaded = false;
    this.pause();
  }

  unload(): void {
    this.drop();
    this.engine.unload();
  }

  seek(positionSec: number): void {
    this.expect(positionSec);
    this.engine.seek(positionSec);
    this.watchForSilence();
  }

  setRate(rate: number): void {
    this.rate = rate;
    this.engine.setRate(rate);
  }

  private expect(positionSec: number): void {
    this.landingSec = positionSec;
    this.last = { positionSec, at: Date.now() };
  }

  private hear({ motion, positionSec, durationSec, rate }: EngineStatus): void {
    if (!this.isLoaded) {
      // The lock screen still shows the last sound, and its play button must go through the player.
      if (motion === 'playing') this.emit({ type: 'playedOutside' });
      return;
    }
    if (motion === 'failed') return this.emit({ type: 'failed' });
    if (!this.hasLanded(positionSec)) return;
    this.landingSec = undefined;

    const [wasPlaying, from, now] = [this.wantsPlay, this.last, Date.now()];
    const movedSec = positionSec - from.positionSec;
    if (movedSec !== 0) {
      const isPlayed = wasPlaying && isPlayedThrough(movedSec, now - from.at, this.rate);
      this.last = { positionSec, at: now };
      this.watchForSilence();
      this.emit({
        type: 'moved',
        positionSec,
        durationSec,
        playedFromSec: isPlayed ? from.positionSec : undefined,
      });
    }
    // The listener may have stopped the sound or started another.
    if (!this.isLoaded || this.landingSec !== undefined || this.wantsPlay !== wasPlaying) return;

    if (motion === 'ended') {
      this.drop();
      this.emit({ type: 'ended', positionSec, durationSec });
    } else if (motion === 'playing') {
      // iOS can come back from a call at 1×.
      if (Math.abs(rate - this.rate) > 0.01) this.engine.setRate(this.rate);
      if (!wasPlaying) this.emit({ type: 'playedOutside' });
      this.hasStarted = true;
    } else if (motion === 'paused' && wasPlaying && this.hasStarted) {
      // The engine is left alone, so that the system can resume it when a call ends.
      this.wantsPlay = false;
      this.watchForSilence();
      this.emit({ type: 'pausedOutside' });
    }
  }

  /** A busy phone may play on for a while before the first report from the new position is read. */
  private hasLanded(positionSec: number): boolean {
    if (this.landingSec === undefined) return true;
    const pastSec = positionSec - this.landingSec;
    const playableSec = this.wantsPlay ? ((Date.now() - this.last.at) / 1000) * this.rate : 0;
    return pastSec >= -LANDING_WINDOW_SEC && pastSec <= LANDING_WINDOW_SEC + playableSec;
  }

  private watchForSilence(): void {
    this.timers.forEach(clearTimeout);
    this.timers = this.wantsPlay
      ? [
          setTimeout(() => this.emit({ type: 'buffering' }), BUFFERING_AFTER_MS),
          setTimeout(() => this.emit({ type: 'failed' }), GIVE_UP_AFTER_MS),
        ]
      : [];
  }
}
