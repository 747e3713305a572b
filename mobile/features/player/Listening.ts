import type { Track } from '@city-stories/contract';
import { FINISHED_AT, shareHeard, withSpan, type Span } from './heard';
import { sentenceAt } from './position';
import type { PlayerWorld, Recording } from './types';

/** In seconds of audio, so that a killed app loses as little at any speed. */
const SAVE_EVERY_SEC = 4;
const TRACK_POLL_MS = 2000;

/** One recording in the player: its timings, the place in it, and how much of it has been heard. */
export class Listening {
  track?: Track;
  positionSec = 0;
  /** Stands in for the timings until they arrive. */
  private cuedSentence = 0;
  private cuedDurationSec = 0;
  private engineDurationSec = 0;
  private heard: Span[];
  private isUnsaved = false;
  private savedSec = 0;
  /** When the place that this listening last read or wrote was reached. */
  private knownAt: number;
  private trackAskedAt = -Infinity;

  constructor(
    readonly recording: Recording,
    private readonly world: PlayerWorld,
  ) {
    this.track = recording.track;
    this.heard = world.recall(recording.chapterId).heard;
    this.knownAt = this.storedAt;
  }

  private get storedAt(): number {
    return this.world.recall(this.recording.chapterId).place?.at ?? 0;
  }

  /** Whether a newer place has arrived from another device. */
  get isOvertaken(): boolean {
    return this.storedAt > this.knownAt;
  }

  /** The server's length comes first: a stream that is cut short reports a shorter one. */
  get durationSec(): number {
    const knownSec = this.track?.durationSec || this.cuedDurationSec;
    return knownSec || Math.max(this.engineDurationSec, this.recording.estimatedSec);
  }

  get sentence(): number {
    return this.track ? sentenceAt(this.track, this.positionSec) : this.cuedSentence;
  }

  async fetchTrack(): Promise<Track> {
    if (this.track?.sha256) return this.track;
    this.trackAskedAt = Date.now();
    return (this.track = await this.world.fetchTrack(this.recording));
  }

  /** Timings are only planned while the server renders, so they are asked for until the file is whole. */
  refreshTrack(): void {
    if (Date.now() - this.trackAskedAt >= TRACK_POLL_MS) this.fetchTrack().catch(() => {});
  }

  /** Sets the position without it counting as the user's place. */
  cue(positionSec: number, sentence = 0, durationSec = 0): void {
    this.positionSec = this.savedSec = positionSec;
    this.cuedDurationSec = durationSec;
    this.cuedSentence = sentence;
  }

  moveTo(positionSec: number, engineDurationSec = this.engineDurationSec): void {
    this.positionSec = positionSec;
    // A stream of unknown length reports NaN or Infinity.
    if (Number.isFinite(engineDurationSec)) this.engineDurationSec = engineDurationSec;
    this.isUnsaved = true;
  }

  /** Counts the audio from `fromSec` to the position as heard. */
  hearFrom(fromSec: number): void {
    const shareAt = (sec: number) => Math.min(1, sec / this.durationSec);
    this.heard = withSpan(this.heard, [shareAt(fromSec), shareAt(this.positionSec)]);
    if (shareHeard(this.heard) >= FINISHED_AT) {
      this.save();
      // Counting starts again, so that a chapter heard long ago has to be heard anew to carry a streak.
      this.heard = [];
      this.isUnsaved = true;
      this.world.finish(this.recording.chapterId);
    } else if (Math.abs(this.positionSec - this.savedSec) >= SAVE_EVERY_SEC) this.save();
  }

  /** Only a place that the user reached is saved, never that of a recording still loading. */
  save(): void {
    if (!this.isUnsaved) return;
    const { recording, positionSec, durationSec, sentence, heard } = this;
    const { chapterId, lang, voiceId } = recording;
    const listenedSec = shareHeard(heard) * durationSec;
    this.isUnsaved = false;
    this.savedSec = positionSec;
    // Always later than the stored place, or a tie or another phone's fast clock would win the merge.
    const at = Math.max(Date.now(), this.storedAt + 1);
    this.world.remember(
      chapterId,
      { lang, voiceId, sentence, positionSec, durationSec, listenedSec, at },
      heard,
    );
    this.knownAt = this.storedAt;
  }
}
