import type { Scene } from '@city-stories/contract';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { composeScene } from './composeScene';
import { Layers, useSvgId } from './Layers';
import { LIGHTING } from './palette';
import { CANVAS, SHORE } from './stage';

interface Props {
  cityId: string;
  scene: Scene;
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden', pointerEvents: 'none' } });

function Picture({ cityId, scene }: Props) {
  const skyId = useSvgId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.frame]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${CANVAS.width} ${CANVAS.height}`}
        preserveAspectRatio="xMidYMid slice"
      >
        <Defs>
          <LinearGradient id={skyId} x1="0" y1="0" x2="0" y2="1">
            {LIGHTING[scene.light].sky.map((colour, index) => (
              <Stop key={colour} offset={index * 0.38} stopColor={colour} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={CANVAS.width} height={SHORE + 1} fill={`url(#${skyId})`} />
        <Layers layers={composeScene(cityId, scene)} />
      </Svg>
    </View>
  );
}

/** A city's illustration, filling its parent. A refetched but equal scene is not drawn again. */
export const CityScene = memo(
  Picture,
  (before, after) =>
    before.cityId === after.cityId && JSON.stringify(before.scene) === JSON.stringify(after.scene),
);
