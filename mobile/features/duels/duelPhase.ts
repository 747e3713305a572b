import type { DuelReply } from '@city-stories/contract';

export type DuelPhase = 'toPlay' | 'waiting' | 'won' | 'lost' | 'drawn' | 'taken' | 'expired';

/** Where a duel stands for the person looking at it. */
export function duelPhase({ duel, entries }: DuelReply): DuelPhase {
  if (entries.length > 1) {
    const winner = entries.find(({ won }) => won);
    return winner ? (winner.mine ? 'won' : 'lost') : 'drawn';
  }
  if (duel.status === 'expired') return 'expired';
  if (entries.length) return 'waiting';
  return duel.status === 'completed' && duel.role === 'visitor' ? 'taken' : 'toPlay';
}
