export * from './Photo';
export * from './PhotoButtons';
export * from './PhotoField';
export * from './PhotoPair';
