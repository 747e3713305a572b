import {
  arch,
  battlements,
  box,
  disc,
  dome,
  finial,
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

export const bellTower: Motif = {
  paints: ['clay', 'copper', 'white'],
  wall: join(box(0, 0, 21, 80), box(0, 0, 56, 16)),
  roof: join(spire(0, 80, 21, 22), taper(0, 16, 60, 48, 5)),
  trim: join(
    box(0, 59, 24, 14),
    box(0, 79, 24, 2),
    finial(0, 100, 5),
    row(4, 5.5, (x) => box(x, 22, 1, 35)),
  ),
  openings: join(
    row(3, 6.5, (x) => arch(x, 61.5, 4, 9)),
    row(5, 10, (x) => arch(x, 0, 6, 12)),
  ),
};

export const clockTower: Motif = {
  paints: ['sand', 'slate', 'white'],
  wall: join(box(0, 0, 19, 56), box(0, 53, 25, 23), box(0, 0, 58, 17), box(0, 83, 10, 7)),
  roof: join(
    taper(0, 76, 25, 11, 8),
    spire(0, 89, 13, 16),
    pair(taper(19.5, 17, 21, 17, 6), spire(11.5, 76, 3, 8)),
  ),
  trim: join(disc(0, 64.5, 8.8), box(0, 52, 27, 2), box(0, 75, 27, 1.6)),
  openings: join(
    line('0 64, 0 71.5', 1.2),
    line('0 64.5, 4.6 62', 1.3),
    row(3, 5, (x) => join(arch(x, 35, 1.8, 14), arch(x, 19, 1.8, 13))),
    arch(0, 0, 8, 13),
    pair(arch(15, 4, 4, 9), arch(23, 4, 4, 9)),
    row(2, 4, (x) => box(x, 84.5, 2, 3.5)),
  ),
};

export const ironTower: Motif = {
  paints: ['iron', 'wood', 'sand'],
  wall: symmetric('0 17, 14 17 18 0, 30 0, 16 20 10 42, 3.5 66 2 91, 0 91, 0 58, 4.5 41, 8 25, 0 25, 0 22'),
  roof: join(
    box(0, 20, 40, 4.5),
    box(0, 40, 25, 3.5),
    box(0, 89, 8, 3.5),
    dome(0, 92, 5, 5),
    taper(0, 96, 1.4, 0.5, 9),
  ),
  trim: join(
    row(9, 4, (x) => box(x, 21.4, 2, 1.6)),
    pair(
      line('25 2, 18 8, 20 11, 14 17', 0.6),
      line('13 26, 9 30, 11 33, 7 38', 0.6),
      line('7 45, 3.5 50, 5.2 54, 1 60', 0.5),
    ),
    line('-3 61, 2.6 66, -2.2 71, 1.8 76, -1.4 81, 1.2 86', 0.5),
  ),
  openings: [],
};

export const lighthouse: Motif = {
  paints: ['white', 'vermilion', 'lamp'],
  wall: join(taper(0, 0, 28, 15, 74), box(22, 0, 26, 16)),
  roof: join(
    taper(0, 18, 24.8, 22.7, 12),
    taper(0, 44, 20.3, 18.2, 12),
    taper(0, 70, 16, 24, 5),
    dome(0, 87, 17, 8),
    finial(0, 95, 6),
    taper(24, 16, 26, 18, 7),
  ),
  trim: join(box(0, 75, 13, 12), pair(outline('10 82, 42 91, 42 85'), outline('10 80, 42 78, 42 72'))),
  openings: join(
    arch(0, 0, 7, 12),
    arch(0, 34, 3.4, 6),
    arch(0, 60, 3, 6),
    row(3, 6, (x) => box(x, 75, 0.9, 12)),
    box(0, 78.5, 22, 0.8),
    box(21, 6, 4, 5),
    box(29, 6, 4, 5),
  ),
  shade: join(outline('0 0, 14 0, 7.5 70, 0 70'), box(24, 13, 22, 3)),
};

export const minaret: Motif = {
  paints: ['sand', 'copper', 'gold'],
  wall: join(
    box(0, 0, 24, 72),
    battlements(0, 72, 24, 5),
    box(0, 72, 11, 16),
    battlements(0, 88, 11, 3),
    box(0, 0, 70, 16),
    battlements(0, 16, 70, 13),
  ),
  roof: join(
    box(0, 66, 24, 4),
    box(0, 84.5, 11, 2),
    dome(0, 88.5, 8, 7),
    box(0, 47, 18, 1.2),
    box(0, 30, 18, 1.2),
  ),
  trim: join(finial(0, 95, 10), disc(0, 101.4, 1)),
  openings: join(
    row(4, 4.8, (x) => arch(x, 54, 2.8, 9)),
    row(2, 8, (x) => arch(x, 35, 4.4, 9)),
    arch(0, 20, 4, 7),
    arch(0, 76, 3.4, 6.5),
    row(5, 13, (x) => join(box(x, 0, 5.6, 8), disc(x, 8.5, 3.8))),
  ),
};

export const needle: Motif = {
  paints: ['white', 'vermilion', 'mist'],
  wall: join(
    symmetric('11 0, 3.5 18 2.4 62, 1.6 88'),
    symmetric('3 58, 15 65, 15 71, 5 75'),
    box(0, 0, 40, 6),
  ),
  roof: join(taper(0, 87, 2, 0.6, 19), taper(0, 71, 31, 12, 3.5), disc(0, 84, 4.4, 2.4)),
  trim: join(box(0, 64, 34, 1.5), box(0, 6, 44, 1.6)),
  openings: join(
    row(7, 4, (x) => box(x, 66.6, 3, 3)),
    spire(0, 7.6, 5, 30),
  ),
};

export const obelisk: Motif = {
  paints: ['stone', 'sand', 'gold'],
  wall: join(taper(0, 16, 16, 10, 75), box(0, 6, 22, 11)),
  roof: join(
    box(0, 0, 44, 3.5),
    box(0, 3.5, 33, 3.5),
    box(0, 16, 25, 2.5),
    stack(6, (i) => join(disc(0, 26 + i * 10.5, 1.8), box(0, 30 + i * 10.5, 4.4, 1.2))),
  ),
  trim: spire(0, 91, 10, 11),
  openings: box(0, 9.5, 10, 4),
};

export const skyscraper: Motif = {
  paints: ['stone', 'sand', 'white'],
  wall: join(box(0, 0, 44, 22), box(0, 0, 33, 42), box(0, 0, 24, 70), box(0, 0, 16, 80), box(0, 0, 9, 86)),
  roof: join(box(0, 21, 45, 1.5), box(0, 41, 34, 1.5), box(0, 69, 25, 1.5), dome(0, 86, 7, 7)),
  trim: join(taper(0, 92, 1.8, 0.4, 14), box(0, 79.5, 17, 1.4)),
  openings: join(
    row(3, 4.2, (x) => box(x, 12, 1.6, 65)),
    pair(box(8.8, 12, 1.5, 54), box(13.6, 4, 1.5, 35), box(18.6, 4, 1.5, 15)),
    arch(0, 0, 7, 9),
  ),
};

export const statue: Motif = {
  paints: ['copper', 'stone', 'gold'],
  wall: join(
    outline('-11 33, -7 48 -8 62, -9 73 -3 75, -2 78, 2 78, 3 75, 9 74 8 62, 7 48 12 33'),
    disc(0, 81, 4, 4.8),
    line('-6 71, -15 73, -23 82', 5, 2.6),
    line('6 72, 13 62, 7 56', 4.4, 3),
    outline('7 70, 18 52 17 38, 9 44'),
  ),
  roof: join(box(0, 0, 48, 5), box(0, 5, 36, 4), taper(0, 9, 27, 23, 21), box(0, 29.5, 30, 3.5)),
  trim: join(
    stack(9, (i) => disc(-26 + 4.6 * Math.cos(i * 0.7), 86 + 4.6 * Math.sin(i * 0.7), 1.5)),
    line('-7 58, 0 60 6 72', 1.2),
  ),
  openings: row(3, 6.5, (x) => arch(x, 14, 3, 11)),
};

const sail = (dx: number, dy: number, part: (at: (along: number, across: number) => string) => string) =>
  outline(part((along, across) => `${dx * along - dy * across} ${62 + dy * along + dx * across}`));
const sails = (part: Parameters<typeof sail>[2]) =>
  stack(4, (i) => sail(Math.cos(0.7 + (i * Math.PI) / 2), Math.sin(0.7 + (i * Math.PI) / 2), part));

export const windmill: Motif = {
  paints: ['brick', 'charcoal', 'white'],
  wall: taper(0, 0, 38, 19, 58),
  roof: join(
    dome(0, 57, 24, 15),
    box(0, 19, 48, 2),
    box(0, 24, 48, 0.8),
    row(9, 5.9, (x) => box(x, 20, 0.8, 4.5)),
  ),
  trim: sails((at) => [at(10, 0), at(46, 0), at(46, 11), at(10, 9)].join()),
  openings: join(
    sails((at) => [at(0, -1), at(48, -0.7), at(48, 0.7), at(0, 1)].join()),
    stack(5, (i) =>
      sails((at) =>
        [at(15 + i * 6.5, 0), at(15.5 + i * 6.5, 0), at(15.5 + i * 6.5, 9.6), at(15 + i * 6.5, 9.6)].join(),
      ),
    ),
    disc(0, 62, 2.6),
    arch(0, 0, 8, 13),
    arch(0, 31, 4, 7),
  ),
  shade: outline('0 0, 19 0, 12.5 40, 0 54'),
};
