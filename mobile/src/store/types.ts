import type { Store, ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { reducers } from './reducers';
import type { RecordsServices } from './records/recordsThunk';
import type { SyncRunner } from './sync/syncRunner';

export type RootState = { [Slice in keyof typeof reducers]: ReturnType<(typeof reducers)[Slice]> };

/** The third argument of every thunk. All of it is bound to the store's account. */
export interface Services extends RecordsServices {
  /** Empty while nobody is signed in. */
  accountId: string;
  sync: SyncRunner;
  /** Writes the persisted slices now. False if the phone could not store them. */
  flush: () => Promise<boolean>;
}

export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;
export type AppStore = Omit<Store<RootState>, 'dispatch'> & { dispatch: AppDispatch };

type Step = () => AppThunk<Promise<unknown>>;

/** How a feature takes part in the life of an account on this phone. */
export interface StoreFeature {
  /** Its slices that outlast a restart. Each is one stored value, so each must stay under 1 MB. */
  persisted?: readonly (keyof RootState)[];
  /** Runs while the account is on this phone, even after its session has ended. Returns the way to stop. */
  start?(store: AppStore): () => void;
  /** Sends what is waiting. If it rejects, it is tried again with backoff. */
  send?: Step;
  /** Fetches what the server owns: at launch, on resume and every half minute. */
  refresh?: Step;
  countUnsent?(state: RootState): number;
  /** The person is signing out, or their account was deleted. */
  leave?: Step;
  /** The account's copy is being erased: remove whatever it keeps outside the store. */
  erase?: Step;
}

export type { Problem } from '../api/problem';
