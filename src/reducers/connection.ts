import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PinView } from '../model/types';
import { IDLE, type Phase } from '../services/connection/machine';

interface ConnectionSlice {
  boardId: string | null;
  phase: Phase;
  /** Empty unless connected. */
  views: Record<string, PinView>;
}

const initialState: ConnectionSlice = { boardId: null, phase: IDLE, views: {} };

const slice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    phaseChanged: (_, { payload }: PayloadAction<{ boardId: string; phase: Phase }>) => ({
      ...initialState,
      ...payload,
    }),
    viewsChanged: ({ views }, { payload }: PayloadAction<Record<string, PinView>>) =>
      void Object.assign(views, payload),
  },
});

export const { phaseChanged, viewsChanged } = slice.actions;
export const connection = slice.reducer;
