import type { StoreFeature } from '../types';
import { feedCopiesSlice, openFeedsSlice } from './feedSlices';
import { refreshViewedFeed } from './reading';

export const feedReducers = { feedCopies: feedCopiesSlice.reducer, openFeeds: openFeedsSlice.reducer };

export const feedFeature: StoreFeature = { persisted: ['feedCopies'], refresh: refreshViewedFeed };
