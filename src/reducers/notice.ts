import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface Notice {
  text: string;
  tone: 'success' | 'error';
}

const slice = createSlice({
  name: 'notice',
  initialState: null as Notice | null,
  reducers: {
    noticeRaised: (_, { payload }: PayloadAction<Notice>) => payload,
    noticeDismissed: () => null,
  },
});

export const { noticeRaised, noticeDismissed } = slice.actions;
export const notice = slice.reducer;
