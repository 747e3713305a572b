import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'connection',
  /** Online means that our server answers, which a connected radio alone does not prove. */
  initialState: { isOnline: true },
  reducers: {
    connectionChanged(state, { payload }: PayloadAction<boolean>) {
      state.isOnline = payload;
    },
  },
});

export const { connectionChanged } = slice.actions;
export const connectionReducer = slice.reducer;
