import { keepLabel, type LabelRef, readProduct } from '../labels';
import type { SampleHistory } from './history';
import { SAMPLE_HEARTWELL, SAMPLE_PAINAWAY } from './labelRecords';

export const SAMPLE_LABEL_REFS: readonly [LabelRef, LabelRef] = [
  { setId: SAMPLE_HEARTWELL.set_id, product: 'Sample Heartwell' },
  { setId: SAMPLE_PAINAWAY.set_id, product: 'Sample Painaway' },
];

export const labelsSample: SampleHistory = () =>
  [SAMPLE_HEARTWELL, SAMPLE_PAINAWAY]
    .map(readProduct)
    .flatMap((product) => (product ? keepLabel(product.notes) : []));
