import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type ReadProblem =
  { kind: 'failed' } | { kind: 'corrupt' | 'newer'; unreadableCount: number; readableBoards: number };

interface StorageSlice {
  readProblem: ReadProblem | null;
  saveFailed: boolean;
}

const initialState: StorageSlice = { readProblem: null, saveFailed: false };

const slice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    readProblemChanged: (state, { payload }: PayloadAction<ReadProblem | null>) =>
      void (state.readProblem = payload),
    saveEnded: (state, { payload }: PayloadAction<{ failed: boolean }>) =>
      void (state.saveFailed = payload.failed),
  },
});

export const { readProblemChanged, saveEnded } = slice.actions;
export const storage = slice.reducer;
