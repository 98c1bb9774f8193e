import { deletePhoto, postPhoto } from '../../api/media';
import { problemOf } from '../../api/problem';
import { photoFolderOf } from '../../device/photoFiles';
import { selectHasOwnPlan } from '../session/selectors';
import type { AppThunk } from '../types';
import { photoLost, photoSettled, removalSent, waitingKeys } from './photosSlice';

/** Too large, or not a photo. Any other failure may pass, and is tried again. */
const FINAL_REFUSALS = [413, 415];

const uploads = new Map<string, Promise<void>>();

function upload(key: string): AppThunk<Promise<void>> {
  return async (dispatch, _, { api, accountId }) => {
    const file = await photoFolderOf(accountId).formPartOf(key);
    if (!file) return void dispatch(photoLost(key));
    try {
      await postPhoto(api, key, file);
      dispatch(photoSettled({ key, as: 'sent' }));
    } catch (error) {
      const { status = 0, message = '' } = problemOf(error);
      if (FINAL_REFUSALS.includes(status)) dispatch(photoSettled({ key, as: { refusal: message } }));
      throw error;
    }
  };
}

/** Resolves once this phone owes the server nothing for that key. Callers at the same time share one upload. */
export function uploadPhoto(key: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if ((getState().photos.held[key] ?? 'sent') === 'sent') return;
    const running = uploads.get(key) ?? dispatch(upload(key)).finally(() => uploads.delete(key));
    uploads.set(key, running);
    await running;
  };
}

export function sendPhotos(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api }) => {
    if (!selectHasOwnPlan(getState())) return;
    for (const key of getState().photos.removing) {
      await deletePhoto(api, key);
      dispatch(removalSent(key));
    }
    for (const key of waitingKeys(getState().photos)) {
      await dispatch(uploadPhoto(key)).catch((error: unknown) => {
        // A refused photo says so where it is shown, and does not hold back the others.
        if (getState().photos.held[key] === 'waiting') throw error;
      });
    }
  };
}
