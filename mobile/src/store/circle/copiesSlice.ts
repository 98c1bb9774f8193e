import { type Circle, type HelpRequest, isLiveRequest, sameValue } from '@home-safety/domain';
import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { circleForgotten } from './actions';

export interface CircleCopy extends Circle {
  requests: HelpRequest[];
}

interface CopiesState {
  byId: Record<string, CircleCopy>;
}

const initialState: CopiesState = { byId: {} };

// The slice is one stored value. Past this many characters, only the board read last is kept whole.
const ROOM_FOR_COPIES = 700_000;

const inBrief = (requests: HelpRequest[]): HelpRequest[] =>
  requests.filter(isLiveRequest).map((request) => ({ ...request, notes: request.notes.slice(-1) }));

/** Keeps the objects that have not changed, so that a refresh neither redraws nor rewrites them. */
function reusing<Item extends { id: string }>(before: Item[], after: Item[]): Item[] {
  if (sameValue(before, after)) return before;
  return after.map((item) => before.find((old) => old.id === item.id && sameValue(old, item)) ?? item);
}

/** The last copy of each circle, for reading offline. The server owns what is in it. */
export const copiesSlice = createSlice({
  name: 'circleCopies',
  initialState,
  reducers: {
    copyReceived(state, { payload }: PayloadAction<Partial<CircleCopy> & { id: string }>) {
      const before = original(state.byId)[payload.id];
      const { id, ownerName, paused = false, people = [], requests = [] } = { ...before, ...payload };
      if (ownerName === undefined) return;
      const copy = {
        id,
        ownerName,
        paused,
        people: reusing(before?.people ?? [], people),
        requests: reusing(before?.requests ?? [], requests),
      };
      if (sameValue(before, copy)) return;
      state.byId[id] = copy;
      if (JSON.stringify(state.byId).length < ROOM_FOR_COPIES) return;
      for (const other of Object.values(state.byId))
        if (other.id !== id) other.requests = inBrief(other.requests);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(circleForgotten, (state, { payload }) => void delete state.byId[payload]),
});

export const { copyReceived } = copiesSlice.actions;
