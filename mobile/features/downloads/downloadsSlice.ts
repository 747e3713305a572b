import type { City, Language } from '@city-stories/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { FailureCode } from '@/shared/api/failure';
import type { RootState } from '@/store';
import { dataErased } from '@/store/erase';
import { selectIsPro } from '../account/accountSlice';
import type { CityKey } from '../library/libraryApi';

/** One city in one language and voice. */
export interface Download {
  /** Also the name of its folder. */
  id: string;
  city: City;
  lang: Language;
  voiceId: string;
  state: 'queued' | 'downloading' | 'done' | 'failed';
  /** An estimate until the first download is done. */
  bytes: number;
  fraction: number;
  failure?: FailureCode;
  /** The edition that is whole on the shelf. It stays playable while an update is fetched. */
  edition?: string;
}

export const downloadIdOf = ({ cityId, lang }: CityKey, voiceId: string) => `${cityId}.${lang}.${voiceId}`;

const initialState: { all: Download[] } = { all: [] };

const slice = createSlice({
  name: 'downloads',
  initialState,
  reducers: {
    downloadQueued(state, { payload }: PayloadAction<Pick<Download, 'city' | 'lang' | 'voiceId' | 'bytes'>>) {
      const id = downloadIdOf({ cityId: payload.city.id, lang: payload.lang }, payload.voiceId);
      const known = state.all.find((download) => download.id === id);
      if (!known) state.all.push({ ...payload, id, state: 'queued', fraction: 0 });
      else if (known.state !== 'downloading')
        Object.assign(known, { state: 'queued', fraction: 0, failure: undefined });
    },
    downloadChanged(state, { payload }: PayloadAction<Partial<Download> & { id: string }>) {
      Object.assign(state.all.find(({ id }) => id === payload.id) ?? {}, payload);
    },
    downloadRemoved(state, { payload: id }: PayloadAction<string>) {
      state.all = state.all.filter((download) => download.id !== id);
    },
  },
  extraReducers: (builder) => builder.addCase(dataErased, () => initialState),
});

export const { downloadQueued, downloadChanged, downloadRemoved } = slice.actions;
export const downloadsReducer = slice.reducer;

export const isUnderWay = ({ state }: Download) => state === 'queued' || state === 'downloading';

/** A whole download of the city, in the chosen voice if there is one. A lapse locks them all. */
export function selectUsableDownload(state: RootState, { cityId, lang }: CityKey): Download | undefined {
  if (!selectIsPro(state)) return undefined;
  const whole = state.downloads.all.filter(
    (one) => one.edition && one.city.id === cityId && one.lang === lang,
  );
  return whole.find(({ voiceId }) => voiceId === state.settings.voiceId) ?? whole[0];
}

export const selectSpaceUsed = ({ downloads }: RootState) =>
  downloads.all.reduce((sum, { bytes, edition, fraction }) => sum + (edition ? bytes : bytes * fraction), 0);
