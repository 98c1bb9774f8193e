import type { AnyKind } from '../records';
import { wellnessKind } from './entry';
import { dailyScoreKind } from './score';

export * from './checkIn';
export * from './entry';
export * from './score';
export * from './trends';
export { parseTypedNumber } from './typedNumber';
export * from './wearables';
export * from './weight';

export const wellnessKinds: readonly AnyKind[] = [wellnessKind, dailyScoreKind];
