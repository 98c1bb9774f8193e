import type { Standing } from '@home-safety/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SessionEnd } from '../../api/client';

export interface SessionState {
  deviceId: string;
  /** Whose records this phone holds. It stays after the session ends, so that nothing local is lost. */
  standing: Standing | null;
  ended: SessionEnd | null;
}

const initialState: SessionState = { deviceId: '', standing: null, ended: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    standingChanged(state, action: PayloadAction<Standing>) {
      state.standing = action.payload;
    },
    sessionEnded(state, action: PayloadAction<SessionEnd>) {
      // Requests made after the token is cleared fail too, for a reason that says less.
      if (!state.ended || action.payload.reason === 'deleted') state.ended = action.payload;
    },
  },
});

export const { standingChanged, sessionEnded } = sessionSlice.actions;
