import type { Speaker } from './speaker';

/** The pause after a phrase gives or takes this much before the pace has to. */
const PAUSE_GIVE_SEC = 0.25;
/** Slower than this sounds laboured, so the pause grows instead. */
const SLOWEST = 1.08;
const PACE_STEP = 0.005;

/** Whole-frame durations, as near the model's own as fit the planned time. Speech is never cut. */
export function landDurations(speaker: Speaker, natural: number[], plannedSec: number): number[] {
  const scaled = (stretch: number) => natural.map((frames) => Math.max(1, Math.round(frames * stretch)));
  const overrunSec = (stretch: number) => {
    const { from, to } = speaker.audible(scaled(stretch));
    return ((to - from) * speaker.samplesPerFrame) / speaker.sampleRate - plannedSec;
  };
  let stretch = 1;
  while (stretch < SLOWEST && overrunSec(stretch) < -PAUSE_GIVE_SEC) stretch += PACE_STEP;
  while (overrunSec(stretch) > PAUSE_GIVE_SEC) {
    stretch -= PACE_STEP;
    if (stretch <= 0) throw new Error('A phrase does not fit its planned time');
  }
  return scaled(stretch);
}
