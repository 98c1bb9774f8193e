import type { SampleHistory } from './history';

export const labelsSample: SampleHistory = () => [];
