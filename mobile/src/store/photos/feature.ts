import { photoFolderOf } from '../../device/photoFiles';
import type { StoreFeature } from '../types';
import { photosSlice, waitingKeys } from './photosSlice';
import { sendPhotos } from './sending';

export const photosReducers = { photos: photosSlice.reducer };

export const photosFeature: StoreFeature = {
  persisted: ['photos'],
  send: sendPhotos,
  countUnsent: ({ photos }) => waitingKeys(photos).length + photos.removing.length,
  erase:
    () =>
    async (_, __, { accountId }) => {
      await photoFolderOf(accountId).erase();
    },
};
