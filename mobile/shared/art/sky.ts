import type { Scene } from '@city-stories/contract';
import { layer, place, type Layer } from './geometry';
import { LIGHTING, mix } from './palette';
import type { Random } from './random';
import { disc, dome, join, outline, stack } from './shapes';
import { CANVAS } from './stage';

const ORBS = { dawn: [128, 27], day: [82, 17], golden: [112, 33], dusk: [136, 26], night: [84, 15] } as const;
const CUMULUS = join(dome(-22, 0, 30, 9), dome(-3, 0, 32, 18), dome(17, 0, 28, 11), dome(0, 0, 92, 4));
const STREAKS = join(dome(0, 0, 104, 5), dome(-12, 3, 46, 7), dome(28, -7, 70, 3.4));
const BIRD = outline('-6 2, -2 4 0 1, 2 5 7 4, 2 3 0 -1, -2 2 -6 2');

export function drawSky(time: Scene['light'], orbX: number, random: Random): Layer[] {
  const light = LIGHTING[time];
  const [y, radius] = ORBS[time];
  const otherSide = CANVAS.width - orbX;
  const clouds = stack(3, (i) =>
    place(
      time === 'day' ? CUMULUS : STREAKS,
      (i === 1 ? orbX : otherSide) + random.between(-60, 60),
      38 + i * 36 + random.between(-8, 8),
      random.between(0.7, 1.2),
    ),
  );
  const specks = light.lampsLit
    ? layer(
        stack(time === 'night' ? 46 : 14, () =>
          disc(
            random.between(0, CANVAS.width),
            random.between(0, time === 'night' ? 150 : 70),
            random.between(0.5, 1.1),
          ),
        ),
        light.orb,
        0.85,
      )
    : layer(
        stack(3, (i) => place(BIRD, otherSide + i * 15 - 15, random.between(70, 96), random.between(0.6, 1))),
        mix(light.shadow, light.distance, 0.3),
      );
  const halo = { stroke: light.orb, strokeWidth: radius * 1.3, strokeOpacity: time === 'night' ? 0.08 : 0.2 };
  return [
    { ...layer(disc(orbX, y, radius), light.orb), edge: halo },
    layer(clouds, light.cloud, 0.75),
    specks,
  ];
}
