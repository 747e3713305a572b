import { InferenceSession, Tensor } from 'onnxruntime-node';
import { cutModel, type Model } from './graph';

// The runtime reports to its makers unless this is set before its first session.
process.env.ORT_DISABLE_TELEMETRY = '1';

export type Tensors = Record<string, Tensor>;

/** Work that stops at each `yield`, so that something more urgent can go first. */
export type Steps<Result> = AsyncGenerator<undefined, Result>;

/** Runs one part of a model on the tensors so far, and adds what it computes to them. */
export type Stage = (tensors: Tensors) => Promise<void>;

/** Cuts a model into parts. Each computes the tensors listed for it from those of earlier parts and from `fed`. */
export const cutStages = (model: Model, cuts: string[][], fed: string[]) =>
  cuts.map((outputs, index) => cutModel(model, [...fed, ...cuts.slice(0, index).flat()], outputs));

/** Empties `parts` as it goes: the runtime keeps its own copy, and two would add 300 MB to the peak. */
export async function loadStages(parts: Uint8Array[], threads: number): Promise<Stage[]> {
  const stages: Stage[] = [];
  while (parts.length) {
    globalThis.gc?.();
    const session = await InferenceSession.create(parts.shift()!, {
      intraOpNumThreads: threads,
      logSeverityLevel: 3,
      // Every part would otherwise keep its own peak of memory, and its own threads spinning.
      enableCpuMemArena: false,
      enableMemPattern: false,
      extra: { session: { force_spinning_stop: '1' } },
    });
    stages.push(async (tensors) => {
      const feeds = Object.fromEntries(session.inputNames.map((name) => [name, tensors[name]!]));
      Object.assign(tensors, await session.run(feeds));
    });
  }
  return stages;
}

export async function* runStages(stages: Stage[], tensors: Tensors): Steps<void> {
  for (const stage of stages) {
    await stage(tensors);
    yield;
  }
}

export const floatsOf = (tensor: Tensor | undefined) => tensor!.data as Float32Array;

export const floatTensor = (values: ArrayLike<number>, dims: number[]) =>
  new Tensor('float32', Float32Array.from(values), dims);

export const idTensor = (values: number[], dims: number[]) =>
  new Tensor('int64', BigInt64Array.from(values, BigInt), dims);

/** Columns `from` to `to` of a tensor shaped [1, channels, time]. */
export function timeSlice(tensor: Tensor | undefined, from: number, to: number): Tensor {
  const [, channels = 0, length = 0] = tensor!.dims;
  const source = floatsOf(tensor);
  const slice = new Float32Array(channels * (to - from));
  for (let channel = 0; channel < channels; channel++) {
    slice.set(source.subarray(channel * length + from, channel * length + to), channel * (to - from));
  }
  return new Tensor('float32', slice, [1, channels, to - from]);
}
