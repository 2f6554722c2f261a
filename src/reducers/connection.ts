import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PinView } from '../model/types';
import { IDLE, type Phase } from '../services/connection/machine';

interface ConnectionSlice {
  boardId: string | null;
  phase: Phase;
  /** The board kept resetting, so the link has stopped driving its outputs. */
  outputsHalted: boolean;
  /** Empty unless connected. */
  views: Record<string, PinView>;
}

const initialState: ConnectionSlice = { boardId: null, phase: IDLE, outputsHalted: false, views: {} };

const slice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    phaseChanged: (_, { payload }: PayloadAction<{ boardId: string; phase: Phase }>) => ({
      ...initialState,
      ...payload,
    }),
    pinViewChanged(state, { payload }: PayloadAction<{ pinKey: string; view: PinView }>) {
      state.views[payload.pinKey] = payload.view;
    },
    haltChanged(state, { payload }: PayloadAction<boolean>) {
      state.outputsHalted = payload;
    },
  },
});

export const { phaseChanged, pinViewChanged, haltChanged } = slice.actions;
export const connection = slice.reducer;
