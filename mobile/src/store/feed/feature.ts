import type { StoreFeature } from '../types';

export const feedReducers = {};

export const feedFeature: StoreFeature = {};
