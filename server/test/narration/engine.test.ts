import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readModelFile } from '../../src/core/modelFiles';
import { fetchVoiceModels } from '../../src/narration';
import { amplify, LoudnessMeter } from '../../src/narration/audio/loudness';
import { speedUpKokoro } from '../../src/narration/engine/kokoroSpeedUp';
import { landDurations } from '../../src/narration/engine/landing';
import { sumOf } from '../../src/narration/engine/speaker';
import { cutModel, decodeModel } from '../../src/narration/onnx/graph';
import { floatsOf, floatTensor, idTensor, loadStages } from '../../src/narration/onnx/stages';
import { KOKORO_MODEL, kokoroStyleFile } from '../../src/narration/voices/files';
import { MODEL_DIR } from './harness';

test('the faster Kokoro makes the sound of the original', async () => {
  await fetchVoiceModels(MODEL_DIR);
  const styles = new Float32Array(
    Uint8Array.from(await readModelFile(MODEL_DIR, kokoroStyleFile('af_heart'))).buffer,
  );
  const model = decodeModel(await readModelFile(MODEL_DIR, KOKORO_MODEL));
  const speak = async () => {
    const [stage] = await loadStages([cutModel(model, [], ['waveform'])], 2);
    const hello = [0, 50, 83, 54, 156, 31, 4, 0];
    const style = floatTensor(styles.subarray(6 * 256, 7 * 256), [1, 256]);
    const tensors = { input_ids: idTensor(hello, [1, hello.length]), style, speed: floatTensor([1], [1]) };
    await stage(tensors);
    return [...floatsOf(tensors.waveform)];
  };
  const original = await speak();
  speedUpKokoro(model);
  const faster = await speak();
  const power = (samples) => sumOf(samples.map((sample) => sample ** 2));
  const noise = power(original.map((sample, index) => sample - faster[index]));
  expect(noise).toBeGreaterThan(0);
  expect(10 * Math.log10(power(original) / noise)).toBeGreaterThan(60);
});

test('a phrase lands in its time with every sound kept', () => {
  const speaker = {
    sampleRate: 40,
    samplesPerFrame: 1,
    audible: (durations) => ({ from: 0, to: sumOf(durations) }),
  };
  const natural = fc.array(fc.double({ min: 2, max: 9, noNaN: true }), { minLength: 3, maxLength: 200 });
  const property = fc.property(
    natural,
    fc.double({ min: 0.6, max: 1.5, noNaN: true }),
    (durations, misjudged) => {
      const plannedSec = (sumOf(durations) / 40) * misjudged;
      const landed = landDurations(speaker, durations, plannedSec);
      expect(sumOf(landed) / 40 - plannedSec).toBeLessThanOrEqual(0.25);
      expect(landed.every((frames, index) => frames >= 1 && frames <= durations[index] * 1.09 + 0.5)).toBe(
        true,
      );
    },
  );
  fc.assert(property, { seed: 5 });
});

const tone = (sampleRate) =>
  new Float32Array(20 * sampleRate).map((_, index) => Math.sin((2 * Math.PI * 997 * index) / sampleRate));

test.each([22_050, 24_000])(
  'a full-scale 997 Hz tone at %i Hz measures the standard’s -3.01 LUFS',
  (sampleRate) => {
    const meter = new LoudnessMeter(sampleRate);
    meter.add(tone(sampleRate));
    expect(Math.abs(meter.lufs() + 3.01)).toBeLessThan(0.15);
  },
);

test('no gain takes a peak to full scale', () => {
  expect(amplify(tone(24_000), 12, 24_000).every((sample) => Math.abs(sample) < 0.8)).toBe(true);
});
