import type { City, CityDetail, DailyStory, Language, Story, Voice } from '@city-stories/contract';
import { createSlice } from '@reduxjs/toolkit';
import { dataErased } from '@/store/erase';
import { libraryApi } from './libraryApi';

/** About 15 kB each, which keeps the slice well under Android's 2 MB for one stored value. */
const MAX_SAVED_CITIES = 40;
const MAX_SAVED_DAYS = 10;

const { endpoints } = libraryApi;

interface CatalogueState {
  cities: City[];
  /** AI-written cities that were opened on this phone, for its stamps and favourites. */
  generated: Record<string, City>;
}

const emptyCatalogue: CatalogueState = { cities: [], generated: {} };

export const catalogueReducer = createSlice({
  name: 'catalogue',
  initialState: emptyCatalogue,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(dataErased, ({ cities }) => ({ cities, generated: {} }))
      .addMatcher(endpoints.catalogue.matchFulfilled, (state, { payload }) => {
        state.cities = payload;
      })
      .addMatcher(endpoints.city.matchFulfilled, (state, { payload: { city } }) => {
        if (city.source === 'ai') state.generated[city.id] = city;
      }),
}).reducer;

type In<T> = T & { lang: Language };

/** What the server last said, newest first. Screens start from this, with or without a network. */
interface SavedState {
  cities: In<{ detail: CityDetail }>[];
  daily: In<DailyStory>[];
  firstStory: In<Story> | null;
  voices: Partial<Record<Language, Voice[]>>;
}

const nothingSaved: SavedState = { cities: [], daily: [], firstStory: null, voices: {} };

const newestFirst = <T>(entry: T, list: T[], isSame: (other: T) => boolean, limit: number) =>
  [entry, ...list.filter((other) => !isSame(other))].slice(0, limit);

export const savedReducer = createSlice({
  name: 'saved',
  initialState: nothingSaved,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(dataErased, () => nothingSaved)
      .addMatcher(endpoints.city.matchFulfilled, (state, { payload: detail, meta }) => {
        const { cityId, lang } = meta.arg.originalArgs;
        const isSame = (other: SavedState['cities'][number]) =>
          other.detail.city.id === cityId && other.lang === lang;
        state.cities = newestFirst({ detail, lang }, state.cities, isSame, MAX_SAVED_CITIES);
      })
      .addMatcher(endpoints.daily.matchFulfilled, (state, { payload, meta }) => {
        const { date, lang } = meta.arg.originalArgs;
        const isSame = (other: In<DailyStory>) => other.date === date && other.lang === lang;
        state.daily = newestFirst({ ...payload, lang }, state.daily, isSame, MAX_SAVED_DAYS);
      })
      .addMatcher(endpoints.firstStory.matchFulfilled, (state, { payload, meta }) => {
        state.firstStory = { ...payload, lang: meta.arg.originalArgs.lang };
      })
      .addMatcher(endpoints.voices.matchFulfilled, (state, { payload, meta }) => {
        state.voices[meta.arg.originalArgs] = payload.voices;
      }),
}).reducer;
