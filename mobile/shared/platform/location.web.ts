import type { watchLocation as watchNatively } from './location';

// expo-location's web watch stops updating once a second watch has been made.
export const watchLocation: typeof watchNatively = ({ onFix, onTrouble }) => {
  const watch = navigator.geolocation.watchPosition(
    ({ coords, timestamp }) =>
      onFix({ lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy, at: timestamp }),
    (error) => onTrouble(error.code === error.PERMISSION_DENIED ? 'denied' : 'noFix'),
    { enableHighAccuracy: true },
  );
  return () => navigator.geolocation.clearWatch(watch);
};
