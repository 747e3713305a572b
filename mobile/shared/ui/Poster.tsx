import type { City } from '@city-stories/contract';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CityScene } from '../art/CityScene';
import { LIGHT } from '../theme/tokens';

const SHADE = [`${LIGHT.live}00`, `${LIGHT.live}B8`, `${LIGHT.live}EB`] as const;

/** A city's illustration. Its children are set over the foot, on a shade that keeps light text readable. */
export function Poster({
  city,
  className,
  children,
}: {
  city: City;
  className: string;
  children?: ReactNode;
}) {
  return (
    <View className={`justify-end overflow-hidden bg-live ${className}`}>
      <CityScene cityId={city.id} scene={city.scene} />
      {children && (
        <View className="gap-1 px-5 pb-4 pt-12">
          <LinearGradient colors={SHADE} locations={[0, 0.32, 1]} style={StyleSheet.absoluteFill} />
          {children}
        </View>
      )}
    </View>
  );
}
