import type { StoreFeature } from '../types';

export const remindersReducers = {};

export const remindersFeature: StoreFeature = {};
