import type { AnyKind } from '../records';

export const labelKinds: readonly AnyKind[] = [];
