import type { StoreFeature } from '../types';

export const pharmacyReducers = {};

export const pharmacyFeature: StoreFeature = {};
