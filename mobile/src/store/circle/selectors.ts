import { type HelpRequest, isLiveRequest } from '@home-safety/domain';
import { createSelector } from '@reduxjs/toolkit';
import { selectHasOwnPlan, selectUser } from '../session/selectors';
import type { RootState } from '../types';
import type { CircleCopy } from './copiesSlice';
import type { Waiting } from './waitingSlice';

export interface CircleView extends CircleCopy {
  isMine: boolean;
  /** When the server last answered for its board; null if it never has. */
  loadedAt: number | null;
}

const CLOSED_BY: Partial<Record<string, HelpRequest['status']>> = { done: 'done', withdraw: 'withdrawn' };

/** Closing a request works offline, so it shows as closed while that waits to be sent. */
function withWaitingCloses(copy: CircleCopy, waiting: readonly Waiting[]): HelpRequest[] {
  return waiting.reduce((requests, item) => {
    if (item.kind !== 'helpAction' || item.circleId !== copy.id) return requests;
    const status = CLOSED_BY[item.payload.action.type];
    return requests.map((request) =>
      status && request.id === item.payload.requestId && isLiveRequest(request)
        ? { ...request, status, closedAt: item.confirmedAt }
        : request,
    );
  }, copy.requests);
}

export function selectWaiting(state: RootState): Waiting[] {
  return state.circleWaiting.items;
}

/** The person's own circle first, if they have a plan, then the others by name. */
export const selectCircles: (state: RootState) => CircleView[] = createSelector(
  [
    (state: RootState) => state.circleCopies.byId,
    (state: RootState) => state.circleMarks.checkedAt,
    selectWaiting,
    selectUser,
    selectHasOwnPlan,
  ],
  (byId, checkedAt, waiting, user, hasOwnPlan) => {
    if (!user) return [];
    const unloaded = { id: user.id, ownerName: user.displayName, paused: false, people: [], requests: [] };
    const others = Object.values(byId)
      .filter(({ id }) => id !== user.id)
      .sort((a, b) => (a.ownerName.toLowerCase() + a.id < b.ownerName.toLowerCase() + b.id ? -1 : 1));
    return [...(hasOwnPlan ? [byId[user.id] ?? unloaded] : []), ...others].map((copy) => ({
      ...copy,
      requests: withWaitingCloses(copy, waiting),
      isMine: copy.id === user.id,
      loadedAt: checkedAt[copy.id] ?? null,
    }));
  },
);

export function selectCircle(state: RootState, circleId: string | null | undefined): CircleView | undefined {
  return selectCircles(state).find(({ id }) => id === circleId);
}

export function selectOwnCircle(state: RootState): CircleView | undefined {
  return selectCircles(state).find(({ isMine }) => isMine);
}

export function selectViewedCircle(state: RootState): CircleView | undefined {
  const circles = selectCircles(state);
  return (
    selectCircle(state, state.circleMarks.viewedId) ?? circles.find(({ paused }) => !paused) ?? circles[0]
  );
}
