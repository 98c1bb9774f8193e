import type { AppStore, StoreFeature } from '../types';
import { copiesSlice } from './copiesSlice';
import { marksSlice } from './marksSlice';
import { fetchCircles } from './people';
import { sendWaiting } from './queue';
import { forgetCircle } from './receiving';
import { waitingSlice } from './waitingSlice';

export const circleReducers = {
  circleCopies: copiesSlice.reducer,
  circleMarks: marksSlice.reducer,
  circleWaiting: waitingSlice.reducer,
};

/** No plan covers this person any more, so every circle that they helped in has shut them out. */
function forgetCirclesWhenUncovered(store: AppStore): () => void {
  return store.subscribe(() => {
    const { session, circleCopies } = store.getState();
    if (session.ended?.reason !== 'plan_inactive') return;
    const id = Object.keys(circleCopies.byId).find((other) => other !== session.standing?.user.id);
    if (id) store.dispatch(forgetCircle(id));
  });
}

export const circleFeature: StoreFeature = {
  persisted: ['circleCopies', 'circleMarks', 'circleWaiting'],
  start: forgetCirclesWhenUncovered,
  send: sendWaiting,
  refresh: fetchCircles,
  countUnsent: (state) => state.circleWaiting.items.length,
};
