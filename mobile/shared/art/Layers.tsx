import { useId } from 'react';
import { Path } from 'react-native-svg';
import type { Layer } from './geometry';

/** On the web all SVGs share one set of ids, and React's own hold characters that url(#…) refuses. */
export const useSvgId = () => `art${useId().replace(/[^a-zA-Z0-9]/g, '')}`;

export function Layers({ layers }: { layers: Layer[] }) {
  return layers.map(({ d, fill, opacity, edge }, index) => (
    <Path key={index} d={d} fill={fill} fillOpacity={opacity} strokeLinejoin="round" {...edge} />
  ));
}
