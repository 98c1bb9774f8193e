import { MINUTE_MS } from '@home-safety/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { boardChecked, circleForgotten } from './actions';

const REMOVALS_REMEMBERED = 100;

interface MarksState {
  /** Chosen with the switcher. Null means the person's own circle, or else the first. */
  viewedId: string | null;
  checkedAt: Record<string, number>;
  /** People removed from this phone, who are removed again if a restored server brings them back. */
  removedIds: string[];
}

const initialState: MarksState = { viewedId: null, checkedAt: {}, removedIds: [] };

export const marksSlice = createSlice({
  name: 'circleMarks',
  initialState,
  reducers: {
    viewCircle(state, { payload }: PayloadAction<string>) {
      state.viewedId = payload;
    },
    personRemoved(state, { payload }: PayloadAction<string>) {
      state.removedIds = [...new Set([...state.removedIds, payload])].slice(-REMOVALS_REMEMBERED);
    },
  },
  extraReducers: (builder) =>
    builder
      // Kept to the minute, so that an open board does not write to storage every few seconds.
      .addCase(boardChecked, (state, { payload: { circleId, at } }) => {
        state.checkedAt[circleId] = at - (at % MINUTE_MS);
      })
      .addCase(circleForgotten, (state, { payload }) => void delete state.checkedAt[payload]),
});

export const { viewCircle, personRemoved } = marksSlice.actions;
