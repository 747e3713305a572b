import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { localDateOf } from './format';

function onClockChange(listener: () => void) {
  const timer = setInterval(listener, 30_000);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** The local date, which follows midnight and a change of time zone. */
export const useToday = () => useSyncExternalStore(onClockChange, () => localDateOf(new Date()));
