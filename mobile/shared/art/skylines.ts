import type { Scene } from '@city-stories/contract';
import type { Shape } from './geometry';
import type { Paint } from './palette';
import type { Random } from './random';
import {
  arch,
  battlements,
  bell,
  box,
  dome,
  eave,
  join,
  lancet,
  onion,
  peakedEave,
  row,
  spire,
  stack,
  taper,
  type Part,
} from './shapes';

interface Top {
  wall?: Shape;
  roof?: Shape;
  windows?: Shape;
}

/** What tops a house of this width and height. */
type Crown = (width: number, height: number, random: Random) => Top;

export interface Skyline {
  walls: readonly [Paint, Paint, Paint];
  roof: Paint;
  widths: readonly [number, number];
  heights: readonly [number, number];
  window: Part;
  /** The share of window places that hold a window. */
  glazing: number;
  crown: Crown;
}

const hipped: Crown = (w, h, random) => ({
  roof: taper(0, h, w + 3, w * random.pick([0, 0.5, 0.65]), 7),
  wall: random.chance(0.4) ? box(w / 4, h, 2.6, 9) : [],
});

// prettier-ignore
export const SKYLINE_STYLES: Record<Scene['skyline'], Skyline> = {
  tiled: { walls: ['white', 'rose', 'ochre'], roof: 'terracotta', widths: [20, 31], heights: [22, 44], window: box, glazing: 0.92, crown: hipped },
  gabled: {
    walls: ['brick', 'ochre', 'stone'], roof: 'slate', widths: [17, 23], heights: [28, 44], window: box, glazing: 1,
    crown: (w, h, random) => ({
      windows: arch(0, h + 1, 3, 5),
      ...(random.chance(0.6)
        ? { wall: stack(4, (i) => box(0, h - 0.5 + i * 4, w * (0.88 - i * 0.22), 4.5)) }
        : { roof: spire(0, h, w + 2, 18) }),
    }),
  },
  boulevard: {
    walls: ['stone', 'white', 'sand'], roof: 'slate', widths: [30, 42], heights: [32, 42], window: box, glazing: 1,
    crown: (w, h, random) => ({
      roof: join(taper(0, h, w + 1, w - 7, 9), box(0, h - 11, w, 0.9), random.chance(0.25) ? dome(0, h + 7, 14, 10) : []),
      wall: join(row(2, w - 13, (x) => box(x, h, 3.4, 13))),
      windows: row(3, 8, (x) => arch(x, h + 2, 2.6, 4.4)),
    }),
  },
  towers: {
    walls: ['glass', 'mist', 'slate'], roof: 'stone', widths: [18, 28], heights: [38, 92], glazing: 0.85,
    window: (x, y, w) => box(x, y, w + 1.6, 3),
    crown: (w, h, random) => random.pick<Top>([
      { wall: join(box(0, h - 1, w * 0.66, 8), box(0, h, w * 0.3, 13), box(0, h, 1, 24)) },
      { roof: box(0, h, w, 1.6) },
      { roof: spire(0, h, w, 11) },
      { wall: box(-w / 6, h - 1, w / 2, 6) },
    ]),
  },
  medina: {
    walls: ['clay', 'rose', 'sand'], roof: 'copper', widths: [22, 36], heights: [18, 38], window: arch, glazing: 0.45,
    crown: (w, h, random) => random.pick<Top>([
      { wall: battlements(0, h, w, 6) },
      { wall: battlements(0, h, w, 7) },
      { wall: box(w / 5, h - 1, w / 2.4, 8) },
      { roof: spire(0, h, w * 0.7, 7) },
    ]),
  },
  domes: {
    walls: ['stone', 'sand', 'rose'], roof: 'copper', widths: [22, 34], heights: [18, 34], window: lancet, glazing: 0.7,
    crown: (w, h, random) => random.pick<Top>([
      { roof: join(dome(0, h, w * 0.75, w * 0.42), spire(0, h, 2.4, w * 0.7)) },
      { roof: onion(0, h, w * 0.6, w * 0.6) },
      { wall: box(0, h - 1, 4.4, 25), roof: join(spire(0, h + 24, 5, 11), box(0, h + 16, 7, 1.6)) },
      { roof: row(3, w / 3.3, (x) => dome(x, h, w / 3.5, 5)) },
    ]),
  },
  eaves: {
    walls: ['white', 'wood', 'stone'], roof: 'charcoal', widths: [28, 40], heights: [14, 30], glazing: 1,
    window: (x, y, w, h) => box(x, y, w + 1.6, h),
    crown: (w, h) => ({ roof: join(eave(0, h - 1, w + 13, 11), h > 22 ? taper(0, h - 13, w + 7, w, 3.4) : []) }),
  },
  spires: {
    walls: ['white', 'ochre', 'stone'], roof: 'terracotta', widths: [22, 32], heights: [15, 30], window: lancet, glazing: 0.8,
    crown: (w, h, random) => random.chance(0.45)
      ? { wall: bell(0, h - 0.5, w, 36) }
      : { roof: join(peakedEave(0, h - 1, w + 8, 13), peakedEave(0, h + 6, w * 0.75, 17)) },
  },
  colonial: {
    walls: ['ochre', 'copper', 'rose'], roof: 'terracotta', widths: [26, 38], heights: [20, 33], window: arch, glazing: 1,
    crown: (w, h, random) => random.chance(0.4)
      ? { wall: join(dome(0, h - 0.5, w / 2, 8), row(2, w - 3, (x) => box(x, h - 1, 3, 4))), roof: box(0, h - 1.6, w + 1, 1.4) }
      : { roof: join(taper(0, h, w + 4, w - 5, 5), box(0, h - 11, w - 3, 1.2)) },
  },
  timber: {
    walls: ['white', 'brick', 'stone'], roof: 'wood', widths: [21, 29], heights: [18, 32], window: box, glazing: 0.9,
    crown: (w, h) => ({
      roof: join(spire(0, h, w + 6, 17), row(2, w - 1.2, (x) => box(x, 0, 1.2, h)), box(0, h - 10.5, w, 1.2), box(0, h - 19.5, w, 1.2)),
      windows: box(0, h + 3, 3, 4),
    }),
  },
  whitewashed: {
    walls: ['white', 'white', 'stone'], roof: 'blue', widths: [19, 30], heights: [16, 36], window: arch, glazing: 0.55,
    crown: (w, h, random) => random.pick<Top>([
      { roof: join(dome(0, h, w * 0.7, w * 0.4), box(0, h, 1, w * 0.6)) },
      { wall: dome(0, h - 0.5, w, 7) },
      { wall: box(-w / 4, h - 1, w / 2, 7) },
    ]),
  },
  lowrise: {
    walls: ['stone', 'clay', 'mist'], roof: 'brick', widths: [26, 42], heights: [14, 32], window: box, glazing: 0.85,
    crown: (w, h, random) => random.chance(0.4)
      ? hipped(w, h, random)
      : { roof: box(0, h, w + 2, 1.8), wall: box(w / 4, h, 6, 6) },
  },
};
