import type { HelpAction, NewHelpRequest, NewInvite, NewPost } from '@home-safety/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { circleForgotten } from './actions';

/** Something to send. Its payload's id is made on the phone, so sending it twice stores it once. */
export type Outgoing =
  | { kind: 'invite'; payload: NewInvite }
  | { kind: 'post'; payload: NewPost }
  | { kind: 'helpRequest'; payload: NewHelpRequest }
  | { kind: 'helpAction'; payload: { id: string; requestId: string; action: HelpAction } }
  | { kind: 'inviteRecall' | 'postRecall'; payload: { id: string } };

interface Progress {
  /** `stale` is a location that must be confirmed again. */
  state: 'sending' | 'waiting' | 'refused' | 'stale';
  /** Why it was refused, in plain words. */
  message: string | null;
  confirmedAt: number;
  /** A try got no answer, so the server may have it. */
  mayHaveArrived: boolean;
}

export type Waiting = Outgoing & Progress & { id: string; circleId: string };
export type WaitingOf<Kind extends Outgoing['kind']> = Extract<Waiting, { kind: Kind }>;

const initialState: { items: Waiting[] } = { items: [] };

export const waitingSlice = createSlice({
  name: 'circleWaiting',
  initialState,
  reducers: {
    waitingAdded(state, { payload }: PayloadAction<Waiting>) {
      state.items = [...state.items.filter(({ id }) => id !== payload.id), payload];
    },
    waitingChanged(state, { payload }: PayloadAction<Partial<Progress> & { id: string }>) {
      const item = state.items.find(({ id }) => id === payload.id);
      if (item) Object.assign(item, payload);
    },
    waitingRemoved(state, { payload }: PayloadAction<Pick<Waiting, 'id' | 'kind'>>) {
      state.items = state.items.filter(({ id, kind }) => id !== payload.id || kind !== payload.kind);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(circleForgotten, (state, { payload }) => {
      // What the member wrote for their own circle outlasts a lapsed plan.
      state.items = state.items.filter((item) => item.circleId !== payload || item.kind !== 'helpAction');
    }),
});

export const { waitingAdded, waitingChanged, waitingRemoved } = waitingSlice.actions;
