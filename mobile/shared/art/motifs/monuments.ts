import {
  arch,
  battlements,
  box,
  disc,
  dome,
  flag,
  join,
  lancet,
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

export const triumphalArch: Motif = {
  paints: ['stone', 'sand', 'white'],
  wall: symmetric('0 50, 14 49 15 34, 15 0, 37 0, 37 78, 0 78'),
  roof: join(box(0, 56, 74, 6), pair(box(26, 0, 24, 6), arch(26, 11, 12, 19), box(26, 40, 13, 10))),
  trim: join(box(0, 62, 81, 3.4), box(0, 77, 78, 3), pair(box(26, 33, 24, 2.2)), taper(0, 49, 4, 6, 7)),
  openings: join(
    row(9, 7.6, (x) => disc(x, 71, 1.6)),
    pair(arch(26, 11, 5, 14)),
  ),
};

export const arena: Motif = {
  paints: ['sand', 'clay', 'stone'],
  wall: outline('-58 0, -58 58, -30 65 8 64, 14 52, 22 50, 27 43, 44 42 58 38, 58 0'),
  roof: outline('12 56, 36 56 52 50, 54 39, 27 43, 22 50, 14 52'),
  trim: join(box(0, 17, 118, 2), box(0, 34, 118, 2), box(-22, 50, 73, 2)),
  openings: stack(11, (i) => {
    const angle = (i - 5) * 0.24;
    const x = Math.sin(angle) * 58;
    const width = Math.cos(angle) * 8;
    return join(
      arch(x, 2, width, 13),
      arch(x, 20.5, width, 12),
      i < 7 ? arch(x, 37.5, width, 11) : [],
      i < 6 ? box(x, 54.5, width / 2, 3.6) : [],
    );
  }),
};

export const castle: Motif = {
  paints: ['stone', 'slate', 'vermilion'],
  wall: join(
    box(0, 0, 80, 28),
    battlements(0, 28, 60, 9),
    box(0, 0, 36, 48),
    box(0, 0, 16, 68),
    pair(box(38, 0, 16, 42), box(38, 38, 19, 5), box(18, 36, 9, 20)),
  ),
  roof: join(spire(0, 68, 22, 24), pair(spire(38, 43, 22, 22), spire(18, 56, 12, 17))),
  trim: join(flag(0, 92), flag(38, 64), flag(-38, 64)),
  openings: join(
    arch(0, 0, 14, 21),
    arch(0, 55, 4.4, 9),
    row(3, 8, (x) => arch(x, 35, 3.4, 8)),
    pair(arch(38, 26, 3.6, 8), arch(38, 11, 3, 7), arch(18, 47, 2.4, 6)),
  ),
};

export const columns: Motif = {
  paints: ['white', 'sand', 'stone'],
  wall: join(
    row(8, 12.4, (x) => join(taper(x, 9, 7, 5.4, 38), box(x, 45, 9, 2.6))),
    box(0, 47, 98, 10),
    spire(0, 57, 104, 19),
  ),
  roof: join(
    spire(0, 59.5, 76, 13),
    row(15, 6.4, (x) => box(x, 51, 2.6, 4.4)),
  ),
  trim: join(
    stack(3, (i) => box(0, i * 3, 114 - i * 7, 3.1)),
    box(0, 56, 106, 2),
  ),
  openings: row(7, 12.4, (x) => taper(x, 9.2, 5.4, 7, 35.8)),
};

export const fort: Motif = {
  paints: ['sand', 'clay', 'vermilion'],
  wall: join(
    box(0, 0, 90, 34),
    battlements(0, 34, 70, 11),
    box(0, 0, 32, 58),
    battlements(0, 58, 32, 5),
    pair(taper(45, 0, 30, 22, 44), battlements(45, 44, 22, 4)),
  ),
  roof: join(box(0, 52, 34, 2), arch(0, 0, 21, 27), pair(box(45, 38, 25, 2), box(24, 27, 17, 1.6))),
  trim: join(box(0, 58, 1, 12), flag(0, 70)),
  openings: join(
    arch(0, 0, 14, 23),
    row(2, 12, (x) => arch(x, 39, 3.6, 9)),
    pair(arch(45, 24, 3.4, 9), box(23, 17, 2.4, 6)),
  ),
};

export const gate: Motif = {
  paints: ['clay', 'blue', 'stone'],
  wall: join(
    box(0, 0, 60, 58),
    battlements(0, 58, 48, 7),
    pair(taper(35, 0, 24, 20, 70), battlements(35, 70, 20, 4)),
  ),
  roof: join(box(0, 0, 40, 52), pair(box(35, 62, 20.5, 3))),
  trim: join(lancet(0, 0, 32, 46), pair(disc(15, 47, 2.2), box(35, 34, 23, 1.6)), box(0, 53, 49, 1.6)),
  openings: join(lancet(0, 0, 24, 40), pair(lancet(35, 44, 5, 12), lancet(35, 16, 4, 10))),
};

export const palace: Motif = {
  paints: ['ochre', 'slate', 'white'],
  wall: join(box(0, 0, 116, 34), box(0, 0, 34, 46), pair(box(49, 0, 20, 40))),
  roof: join(pair(taper(28, 34, 24, 22, 7), taper(49, 40, 22, 12, 11)), dome(0, 47, 30, 22)),
  trim: join(
    box(0, 16, 118, 1.6),
    box(0, 33, 118, 1.8),
    spire(0, 45, 39, 10),
    flag(0, 69),
    row(4, 10, (x) => box(x, 0, 2, 45)),
  ),
  openings: join(
    row(3, 10, (x) => join(arch(x, 0, 5, 13), arch(x, 20, 4.4, 11), disc(x, 39.5, 2))),
    pair(...[23, 32, 44.5, 53.5].map((x) => join(arch(x, 21, 4, 9), box(x, 5, 4, 8)))),
  ),
};

export const pyramid: Motif = {
  paints: ['sand', 'ochre', 'white'],
  wall: join(spire(-6, 0, 112, 74), spire(42, 0, 48, 36)),
  roof: stack(6, (i) => box(-6, 8 + i * 9, 99 - i * 13.6, 0.8)),
  trim: spire(-6, 63, 16.6, 11),
  openings: spire(-18, 0, 9, 12),
  shade: join(outline('-6 74, 50 0, 14 0'), outline('42 36, 66 0, 53 0')),
};

export const stepPyramid: Motif = {
  paints: ['sand', 'clay', 'stone'],
  wall: join(
    stack(6, (i) => taper(0, i * 9, 116 - i * 15, 109 - i * 15, 9.1)),
    box(0, 54, 27, 17),
  ),
  roof: join(
    stack(6, (i) => box(0, 7.6 + i * 9, 111 - i * 15, 1.4)),
    box(0, 67, 31, 2.4),
    box(0, 71, 22, 3.4),
  ),
  trim: taper(0, 0, 28, 16, 54),
  openings: join(
    row(3, 7.5, (x) => box(x, 55, 4, 9)),
    stack(13, (i) => box(0, 2 + i * 4, 20 - i * 0.75, 0.6)),
  ),
};

const shell = (x: number, width: number, height: number) =>
  outline(
    `${x} 10, ${x + width * 0.1} ${height * 0.85} ${x + width} ${height}, ${x + width * 0.72} ${height * 0.5} ${x + width * 0.8} 10`,
  );

export const shells: Motif = {
  paints: ['white', 'clay', 'stone'],
  wall: join(shell(-32, 46, 72), shell(-6, 44, 57), shell(20, 40, 40), shell(-18, -42, 44)),
  roof: taper(0, 0, 124, 118, 11),
  trim: join(
    line('-18 11, -14 48 13 71', 0.9),
    line('8 11, 12 40 37 56', 0.9),
    line('34 11, 38 30 59 39', 0.9),
    line('-32 11, -36 32 -59 43', 0.9),
  ),
  openings: join(
    box(0, 5, 104, 1.8),
    outline('52 11, 50 24 56 35, 59 11'),
    outline('-52 11, -50 26 -56 38, -59 11'),
  ),
  shade: join(
    outline('14 72, -8 44 -10 11, -6 11, -4 32 5 44, 7 60 14 72'),
    outline('38 57, 18 38 16 11, 20 11, 22 24 30 32, 32 46 38 57'),
    outline('60 40, 44 28 42 11, 52 11, 50 24 60 40'),
  ),
};

export const mountain: Motif = {
  paints: ['slate', 'leafLit', 'white'],
  wall: outline('-70 0, -44 42, -35 36, -12 76, -2 88, 10 72, 17 68, 31 42, 40 48, 70 0'),
  roof: join(
    outline('-70 0, -36 20 0 6, 36 18 70 0'),
    row(9, 13, (x) => spire(x, 4, 8, 14 + Math.abs(x % 4) * 2)),
  ),
  trim: join(
    outline('-22 58.5, -12 76, -2 88, 10 72, 17 68, 24 55, 14 60, 9 50, 2 61, -6 51, -11 62'),
    outline('-50 32.4, -44 42, -35 36, -40 31, -44 35'),
  ),
  openings: [],
  shade: outline('-2 88, 10 72, 17 68, 31 42, 40 48, 70 0, 18 0, 4 28, 9 42, -4 64'),
};
