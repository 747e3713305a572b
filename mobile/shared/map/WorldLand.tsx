import { memo } from 'react';
import { Path } from 'react-native-svg';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import atlas from 'world-atlas/land-110m.json';

/** Keeps a ring that crosses the date line in one piece. */
function ringPath(ring: number[][]): string {
  let previous = ring[0]?.[0] ?? 0;
  const points = ring.map(([lon = 0, lat = 0]) => {
    previous = lon + 360 * Math.round((previous - lon) / 360);
    return `${previous.toFixed(1)} ${(-lat).toFixed(1)}`;
  });
  return `M${points.join('L')}Z`;
}

function landPath(): string {
  const world = atlas as unknown as Topology<{ land: GeometryCollection }>;
  return feature(world, world.objects.land)
    .features.flatMap(({ geometry }) => (geometry.type === 'MultiPolygon' ? geometry.coordinates.flat() : []))
    .filter((ring) => (ring[0]?.[1] ?? 0) > -60)
    .map(ringPath)
    .join('');
}

let path: string | undefined;

/** Natural Earth's land without Antarctica, in degrees: x is the longitude and y the negated latitude. */
export const WorldLand = memo(function WorldLand({ fill }: { fill: string }) {
  path ??= landPath();
  return (
    <>
      <Path d={path} fill={fill} fillRule="evenodd" />
      <Path d={path} fill={fill} fillRule="evenodd" transform="translate(360 0)" />
    </>
  );
});
