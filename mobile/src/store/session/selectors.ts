import type { Standing } from '@home-safety/domain';
import { serverAddress } from '../../api/server';
import type { RootState } from '../types';

export interface PlanStatus {
  isActive(): boolean;
}

export function planStatusOf(standing: Standing | null): PlanStatus {
  return { isActive: () => standing?.planActive ?? false };
}

export function selectUser(state: RootState): Standing['user'] | null {
  return state.session.standing?.user ?? null;
}

export function selectIsSignedIn({ session }: RootState): boolean {
  return !session.ended && planStatusOf(session.standing).isActive();
}

/** False for a helper whom someone else's plan covers: they get the circle screens only. */
export function selectHasOwnPlan(state: RootState): boolean {
  return state.session.standing?.ownPlanActive ?? false;
}

/** Where accounts and plans are made, as a person would type it. */
export function websiteName(): string {
  return new URL(serverAddress()).host;
}
