export * from './Photo';
export * from './PhotoField';
export * from './PhotoPair';
export * from './SubjectPhotoButtons';
