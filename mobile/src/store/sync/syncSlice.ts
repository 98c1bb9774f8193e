import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Problem } from '../../api/problem';

interface SyncState {
  /** What the phone says of its connection. The server may still be out of reach. */
  online: boolean;
  /** Whether the last run got through; null before the first has finished. */
  outcome: 'sent' | Problem | null;
}

const initialState: SyncState = { online: true, outcome: null };

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    connectionChanged(state, action: PayloadAction<boolean>) {
      state.online = action.payload;
    },
    syncFinished(state, action: PayloadAction<'sent' | Problem>) {
      state.outcome = action.payload;
    },
  },
});

export const { connectionChanged, syncFinished } = syncSlice.actions;
