import { watchResume } from '../../device/foreground';
import { photoFolderOf } from '../../device/photoFiles';
import type { StoreFeature } from '../types';
import { dropDetachedPhotos, recoverPhoto } from './attaching';
import { photosSlice, waitingKeys } from './photosSlice';
import { sendPhotos } from './sending';

export const photosReducers = { photos: photosSlice.reducer };

export const photosFeature: StoreFeature = {
  persisted: ['photos'],
  start(store) {
    const recover = (): void => void store.dispatch(recoverPhoto());
    recover();
    return watchResume(recover);
  },
  send: sendPhotos,
  refresh: dropDetachedPhotos,
  countUnsent: ({ photos }) => waitingKeys(photos).length + photos.removing.length,
  erase:
    () =>
    async (_, __, { accountId }) => {
      await photoFolderOf(accountId).erase();
    },
};
