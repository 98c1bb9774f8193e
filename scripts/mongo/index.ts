export { findMongod } from './binary';
export { startLastingMongo, uriIfInUse } from './lasting';
export { withDatabase } from './replicaSet';
export { type MongoNode, startThrowAwayMongo, type ThrowAwayMongo } from './throwAway';
