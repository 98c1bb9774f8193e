import { labelKinds } from './labels';
import { medicineKinds } from './medicines';
import { pharmacyKinds } from './pharmacy';
import type { AnyKind } from './records';
import { safetyKinds } from './safety';
import { wellnessKinds } from './wellness';

/** Listing a kind here gives it routes, storage, the outbox and pull. The phone sends them in this order. */
export const recordKinds: readonly AnyKind[] = [
  ...safetyKinds,
  ...pharmacyKinds,
  ...medicineKinds,
  ...wellnessKinds,
  ...labelKinds,
];
