import type { Language } from '@city-stories/contract';
import { decodeModel } from '../onnx/graph';
import {
  cutStages,
  floatsOf,
  floatTensor,
  idTensor,
  loadStages,
  runStages,
  timeSlice,
  type Tensors,
} from '../onnx/stages';
import { speedUpKokoro } from './kokoroSpeedUp';
import { toKokoroSymbols } from './kokoroSymbols';
import { sumOf, type Speaker } from './speaker';

// Inner tensors of the export, which its digest pins.
const TEXT = '/encoder/bert_encoder/Add_output_0';
const PREDICTED = '/encoder/predictor/ReduceSum_output_0';
const DURATIONS = '/encoder/Clip_output_0';
const FEATURES = '/decoder/decoder/decode.3/Div_4_output_0';
const inVocoder = (node: string) => `/decoder/decoder/generator/${node}_output_0`;
const HARMONICS = inVocoder('Concat_3');
const VOCODER_CUTS = ['Add_2', 'Add_3', 'Div_2', 'Add_5', 'Add_6'].map(inVocoder);

const FEATURES_PER_FRAME = 2;
const HARMONICS_PER_FRAME = 120;
const STYLE_SIZE = 256;

/** A voice file holds one style for each length of sentence. */
export interface WeightedStyles {
  styles: Float32Array;
  weight: number;
}

function blendStyle(blend: WeightedStyles[], tokens: number) {
  const style = new Float32Array(STYLE_SIZE);
  for (const { styles, weight } of blend) {
    const row = Math.min(tokens, styles.length / STYLE_SIZE - 1) * STYLE_SIZE;
    style.forEach((sum, index) => (style[index] = sum + weight * styles[row + index]!));
  }
  return floatTensor(style, [1, STYLE_SIZE]);
}

export function cutKokoro(onnx: Buffer): Uint8Array[] {
  const model = decodeModel(onnx);
  speedUpKokoro(model);
  const vocoderCuts = [...VOCODER_CUTS, 'waveform'].map((name) => [name]);
  return cutStages(model, [[TEXT, PREDICTED], [FEATURES, HARMONICS], ...vocoderCuts], [DURATIONS]);
}

/** Loads Kokoro once; every voice and language is then a blend of styles. */
export async function loadKokoro(parts: Uint8Array[], tokenizer: Buffer, threads: number) {
  const vocabulary: Record<string, number> = JSON.parse(tokenizer.toString()).model.vocab;
  const [predict, prepare, ...vocoder] = await loadStages(parts, threads);

  return (blend: WeightedStyles[], lang: Language): Speaker => ({
    sampleRate: 24_000,
    samplesPerFrame: 600,
    contextFrames: 3,
    // Sound starts up to seven frames before its first token, and ends before the closing punctuation.
    audible: (durations) => ({ from: Math.max(0, durations[0]! - 7), to: sumOf(durations.slice(0, -2)) }),
    async *read(phonemes) {
      const ids = [...toKokoroSymbols(phonemes, lang)].flatMap((symbol) => vocabulary[symbol] ?? []);
      const style = blendStyle(blend, ids.length);
      const sentence: Tensors = { input_ids: idTensor([0, ...ids, 0], [1, ids.length + 2]), style };
      yield* runStages([predict!], sentence);
      return {
        durations: [...floatsOf(sentence[PREDICTED])],
        async *perform(durations) {
          sentence[DURATIONS] = floatTensor(durations, [1, durations.length]);
          yield* runStages([prepare!], sentence);
          return async function* (from, to) {
            const window: Tensors = {
              style,
              [FEATURES]: timeSlice(sentence[FEATURES], from * FEATURES_PER_FRAME, to * FEATURES_PER_FRAME),
              [HARMONICS]: timeSlice(
                sentence[HARMONICS],
                from * HARMONICS_PER_FRAME,
                to * HARMONICS_PER_FRAME + 1,
              ),
            };
            yield* runStages(vocoder, window);
            return floatsOf(window.waveform);
          };
        },
      };
    },
  });
}
