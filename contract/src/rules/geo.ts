export interface Point {
  lat: number;
  lon: number;
}

export const NEARBY_RADIUS_M = 2000;
export const UNLOCK_RADIUS_M = 150;
/** The nearby radius plus the most that rounding can move a query. */
export const NEARBY_QUERY_RADIUS_M = 2800;

const EARTH_RADIUS_M = 6_371_000;
const radians = (degrees: number) => (degrees * Math.PI) / 180;

/** Great-circle distance. */
export function distanceM(a: Point, b: Point): number {
  const haversine =
    Math.sin(radians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * Math.sin(radians(b.lon - a.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Two decimals, about a kilometre: all that the server may learn of where someone stands. */
export function coarsen({ lat, lon }: Point): Point {
  return { lat: Math.round(lat * 100) / 100, lon: Math.round(lon * 100) / 100 };
}
