import type { AccountHooks } from './accountHooks';

/** Whether this person is active in a circle whose owner has a plan. */
export const isCoveredByCircle: (userId: string, now: number) => Promise<boolean> = () =>
  Promise.resolve(false);

/** Whether a post or help request that the viewer may see right now carries this photo of the owner's. */
export const circleSharesPhoto: (ask: {
  viewerId: string;
  ownerId: string;
  photoKey: string;
  now: number;
}) => Promise<boolean> = () => Promise.resolve(false);

export const circleHooks: AccountHooks = {};
