export * from './hooks';
export * from './saves';
export * from './selectors';
