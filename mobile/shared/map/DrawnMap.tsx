import { distanceM, type Point } from '@city-stories/contract';
import Svg, { Circle, G, Line, Text } from 'react-native-svg';
import { FONTS } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';
import { WorldLand } from './WorldLand';

export interface Pin extends Point {
  id: string;
  title: string;
  isOpen: boolean;
}

export interface AroundProps {
  centre: Point;
  radiusM: number;
  pins: Pin[];
}

/** Where a city lies on its continent. */
export function DrawnCityMap({ point: { lat, lon } }: { point: Point }) {
  const palette = usePalette();
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`${lon - 40} ${-lat - 18} 80 36`}
      preserveAspectRatio="xMidYMid slice"
    >
      <WorldLand fill={palette.spoken} />
      <Circle cx={lon} cy={-lat} r={3} fill={palette.accent} opacity={0.25} />
      <Circle cx={lon} cy={-lat} r={1.2} fill={palette.accent} stroke={palette.card} strokeWidth={0.4} />
    </Svg>
  );
}

const RING = 100;

/** Landmarks by true bearing, north up, numbered as in the list. Near distances are stretched to keep pins apart. */
export function DrawnAroundMap({ centre, radiusM, pins }: AroundProps) {
  const palette = usePalette();
  const reach = (metres: number) => RING * Math.sqrt(metres / radiusM);
  const label = { fontFamily: FONTS.strong, fontSize: 12, textAnchor: 'middle' } as const;
  return (
    <Svg width="100%" height="100%" viewBox="-120 -120 240 240">
      <Line x1={-RING} x2={RING} stroke={palette.rule} />
      <Line y1={-RING} y2={RING} stroke={palette.rule} />
      {[0.075, 0.25, 0.5, 1].map((share) => (
        <Circle
          key={share}
          r={reach(radiusM * share)}
          fill={palette.accent}
          fillOpacity={0.06}
          stroke={palette.outline}
        />
      ))}
      <Text y={-RING - 5} fill={palette.quiet} {...label}>
        N
      </Text>
      <Circle r={6} fill={palette.print} stroke={palette.card} strokeWidth={2} />
      {pins.map((pin, index) => {
        const bearing = Math.atan2(
          (pin.lon - centre.lon) * Math.cos((centre.lat * Math.PI) / 180),
          pin.lat - centre.lat,
        );
        const radius = reach(distanceM(centre, pin));
        return (
          <G
            key={pin.id}
            transform={`translate(${radius * Math.sin(bearing)} ${-radius * Math.cos(bearing)})`}
          >
            <Circle r={11} fill={pin.isOpen ? palette.link : palette.card} stroke={palette.link} />
            <Text y={4} fill={pin.isOpen ? palette.card : palette.link} {...label}>
              {index + 1}
            </Text>
          </G>
        );
      })}
    </Svg>
  );
}
