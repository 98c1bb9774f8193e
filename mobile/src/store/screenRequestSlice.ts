import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface ScreenRequest {
  name: string;
  params?: object;
}

/** A screen that a notification asked for. The navigator opens it as soon as it can. */
export const screenRequestSlice = createSlice({
  name: 'screenRequest',
  initialState: null as ScreenRequest | null,
  reducers: {
    screenRequested: (_, action: PayloadAction<ScreenRequest>) => action.payload,
    screenRequestHandled: () => null,
  },
});

export const { screenRequested, screenRequestHandled } = screenRequestSlice.actions;
