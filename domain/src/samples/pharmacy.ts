import type { SampleHistory } from './history';

export const pharmacySample: SampleHistory = () => [];
