import { place, type Shape } from './geometry';
import type { Random } from './random';
import { box, row, stack } from './shapes';
import type { Skyline } from './skylines';
import { CANVAS } from './stage';

export interface Street {
  /** One shape for each of the skyline's wall paints. */
  walls: [Shape, Shape, Shape];
  roofs: Shape;
  shade: Shape;
  windows: Shape;
}

interface Plot {
  base: number;
  scale: number;
  /** How high a house at x is, against the skyline's usual height. 0 leaves the plot empty. */
  rise(x: number): number;
  /** Far houses show only their top floors. */
  maxFloors: number;
}

const FLOOR = 9;
const BAY = 7;

/** Houses side by side across the canvas. They never overlap, so each colour merges into one path. */
export function drawStreet(style: Skyline, plot: Plot, random: Random): Street {
  const street: Street = { walls: [[], [], []], roofs: [], shade: [], windows: [] };
  let paint = 0;
  for (let left = random.between(-14, 0); left < CANVAS.width;) {
    const width = random.between(...style.widths);
    const x = left + (width * plot.scale) / 2;
    left += width * plot.scale;
    const height = random.between(...style.heights) * plot.rise(x);
    if (height === 0) continue;

    const add = (to: Shape | undefined, shape: Shape = []) =>
      to?.push(...place(shape, x, plot.base, plot.scale));
    const crown = style.crown(width, height, random);
    const floors = Math.min(plot.maxFloors, Math.floor((height - 1) / FLOOR));
    paint = (paint + random.pick([1, 2])) % street.walls.length;
    add(street.walls[paint], [...box(0, 0, width + 0.4, height), ...(crown.wall ?? [])]);
    add(street.roofs, crown.roof);
    add(street.shade, [
      ...box(width * 0.39, 0, width * 0.22, height),
      ...(crown.roof ? box(0, height - 2, width, 2) : []),
    ]);
    add(street.windows, crown.windows);
    add(
      street.windows,
      stack(floors, (floor) =>
        row(Math.floor((width - 3) / BAY), BAY, (dx) =>
          random.chance(style.glazing) ? style.window(dx - 1, height - 8.5 - floor * FLOOR, 2.8, 5) : [],
        ),
      ),
    );
  }
  return street;
}
