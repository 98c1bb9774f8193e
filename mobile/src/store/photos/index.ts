export { attachPhoto, whileAwaitingPhoto } from './attaching';
export * from './keeping';
export type { PhotoSubject } from './photosSlice';
export { uploadPhoto } from './sending';
