import type { AnyKind } from '../records';
import { labelsKind } from './kind';

export * from './choices';
export * from './kind';
export { nameKey, readableName } from './names';
export * from './overview';
export * from './passages';
export { type LabelProduct, type LabelUpdate, labelUpdate, readProduct } from './product';
export { quoteLabel } from './quote';
export * from './search';
export * from './topics';

export const labelKinds: readonly AnyKind[] = [labelsKind];
