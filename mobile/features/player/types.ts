import type { City, Language, Place, ScriptLine, Track } from '@city-stories/contract';
import type { FailureCode } from '@/shared/api/failure';
import type { Sound } from '@/shared/platform/audioEngine';
import type { Span } from './heard';

/** A chapter in one language and voice, ready to be played. */
export interface Recording extends Sound {
  chapterId: string;
  city: City;
  lang: Language;
  voiceId: string;
  script: ScriptLine[];
  estimatedSec: number;
  /** Downloads bring their timings; a stream's are fetched from `trackUrl`. */
  track?: Track;
  trackUrl: string;
}

export type SleepTimer = { kind: 'chapter' } | { kind: 'clock'; minutes: number; endsAt: number };

export interface PlayerState {
  status: 'idle' | 'loading' | 'playing' | 'paused' | 'failed';
  chapterId?: string;
  recording?: Recording;
  positionSec: number;
  durationSec: number;
  /** The line of the script that is being spoken. */
  sentence: number;
  failure?: FailureCode;
  sleep?: SleepTimer;
  previewUri?: string;
}

/** What the player needs of the rest of the app. */
export interface PlayerWorld {
  /** In the language and voice that apply now. `afresh` distrusts saved URLs, after a failure. */
  findRecording(chapterId: string, afresh: boolean): Promise<Recording>;
  fetchTrack(recording: Recording): Promise<Track>;
  chapterAfter(chapterId: string): Promise<string | undefined>;
  recall(chapterId: string): { place?: Place; heard: Span[] };
  remember(chapterId: string, place: Place, heard: Span[]): void;
  finish(chapterId: string): void;
}
