import { pharmaciesKind } from '../pharmacy';
import { editOf } from '../records';
import type { SampleHistory } from './history';

const SAMPLE_PHARMACY_IDS = ['sample-main-street', 'sample-mail-order'] as const;

// 555-0100 to 555-0199 are reserved for fiction.
export const pharmacySample: SampleHistory = ({ now }) => [
  editOf(pharmaciesKind, SAMPLE_PHARMACY_IDS[0], {
    set: { name: 'Main Street Pharmacy', dialUri: 'tel:+12125550142', usualSince: now },
  }),
  editOf(pharmaciesKind, SAMPLE_PHARMACY_IDS[1], {
    set: { name: 'Sample Mail Order', dialUri: 'tel:+12125550177,3', usualSince: null },
  }),
];
