import type { Steps } from '../onnx/stages';

/** Turns frames `from` to `to` of a sentence into sound. */
export type Vocoder = (from: number, to: number) => Steps<Float32Array>;

/** A sentence as the model would pace it by itself. */
export interface Reading {
  /** Frames for each token, not yet rounded. */
  durations: number[];
  /** Says it with these whole-frame durations instead. */
  perform(durations: number[]): Steps<Vocoder>;
}

/** One voice of one engine. The same phonemes and durations always give the same samples. */
export interface Speaker {
  sampleRate: number;
  samplesPerFrame: number;
  /** How many frames to each side the vocoder needs to join two windows unheard. */
  contextFrames: number;
  /** The frames that hold sound. The silence around them is not worth computing. */
  audible(durations: number[]): { from: number; to: number };
  read(phonemes: string): Steps<Reading>;
}

export const sumOf = (values: number[]) => values.reduce((sum, value) => sum + value, 0);
