import { LANGUAGES, STANDARD_VOICE, type Interest, type Language } from '@city-stories/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { getLocales } from 'expo-localization';
import { dataErased } from '@/store/erase';

export interface Settings {
  isOnboarded: boolean;
  language: Language;
  interests: Interest[];
  /** Kept through a lapse, so that the voice comes back with Pro. */
  voiceId: string;
  rate: number;
  notifyHour: number | null;
}

const deviceLanguage = () =>
  getLocales().flatMap(({ languageCode }) => LANGUAGES.filter((lang) => lang === languageCode))[0] ?? 'en';

const initialState = (): Settings => ({
  isOnboarded: false,
  language: deviceLanguage(),
  interests: [],
  voiceId: STANDARD_VOICE,
  rate: 1,
  notifyHour: null,
});

const slice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged: (state, { payload }: PayloadAction<Partial<Settings>>) => ({ ...state, ...payload }),
  },
  extraReducers: (builder) =>
    builder.addCase(dataErased, ({ language }) => ({ ...initialState(), language })),
});

export const { settingsChanged } = slice.actions;
export const settingsReducer = slice.reducer;
