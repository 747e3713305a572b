import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { watchLocation, type Fix } from '@/shared/platform/location';

const NO_FIX_AFTER_MS = 20_000;

function onAppStateChange(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** The position, watched only while this screen is in front, and held in memory only. */
export function useFix() {
  const isFocused = useIsFocused();
  const isInFront = useSyncExternalStore(onAppStateChange, () => AppState.currentState !== 'background');
  const [state, setState] = useState<{ fix?: Fix; trouble?: 'denied' | 'noFix' }>({});
  const [attempt, setAttempt] = useState(0);
  // Android's permission dialog backgrounds the app, so asking on every return would ask for ever.
  const askedOnAttempt = useRef<number>(undefined);

  useEffect(() => {
    if (!isFocused || !isInFront) return;
    const onTrouble = (trouble: 'denied' | 'noFix') =>
      setState((known) => (trouble === 'noFix' && (known.fix || known.trouble) ? known : { trouble }));
    const timer = setTimeout(() => onTrouble('noFix'), NO_FIX_AFTER_MS);
    const stop = watchLocation(
      { onFix: (fix) => setState({ fix }), onTrouble },
      askedOnAttempt.current !== attempt,
    );
    askedOnAttempt.current = attempt;
    return () => {
      stop();
      clearTimeout(timer);
      setState({});
    };
  }, [isFocused, isInFront, attempt]);

  return { ...state, retry: () => setAttempt(attempt + 1) };
}
