import type { LabelRef } from '../labels';
import type { SampleHistory } from './history';

export const SAMPLE_LABEL_REFS: readonly [LabelRef, LabelRef] = [
  { setId: 'sample-heartwell', product: 'Sample Heartwell' },
  { setId: 'sample-painaway', product: 'Sample Painaway' },
];

export const labelsSample: SampleHistory = () => [];
