import type { AccountHooks } from './accountHooks';

export const wearableHooks: AccountHooks = {};
