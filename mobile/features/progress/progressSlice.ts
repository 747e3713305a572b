import {
  EMPTY_LEDGER,
  ledgerOfEvent,
  mergeLedgers,
  parseChapterId,
  type Ledger,
  type Place,
  type ProgressEvent,
} from '@city-stories/contract';
import { createSlice, nanoid, original, type PayloadAction } from '@reduxjs/toolkit';
import { localDateOf } from '@/shared/format';
import { dataErased } from '@/store/erase';
import { accountLoaded, accountReplaced } from '../account/accountSlice';
import type { Span } from '../player/heard';

interface ProgressState {
  ledger: Ledger;
  /** Events that the server has not confirmed, oldest first. */
  outbox: ProgressEvent[];
  /** The parts of each chapter that were really heard. */
  heard: Record<string, Span[]>;
  /** The chapter behind each date of the streak, to prove it again to a new account. */
  dailyChapterIds: Record<string, string>;
  lastChapterId: string | null;
}

const initialState: ProgressState = {
  ledger: EMPTY_LEDGER,
  outbox: [],
  heard: {},
  dailyChapterIds: {},
  lastChapterId: null,
};

export const newEvent = (
  type: ProgressEvent['type'],
  chapterId: string,
  rest?: Partial<ProgressEvent>,
): ProgressEvent => ({ eventId: nanoid(), type, chapterId, localDate: localDateOf(new Date()), ...rest });

export const isLandmarkStory = (chapterId: string) => parseChapterId(chapterId).kind === 'landmark';

function eventsOf({ ledger, dailyChapterIds }: ProgressState): ProgressEvent[] {
  return [
    ...Object.entries(ledger.finished).map(([id, at]) =>
      newEvent('finished', id, { at, localDate: at.slice(0, 10) }),
    ),
    ...Object.entries(dailyChapterIds).map(([localDate, id]) =>
      newEvent('finished', id, { at: ledger.finished[id], localDate }),
    ),
    ...Object.entries(ledger.unlocked).map(([id, localDate]) => newEvent('unlocked', id, { localDate })),
    ...Object.entries(ledger.places)
      .filter(([id]) => !isLandmarkStory(id))
      .map(([id, place]) => newEvent('position', id, { place })),
  ];
}

const slice = createSlice({
  name: 'progress',
  initialState,
  reducers: {
    eventRecorded(
      state,
      { payload: { event, isDaily } }: PayloadAction<{ event: ProgressEvent; isDaily: boolean }>,
    ) {
      state.ledger = mergeLedgers(original(state)!.ledger, ledgerOfEvent(event, isDaily));
      state.outbox.push(event);
      if (isDaily) state.dailyChapterIds[event.localDate] = event.chapterId;
    },
    placeSaved(state, { payload }: PayloadAction<{ chapterId: string; place: Place; heard: Span[] }>) {
      const { chapterId, heard } = payload;
      // A landmark's place keeps no time and stays on the phone: it would tell when someone stood there.
      const isPrivate = isLandmarkStory(chapterId);
      const known = state.ledger.places[chapterId];
      // Later than what it replaces, even if the phone's clock was put back.
      const place = {
        ...payload.place,
        at: isPrivate ? 0 : Math.max(payload.place.at, (known?.at ?? 0) + 1),
      };
      state.ledger.places[chapterId] = place;
      state.heard[chapterId] = heard;
      state.lastChapterId = chapterId;
      if (isPrivate) return;
      state.outbox = state.outbox.filter(
        (event) => event.type !== 'position' || event.chapterId !== chapterId,
      );
      state.outbox.push(newEvent('position', chapterId, { place }));
    },
    playerClosed(state) {
      state.lastChapterId = null;
    },
    eventsSent(state, { payload: eventIds }: PayloadAction<string[]>) {
      state.outbox = state.outbox.filter(({ eventId }) => !eventIds.includes(eventId));
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(accountLoaded, (state, { payload }) => {
        state.ledger = mergeLedgers(original(state)!.ledger, payload.ledger);
      })
      .addCase(accountReplaced, (state) => {
        state.outbox = eventsOf(original(state)!);
        // Duels went with the old account, and a stale total would hide what the new one earns.
        state.ledger.duelXp = 0;
      })
      .addCase(dataErased, () => initialState),
});

export const { eventRecorded, placeSaved, playerClosed, eventsSent } = slice.actions;
export const progressReducer = slice.reducer;
