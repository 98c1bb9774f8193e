import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { serverRestored } from '../records/pulling';

export interface PhotosState {
  /** The photos taken on this phone, by key. */
  held: Record<string, 'waiting' | 'sent' | { refusal: string }>;
  /** Removed here, and not yet on the server. */
  removing: string[];
}

const initialState: PhotosState = { held: {}, removing: [] };

export const photosSlice = createSlice({
  name: 'photos',
  initialState,
  reducers: {
    photoKept(state, { payload: key }: PayloadAction<string>) {
      state.held[key] = 'waiting';
    },
    photoSettled(state, { payload }: PayloadAction<{ key: string; as: PhotosState['held'][string] }>) {
      if (payload.key in state.held) state.held[payload.key] = payload.as;
    },
    photoLost(state, { payload: key }: PayloadAction<string>) {
      delete state.held[key];
    },
    photoRemoved(state, { payload: key }: PayloadAction<string>) {
      delete state.held[key];
      if (!state.removing.includes(key)) state.removing.push(key);
    },
    removalSent(state, { payload: key }: PayloadAction<string>) {
      state.removing = state.removing.filter((other) => other !== key);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(serverRestored, (state) => {
      for (const key of Object.keys(state.held)) state.held[key] = 'waiting';
    }),
});

export const { photoKept, photoSettled, photoLost, photoRemoved, removalSent } = photosSlice.actions;

export function waitingKeys({ held }: PhotosState): string[] {
  return Object.keys(held).filter((key) => held[key] === 'waiting');
}
