import type { StampSource } from '@home-safety/domain';
import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import type { AxiosInstance } from 'axios';
import type { RecordsState } from './recordsSlice';
import type { Vault } from './vault';

export interface RecordsServices {
  /** Our backend, signed in as this store's account. */
  api: AxiosInstance;
  vault: Vault;
  stampSource: () => StampSource;
  report: (error: unknown) => void;
}

export interface HasRecords {
  records: RecordsState;
}

/** Needs nothing of the phone or of the other slices, so the same code runs in the fault drill. */
export type RecordsThunk<Result, State extends HasRecords = HasRecords> = ThunkAction<
  Result,
  State,
  RecordsServices,
  UnknownAction
>;
