const BLOCK_STEP_SEC = 0.1;
const STEPS_PER_BLOCK = 4;

type Biquad = (sample: number) => number;

function biquad([b0, b1, b2]: [number, number, number], [a1, a2]: [number, number]): Biquad {
  let [s1, s2] = [0, 0];
  return (x) => {
    const y = b0 * x + s1;
    s1 = b1 * x - a1 * y + s2;
    s2 = b2 * x - a2 * y;
    return y;
  };
}

/** The high shelf and high-pass of ITU-R BS.1770, derived for any sample rate. */
function kWeighting(sampleRate: number): Biquad {
  const poles = (hertz: number, q: number) => {
    const k = Math.tan((Math.PI * hertz) / sampleRate);
    const a0 = 1 + k / q + k * k;
    const a: [number, number] = [(2 * (k * k - 1)) / a0, (1 - k / q + k * k) / a0];
    return { k, q, a0, a };
  };
  const { k, q, a0, a } = poles(1681.97, 0.70718);
  const high = 10 ** (4 / 20);
  const band = (Math.sqrt(high) * k) / q;
  const shelf = biquad(
    [(high + band + k * k) / a0, (2 * (k * k - high)) / a0, (high - band + k * k) / a0],
    a,
  );
  const highPass = biquad([1, -2, 1], poles(38.135, 0.50033).a);
  return (sample) => highPass(shelf(sample));
}

const mean = (values: number[]) => values.reduce((sum, value) => sum + value, 0) / values.length;
const toLufs = (power: number) => -0.691 + 10 * Math.log10(power);

/** Gated loudness of all the mono sound added so far. */
export class LoudnessMeter {
  private readonly weigh: Biquad;
  private readonly stepSamples: number;
  private readonly stepPowers: number[] = [];
  private energy = 0;
  private count = 0;

  constructor(sampleRate: number) {
    this.weigh = kWeighting(sampleRate);
    this.stepSamples = Math.round(sampleRate * BLOCK_STEP_SEC);
  }

  add(samples: Float32Array) {
    for (const sample of samples) {
      this.energy += this.weigh(sample) ** 2;
      if (++this.count < this.stepSamples) continue;
      this.stepPowers.push(this.energy / this.count);
      this.energy = this.count = 0;
    }
  }

  /** Counts the blocks that reach into the silence on both sides, as a meter of the whole file will. NaN for silence. */
  lufs(): number {
    const silence = Array<number>(STEPS_PER_BLOCK - 1).fill(0);
    const steps = [...silence, ...this.stepPowers, ...silence];
    const blocks = steps
      .slice(STEPS_PER_BLOCK - 1)
      .map((_, index) => mean(steps.slice(index, index + STEPS_PER_BLOCK)))
      .filter((power) => toLufs(power) > -70);
    const gate = mean(blocks) / 10;
    return toLufs(mean(blocks.filter((power) => power > gate)));
  }
}

/** Leaves room for the overshoot of MP3 encoding. */
const PEAK_CEILING = 10 ** (-2 / 20);
const HISS_WEIGHT = 1.1;
const ATTACK_SEC = 0.005;
const RELEASE_SEC = 0.04;

/** Applies a gain, easing it down around any peak that would pass the ceiling. */
export function amplify(samples: Float32Array, gainDb: number, sampleRate: number): Float32Array {
  const gain = 10 ** (gainDb / 20);
  // The encoder redraws a hiss with peaks of its own, so steep steps count as peaks too.
  const limits = samples.map((sample, index) => {
    const step = HISS_WEIGHT * (sample - (samples[index - 1] ?? sample));
    return Math.min(1, PEAK_CEILING / (gain * Math.max(Math.abs(sample), Math.abs(step))));
  });
  const ease = (index: number, neighbour: number, seconds: number) => {
    const limit = limits[neighbour]!;
    limits[index] = Math.min(limits[index]!, limit + (1 - limit) / (seconds * sampleRate));
  };
  for (let index = limits.length - 2; index >= 0; index--) ease(index, index + 1, ATTACK_SEC);
  for (let index = 1; index < limits.length; index++) ease(index, index - 1, RELEASE_SEC);
  return samples.map((sample, index) => sample * gain * limits[index]!);
}

/** The encoder takes half a decibel off, which leaves -16 LUFS. */
const TARGET_LUFS = -15.4;
const MAX_GAIN_DB = 24;
/** More gain brings more limiting, so a loss is made up by a little more than itself. */
const MAKE_UP = 1.3;

function lufsOf(samples: Float32Array, sampleRate: number) {
  const meter = new LoudnessMeter(sampleRate);
  meter.add(samples);
  return meter.lufs();
}

/** Brings the windows of one phrase to the target loudness, judging by all of the phrase so far. */
export function createLeveller(sampleRate: number) {
  const phrase = new LoudnessMeter(sampleRate);
  return (window: Float32Array): Float32Array => {
    phrase.add(window);
    const gainDb = Math.min(MAX_GAIN_DB, TARGET_LUFS - phrase.lufs() || 0);
    const lossDb =
      lufsOf(window, sampleRate) + gainDb - lufsOf(amplify(window, gainDb, sampleRate), sampleRate);
    return amplify(window, gainDb + MAKE_UP * (lossDb || 0), sampleRate);
  };
}
