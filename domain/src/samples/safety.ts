import type { SampleHistory } from './history';

export const safetySample: SampleHistory = () => [];
