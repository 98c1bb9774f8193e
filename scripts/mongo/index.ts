export { findMongod } from './binary';
export { startLastingMongo } from './lasting';
export { withDatabase } from './replicaSet';
export { type MongoNode, startThrowAwayMongo, type ThrowAwayMongo } from './throwAway';
