import type { StoreFeature } from '../types';
import { copiesSlice } from './copiesSlice';
import { marksSlice } from './marksSlice';
import { fetchCircles } from './people';
import { sendWaiting } from './queue';
import { waitingSlice } from './waitingSlice';

export const circleReducers = {
  circleCopies: copiesSlice.reducer,
  circleMarks: marksSlice.reducer,
  circleWaiting: waitingSlice.reducer,
};

export const circleFeature: StoreFeature = {
  persisted: ['circleCopies', 'circleMarks', 'circleWaiting'],
  send: sendWaiting,
  refresh: fetchCircles,
  countUnsent: (state) => state.circleWaiting.items.length,
};
