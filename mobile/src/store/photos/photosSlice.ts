import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { serverRestored } from '../records/pulling';

/** The record that shows a photo. */
export interface PhotoSubject {
  type: 'check' | 'fix';
  id: string;
}

export interface PhotosState {
  /** The photos taken on this phone, by key. */
  held: Record<string, 'waiting' | 'sent' | { refusal: string }>;
  /** Removed here, and not yet on the server. */
  removing: string[];
  /** Where this phone put its photos, by key. */
  subjects: Record<string, PhotoSubject>;
  /** What the camera or chooser is open for. */
  awaited: PhotoSubject | null;
}

const initialState: PhotosState = { held: {}, removing: [], subjects: {}, awaited: null };

export const photosSlice = createSlice({
  name: 'photos',
  initialState,
  reducers: {
    photoAwaited(state, { payload: subject }: PayloadAction<PhotoSubject | null>) {
      state.awaited = subject;
    },
    photoKept(state, { payload: key }: PayloadAction<string>) {
      state.held[key] = 'waiting';
    },
    photoAttached(state, { payload }: PayloadAction<{ key: string; subject: PhotoSubject }>) {
      state.subjects[payload.key] = payload.subject;
    },
    photoSettled(state, { payload }: PayloadAction<{ key: string; as: PhotosState['held'][string] }>) {
      if (payload.key in state.held) state.held[payload.key] = payload.as;
    },
    photoLost(state, { payload: key }: PayloadAction<string>) {
      delete state.held[key];
      delete state.subjects[key];
    },
    photoRemoved(state, { payload: key }: PayloadAction<string>) {
      delete state.held[key];
      delete state.subjects[key];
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

export const { photoAwaited, photoKept, photoAttached, photoSettled, photoLost, photoRemoved, removalSent } =
  photosSlice.actions;

export function waitingKeys({ held }: PhotosState): string[] {
  return Object.keys(held).filter((key) => held[key] === 'waiting');
}
