import { type HelpMarks, sameValue } from '@home-safety/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { circleForgotten } from '../circle/actions';

interface HelpMarksState {
  /** By circle: what the person has looked at. */
  seen: Record<string, HelpMarks>;
  /** By circle: what background work has already gone through. */
  told: Record<string, HelpMarks>;
}

const initialState: HelpMarksState = { seen: {}, told: {} };

export const helpMarksSlice = createSlice({
  name: 'helpMarks',
  initialState,
  reducers: {
    marked(
      state,
      { payload }: PayloadAction<{ as: keyof HelpMarksState; circleId: string; marks: HelpMarks }>,
    ) {
      const { as, circleId, marks } = payload;
      if (!sameValue(state[as][circleId], marks)) state[as][circleId] = marks;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(circleForgotten, (state, { payload }) => {
      delete state.seen[payload];
      delete state.told[payload];
    }),
});

export const { marked } = helpMarksSlice.actions;
