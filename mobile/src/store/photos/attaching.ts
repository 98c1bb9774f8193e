import { checkKind, fixKind } from '@home-safety/domain';
import { photoPickedWhileEnded } from '../../device/camera';
import { photoFolderOf } from '../../device/photoFiles';
import { loadShelves, selectRecord } from '../records';
import { saveCheckPhoto, saveFix } from '../safety';
import { screenRequested } from '../screenRequestSlice';
import type { AppThunk } from '../types';
import { keepPhoto, removePhoto } from './keeping';
import { photoAttached, photoAwaited, photoLost, type PhotoSubject } from './photosSlice';

/** Undefined if the record could not be read. */
function photoKeyOf({ type, id }: PhotoSubject): AppThunk<Promise<string | null | undefined>> {
  return async (dispatch, getState) => {
    if (type === 'fix') return selectRecord(getState(), fixKind, id)?.photoKey;
    await dispatch(loadShelves(checkKind, [checkKind.shelfOf(id)]));
    return selectRecord(getState(), checkKind, id)?.photoKey;
  };
}

/** Whichever photo is left over is deleted: the old one, or the new one if the record could not be saved. */
export function attachPhoto(subject: PhotoSubject, key: string | null): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const { type, id } = subject;
    const replaced = await dispatch(photoKeyOf(subject));
    const isSaved = await dispatch(type === 'fix' ? saveFix(id, { photoKey: key }) : saveCheckPhoto(id, key));
    if (isSaved && key) dispatch(photoAttached({ key, subject }));
    const unused = isSaved ? replaced : key;
    if (unused) await dispatch(removePhoto(unused));
  };
}

/** Keeps on disk what `pick` is for, so that `recoverPhoto` can finish the job. */
export function whileAwaitingPhoto<Result>(
  subject: PhotoSubject | null,
  pick: () => Promise<Result>,
): AppThunk<Promise<Result>> {
  return async (dispatch, _, { flush }) => {
    dispatch(photoAwaited(subject));
    await flush();
    return pick().finally(() => dispatch(photoAwaited(null)));
  };
}

/** Saves and shows a photo that was taken while Android had ended the app. */
export function recoverPhoto(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { report }) => {
    const subject = getState().photos.awaited;
    const picked = subject && (await photoPickedWhileEnded().catch(report));
    if (!picked) return;
    dispatch(photoAwaited(null));
    const key = 'uri' in picked && (await dispatch(keepPhoto(picked.uri)));
    if (key) await dispatch(attachPhoto(subject, key));
    dispatch(
      screenRequested(
        subject.type === 'fix'
          ? { name: 'FixDetails', params: { fixId: subject.id } }
          : { name: 'CheckSummary', params: { checkId: subject.id } },
      ),
    );
  };
}

/** Deletes this phone's copies of the photos that another device removed or replaced. */
export function dropDetachedPhotos(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { accountId }) => {
    for (const [key, subject] of Object.entries(getState().photos.subjects)) {
      const shown = await dispatch(photoKeyOf(subject));
      if (shown === key || shown === undefined || getState().photos.held[key] !== 'sent') continue;
      await photoFolderOf(accountId).remove(key);
      dispatch(photoLost(key));
    }
  };
}
