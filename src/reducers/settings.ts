import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS, type AppSettings } from '../model/types';
import { allDataDeleted } from './events';

const slice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged: (state, { payload }: PayloadAction<Partial<AppSettings>>) =>
      void Object.assign(state, payload),
  },
  extraReducers: (builder) => builder.addCase(allDataDeleted, () => DEFAULT_SETTINGS),
});

export const { settingsChanged } = slice.actions;
export const settings = slice.reducer;
