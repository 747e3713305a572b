import type { Point } from '@city-stories/contract';
import * as Location from 'expo-location';

export interface Fix extends Point {
  accuracyM: number;
  /** When it was measured, in milliseconds. */
  at: number;
}

export interface LocationWatcher {
  onFix(fix: Fix): void;
  onTrouble(trouble: 'denied' | 'noFix'): void;
}

/** Asks for permission and follows the position. The returned function stops it, even before it has begun. */
export function watchLocation({ onFix, onTrouble }: LocationWatcher, mayAsk: boolean): () => void {
  let isStopped = false;
  let subscription: Location.LocationSubscription | undefined;

  async function begin() {
    const { granted } = await (mayAsk
      ? Location.requestForegroundPermissionsAsync()
      : Location.getForegroundPermissionsAsync());
    if (isStopped) return;
    if (!granted) return onTrouble('denied');
    subscription = await Location.watchPositionAsync(
      { accuracy: Location.Accuracy.High, timeInterval: 2000, distanceInterval: 0 },
      ({ coords, timestamp }) =>
        onFix({
          lat: coords.latitude,
          lon: coords.longitude,
          accuracyM: coords.accuracy ?? Infinity,
          at: timestamp,
        }),
      () => onTrouble('noFix'),
    );
    if (isStopped) subscription.remove();
  }

  begin().catch(() => isStopped || onTrouble('noFix'));
  return () => {
    isStopped = true;
    subscription?.remove();
  };
}
