export * from './keeping';
export { uploadPhoto } from './sending';
