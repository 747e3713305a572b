import type { Point } from '@city-stories/contract';
import Svg, { Circle, G, Polyline } from 'react-native-svg';
import { WorldLand } from '@/shared/map/WorldLand';
import { LIGHT } from '@/shared/theme/tokens';

const NARROWEST_DEGREES = 50;

/** A window twice as wide as high around the stars, or the whole world while there are none. */
function frameOf(stars: Point[]) {
  if (!stars.length) return { x: -170, y: -100, width: 350 };
  const span = (values: number[]) => [Math.min(...values), Math.max(...values)] as const;
  const [west, east] = span(stars.map(({ lon }) => lon));
  const [south, north] = span(stars.map(({ lat }) => lat));
  const width = Math.max(NARROWEST_DEGREES, 1.25 * (east - west), 2.5 * (north - south));
  return { x: (west + east - width) / 2, y: -(north + south) / 2 - width / 4, width };
}

/** Stamped cities at their coordinates, joined in the order of their stamps. */
export function Constellation({ stars }: { stars: Point[] }) {
  const { x, y, width } = frameOf(stars);
  const unit = width / 350;
  return (
    <Svg width="100%" height="100%" viewBox={`${x} ${y} ${width} ${width / 2}`}>
      <WorldLand fill={LIGHT['live-rule']} />
      <Polyline
        testID="constellation-line"
        points={stars.map(({ lat, lon }) => `${lon},${-lat}`).join(' ')}
        fill="none"
        stroke={LIGHT['live-accent']}
        strokeWidth={unit}
        strokeLinejoin="round"
      />
      {stars.map(({ lat, lon }, index) => (
        <G key={index}>
          <Circle cx={lon} cy={-lat} r={7 * unit} fill={LIGHT.gold} opacity={0.3} />
          <Circle cx={lon} cy={-lat} r={2.5 * unit} fill={LIGHT['on-live']} />
        </G>
      ))}
    </Svg>
  );
}
