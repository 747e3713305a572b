import { readFile } from 'node:fs/promises';
import { createEncoder } from 'wasm-media-encoders';
import { createLeveller } from '../audio/loudness';
import { MP3_KBITS, MP3_SAMPLE_RATE, secondsOfBytes } from '../audio/mp3';
import { landDurations } from './landing';
import type { PhraseOrder } from './protocol';
import type { Speaker } from './speaker';

/** Kokoro normalises over its window, and needs this much to judge by. */
const MIN_WINDOW_SEC = 1;
/** The encoder holds back this much sound until more follows. */
const ENCODER_LAG_SEC = 0.17;
const CROSSFADE_SEC = 0.012;

/** Ends a window just past each milestone, so that no listener waits for sound that is not yet needed. */
function windowEnds(milestones: number[], frames: number, framesPerSec: number): number[] {
  const shortest = Math.ceil(MIN_WINDOW_SEC * framesPerSec);
  const ends = milestones
    .map((bytes) => Math.max(shortest, Math.ceil((secondsOfBytes(bytes) + ENCODER_LAG_SEC) * framesPerSec)))
    .map((end) => (end <= frames - shortest / 2 ? end : frames));
  return [...new Set([...ends, frames])];
}

function crossfade(samples: Float32Array, outgoing: Float32Array) {
  outgoing.forEach((sample, index) => {
    const share = index / outgoing.length;
    samples[index] = share * samples[index]! + (1 - share) * sample;
  });
}

let encoderModule: Promise<WebAssembly.Module> | undefined;

async function openEncoder(sampleRate: number) {
  const wasm = new URL(import.meta.resolve('wasm-media-encoders/wasm/mp3'));
  encoderModule ??= readFile(wasm).then((bytes) => WebAssembly.compile(bytes));
  const encoder = await createEncoder('audio/mpeg', await encoderModule);
  encoder.configure({ sampleRate, channels: 1, bitrate: MP3_KBITS, outputSampleRate: MP3_SAMPLE_RATE });
  return encoder;
}

/**
 * Speaks a phrase and its pause as exactly `order.bytes` of MP3. It starts and ends in silence and
 * borrows no bits from its neighbours, so phrases can be rendered in any order and laid end to end.
 */
export async function* speakPhrase(
  speaker: Speaker,
  order: PhraseOrder,
): AsyncGenerator<Uint8Array | undefined> {
  const { sampleRate, samplesPerFrame, contextFrames } = speaker;
  const reading = yield* speaker.read(order.phonemes);
  const durations = landDurations(speaker, reading.durations, order.speechSec);
  const vocode = yield* reading.perform(durations);
  const { from, to } = speaker.audible(durations);
  const frames = to - from;

  const encoder = await openEncoder(sampleRate);
  const level = createLeveller(sampleRate);
  const fadeSamples = Math.round(CROSSFADE_SEC * sampleRate);
  let overlap: Float32Array = new Float32Array(fadeSamples);
  let [start, written] = [0, 0];
  for (const end of windowEnds(order.milestones, frames, sampleRate / samplesPerFrame)) {
    // The edges of a window are noise, at times a hundred times full scale, and must not reach the leveller.
    const first = Math.max(0, from + start - contextFrames);
    const raw = yield* vocode(first, Math.min(to, from + end + contextFrames));
    const head = (from + start - first) * samplesPerFrame;
    const length = (end - start) * samplesPerFrame;
    const even = level(raw.subarray(head, head + length + fadeSamples));
    const samples = even.subarray(0, length);
    crossfade(samples, overlap);
    overlap = even.subarray(length);
    start = end;
    if (end < frames) {
      const mp3 = encoder.encode([samples]).slice();
      written += mp3.length;
      yield mp3;
    } else {
      samples
        .subarray(-fadeSamples)
        .forEach((sample, index, fade) => (fade[index] = sample * (1 - index / fade.length)));
      const pauseSamples = Math.ceil(secondsOfBytes(order.bytes) * sampleRate) - frames * samplesPerFrame;
      const speech = encoder.encode([samples]).slice();
      const pause = encoder.encode([new Float32Array(pauseSamples)]).slice();
      yield Buffer.concat([speech, pause, encoder.finalize()]).subarray(0, order.bytes - written);
    }
  }
}
