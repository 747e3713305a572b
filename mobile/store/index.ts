import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  combineReducers,
  configureStore,
  type Reducer,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';
import { accountReducer } from '@/features/account/accountSlice';
import { downloadsReducer } from '@/features/downloads/downloadsSlice';
import { catalogueReducer, savedReducer } from '@/features/library/savedSlices';
import { progressReducer } from '@/features/progress/progressSlice';
import { settingsReducer } from '@/features/settings/settingsSlice';
import { api } from '@/shared/api/api';
import { connectionReducer } from './connection';

/** Raise this, and give `persistReducer` a `migrate`, when a stored shape changes. */
const STORAGE_VERSION = 1;

// A key for each slice, so that saving a listening place never rewrites the catalogue.
// No timeout: giving up on a slow read would overwrite what is stored with an empty state.
const stored = <S>(key: string, reducer: Reducer<S>) =>
  persistReducer({ key, version: STORAGE_VERSION, storage: AsyncStorage, timeout: 0 }, reducer);

export function createStore() {
  return configureStore({
    reducer: combineReducers({
      connection: connectionReducer,
      settings: stored('settings', settingsReducer),
      account: stored('account', accountReducer),
      progress: stored('progress', progressReducer),
      downloads: stored('downloads', downloadsReducer),
      catalogue: stored('catalogue', catalogueReducer),
      saved: stored('saved', savedReducer),
      [api.reducerPath]: api.reducer,
    }),
    middleware: (defaults) =>
      defaults({ serializableCheck: false, immutableCheck: false }).concat(api.middleware),
  });
}

export type AppStore = ReturnType<typeof createStore>;
export type RootState = ReturnType<AppStore['getState']>;
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<T = void> = ThunkAction<T, RootState, undefined, UnknownAction>;
