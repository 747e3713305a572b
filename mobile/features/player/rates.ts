export const MIN_RATE = 0.75;
export const MAX_RATE = 2;
export const RATE_STEP = 0.05;
export const RATE_PRESETS = [0.75, 1, 1.25, 1.5, 1.75, 2];

export const steppedRate = (rate: number, steps: number) =>
  Math.min(MAX_RATE, Math.max(MIN_RATE, Math.round((rate + steps * RATE_STEP) * 100) / 100));
