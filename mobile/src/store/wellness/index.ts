export * from './checkIn';
export * from './devices';
export { selectDailyScore } from './score';
