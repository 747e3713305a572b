import type { AppStore, RootState } from './index';

/** Calls `onChange` whenever the selected value changes. Returns the way to stop. */
export function watch<T>(store: AppStore, select: (state: RootState) => T, onChange: (value: T) => void) {
  let last = select(store.getState());
  return store.subscribe(() => {
    const value = select(store.getState());
    if (value !== last) onChange((last = value));
  });
}
