import {
  arch,
  bell,
  box,
  cross,
  disc,
  dome,
  eave,
  finial,
  join,
  lancet,
  onion,
  outline,
  pair,
  peakedEave,
  row,
  spire,
  stack,
  symmetric,
  taper,
} from '../shapes';
import type { Motif } from './motif';

export const cathedral: Motif = {
  paints: ['stone', 'slate', 'white'],
  wall: join(
    box(0, 0, 62, 58),
    pair(box(20.5, 0, 21, 84), box(37, 0, 14, 30), spire(12, 84, 4, 9), spire(29, 84, 4, 9)),
  ),
  roof: join(spire(0, 58, 20, 15), spire(0, 66, 4, 32), pair(taper(37.5, 30, 14, 3, 7))),
  trim: join(box(0, 27, 64, 2.4), box(0, 55, 64, 2.4), pair(box(20.5, 82, 23, 2.2)), disc(0, 42, 10)),
  openings: join(
    stack(8, (i) => disc(5.6 * Math.cos((i * Math.PI) / 4), 42 + 5.6 * Math.sin((i * Math.PI) / 4), 1.9)),
    disc(0, 42, 2.4),
    lancet(0, 0, 13, 23),
    pair(
      lancet(20.5, 0, 10, 19),
      ...[16.5, 24.5].map((x) => join(lancet(x, 60, 4.4, 19), lancet(x, 34, 4, 15))),
    ),
  ),
};

export const church: Motif = {
  paints: ['white', 'terracotta', 'ochre'],
  wall: join(
    symmetric('34 0, 34 40, 14 42, 13 54 7 54, 6 62 0 63'),
    pair(box(25, 0, 18, 56), box(25, 56, 15, 17)),
  ),
  roof: pair(dome(25, 74, 15, 11)),
  trim: join(
    cross(0, 63),
    box(0, 31, 70, 2),
    arch(0, 0, 18, 26),
    disc(0, 44, 6),
    pair(box(25, 54, 20, 2), box(25, 72.5, 18, 2), cross(25, 85)),
  ),
  openings: join(
    arch(0, 0, 12, 22),
    disc(0, 44, 3.8),
    pair(arch(25, 58.5, 6.5, 11.5), arch(25, 38, 4.4, 9), arch(25, 13, 4.4, 10)),
  ),
};

export const domedHall: Motif = {
  paints: ['stone', 'copper', 'white'],
  wall: join(box(0, 0, 84, 28), box(0, 28, 44, 25), box(0, 80, 8, 9)),
  roof: join(dome(0, 53, 43, 29), dome(0, 89, 10, 6), pair(dome(33, 29, 15, 11))),
  trim: join(
    box(0, 51.5, 48, 2.5),
    box(0, 27, 88, 2.4),
    spire(0, 27, 44, 10),
    finial(0, 95, 7),
    pair(finial(33, 40, 5)),
  ),
  openings: join(
    row(7, 5.8, (x) => arch(x, 39, 2.8, 10)),
    row(5, 7.5, (x) => box(x, 3, 4, 21)),
    row(2, 3.4, (x) => box(x, 82.5, 1.6, 5)),
    pair(arch(27, 8, 4, 12), arch(36, 8, 4, 12)),
  ),
};

export const gopuram: Motif = {
  paints: ['rose', 'copper', 'gold'],
  wall: join(
    box(0, 0, 62, 22),
    stack(6, (i) => box(0, 22 + i * 10, 54 - i * 6, 10)),
  ),
  roof: join(
    stack(6, (i) => taper(0, 21 + i * 10, 63 - i * 6.4, 58 - i * 6.4, 2.8)),
    symmetric('14 81, 15 89 17 95, 12 92'),
  ),
  trim: join(
    row(5, 5, (x) => finial(x, 92, 6)),
    stack(6, (i) => row(8 - i - (i % 2), 6.4, (x) => arch(x, 24 + i * 10, 2.8, 5.5))),
  ),
  openings: join(
    arch(0, 0, 12, 19),
    stack(6, (i) => arch(0, 24 + i * 10, 3.4, 6)),
    pair(box(15, 5, 3, 11), box(24, 5, 3, 11)),
  ),
};

export const mosque: Motif = {
  paints: ['white', 'copper', 'gold'],
  wall: join(box(0, 0, 84, 28), box(0, 28, 32, 13), pair(taper(47, 0, 8, 5, 78))),
  roof: join(onion(0, 41, 44, 40), pair(onion(29, 28, 18, 17), spire(47, 78, 6.5, 16)), lancet(0, 0, 22, 34)),
  trim: join(
    finial(0, 80, 9),
    box(0, 40, 34, 2),
    pair(taper(47, 45, 7, 11, 3), taper(47, 66, 6, 10, 3), finial(29, 44, 5)),
  ),
  openings: join(lancet(0, 0, 14, 27), pair(lancet(21, 5, 7, 16), lancet(33, 5, 7, 16), arch(47, 71, 2, 5))),
};

export const onionDomes: Motif = {
  paints: ['vermilion', 'copper', 'gold'],
  wall: join(
    box(0, 0, 78, 22),
    box(0, 0, 20, 48),
    taper(0, 48, 19, 8, 26),
    pair(box(19, 0, 12, 48), box(35, 0, 11, 32)),
  ),
  roof: join(pair(onion(19, 48, 20, 23)), taper(0, 21, 82, 76, 3)),
  trim: join(
    onion(0, 73, 17, 21),
    cross(0, 93),
    row(3, 6.4, (x) => dome(x, 46, 6.4, 5)),
    pair(onion(35, 32, 17, 18), cross(19, 70), cross(35, 49), box(19, 46.5, 14, 2)),
  ),
  openings: join(
    row(7, 10.5, (x) => arch(x, x ? 5 : 0, 5.4, x ? 11 : 17)),
    row(2, 7, (x) => arch(x, 30, 3.2, 11)),
    arch(0, 56, 3, 8),
    pair(arch(19, 31, 3.6, 11)),
  ),
};

export const pagoda: Motif = {
  paints: ['vermilion', 'charcoal', 'gold'],
  wall: join(
    box(0, 0, 42, 4),
    stack(5, (i) => box(0, 3 + i * 15, 30 - i * 3.6, 15)),
  ),
  roof: join(
    stack(4, (i) => eave(0, 15 + i * 15, 62 - i * 6, 7)),
    peakedEave(0, 75, 38, 11),
  ),
  trim: join(
    taper(0, 84, 1.6, 0.7, 21),
    stack(5, (i) => box(0, 88 + i * 2.6, 5.4 - i * 0.7, 1.2)),
    stack(4, (i) => box(0, 22 + i * 15, 30 - i * 3.6, 1)),
  ),
  openings: stack(5, (i) => row(3, 8 - i, (x) => box(x, i ? 9 + i * 15 : 4, 3.6 - i * 0.3, i ? 4.4 : 9))),
};

export const pavilion: Motif = {
  paints: ['vermilion', 'charcoal', 'stone'],
  wall: join(box(0, 10, 74, 24), box(0, 40, 52, 18)),
  roof: join(eave(0, 32, 112, 14), eave(0, 56, 88, 21), symmetric('16 75, 19 82, 13 79')),
  trim: join(taper(0, 0, 100, 96, 6), box(0, 6, 86, 5), box(0, 30, 76, 1.4), box(0, 54.4, 54, 1.4)),
  openings: join(
    row(5, 13.5, (x) => box(x, 11, 8.5, 16)),
    row(5, 9.5, (x) => box(x, 47.5, 5.5, 5)),
  ),
};

export const spires: Motif = {
  paints: ['sand', 'slate', 'stone'],
  wall: join(box(0, 0, 52, 40), spire(0, 40, 20, 17), pair(box(17, 0, 18, 62), box(31, 0, 12, 24))),
  roof: pair(spire(17, 62, 15, 42), spire(9, 62, 4.4, 16), spire(25, 62, 4.4, 16), spire(33, 24, 8, 17)),
  trim: join(box(0, 24, 54, 1.8), pair(box(17, 60.5, 20, 2), box(17, 41, 19, 1.6)), cross(0, 57)),
  openings: join(
    lancet(0, 0, 10, 20),
    disc(0, 34, 5),
    pair(lancet(14, 45, 3.2, 13), lancet(20, 45, 3.2, 13), lancet(17, 28, 5, 11), lancet(17, 0, 7, 16)),
  ),
};

export const stupa: Motif = {
  paints: ['gold', 'white', 'clay'],
  wall: join(
    symmetric('31 15, 22 22 21 35, 20 51 8 53, 8 60, 5.5 60, 2 80 0 104'),
    pair(bell(40, 8, 17, 34)),
  ),
  roof: join(box(0, 0, 100, 8), box(0, 8, 72, 4), box(0, 12, 65, 4)),
  trim: join(
    box(0, 22, 49, 1.5),
    box(0, 35, 42, 1.5),
    box(0, 53, 18, 1.5),
    stack(5, (i) => box(0, 62 + i * 4.5, 11 - i * 1.6, 1.1)),
  ),
  openings: lancet(0, 0, 8, 14),
};

export const torii: Motif = {
  paints: ['vermilion', 'charcoal', 'gold'],
  wall: join(
    pair(outline('26 0, 34 0, 29 70, 23 70')),
    box(0, 51, 82, 6),
    box(0, 56, 6, 14),
    symmetric('0 67, 28 67 44 71, 46 77, 0 75'),
  ),
  roof: join(symmetric('0 73.5, 30 73.5 49 77, 52 84, 30 79 0 79'), pair(box(30, 0, 10, 10))),
  trim: box(0, 58, 8, 9),
  openings: box(0, 59.5, 4.6, 6),
};
