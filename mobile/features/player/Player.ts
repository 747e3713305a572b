import { failureCodeOf, type FailureCode } from '@/shared/api/failure';
import type { AudioEngine, Sound } from '@/shared/platform/audioEngine';
import { Deck, type DeckEvent } from './Deck';
import { Listening } from './Listening';
import { isPlayedOut, matchingSentence, resumePoint, REWIND_AFTER_MS, startOfSentence } from './position';
import type { PlayerState, PlayerWorld, Recording } from './types';

const IDLE: PlayerState = { status: 'idle', positionSec: 0, durationSec: 0, sentence: 0 };

/** Picks the line of a recording to start from; without one, the saved place is used. */
type Start = (recording: Recording) => number;

/** The app's one player. It outlives screens and knows nothing of React. */
export class Player {
  private state = IDLE;
  private readonly listeners = new Set<() => void>();
  private readonly deck: Deck;
  private listening?: Listening;
  /** Whether the deck holds this listening, rather than nothing or a preview. */
  private isOnDeck = false;
  /** Numbers each opening, so that only the last one takes effect. */
  private opening = 0;
  private pendingStart?: Start;
  private pausedAt = 0;
  private rate = 1;

  constructor(
    engine: AudioEngine,
    private readonly world: PlayerWorld,
  ) {
    this.deck = new Deck(engine, (event) => this.follow(event));
  }

  getState = () => this.state;

  subscribe = (listener: () => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  /** Plays a chapter from the given line of its script, or from where it was left. */
  play(chapterId: string, sentence?: number): void {
    const { listening } = this;
    const track = listening?.track;
    if (
      chapterId !== this.state.chapterId ||
      !listening ||
      !this.isOnDeck ||
      (!this.isSounding() && listening.isOvertaken) ||
      (sentence !== undefined && !track)
    ) {
      const pending = chapterId === this.state.chapterId ? this.pendingStart : undefined;
      return void this.open(chapterId, true, sentence === undefined ? pending : () => sentence);
    }
    const isLongBreak = !this.isSounding() && Date.now() - this.pausedAt >= REWIND_AFTER_MS;
    const line = sentence ?? (isLongBreak ? listening.sentence : undefined);
    if (track && line !== undefined) this.seek(startOfSentence(track, line));
    if (this.isSounding()) return;
    this.forgetElapsedTimer();
    this.deck.play();
    this.update({ status: 'playing' });
  }

  /** Shows a chapter at its saved place, paused, without loading any sound. */
  cue(chapterId: string): void {
    void this.open(chapterId, false);
  }

  pause(): void {
    if (!this.isSounding()) return;
    this.deck.pause();
    this.rest();
  }

  toggle(chapterId: string): void {
    if (chapterId === this.state.chapterId && this.isSounding()) this.pause();
    else this.play(chapterId);
  }

  seek(positionSec: number): void {
    const { listening } = this;
    if (!listening) return;
    // Just short of the end, so that the engine plays it out and reports that.
    listening.moveTo(Math.max(0, Math.min(positionSec, listening.durationSec - 0.25)));
    listening.save();
    this.pausedAt = Date.now();
    this.pendingStart = undefined;
    if (this.isOnDeck) this.deck.seek(listening.positionSec);
    else if (!listening.track) void this.saveWithSentence(listening);
    this.update();
  }

  skip(seconds: number): void {
    this.seek(this.state.positionSec + seconds);
  }

  setRate(rate: number): void {
    this.rate = rate;
    if (this.isOnDeck) this.deck.setRate(rate);
  }

  setSleep(after?: number | 'chapter'): void {
    const byClock = (minutes: number) => ({
      kind: 'clock' as const,
      minutes,
      endsAt: Date.now() + minutes * 60_000,
    });
    this.update({ sleep: typeof after === 'number' ? byClock(after) : after && { kind: after } });
  }

  /** Carries on at the same sentence after a change of voice or language. */
  reopen(): void {
    const { chapterId, recording, sentence } = this.state;
    if (!chapterId) return;
    const sameSentence: Start | undefined =
      recording && this.listening && !isPlayedOut(this.state)
        ? (next) => matchingSentence(recording.script, sentence, next.script)
        : this.pendingStart;
    void this.open(chapterId, this.isSounding(), sameSentence);
  }

  /** Plays a voice's sample in place of the story, which keeps its place. */
  preview(sound: Sound): void {
    this.pause();
    this.isOnDeck = false;
    this.deck.start(sound, 0, 1);
    this.update({ previewUri: sound.uri });
  }

  stopPreview(): void {
    if (!this.state.previewUri) return;
    this.deck.drop();
    this.update({ previewUri: undefined });
  }

  close(): void {
    this.opening++;
    this.leave();
    this.deck.unload();
    this.state = IDLE;
    this.update();
  }

  private isSounding(): boolean {
    return this.state.status === 'playing' || this.state.status === 'loading';
  }

  /** A cued chapter has no timings yet, so after a seek its sentence is still the old one. */
  private async saveWithSentence(listening: Listening): Promise<void> {
    const track = await listening.fetchTrack().catch(() => undefined);
    if (!track || listening !== this.listening) return;
    listening.moveTo(listening.positionSec);
    listening.save();
    this.update();
  }

  private leave(): void {
    this.listening?.save();
    this.listening = undefined;
    this.isOnDeck = false;
  }

  private async open(chapterId: string, shouldPlay: boolean, start?: Start): Promise<void> {
    const opening = ++this.opening;
    const { sleep, status, previewUri } = this.state;
    const shown = chapterId === this.state.chapterId ? this.state : IDLE;
    const keepsPreview = Boolean(previewUri) && !shouldPlay;
    this.leave();
    if (!keepsPreview) this.deck.drop();
    this.pendingStart = start;
    this.state = {
      ...shown,
      chapterId,
      sleep,
      failure: undefined,
      previewUri: keepsPreview ? previewUri : undefined,
    };
    if (status === 'paused' || status === 'failed') this.forgetElapsedTimer();
    this.update({ status: shouldPlay ? 'loading' : 'paused' });

    try {
      const listening = new Listening(
        await this.world.findRecording(chapterId, status === 'failed'),
        this.world,
      );
      await this.findStart(listening, shouldPlay, start);
      if (opening !== this.opening) return;
      this.listening = listening;
      // A chosen sentence is the user's place even before a sound is made.
      if (start) listening.moveTo(listening.positionSec);
      this.pendingStart = undefined;
      if (this.isSounding()) {
        this.isOnDeck = true;
        this.deck.start(listening.recording, listening.positionSec, this.rate);
        listening.refreshTrack();
      }
      this.update();
    } catch (error) {
      if (opening !== this.opening) return;
      if (this.isSounding()) this.fail(failureCodeOf(error));
      else if (!this.state.recording) this.close();
    }
  }

  /** A start from the top does not wait for the timings, which keeps the first sound early. */
  private async findStart(listening: Listening, shouldPlay: boolean, start?: Start): Promise<void> {
    const { recording } = listening;
    const { place } = this.world.recall(recording.chapterId);
    if (start) {
      const sentence = start(recording);
      if (sentence > 0) listening.cue(startOfSentence(await listening.fetchTrack(), sentence));
    } else if (place && !isPlayedOut(place)) {
      const track = shouldPlay ? await listening.fetchTrack() : undefined;
      listening.cue(
        track ? resumePoint(place, recording, track, Date.now()) : place.positionSec,
        place.sentence,
        place.durationSec,
      );
    }
  }

  private follow(event: DeckEvent): void {
    const { listening } = this;
    if (this.state.previewUri) {
      if (event.type === 'ended' || event.type === 'failed' || event.type === 'pausedOutside')
        this.stopPreview();
    } else if (event.type === 'playedOutside') {
      if (this.state.chapterId && !this.isSounding()) this.play(this.state.chapterId);
      else if (!this.isOnDeck) this.deck.pause();
    } else if (!listening) return;
    else if (event.type === 'moved') this.advance(listening, event);
    else if (event.type === 'ended') void this.end(listening);
    else if (event.type === 'buffering') this.update({ status: 'loading' });
    else if (event.type === 'pausedOutside') this.rest();
    else this.fail('stream_failed');
  }

  private advance(
    listening: Listening,
    { positionSec, durationSec, playedFromSec }: DeckEvent & { type: 'moved' },
  ) {
    listening.moveTo(positionSec, durationSec);
    if (playedFromSec === undefined) {
      listening.save();
      return this.update();
    }
    listening.hearFrom(playedFromSec);
    listening.refreshTrack();
    this.update({ status: 'playing' });
    // Checked here rather than by a timer, since Android stops timers in the background.
    if (this.forgetElapsedTimer()) this.pause();
  }

  private async end(listening: Listening): Promise<void> {
    // Without timings, a stream that was cut short cannot be told from a whole one.
    const { opening } = this;
    const track = await listening.fetchTrack().catch(() => listening.track);
    if (opening !== this.opening) return;
    if (!track || !isPlayedOut(listening)) return this.fail('stream_failed');

    this.isOnDeck = false;
    listening.moveTo(listening.durationSec);
    const stopsHere = this.state.sleep?.kind === 'chapter';
    const next = stopsHere ? undefined : await this.world.chapterAfter(listening.recording.chapterId);
    if (opening !== this.opening) return;
    if (next && this.isSounding()) return this.open(next, true, () => 0);
    if (stopsHere) this.update({ sleep: undefined });
    this.rest();
  }

  /** True if the sleep timer had run out. */
  private forgetElapsedTimer(): boolean {
    const { sleep } = this.state;
    const hasElapsed = sleep?.kind === 'clock' && Date.now() >= sleep.endsAt;
    if (hasElapsed) this.update({ sleep: undefined });
    return hasElapsed;
  }

  private rest(): void {
    this.pausedAt = Date.now();
    this.listening?.save();
    this.update({ status: 'paused' });
  }

  private fail(failure: FailureCode): void {
    this.deck.drop();
    this.isOnDeck = false;
    this.listening?.save();
    this.update({ status: 'failed', failure });
  }

  private update(changes?: Partial<PlayerState>): void {
    const { recording, positionSec, durationSec, sentence } = this.listening ?? this.state;
    this.state = { ...this.state, recording, positionSec, durationSec, sentence, ...changes };
    this.listeners.forEach((listener) => listener());
  }
}
