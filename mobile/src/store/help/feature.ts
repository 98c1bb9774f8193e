import type { StoreFeature } from '../types';
import { helpMarksSlice } from './marksSlice';

export const helpReducers = { helpMarks: helpMarksSlice.reducer };

export const helpFeature: StoreFeature = { persisted: ['helpMarks'] };
