import type { PullReply } from '@home-safety/domain';
import { createAction } from '@reduxjs/toolkit';
import { pullChanges } from '../../api/records';
import { readAtLaunch } from './loading';
import { shelfAt, shelvesFound } from './recordsSlice';
import type { RecordsThunk } from './recordsThunk';
import { groupByShelf, kindsByName } from './shelf';

/** The server came back from an older backup, and may have lost what this phone sent. */
export const serverRestored = createAction('records/serverRestored');

export function pullAll(): RecordsThunk<Promise<void>> {
  return async (dispatch, _, { api, vault }) => {
    let more = true;
    while (more) {
      const since = vault.progress.cursor;
      const page = await pullChanges(api, since);
      await vault.inTurn(() => dispatch(absorb(page, since)));
      more = page.more || vault.progress.cursor !== page.cursor;
    }
  };
}

function absorb(page: PullReply, since: string | null): RecordsThunk<Promise<void>> {
  return async (dispatch, getState, { vault, stampSource }) => {
    if (page.restored) {
      dispatch(serverRestored());
      await vault.noteProgress({ resend: await vault.storedPaths() });
    }
    const known = page.records.filter(({ kind }) => kindsByName.has(kind));
    const shelves = await vault.shelve(groupByShelf(known.map(({ kind, ...record }) => ({ kind, record }))));
    const isReadAtLaunch = readAtLaunch(stampSource().now);
    const isWanted = (path: string): boolean => !!shelfAt(getState().records, path) || isReadAtLaunch(path);
    if (shelves.size) {
      dispatch(
        shelvesFound(new Map([...shelves].map(([path, shelf]) => [path, isWanted(path) ? shelf : null]))),
      );
    }
    // A damaged shelf found since the request was made has sent the cursor back to the start.
    if (vault.progress.cursor === since && page.cursor !== since)
      await vault.noteProgress({ cursor: page.cursor });
  };
}
