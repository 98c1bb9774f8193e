import type { RecordEdit } from '@home-safety/domain';
import type { AppThunk, RootState } from '../types';
import { commitEdits } from './saving';

export * from './hooks';
export { loadShelves } from './loading';
export { serverRestored } from './pulling';
export * from './selectors';

/** Resolves true once the edits are on disk and in the store. `build` sees every earlier save. */
export function saveRecords(build: (state: RootState) => readonly RecordEdit[]): AppThunk<Promise<boolean>> {
  return commitEdits(build);
}
