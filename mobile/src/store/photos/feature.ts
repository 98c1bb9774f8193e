import type { StoreFeature } from '../types';

export const photosReducers = {};

export const photosFeature: StoreFeature = {};
