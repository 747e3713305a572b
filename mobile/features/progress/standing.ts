import { EMPTY_LEDGER, standingOf } from '@city-stories/contract';
import { createSelector } from '@reduxjs/toolkit';
import { useToday } from '@/shared/useToday';
import type { RootState } from '@/store';
import { useAppSelector } from '@/store/hooks';

/** Leaves the places out, so that listening does not recompute it. */
export const selectStanding = createSelector(
  [
    (state: RootState) => state.progress.ledger.finished,
    (state: RootState) => state.progress.ledger.unlocked,
    (state: RootState) => state.progress.ledger.dailyDates,
    (state: RootState) => state.progress.ledger.duelXp,
    (_: RootState, today: string) => today,
  ],
  (finished, unlocked, dailyDates, duelXp, today) =>
    standingOf({ ...EMPTY_LEDGER, finished, unlocked, dailyDates, duelXp }, today),
);

export function useStanding() {
  const today = useToday();
  return useAppSelector((state) => selectStanding(state, today));
}
