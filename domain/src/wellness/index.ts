import type { AnyKind } from '../records';

export const wellnessKinds: readonly AnyKind[] = [];
