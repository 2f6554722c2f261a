import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { boardAdded, lockEdited } from './events';

export type ReadProblem =
  { kind: 'failed' } | { kind: 'corrupt' | 'newer'; unreadableCount: number; readableBoards: number };

interface StorageSlice {
  readProblem: ReadProblem | null;
  saveFailed: boolean;
  /** No board may be given one of these yet. */
  unsavedKeys: string[];
}

const initialState: StorageSlice = { readProblem: null, saveFailed: false, unsavedKeys: [] };

const slice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    readProblemChanged: (state, { payload }: PayloadAction<ReadProblem | null>) =>
      void (state.readProblem = payload),
    saveEnded: (state, { payload }: PayloadAction<{ failed: boolean }>) =>
      void (state.saveFailed = payload.failed),
    keysSaved: (state, { payload }: PayloadAction<string[]>) =>
      void (state.unsavedKeys = state.unsavedKeys.filter((key) => !payload.includes(key))),
  },
  extraReducers: (builder) =>
    builder.addMatcher(isAnyOf(boardAdded, lockEdited), (state, { payload: { key, lockWish } }) => {
      if (key && lockWish === 'lock') state.unsavedKeys.push(key);
    }),
});

export const { keysSaved, readProblemChanged, saveEnded } = slice.actions;
export const storage = slice.reducer;
