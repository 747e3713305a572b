import { useSyncExternalStore } from 'react';
import { useServices } from '@/services/context';
import type { PlayerState } from './types';

/** One value of the player's state. The component renders again only when that value changes. */
export function usePlayer<T>(select: (state: PlayerState) => T): T {
  const { player } = useServices();
  return useSyncExternalStore(player.subscribe, () => select(player.getState()));
}

/** `idle` unless this is the chapter in the player. */
export const useChapterStatus = (chapterId: string) =>
  usePlayer((state) => (state.chapterId === chapterId ? state.status : 'idle'));
