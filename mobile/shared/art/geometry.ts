/** All art is polygons, so that any number of shapes can be moved, cut and merged into one SVG path. */
export type Point = readonly [x: number, y: number];
export type Shape = Point[][];

export const times = <T>(count: number, make: (index: number) => T): T[] =>
  Array.from({ length: count }, (_, index) => make(index));

export const mapPoints = (shape: Shape, move: (point: Point) => Point): Shape =>
  shape.map((ring) => ring.map(move));

/** Things are drawn standing on their origin with y up. This stands one on the canvas, where y is down. */
export const place = (shape: Shape, x: number, y: number, scale = 1): Shape =>
  mapPoints(shape, (point) => [x + point[0] * scale, y - point[1] * scale]);

const CURVE_STEPS = 8;

/** Reads "x y, x y, cx cy x y": two numbers are a corner, four a quadratic curve. */
export function trace(outline: string): Point[] {
  const points: Point[] = [];
  for (const part of outline.split(',')) {
    const [a = NaN, b = NaN, x, y] = part.trim().split(' ').map(Number);
    const from = points[points.length - 1];
    if (from && x !== undefined && y !== undefined) points.push(...curve(from, [a, b], [x, y]).slice(1));
    else points.push([a, b]);
  }
  return points;
}

export function curve(from: Point, via: Point, to: Point): Point[] {
  return times(CURVE_STEPS + 1, (step) => {
    const t = step / CURVE_STEPS;
    const along = (axis: 0 | 1) => (1 - t) ** 2 * from[axis] + 2 * t * (1 - t) * via[axis] + t * t * to[axis];
    return [along(0), along(1)];
  });
}

function eachEdge(ring: Point[], visit: (from: Point, to: Point) => void) {
  ring.forEach((from, index) => visit(from, ring[(index + 1) % ring.length] ?? from));
}

/** The part of a shape where x (axis 0) or y (axis 1) is at least `limit`. */
export function beyond(shape: Shape, axis: 0 | 1, limit: number): Shape {
  return shape
    .map((ring) => {
      const kept: Point[] = [];
      eachEdge(ring, (from, to) => {
        const isKept = from[axis] >= limit;
        if (isKept) kept.push(from);
        if (isKept === to[axis] >= limit) return;
        const t = (limit - from[axis]) / (to[axis] - from[axis]);
        kept.push([from[0] + t * (to[0] - from[0]), from[1] + t * (to[1] - from[1])]);
      });
      return kept;
    })
    .filter((ring) => ring.length > 2);
}

const round = (value: number) => Math.round(value * 10) / 10;

/** Twice the area of a triangle. Its sign tells which way the three points turn. */
const turn = (a: Point, b: Point, c: Point) => (b[0] - a[0]) * (c[1] - a[1]) - (c[0] - a[0]) * (b[1] - a[1]);
const UNSEEN_TURN = 0.5;

/**
 * Winds every ring the same way, because opposite rings would cancel where they overlap.
 * Points too slight to see are dropped, since a grid parses these paths as it scrolls.
 */
export function toPath(shape: Shape): string {
  const rings: string[] = [];
  for (const ring of shape) {
    const first = ring[0];
    if (!first) continue;
    const kept = [`${round(first[0])} ${round(first[1])}`];
    let last = first;
    let area = 0;
    ring.forEach((point, index) => {
      if (index === 0 || Math.abs(turn(last, point, ring[index + 1] ?? first)) < UNSEEN_TURN) return;
      area += turn(first, last, point);
      kept.push(`${round(point[0])} ${round(point[1])}`);
      last = point;
    });
    if (kept.length > 2) rings.push(`M${(area < 0 ? kept.reverse() : kept).join(' ')}Z`);
  }
  return rings.join('');
}

export interface Layer {
  d: string;
  fill: string;
  opacity: number;
  edge?: { stroke: string; strokeWidth: number; strokeOpacity: number };
}

export const layer = (shape: Shape, fill: string, opacity = 1): Layer => ({
  d: toPath(shape),
  fill,
  opacity,
});
