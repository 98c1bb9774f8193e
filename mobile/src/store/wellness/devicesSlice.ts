import type { DeviceLink } from '@home-safety/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The server's last word on each brand, kept for reading offline. */
const initialState: { links: DeviceLink[] } = { links: [] };

export const devicesSlice = createSlice({
  name: 'devices',
  initialState,
  reducers: {
    devicesLoaded(state, { payload }: PayloadAction<DeviceLink[]>) {
      state.links = payload;
    },
  },
});

export const { devicesLoaded } = devicesSlice.actions;
