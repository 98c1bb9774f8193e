import type { StoreFeature } from '../types';

export const medicinesReducers = {};

export const medicinesFeature: StoreFeature = {};
