import type { AnyKind } from '../records';

export const medicineKinds: readonly AnyKind[] = [];
