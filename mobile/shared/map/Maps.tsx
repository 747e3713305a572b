import type { Point } from '@city-stories/contract';
import Constants from 'expo-constants';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { LIGHT } from '../theme/tokens';
import { DrawnAroundMap, DrawnCityMap, type AroundProps } from './DrawnMap';

const METRES_A_DEGREE = 111_200;

// Android's map crashes without a Google key, so it is never mounted without one.
const hasSystemMap = () => Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasAndroidMapsKey === true;

const coordinate = ({ lat, lon }: Point) => ({ latitude: lat, longitude: lon });
const region = (centre: Point, degrees: number) => ({
  ...coordinate(centre),
  latitudeDelta: degrees,
  longitudeDelta: degrees,
});

export function CityMap({ point }: { point: Point }) {
  if (!hasSystemMap()) return <DrawnCityMap point={point} />;
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      region={region(point, 6)}
      scrollEnabled={false}
      zoomEnabled={false}
      liteMode
    >
      <Marker coordinate={coordinate(point)} pinColor={LIGHT.accent} />
    </MapView>
  );
}

export function AroundMap({ centre, radiusM, pins }: AroundProps) {
  if (!hasSystemMap()) return <DrawnAroundMap centre={centre} radiusM={radiusM} pins={pins} />;
  return (
    <MapView style={StyleSheet.absoluteFill} initialRegion={region(centre, (2 * radiusM) / METRES_A_DEGREE)}>
      {/* Our own marker: the map's blue dot would keep the GPS running after the screen is left. */}
      <Marker coordinate={coordinate(centre)} pinColor="navy" />
      {pins.map((pin) => (
        <Marker
          key={pin.id}
          coordinate={coordinate(pin)}
          title={pin.title}
          pinColor={pin.isOpen ? LIGHT.gold : LIGHT.accent}
        />
      ))}
    </MapView>
  );
}
