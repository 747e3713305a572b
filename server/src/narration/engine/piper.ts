import { createCipheriv } from 'node:crypto';
import { decodeModel, type Model } from '../onnx/graph';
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
import { sumOf, type Speaker } from './speaker';

interface PiperConfig {
  audio: { sample_rate: number };
  inference: { noise_scale: number; length_scale: number; noise_w: number };
  phoneme_id_map: Record<string, number[]>;
}

const LATENT_CHANNELS = 192;
const SAMPLES_PER_FRAME = 256;

/** Exports name their inner tensors differently, so they are found by their role. */
function findTensors({ graph }: Model) {
  const rounding = graph.nodes.find(({ op }) => op === 'Ceil');
  const vocoderStart = graph.nodes.find(({ inputs }) => inputs[1] === 'dec.conv_pre.weight');
  const [paceNoise, toneNoise] = graph.nodes.filter(({ op }) => op === 'RandomNormalLike');
  if (!rounding || !vocoderStart || !paceNoise || !toneNoise)
    throw new Error('Not a Piper voice of a known shape');
  return {
    predicted: rounding.inputs[0]!,
    durations: rounding.outputs[0]!,
    latent: vocoderStart.inputs[0]!,
    paceNoise: paceNoise.outputs[0]!,
    toneNoise: toneNoise.outputs[0]!,
    waveform: graph.outputs[0]!.name,
  };
}

/** Normal noise that is the same on every run, in place of the model's own random numbers. */
function fixedNoise(channels: number, length: number) {
  const count = channels * length;
  const bytes = createCipheriv('aes-128-ctr', Buffer.alloc(16), Buffer.alloc(16)).update(
    Buffer.alloc(4 * count),
  );
  const uniform = (index: number) => (bytes.readUInt16LE(2 * index) + 0.5) / 0x10000;
  const noise = new Float32Array(count).map(
    (_, index) =>
      Math.sqrt(-2 * Math.log(uniform(2 * index))) * Math.cos(2 * Math.PI * uniform(2 * index + 1)),
  );
  return floatTensor(noise, [1, channels, length]);
}

export async function loadPiper(onnx: Buffer, configFile: Buffer, threads: number) {
  const { audio, inference, phoneme_id_map: idsOf }: PiperConfig = JSON.parse(configFile.toString());
  const model = decodeModel(onnx);
  const names = findTensors(model);
  const [predict, prepare, vocoder] = await loadStages(
    cutStages(
      model,
      [[names.predicted], [names.latent], [names.waveform]],
      [names.durations, names.paceNoise, names.toneNoise],
    ),
    threads,
  );
  const scales = floatTensor([inference.noise_scale, inference.length_scale, inference.noise_w], [3]);

  return (speakerId: number): Speaker => ({
    sampleRate: audio.sample_rate,
    samplesPerFrame: SAMPLES_PER_FRAME,
    contextFrames: 12,
    audible: (durations) => ({ from: 0, to: sumOf(durations) }),
    async *read(phonemes) {
      const symbols = ['^', ...phonemes.replaceAll('_', '').normalize('NFD')].filter(
        (symbol) => idsOf[symbol],
      );
      const ids = [...symbols.flatMap((symbol) => [symbol, '_']), '$'].flatMap((symbol) => idsOf[symbol]!);
      const sid = idTensor([speakerId], [1]);
      const sentence: Tensors = {
        input: idTensor(ids, [1, ids.length]),
        input_lengths: idTensor([ids.length], [1]),
        scales,
        sid,
        [names.paceNoise]: fixedNoise(2, ids.length),
      };
      yield* runStages([predict!], sentence);
      return {
        // Piper rounds every duration up.
        durations: [...floatsOf(sentence[names.predicted])].map((frames) => frames + 0.5),
        async *perform(durations) {
          sentence[names.durations] = floatTensor(durations, [1, 1, durations.length]);
          sentence[names.toneNoise] = fixedNoise(LATENT_CHANNELS, sumOf(durations));
          yield* runStages([prepare!], sentence);
          return async function* (from, to) {
            const window: Tensors = { sid, [names.latent]: timeSlice(sentence[names.latent], from, to) };
            yield* runStages([vocoder!], window);
            return floatsOf(window[names.waveform]);
          };
        },
      };
    },
  });
}
