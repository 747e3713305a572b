import { useState } from 'react';

/** Runs something that the user waits for, and keeps its state and its failure. */
export function useTask<Args extends unknown[]>(task: (...args: Args) => Promise<unknown>) {
  const [state, setState] = useState<{ isBusy: boolean; error?: unknown }>({ isBusy: false });
  async function run(...args: Args) {
    setState({ isBusy: true });
    try {
      await task(...args);
      setState({ isBusy: false });
    } catch (error) {
      setState({ isBusy: false, error });
    }
  }
  return { ...state, run };
}
