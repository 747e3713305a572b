import type { Scene } from '@city-stories/contract';
import type { Planting } from './flora';
import { beyond, layer, mapPoints, place, times, type Layer, type Shape } from './geometry';
import { litBy, mix, type Lighting } from './palette';
import type { Random } from './random';
import { box, disc, join, outline, pair, stack } from './shapes';
import { CANVAS, SHORE } from './stage';

const CENTRE = CANVAS.width / 2;
const DEPTH = CANVAS.height - SHORE;
const FLOOR = box(CENTRE, SHORE, CANVAS.width, DEPTH);
const BOAT = join(
  outline('-11 3, 12 3, 8 0, -9 0'),
  outline('0 4, 0 25, -10 4'),
  outline('1.4 4, 1.4 21, 10 4'),
);
const ARID: readonly Scene['skyline'][] = ['medina', 'domes', 'whitewashed'];

export function drawWater(
  water: Scene['water'],
  light: Lighting,
  shore: Shape,
  orbX: number,
  random: Random,
): Layer[] {
  const reflection = beyond(
    mapPoints(shore, ([x, y]) => [x, SHORE + (SHORE - y) * 0.55]),
    1,
    SHORE,
  );
  const ripple = (x: number, y: number, length: number) =>
    outline(`${x - length} ${y}, ${x} ${y - 1}, ${x + length} ${y}, ${x} ${y + 1}`);
  const swell = stack(water === 'lake' ? 10 : 24, () =>
    ripple(random.between(0, CANVAS.width), SHORE + random.between(6, DEPTH), random.between(14, 44)),
  );
  const glitter = stack(11, (i) =>
    ripple(orbX + random.between(-9, 9), SHORE + 7 + i * 6.5, random.between(8, 16 + i * 2)),
  );
  const boats =
    water === 'sea'
      ? stack(2, (i) =>
          place(BOAT, 110 + i * 180 + random.between(-20, 20), SHORE + random.between(20, 42), 0.9),
        )
      : [];
  return [
    layer(FLOOR, light.water),
    layer(join(reflection, swell), light.sky[2], 0.28),
    layer(join(glitter, boats, box(CENTRE, SHORE - 1, CANVAS.width, 3)), mix(light.orb, light.water, 0.22)),
  ];
}

/** A garden whose avenue leads the eye to the monument. */
export function drawGround(scene: Scene, light: Lighting, focusX: number): Layer[] {
  const isArid = ARID.includes(scene.skyline) || scene.terrain === 'dunes' || scene.terrain === 'mesa';
  const ground = litBy(light, isArid ? 'terracotta' : 'meadow');
  const fromFocus = (shape: Shape) => place(shape, focusX, SHORE);
  return [
    layer(FLOOR, ground),
    layer(
      fromFocus(stack(4, (i) => box(0, -6 - i * i * 7 - i * 9, 600, 4 + i * 4))),
      mix(ground, light.shadow, 0.18),
    ),
    layer(fromFocus(outline('-16 0, 16 0, 84 -100, -84 -100')), litBy(light, isArid ? 'sand' : 'stone', 1.2)),
    layer(
      fromFocus(
        pair(
          stack(6, (i) => disc(25 + i * i * 2.3 + i * 3, -4 - i * i * 3 - i * 3, 4 + i * 2.4, 3 + i * 1.6)),
        ),
      ),
      litBy(light, 'leaf'),
    ),
  ];
}

/** The near banks, which frame the view, and the places where trees stand. */
export function drawBanks(tallSide: 1 | -1, random: Random): { banks: Shape; plantings: Planting[] } {
  const banks = place(pair(outline('200 0, 200 46, 150 50 120 22, 100 4 60 0')), CENTRE, CANVAS.height);
  const near = (offset: number, y: number, scale: number) => ({
    x: CENTRE + tallSide * offset,
    y,
    scale: scale * random.between(0.9, 1.1),
  });
  return {
    banks,
    plantings: [
      near(168, 304, 1.5),
      near(138, 316, 0.95),
      near(-166, 302, 0.9),
      ...times(4, (i) => ({
        x: CENTRE + (i % 2 ? 1 : -1) * random.between(122, 165),
        y: SHORE,
        scale: random.between(0.24, 0.36),
      })),
    ],
  };
}
