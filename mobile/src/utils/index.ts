export * from './announce';
export * from './listWords';
export * from './timeWords';
export * from './useIsFirstFrame';
export * from './useNow';
