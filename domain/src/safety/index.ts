import type { AnyKind } from '../records';

export const safetyKinds: readonly AnyKind[] = [];
