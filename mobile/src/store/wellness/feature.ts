import type { StoreFeature } from '../types';

export const wellnessReducers = {};

export const wellnessFeature: StoreFeature = {};
