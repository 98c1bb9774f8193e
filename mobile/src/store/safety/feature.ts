import type { StoreFeature } from '../types';

export const safetyReducers = {};

export const safetyFeature: StoreFeature = {};
