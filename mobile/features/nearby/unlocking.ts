import { distanceM, NEARBY_RADIUS_M, type Landmark } from '@city-stories/contract';
import type { Fix } from '@/shared/platform/location';

const WORST_ACCURACY_M = 100;
const OLDEST_FIX_MS = 30_000;

export interface Sighting {
  landmark: Landmark;
  metres: number;
}

/** The landmarks within reach of a walk, nearest first. */
export const sightingsFrom = (fix: Fix, landmarks: Landmark[]): Sighting[] =>
  landmarks
    .map((landmark) => ({ landmark, metres: distanceM(fix, landmark) }))
    .filter(({ metres }) => metres <= NEARBY_RADIUS_M)
    .sort((a, b) => a.metres - b.metres);

export const isPrecise = (fix: Fix) => fix.accuracyM <= WORST_ACCURACY_M;

export const isInRange = ({ landmark, metres }: Sighting) => metres <= landmark.unlockRadiusM;

/** A stale or vague fix says too little about where someone stands. */
export const canUnlock = (fix: Fix, now: number) => isPrecise(fix) && now - fix.at <= OLDEST_FIX_MS;
