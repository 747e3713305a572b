import type { Scene } from '@city-stories/contract';
import { layer, place, type Layer, type Shape } from './geometry';
import { DRAWINGS, shadeOf, silhouetteOf } from './motifs';
import { METALS, mix, type Metal } from './palette';
import { seededRandom } from './random';
import { box, disc, join, ribbon, stack } from './shapes';

/** A medal is drawn in a square of this side. */
export const MEDAL_SIDE = 200;
const CENTRE = MEDAL_SIDE / 2;
const MIN_NAME_POINTS = 12;
/** The box that the name is set in, in the medal's units. */
export const NAME_BOX = { top: 133, width: 112, height: 32 } as const;

export const metalOf = (cityId: string): Metal =>
  METALS[seededRandom(cityId).pick(['bronze', 'silver', 'gold', 'copper'] as const)];

/** The name's size in points on one line or two, or undefined where it would be too small to read. */
export function nameSize(name: string, medalSize: number): number | undefined {
  const longestWord = Math.max(...name.split(/[\s-]/).map((word) => word.length + 1));
  const fitting = (letters: number) => NAME_BOX.width / (letters * 0.52);
  const oneLine = Math.min(21, fitting(name.length));
  const twoLines = Math.min(14.5, fitting(Math.max(longestWord, name.length * 0.62)));
  const points = (Math.max(oneLine, twoLines) * medalSize) / MEDAL_SIDE;
  return points >= MIN_NAME_POINTS ? points : undefined;
}

const around = (count: number, make: (at: (radius: number) => [number, number]) => Shape) =>
  stack(count, (index) => {
    const angle = (index / count) * 2 * Math.PI;
    return make((radius) => [CENTRE + radius * Math.cos(angle), CENTRE + radius * Math.sin(angle)]);
  });

const MILLING = around(96, (at) => ribbon([at(92), at(98)], 2));
const BEADS = around(56, (at) => disc(...at(79), 1.2));

/** Everything that is struck into the blank: milling, beads and the motif in relief. */
export function composeMedal(
  motifName: Scene['motif'],
  metal: Metal,
  { hasName, locked }: { hasName: boolean; locked: boolean },
): Layer[] {
  const motif = DRAWINGS[motifName];
  const silhouette = silhouetteOf(motif);
  const base = hasName ? 128 : 140;
  // The largest size at which every corner stays inside the ring of beads.
  const fits = (scale: number) =>
    silhouette.every((ring) => ring.every(([x, y]) => Math.hypot(x * scale, base - y * scale - CENTRE) < 75));
  let scale = 1.2;
  while (!fits(scale)) scale -= 0.03;
  const strike = (shape: Shape, offset = 0) => place(shape, CENTRE + offset, base + offset, scale);
  const relief = join(silhouette, motif.openings, motif.site === 'air' ? [] : box(0, -2.4, 108 / scale, 2));

  if (locked)
    return [layer(join(BEADS, strike(relief)), metal.bright), layer(strike(motif.openings), metal.base)];
  return [
    layer(MILLING, metal.deep, 0.55),
    layer(BEADS, metal.highlight, 0.85),
    layer(strike(relief, 1.7), metal.engraving, 0.7),
    layer(strike(relief, -0.8), metal.highlight),
    layer(strike(relief), mix(metal.bright, metal.highlight, 0.4)),
    layer(strike(motif.roof), mix(metal.base, metal.deep, 0.35)),
    layer(strike(motif.trim), metal.highlight),
    layer(strike(shadeOf(motif)), metal.deep, 0.28),
    layer(strike(motif.openings), metal.engraving, 0.75),
  ];
}
