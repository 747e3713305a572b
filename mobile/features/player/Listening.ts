import type { Track } from '@city-stories/contract';
import { FINISHED_AT, shareHeard, withSpan, type Span } from './heard';
import { sentenceAt } from './position';
import type { PlayerWorld, Recording } from './types';

const SAVE_EVERY_MS = 4000;
const TRACK_POLL_MS = 2000;

/** One recording in the player: its timings, the place in it, and how much of it has been heard. */
export class Listening {
  track?: Track;
  positionSec = 0;
  /** Stands in for the timings until they arrive. */
  private cuedSentence = 0;
  private engineDurationSec = 0;
  private heard: Span[];
  private isUnsaved = false;
  private savedAt = Date.now();
  private trackAskedAt = -Infinity;

  constructor(
    readonly recording: Recording,
    private readonly world: PlayerWorld,
  ) {
    this.track = recording.track;
    this.heard = world.recall(recording.chapterId).heard;
  }

  /** The server's length comes first: a stream that is cut short reports a shorter one. */
  get durationSec(): number {
    return this.track?.durationSec || this.engineDurationSec || this.recording.estimatedSec;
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
  cue(positionSec: number, sentence = 0): void {
    this.positionSec = positionSec;
    this.cuedSentence = sentence;
  }

  moveTo(positionSec: number, engineDurationSec = this.engineDurationSec): void {
    this.positionSec = positionSec;
    this.engineDurationSec = engineDurationSec;
    this.isUnsaved = true;
  }

  /** Counts the audio from `fromSec` to the position as heard. */
  hearFrom(fromSec: number): void {
    this.heard = withSpan(this.heard, [
      fromSec / this.durationSec,
      Math.min(1, this.positionSec / this.durationSec),
    ]);
    if (shareHeard(this.heard) >= FINISHED_AT) {
      this.save();
      // Counting starts again, so that a chapter heard long ago has to be heard anew to carry a streak.
      this.heard = [];
      this.isUnsaved = true;
      this.world.finish(this.recording.chapterId);
    } else if (Date.now() - this.savedAt >= SAVE_EVERY_MS) this.save();
  }

  /** Only a place that the user reached is saved, never that of a recording still loading. */
  save(): void {
    if (!this.isUnsaved) return;
    const { recording, positionSec, durationSec, sentence, heard } = this;
    const { chapterId, lang, voiceId } = recording;
    const listenedSec = shareHeard(heard) * durationSec;
    this.isUnsaved = false;
    this.savedAt = Date.now();
    this.world.remember(
      chapterId,
      { lang, voiceId, sentence, positionSec, durationSec, listenedSec, at: this.savedAt },
      heard,
    );
  }
}
