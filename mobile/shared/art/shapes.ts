import { curve, mapPoints, times, trace, type Point, type Shape } from './geometry';

/** A part that stands on `y`, centred on `x`. */
export type Part = (x: number, y: number, width: number, height: number) => Shape;

export const join = (...shapes: Shape[]): Shape => shapes.flat();
export const outline = (points: string): Shape => [trace(points)];

/** The shapes and their mirror images. */
export function pair(...shapes: Shape[]): Shape {
  const right = shapes.flat();
  return [...right, ...mapPoints(right, ([x, y]) => [-x, y])];
}

const mirrored = (half: Point[]): Shape => [[...half, ...half.map(([x, y]): Point => [-x, y]).reverse()]];

/** One symmetrical shape from the outline of its right half. */
export const symmetric = (half: string): Shape => mirrored(trace(half));

/** A part from the right half of its outline, drawn in a square of one unit. */
function profile(half: string): Part {
  const unit = symmetric(half);
  return (x, y, width, height) => mapPoints(unit, ([px, py]) => [x + (px * width) / 2, y + py * height]);
}

export const box = profile('1 0, 1 1');
export const spire = profile('1 0, 0 1');
export const dome = profile('1 0, 1 .92 0 1');
export const onion = profile('.62 0, 1.35 .32 .62 .6, .1 .78 0 1');
export const bell = profile('1 0, .7 .06 .66 .24, .6 .46 .24 .5, .06 .7 0 1');
export const eave = profile('.7 0, .92 0 1 .42, .55 .3 .36 1');
export const peakedEave = profile('.7 0, .92 0 1 .28, .35 .25 0 1');
export const lancet = profile('1 0, 1 .62, 1 .86 0 1');

export const taper = (x: number, y: number, base: number, top: number, height: number): Shape => [
  [
    [x - base / 2, y],
    [x + base / 2, y],
    [x + top / 2, y + height],
    [x - top / 2, y + height],
  ],
];

function arc(x: number, y: number, rx: number, ry: number, turns: number): Point[] {
  const steps = Math.ceil(Math.min(48, 7 + rx * 2) * turns);
  return times(steps + 1, (step) => {
    const angle = (step / steps) * turns * 2 * Math.PI;
    return [x + rx * Math.cos(angle), y + ry * Math.sin(angle)];
  });
}

export const disc = (x: number, y: number, rx: number, ry = rx): Shape => [arc(x, y, rx, ry, 1)];

export const arch: Part = (x, y, width, height) => [
  [[x - width / 2, y], [x + width / 2, y], ...arc(x, y + height - width / 2, width / 2, width / 2, 0.5)],
];

/** A line of some thickness through the points, which may thin out towards its end. */
export function ribbon(points: Point[], width: number, endWidth = width): Shape {
  const side = (sign: number) =>
    points.map((point, index): Point => {
      const [ax, ay] = points[index - 1] ?? point;
      const [bx, by] = points[index + 1] ?? point;
      const thickness = width + ((endWidth - width) * index) / (points.length - 1);
      const reach = (sign * thickness) / 2 / Math.hypot(bx - ax, by - ay);
      return [point[0] - (by - ay) * reach, point[1] + (bx - ax) * reach];
    });
  return [[...side(1), ...side(-1).reverse()]];
}

export const line = (points: string, width: number, endWidth = width): Shape =>
  ribbon(trace(points), width, endWidth);

/** A pointed leaf that bends through `via`. */
export const leaf = (from: Point, via: Point, to: Point, belly: number): Shape => [
  [
    ...curve(from, [via[0], via[1] + belly], to),
    ...curve(to, [via[0] * 0.9 + from[0] * 0.1, via[1] - belly], from),
  ],
];

/** `count` copies, `step` apart, around x = 0. */
export const row = (count: number, step: number, make: (x: number) => Shape): Shape =>
  times(count, (index) => make((index - (count - 1) / 2) * step)).flat();

export const stack = (count: number, make: (level: number) => Shape): Shape => times(count, make).flat();

export function battlements(x: number, y: number, width: number, count: number): Shape {
  const tooth = width / (count * 1.7 - 0.7);
  return row(count, tooth * 1.7, (dx) => box(x + dx, y - 0.3, tooth, tooth + 0.3));
}

export const finial = (x: number, y: number, height: number): Shape =>
  join(taper(x, y - 1, 1.6, 0.5, height + 1), disc(x, y + height * 0.3, 1.4));
export const cross = (x: number, y: number): Shape => join(box(x, y - 1, 1.2, 9), box(x, y + 4, 5, 1.2));
export const flag = (x: number, y: number): Shape =>
  join(box(x, y - 1, 0.9, 11), [
    [
      [x, y + 10],
      [x + 9, y + 7.5],
      [x, y + 5],
    ],
  ]);
