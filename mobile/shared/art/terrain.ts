import type { Scene } from '@city-stories/contract';
import { layer, place, times, type Layer, type Point, type Shape } from './geometry';
import { litBy, mix, type Lighting, type Paint } from './palette';
import type { Random } from './random';
import { join, outline } from './shapes';
import { CANVAS, SHORE } from './stage';

interface Landform {
  body: Shape;
  /** The snow, or the face that catches the light. */
  face: Shape;
}

const PEAK = outline('-120 0, -62 48, -48 52, -20 84, -12 86, 0 100, 18 80, 28 77, 56 48, 120 0');
const FORMS = {
  hill: { body: outline('-190 0, -110 20 -62 52, 0 90 62 54, 120 20 190 0'), face: [] },
  peak: {
    body: PEAK,
    face: outline('0 100, -12 86, -20 84, -48 52, -62 48, -120 0, -30 0, -8 44, -14 58, 2 76'),
  },
  snow: {
    body: PEAK,
    face: outline(
      '0 100, 18 80, 28 77, 38 66.6, 22 70, 16 59, 6 72, -4 56, -13 69, -27 57, -28 66, -39 62.3, -20 84, -12 86',
    ),
  },
  mesa: {
    body: outline('-100 0, -52 40, -45 72, -30 76, 36 76, 43 68, 48 40, 100 0'),
    face: outline('-100 0, -52 40, -45 72, -30 76, -18 76, -24 42, -44 0'),
  },
  cone: {
    body: outline('-170 0, -60 36 -13 100, -3 97, 12 100, 60 36 170 0'),
    face: outline('-170 0, -60 36 -13 100, -3 97, -14 72, -10 62, -34 34, -40 0'),
  },
  dune: {
    body: outline('-170 0, -60 24 0 66, 70 50 170 0'),
    face: outline('-170 0, -60 24 0 66, -16 40 16 26, 40 12 20 0'),
  },
  karst: {
    body: outline('-44 0, -26 24 -25 62, -22 102 0 100, 18 98 21 68, 34 62 34 36, 36 14 48 0'),
    face: outline('-44 0, -26 24 -25 62, -22 102 0 100, -14 80 -12 0'),
  },
} satisfies Record<string, Landform>;

const RANGES: Record<
  Scene['terrain'],
  { form: Landform; count: number; scale: number; paint: Paint; foothills: number }
> = {
  flat: { form: FORMS.hill, count: 2, scale: 0.7, paint: 'meadow', foothills: 34 },
  hills: { form: FORMS.hill, count: 3, scale: 1.4, paint: 'meadow', foothills: 66 },
  mountains: { form: FORMS.peak, count: 4, scale: 1.25, paint: 'leaf', foothills: 64 },
  snowpeaks: { form: FORMS.snow, count: 4, scale: 1.35, paint: 'slate', foothills: 60 },
  mesa: { form: FORMS.mesa, count: 3, scale: 1.4, paint: 'terracotta', foothills: 48 },
  volcano: { form: FORMS.cone, count: 1, scale: 1.6, paint: 'leaf', foothills: 52 },
  dunes: { form: FORMS.dune, count: 3, scale: 1.5, paint: 'ochre', foothills: 52 },
  karst: { form: FORMS.karst, count: 7, scale: 1.25, paint: 'leaf', foothills: 54 },
};

export function drawTerrain(
  terrain: Scene['terrain'],
  light: Lighting,
  loneX: number,
  random: Random,
): Layer[] {
  const { form, count, scale, paint, foothills } = RANGES[terrain];
  const spots = times(count, (i) => ({
    x: count === 1 ? loneX : ((i + random.between(0.2, 0.8)) * CANVAS.width) / count,
    size: scale * random.between(0.76, 1),
  }));
  const range = (shape: Shape) => join(...spots.map(({ x, size }) => place(shape, x, SHORE, size)));
  const phase = random.between(0, 6);
  const ridge: Shape = [
    [
      [CANVAS.width, SHORE],
      [0, SHORE],
      ...times(41, (i): Point => [
        i * 10,
        SHORE - foothills - 11 * Math.sin(i / 5 + phase) - 3 * Math.sin(i / 2 + phase),
      ]),
    ],
  ];
  const ground = litBy(light, paint);
  const far = mix(
    mix(light.distance, ground, terrain === 'dunes' || terrain === 'mesa' ? 0.55 : 0.12),
    light.sky[2],
    0.22,
  );
  const isSnowy = terrain === 'snowpeaks';
  return [
    layer(range(form.body), far),
    layer(
      range(form.face),
      isSnowy ? mix(litBy(light, 'white'), light.sky[2], 0.25) : mix(far, light.sky[2], 0.25),
    ),
    layer(ridge, mix(light.distance, ground, 0.42)),
  ];
}
