import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Notice {
  text: string;
  tone: 'success' | 'error';
}

const slice = createSlice({
  name: 'notice',
  // The count tells a repeat from the notice before it.
  initialState: null as (Notice & { count: number }) | null,
  reducers: {
    noticeRaised: (shown, { payload }: PayloadAction<Notice>) => ({
      ...payload,
      count: (shown?.count ?? 0) + 1,
    }),
    noticeDismissed: () => null,
  },
});

export const { noticeRaised, noticeDismissed } = slice.actions;
export const notice = slice.reducer;
