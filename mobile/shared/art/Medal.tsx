import type { Scene } from '@city-stories/contract';
import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Stop } from 'react-native-svg';
import { composeMedal, MEDAL_SIDE, metalOf, NAME_BOX, nameSize } from './composeMedal';
import { Layers, useSvgId } from './Layers';
import { METALS, mix } from './palette';

interface Props {
  cityId: string;
  scene: Scene;
  name: string;
  size: number;
  locked?: boolean;
}

const styles = StyleSheet.create({
  nameBox: { position: 'absolute', alignSelf: 'center', justifyContent: 'center' },
  name: { fontFamily: 'CormorantGaramond_600SemiBold', textAlign: 'center', includeFontPadding: false },
});

const gradient = (id: string, colours: string[], opacities: number[] = []) => (
  <LinearGradient id={id} x1="0.1" y1="0" x2="0.9" y2="1">
    {colours.map((colour, index) => (
      <Stop
        key={index}
        offset={index / (colours.length - 1)}
        stopColor={colour}
        stopOpacity={opacities[index] ?? 1}
      />
    ))}
  </LinearGradient>
);

const round = (radius: number, fill: string) => (
  <Circle cx={MEDAL_SIDE / 2} cy={MEDAL_SIDE / 2} r={radius} fill={fill} />
);

/** A city's medal. It is decorative: whatever holds it names the city for screen readers. */
export const Medal = memo(function Medal({ cityId, scene, name, size, locked = false }: Props) {
  const id = useSvgId();
  const metal = locked ? METALS.locked : metalOf(cityId);
  const { highlight, bright, base, deep, engraving } = metal;
  const fontSize = nameSize(name, size);
  const unit = size / MEDAL_SIDE;
  const surface = (part: string, flat: string) => (locked ? flat : `url(#${id}${part})`);
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox={`0 0 ${MEDAL_SIDE} ${MEDAL_SIDE}`}>
        <Defs>
          {gradient(`${id}rim`, [highlight, bright, base, bright, deep])}
          {gradient(`${id}bevel`, [engraving, deep, base, highlight])}
          {gradient(`${id}field`, [deep, mix(deep, base, 0.55), base, bright])}
          {gradient(`${id}sheen`, Array<string>(7).fill(highlight), [0, 0.05, 0.32, 0, 0, 0.14, 0])}
        </Defs>
        {round(99.5, deep)}
        {round(98, surface('rim', highlight))}
        {round(86, surface('bevel', deep))}
        {round(83.5, surface('field', base))}
        <Layers layers={composeMedal(scene.motif, metal, { hasName: fontSize !== undefined, locked })} />
        {!locked && round(98, `url(#${id}sheen)`)}
      </Svg>
      {fontSize !== undefined && (
        <View
          style={[
            styles.nameBox,
            { top: NAME_BOX.top * unit, width: NAME_BOX.width * unit, height: NAME_BOX.height * unit },
          ]}
        >
          <Text
            allowFontScaling={false}
            style={[styles.name, { fontSize, lineHeight: fontSize * 1.1, color: engraving }]}
          >
            {name}
          </Text>
        </View>
      )}
    </View>
  );
});
