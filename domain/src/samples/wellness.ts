import type { SampleHistory } from './history';

export const wellnessSample: SampleHistory = () => [];
