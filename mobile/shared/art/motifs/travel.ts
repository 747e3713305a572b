import {
  arch,
  box,
  disc,
  dome,
  flag,
  join,
  line,
  outline,
  pair,
  row,
  spire,
  stack,
  symmetric,
  taper,
} from '../shapes';
import type { Motif } from './motif';

const envelope = (width: number) =>
  symmetric(`${width * 0.2} 30, ${width} 54 ${width} 71, ${width} 100 0 102`);

export const balloon: Motif = {
  site: 'air',
  paints: ['vermilion', 'stone', 'copper'],
  wall: join(envelope(31), taper(0, 10, 9, 12, 8)),
  roof: envelope(21),
  trim: join(envelope(8), taper(0, 26, 10, 13, 4.5)),
  openings: join(pair(line('4.6 18, 4.6 26', 0.7)), box(0, 17, 13, 1.5)),
};

const span = (x: number) =>
  outline(
    `${x - 21} 0, ${x - 21} 31, ${x + 21} 31, ${x + 21} 0, ${x + 15} 0, ${x + 15} 22 ${x} 23, ${x - 15} 22 ${x - 15} 0`,
  );

export const bridge: Motif = {
  site: 'span',
  paints: ['stone', 'terracotta', 'white'],
  wall: join(row(3, 42, span), pair(box(21, 30, 15, 28))),
  roof: pair(taper(21, 58, 19, 3, 17), spire(21, 0, 9, 15)),
  trim: join(box(0, 29, 128, 3.4), pair(box(21, 56.5, 18, 2)), flag(21, 75), flag(-21, 75)),
  openings: pair(
    arch(21, 33, 6, 11),
    arch(21, 48, 3, 6),
    ...[42, 60].map((x) => join(box(x, 32, 0.9, 9), disc(x, 42, 1.6))),
  ),
  shade: join(
    row(2, 42, (x) => box(x + 4.5, 32, 6, 25)),
    row(2, 42, (x) => box(x + 3, 0, 6, 29)),
  ),
  surroundings: pair(span(84), span(126), span(168)),
};

export const suspensionBridge: Motif = {
  site: 'span',
  paints: ['vermilion', 'brick', 'vermilion'],
  wall: pair(
    box(32.5, 0, 3, 80),
    box(41.5, 0, 3, 80),
    stack(4, (i) => box(37, 34 + i * 14, 9, 3.4)),
  ),
  roof: join(box(0, 19, 132, 4), pair(box(37, 0, 17, 6))),
  trim: join(
    line('-33 78, 0 -12 33 78', 1.4),
    row(9, 6.4, (x) => box(x, 22, 0.6, 11 + 45 * (x / 33) ** 2)),
    pair(line('42 78, 52 44 66 25', 1.4), box(49, 22, 0.6, 36), box(55, 22, 0.6, 22), box(61, 22, 0.6, 10)),
  ),
  openings: [],
  shade: row(2, 74, (x) => box(x + 4.5, 0, 3, 80)),
  surroundings: join(box(0, 19, 340, 4), pair(box(80, 0, 4, 20), box(115, 0, 4, 20))),
};

export const cableCar: Motif = {
  site: 'air',
  paints: ['vermilion', 'charcoal', 'white'],
  wall: symmetric('20 22, 28 22 28 34, 27 56, 26 63 18 63'),
  roof: join(
    line('-48 80, 48 99.2', 1.3),
    line('0 64, 6 76 0 89', 3),
    line('-10 86, 10 90', 3),
    disc(-7, 89, 3),
    disc(7, 92, 3),
    taper(0, 62, 42, 30, 4),
  ),
  trim: join(
    box(0, 33, 56, 3),
    row(3, 16.5, (x) => box(x, 40, 15, 18)),
  ),
  openings: row(3, 16.5, (x) => box(x, 41.5, 12, 15)),
  surroundings: line('-160 57.6, 160 121.6', 1.3),
};

export const gondola: Motif = {
  site: 'water',
  paints: ['charcoal', 'vermilion', 'white'],
  wall: join(
    outline('-62 30, -48 10 -10 10, 40 9 55 28, 56 40, 63 41, 60 26, 50 0 24 0, -28 0, -52 2 -62 30'),
    line('-37 12, -35 35', 3.4, 5),
    line('-28 10, -32 35', 3.4, 5),
    line('-18 56, -52 0', 1.3),
    stack(3, (i) => box(62, 28 + i * 3.4, 7, 1.5)),
  ),
  roof: join(
    outline('-6 10, -9 25, 0 27 2 15, 22 14, 24 11'),
    stack(3, (i) => box(-33, 37 + i * 4.4, 10, 1.8)),
    box(-32, 59, 15, 1.4),
    box(-32, 60, 8, 3.4),
  ),
  trim: join(
    stack(4, (i) => box(-33, 34.4 + i * 4.4, 10, 2.6)),
    disc(-32, 55.4, 3.6),
    line('-29 48, -22 48', 2.8),
    line('-48 11, -30 5 0 6, 36 5 50 17', 0.9),
  ),
  openings: [],
  shade: [],
};

export const sailboat: Motif = {
  site: 'water',
  paints: ['white', 'terracotta', 'wood'],
  wall: join(outline('-3 18, -3 92, -32 62 -40 18'), outline('2 84, 34 56 44 17, 22 22 2 17')),
  roof: join(
    outline('-44 12, 50 14, 42 2 30 0, -36 0'),
    flag(-0.5, 91),
    outline('-3 40, -3 47, -31.5 47, -34.5 40'),
  ),
  trim: join(box(-0.5, 12, 1.8, 82), box(-21, 16, 42, 1.6)),
  openings: row(4, 12, (x) => disc(x, 7, 1.5)),
  shade: join(outline('2 84, 16 50 12 19, 2 17'), taper(-3, 0, 66, 80, 4)),
};

export const tram: Motif = {
  site: 'street',
  paints: ['yellow', 'charcoal', 'white'],
  wall: symmetric('24 7, 28 8 28 16, 28 64'),
  roof: join(pair(box(17, 0, 6, 8)), box(0, 5, 50, 4), line('0 72, 12 84, 0 95', 1.4), box(0, 94.6, 26, 1.4)),
  trim: join(box(0, 32, 56, 31), dome(0, 63, 61, 10), disc(0, 20, 5), box(0, 12, 56, 1.2)),
  openings: join(
    arch(0, 36, 20, 24),
    pair(arch(18.5, 36, 12, 23), disc(18, 20, 1.8)),
    box(0, 64.5, 20, 5),
    box(0, 62, 60, 1),
  ),
  shade: join(box(22, 8, 12, 55), box(0, 29.5, 56, 2.5)),
  surroundings: line('-170 104, 0 88 170 104', 0.6),
};
