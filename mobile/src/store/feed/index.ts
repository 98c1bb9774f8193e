export * from './answering';
export { feedClosed } from './feedSlices';
export * from './inviting';
export { loadFeed, loadOlderPosts, refreshPost } from './reading';
export * from './selectors';
