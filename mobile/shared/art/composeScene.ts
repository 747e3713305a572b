import type { Scene } from '@city-stories/contract';
import { drawFlora } from './flora';
import { drawBanks, drawGround, drawWater } from './foreground';
import { layer, place, type Layer, type Shape } from './geometry';
import { DRAWINGS, shadeOf, silhouetteOf, type Motif } from './motifs';
import { LIGHTING, litBy, mix, PAINT, type Lighting, type Paint } from './palette';
import { seededRandom, type Random } from './random';
import { box, join } from './shapes';
import { drawSky } from './sky';
import { SKYLINE_STYLES, type Skyline } from './skylines';
import { CANVAS, SHORE } from './stage';
import { drawTerrain } from './terrain';
import { drawStreet, type Street } from './town';

const greenMountain: Motif = { ...DRAWINGS.mountain, paints: ['leafLit', 'leaf', 'meadow'] };

const SITES = {
  town: { base: SHORE, scale: 1.74 },
  street: { base: SHORE, scale: 1.6 },
  air: { base: SHORE - 34, scale: 1.45 },
  span: { base: SHORE + 10, scale: 1.9 },
  water: { base: SHORE + 18, scale: 1.75 },
} as const;

function paintMotif(motif: Motif, light: Lighting, stand: (shape: Shape) => Shape): Layer[] {
  // Monuments are floodlit, so they take little of the evening's colour.
  const lit = (paint: Paint) => litBy(light, paint, 0.15);
  const [wall, roof, trim] = motif.paints;
  const surroundings = motif.surroundings ?? [];
  // A stone bridge carries on in stone.
  const [moreWall, moreRoof] = motif.site === 'span' ? [surroundings, []] : [[], surroundings];
  // A fine edge keeps pale stone from melting into a pale sky, and dark roofs into the night.
  const stroke = light.lampsLit ? light.orb : light.shadow;
  const edge = { stroke, strokeWidth: 1.5, strokeOpacity: light.lampsLit ? 0.35 : 0.5 };
  return [
    { ...layer(stand(join(silhouetteOf(motif), moreWall)), lit(wall)), edge },
    layer(stand(join(motif.wall, moreWall)), lit(wall)),
    layer(stand(join(motif.roof, moreRoof)), lit(roof)),
    layer(stand(motif.trim), lit(trim)),
    layer(stand(shadeOf(motif)), light.shadow, 0.22),
    layer(stand(motif.openings), mix(PAINT.ink, light.shadow, 0.5), 0.9),
  ];
}

function paintFarTown(style: Skyline, light: Lighting, isHilly: boolean, random: Random): Layer[] {
  const terraces = isHilly && style.heights[1] < 60 ? [SHORE - 44, SHORE - 24] : [SHORE - 22];
  const streets = terraces.map((base) =>
    drawStreet(
      style,
      { base, scale: 0.72, rise: () => 1.1, maxFloors: Math.floor(style.heights[1] / 16) },
      random,
    ),
  );
  const all = (part: (street: Street) => Shape) => join(...streets.map(part));
  const hazy = (paint: Paint) => mix(litBy(light, paint), light.distance, 0.52);
  const footing = box(CANVAS.width / 2, (terraces[0] ?? SHORE) - 1, CANVAS.width, 46);
  return [
    layer(
      join(
        footing,
        all((street) => join(...street.walls)),
      ),
      hazy(style.walls[0]),
    ),
    layer(
      all((street) => join(street.roofs, street.shade)),
      hazy(style.roof),
      0.85,
    ),
    layer(
      all((street) => street.windows),
      light.lampsLit ? PAINT.lamp : light.shadow,
      light.lampsLit ? 0.6 : 0.25,
    ),
  ];
}

function paintStreet(street: Street, style: Skyline, light: Lighting): Layer[] {
  return [
    ...style.walls.map((paint, index) => layer(street.walls[index] ?? [], litBy(light, paint))),
    layer(street.roofs, litBy(light, style.roof)),
    layer(street.shade, light.shadow, 0.2),
    layer(street.windows, light.lampsLit ? PAINT.lamp : light.shadow, light.lampsLit ? 1 : 0.75),
  ];
}

/** A city's picture, as flat layers from the back to the front. */
export function composeScene(cityId: string, scene: Scene): Layer[] {
  const random = seededRandom(cityId);
  const light = LIGHTING[scene.light];
  const style = SKYLINE_STYLES[scene.skyline];
  const motif =
    scene.motif === 'mountain' && scene.terrain !== 'snowpeaks' ? greenMountain : DRAWINGS[scene.motif];
  const site = SITES[motif.site ?? 'town'];
  const isWet = scene.water !== 'none' || motif.site === 'span' || motif.site === 'water';

  const sunSide = random.pick([1, -1] as const);
  const focusX = CANVAS.width / 2 - sunSide * random.between(0, 20);
  const orbX = CANVAS.width / 2 + sunSide * random.between(70, 105);
  const stand = (shape: Shape) => place(shape, focusX, site.base, site.scale);
  const silhouette = stand(silhouetteOf(motif));

  // Houses step down towards the monument, so that it stands clear.
  const rise = (x: number) => Math.min(1.25, 0.5 + Math.abs(x - focusX) / 220);
  const street = drawStreet(style, { base: SHORE, scale: 1.05, rise, maxFloors: 10 }, random);
  const banks = drawBanks(sunSide === 1 ? -1 : 1, random);
  const monument = paintMotif(motif, light, stand);
  const isBehindTown = scene.motif === 'mountain';

  return [
    ...drawSky(scene.light, orbX, random),
    ...drawTerrain(scene.terrain, light, CANVAS.width - orbX, random),
    ...paintFarTown(style, light, scene.terrain === 'hills', random),
    ...(isBehindTown ? monument : []),
    ...paintStreet(street, style, light),
    ...(isWet
      ? drawWater(scene.water, light, join(silhouette, ...street.walls, street.roofs), orbX, random)
      : drawGround(scene, light, focusX)),
    ...(isBehindTown ? [] : monument),
    ...drawFlora(scene.flora, light, banks),
  ].filter(({ d }) => d !== '');
}
