import { coarsen, distanceM, NEARBY_QUERY_RADIUS_M, type Point } from '@city-stories/contract';
import type { LandmarkEntry } from './entries';

/** A band is 3.3 km tall, more than the radius, so a query reads three. Bands need no care at the date line. */
const BAND_DEGREES = 0.03;

const bandOf = ({ lat }: Point) => Math.floor(lat / BAND_DEGREES);

export class LandmarkIndex {
  private readonly bands = new Map<number, LandmarkEntry[]>();

  constructor(landmarks: LandmarkEntry[]) {
    for (const landmark of landmarks) {
      for (const band of [-1, 0, 1].map((step) => bandOf(landmark) + step)) {
        if (!this.bands.get(band)?.push(landmark)) this.bands.set(band, [landmark]);
      }
    }
  }

  /** Nearest first, from the rounded point: the server never works with a finer one. */
  near(asked: Point): LandmarkEntry[] {
    const point = coarsen(asked);
    const found: { landmark: LandmarkEntry; metres: number }[] = [];
    for (const landmark of this.bands.get(bandOf(point)) ?? []) {
      const metres = distanceM(point, landmark);
      if (metres <= NEARBY_QUERY_RADIUS_M) found.push({ landmark, metres });
    }
    return found.sort((a, b) => a.metres - b.metres).map(({ landmark }) => landmark);
  }
}
