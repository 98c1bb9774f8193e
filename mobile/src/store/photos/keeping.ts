import { getPhotoLink } from '../../api/media';
import { problemOf } from '../../api/problem';
import { newId } from '../../device/ids';
import { photoFolderOf } from '../../device/photoFiles';
import { sendNow } from '../sync';
import type { AppThunk } from '../types';
import { photoKept, photoLost, photoRemoved } from './photosSlice';

/** Resolves to the new key once the photo would survive a restart, or to null if the phone could not store it. */
export function keepPhoto(temporaryUri: string): AppThunk<Promise<string | null>> {
  return async (dispatch, _, { accountId, flush, report }) => {
    const key = newId();
    const folder = photoFolderOf(accountId);
    try {
      await folder.keep(key, temporaryUri);
      dispatch(photoKept(key));
      if (await flush()) {
        void dispatch(sendNow());
        return key;
      }
      dispatch(photoLost(key));
      await folder.remove(key);
    } catch (error) {
      report(error);
    }
    return null;
  };
}

/** Deletes it here now, and on the server when there is a connection. */
export function removePhoto(key: string): AppThunk<Promise<void>> {
  return async (dispatch, _, { accountId, flush, report }) => {
    dispatch(photoRemoved(key));
    await flush();
    void dispatch(sendNow());
    try {
      await photoFolderOf(accountId).remove(key);
    } catch (error) {
      report(error);
    }
  };
}

export type PhotoPlace = { uri: string } | { problem: 'offline' | 'missing' | 'failed' };

/** This phone's copy, or else a signed link. */
export function findPhoto(key: string, ownerId?: string): AppThunk<Promise<PhotoPlace>> {
  return async (_, getState, { api, accountId }) => {
    try {
      const isHeld = (ownerId ?? accountId) === accountId && key in getState().photos.held;
      const copy = isHeld ? await photoFolderOf(accountId).uriOf(key) : null;
      return { uri: copy ?? (await getPhotoLink(api, key, ownerId)) };
    } catch (error) {
      const problems = { unreachable: 'offline', refused: 'missing', failed: 'failed' } as const;
      return { problem: problems[problemOf(error).kind] };
    }
  };
}
