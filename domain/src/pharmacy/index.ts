import type { AnyKind } from '../records';
import { pharmaciesKind } from './kind';

export * from './kind';
export * from './phone';

export const pharmacyKinds: readonly AnyKind[] = [pharmaciesKind];
