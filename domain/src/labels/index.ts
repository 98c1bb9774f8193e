import type { AnyKind } from '../records';
import { labelsKind } from './kind';

export * from './kind';
export { quoteLabel } from './quote';
export * from './topics';

export const labelKinds: readonly AnyKind[] = [labelsKind];
