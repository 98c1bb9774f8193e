import type { SampleHistory } from './history';

export const medicinesSample: SampleHistory = () => [];
