export * from './fixes';
export * from './kinds';
