export * from './lookups';
export * from './notes';
export * from './useLookup';
