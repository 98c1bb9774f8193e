export * from './clockTime';
export * from './doses';
export * from './editing';
export * from './kinds';
export * from './marks';
export * from './schedule';
