import type { Scene } from '@city-stories/contract';
import { layer, place, type Layer, type Shape } from './geometry';
import { litBy, mix, type Lighting } from './palette';
import { disc, join, leaf, line, outline, spire, stack, symmetric, taper } from './shapes';

/** A plant about 100 high. */
interface Plant {
  wood: Shape;
  leaves: Shape;
  lit: Shape;
}

export interface Planting {
  x: number;
  y: number;
  scale: number;
}

const frond = (x: number, y: number) =>
  leaf([6, 84], [6 + x * 0.6, 94 + Math.max(y, -4) * 0.9], [6 + x, 84 + y], 6);

// prettier-ignore
const CLUMPS = [[-24, 52, 13], [-14, 70, 16], [4, 80, 15], [21, 68, 15], [29, 52, 11], [3, 58, 17]] as const;
const crown = (shift: number, size: number) =>
  join(...CLUMPS.map(([x, y, r]) => disc(x - shift, y + shift, r * size, r * size * 0.85)));
const BOUGHS = join(
  line('0 0, 4 24 0 56', 6, 3),
  line('2 24, -12 32 -22 50', 3.4, 1.6),
  line('2 28, 16 34 26 50', 3.4, 1.6),
);
const petals = stack(34, (i) =>
  disc(2 + Math.cos(i * 2.4) * 7 * Math.sqrt(i), 65 + Math.sin(i * 2.4) * 4.8 * Math.sqrt(i), 2 + (i % 3)),
);

const PLANTS: Record<Exclude<Scene['flora'], 'none'>, Plant> = {
  palm: {
    wood: line('0 0, -3 46 6 85', 5, 2.6),
    leaves: join(
      frond(-33, -10),
      frond(34, -12),
      frond(-22, -22),
      frond(22, -24),
      frond(-14, 19),
      frond(29, 11),
    ),
    lit: join(frond(-31, 7), frond(11, 21), frond(35, -1)),
  },
  pine: {
    wood: taper(0, 0, 5, 3, 20),
    leaves: stack(5, (i) => spire(0, 12 + i * 15, 46 - i * 7.5, 28)),
    lit: stack(5, (i) =>
      outline(`${-23 + i * 3.75} ${12 + i * 15}, ${-8 + i} ${14 + i * 15}, 0 ${40 + i * 15}`),
    ),
  },
  cypress: {
    wood: taper(0, 0, 3.4, 3, 10),
    leaves: symmetric('3 5, 16 20 0 104'),
    lit: outline('-3 5, -16 20 0 104, -5 44 -3 5'),
  },
  blossom: { wood: BOUGHS, leaves: crown(0, 1), lit: petals },
  broadleaf: { wood: BOUGHS, leaves: crown(0, 1.1), lit: crown(4, 0.62) },
  cactus: {
    wood: [],
    leaves: join(
      symmetric('6 0, 6 72, 6 80 0 80'),
      line('0 30, -19 28 -18 56', 8),
      disc(-18, 56, 4),
      line('0 40, 18 38 17 64', 8),
      disc(17, 64, 4),
    ),
    lit: join(line('-2.5 2, -2.5 74', 1.6), line('-19 42, -19 56', 1.4), line('16 50, 16 64', 1.4)),
  },
};

export function drawFlora(
  flora: Scene['flora'],
  light: Lighting,
  { banks, plantings }: { banks: Shape; plantings: Planting[] },
): Layer[] {
  const earth = mix(litBy(light, 'leaf'), light.shadow, 0.55);
  if (flora === 'none') return [layer(banks, earth)];
  const grove = (part: keyof Plant) =>
    join(...plantings.map(({ x, y, scale }) => place(PLANTS[flora][part], x, y, scale)));
  const isPink = flora === 'blossom';
  return [
    layer(join(banks, grove('wood')), earth),
    layer(grove('leaves'), litBy(light, isPink ? 'blossom' : 'leaf')),
    layer(grove('lit'), litBy(light, isPink ? 'blossomLit' : 'leafLit')),
  ];
}
