import type { StoreFeature } from '../types';

export const labelsReducers = {};

export const labelsFeature: StoreFeature = {};
