export * from './selectors';
export * from './thunks';
