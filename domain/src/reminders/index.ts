export * from './plan';
export * from './queue';
