export * from './board';
export * from './news';
