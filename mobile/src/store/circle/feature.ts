import type { StoreFeature } from '../types';

export const circleReducers = {};

export const circleFeature: StoreFeature = {};
