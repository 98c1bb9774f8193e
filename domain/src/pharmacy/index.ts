import type { AnyKind } from '../records';

export const pharmacyKinds: readonly AnyKind[] = [];
