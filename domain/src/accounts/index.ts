export * from './forms';
export * from './session';
