import type { StoreFeature } from '../types';
import { devicesSlice } from './devicesSlice';
import { keepDailyScore } from './score';

export const wellnessReducers = { devices: devicesSlice.reducer };

export const wellnessFeature: StoreFeature = { persisted: ['devices'], start: keepDailyScore };
