import {
  isEntitled,
  NO_ENTITLEMENT,
  OFFLINE_GRACE_MS,
  STANDARD_VOICE,
  type Account,
  type Entitlement,
  type Quota,
  type ReportReason,
} from '@city-stories/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RootState } from '@/store';
import { dataErased } from '@/store/erase';

interface AccountState {
  entitlement: Entitlement;
  quota: Quota | null;
  favourites: string[];
  hiddenChapterIds: string[];
  /** Changes that the server has not confirmed. */
  unsentFavourites: Record<string, boolean>;
  unsentReports: Record<string, ReportReason>;
}

const initialState: AccountState = {
  entitlement: NO_ENTITLEMENT,
  quota: null,
  favourites: [],
  hiddenChapterIds: [],
  unsentFavourites: {},
  unsentReports: {},
};

const withChanges = (favourites: string[], changes: Record<string, boolean>) => [
  ...Object.keys(changes).filter((cityId) => changes[cityId]),
  ...favourites.filter((cityId) => !(cityId in changes)),
];

const slice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    accountLoaded(state, { payload }: PayloadAction<Account>) {
      state.entitlement = payload.entitlement;
      state.quota = payload.quota;
      state.favourites = withChanges(payload.favourites, state.unsentFavourites);
      state.hiddenChapterIds = [...payload.hiddenChapterIds, ...Object.keys(state.unsentReports)];
    },
    /** The server lost the account; what the phone knows has to go up again. */
    accountReplaced(state) {
      for (const cityId of state.favourites) state.unsentFavourites[cityId] = true;
    },
    entitlementGranted(state, { payload }: PayloadAction<Entitlement>) {
      state.entitlement = payload;
    },
    favouriteToggled(state, { payload: cityId }: PayloadAction<string>) {
      const isFavourite = !state.favourites.includes(cityId);
      state.unsentFavourites[cityId] = isFavourite;
      state.favourites = withChanges(state.favourites, { [cityId]: isFavourite });
    },
    favouriteSent(state, { payload }: PayloadAction<{ cityId: string; isFavourite: boolean }>) {
      if (state.unsentFavourites[payload.cityId] === payload.isFavourite)
        delete state.unsentFavourites[payload.cityId];
    },
    chapterReported(state, { payload }: PayloadAction<{ chapterId: string; reason: ReportReason }>) {
      state.unsentReports[payload.chapterId] = payload.reason;
      state.hiddenChapterIds.push(payload.chapterId);
    },
    reportSent(state, { payload: chapterId }: PayloadAction<string>) {
      delete state.unsentReports[chapterId];
    },
  },
  extraReducers: (builder) => builder.addCase(dataErased, () => initialState),
});

export const {
  accountLoaded,
  accountReplaced,
  entitlementGranted,
  favouriteToggled,
  favouriteSent,
  chapterReported,
  reportSent,
} = slice.actions;
export const accountReducer = slice.reducer;

/** The grace only ever applies offline: every sync replaces the entitlement with the server's. */
export const selectIsPro = (state: RootState) =>
  isEntitled(state.account.entitlement, Date.now(), OFFLINE_GRACE_MS);

export const selectVoiceId = (state: RootState) =>
  selectIsPro(state) ? state.settings.voiceId : STANDARD_VOICE;
