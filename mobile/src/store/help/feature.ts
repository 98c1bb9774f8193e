import type { StoreFeature } from '../types';

export const helpReducers = {};

export const helpFeature: StoreFeature = {};
