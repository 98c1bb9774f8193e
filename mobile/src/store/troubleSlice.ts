import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type StorageTrouble = 'saveFailed' | 'readFailed' | 'damaged';

/** A storage failure that the member has not yet dismissed. It is shown over every screen. */
export const troubleSlice = createSlice({
  name: 'trouble',
  initialState: null as StorageTrouble | null,
  reducers: {
    storageTroubled: (_, action: PayloadAction<StorageTrouble>) => action.payload,
    troubleDismissed: () => null,
  },
});

export const { storageTroubled, troubleDismissed } = troubleSlice.actions;
