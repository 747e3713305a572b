import type { Language } from '@city-stories/contract';
import type { Casting } from '../voices/castings';

/** A sentence, or a part of a very long one, and the room that it has in the file. */
export interface PhraseOrder {
  casting: Casting;
  lang: Language;
  phonemes: string;
  speechSec: number;
  /** Speech and pause together. */
  bytes: number;
  /** Byte counts that are wanted before the rest of the phrase is computed. */
  milestones: number[];
}

/** Asks for the next step of a task. The first request carries its order. */
export interface StepRequest {
  task: number;
  order?: PhraseOrder;
  /** Tasks that will not be stepped again. */
  forget: number[];
}

/** A task ends with the last of its bytes. */
export type StepReply = { mp3?: Uint8Array } | { error: string };

export interface EngineSettings {
  modelDir: string;
  threads: number;
}
