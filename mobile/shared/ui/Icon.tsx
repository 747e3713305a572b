import Feather from '@expo/vector-icons/Feather';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Colour } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';

/** Solid shapes, which the outlined icon set lacks. */
const SOLID = {
  'solid-play': 'M8 4.6v14.8a.8.8 0 0 0 1.2.7l11.6-7.4a.8.8 0 0 0 0-1.4L9.2 3.9a.8.8 0 0 0-1.2.7z',
  'solid-pause': 'M6 4.5h4.2v15H6zM13.8 4.5H18v15h-4.2z',
  'solid-heart': 'M12 21.3 3.2 12.4a5.6 5.6 0 0 1 7.9-7.9l.9.9.9-.9a5.6 5.6 0 0 1 7.9 7.9z',
  'solid-flame':
    'M12.5 1.5c.6 4.5 7 7.2 7 13.5a7.5 7.5 0 0 1-15 0c0-2.7 1.2-4.6 2.8-6.2.1 1.7.7 2.7 1.7 3.2-.5-4.2.8-8 3.5-10.5z',
};

export type IconName = keyof typeof Feather.glyphMap | keyof typeof SOLID;

const isSolid = (name: IconName): name is keyof typeof SOLID => name in SOLID;

export function Icon({
  name,
  size = 20,
  colour = 'print',
}: {
  name: IconName;
  size?: number;
  colour?: Colour;
}) {
  const color = usePalette()[colour];
  return (
    <View aria-hidden>
      {isSolid(name) ? (
        <Svg width={size} height={size} viewBox="0 0 24 24">
          <Path d={SOLID[name]} fill={color} />
        </Svg>
      ) : (
        <Feather name={name} size={size} color={color} />
      )}
    </View>
  );
}
