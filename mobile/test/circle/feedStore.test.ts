import { configureStore } from '@reduxjs/toolkit';
import { circleForgotten, postTakenBack } from '../../src/store/circle';
import { receiveCopy } from '../../src/store/circle/receiving';
import { loadFeed, selectPosts } from '../../src/store/feed';
import { reducers } from '../../src/store/reducers';
import { standingChanged } from '../../src/store/session/sessionSlice';

const RUTH = 'ruth';
const content = { type: 'photo', photoKey: 'photo-key' };
const postOf = (id, replies = []) => ({
  id,
  content,
  body: '',
  recipientIds: ['person-sam'],
  replies,
  createdAt: 1,
});
const pageOf = (...posts) => ({ data: { posts, next: null } });

function helperStore(get) {
  const store = configureStore({
    reducer: reducers,
    middleware: (defaults) =>
      defaults({ serializableCheck: false, thunk: { extraArgument: { api: { get }, report: jest.fn() } } }),
  });
  store.dispatch(standingChanged({ user: { id: 'sam' }, planActive: true, ownPlanActive: false }));
  store.dispatch(receiveCopy({ id: RUTH, ownerName: 'Ruth' }));
  return store;
}

it('does not bring back a post that was taken back while its page was on the way', async () => {
  const get = jest
    .fn()
    .mockResolvedValueOnce(pageOf(postOf('post-two'), postOf('post-one')))
    .mockResolvedValueOnce(pageOf(postOf('post-one')));
  const store = helperStore(get);
  const loading = store.dispatch(loadFeed(RUTH));
  store.dispatch(postTakenBack({ circleId: RUTH, postId: 'post-two' }));
  await loading;
  expect(selectPosts(store.getState(), RUTH).map(({ id }) => id)).toEqual(['post-one']);
});

it('keeps nothing of a circle whose access ended, even a page that arrives late', async () => {
  const store = helperStore(async () => pageOf(postOf('post-one')));
  await store.dispatch(loadFeed(RUTH));
  expect(selectPosts(store.getState(), RUTH)).toHaveLength(1);
  const loading = store.dispatch(loadFeed(RUTH));
  store.dispatch(circleForgotten(RUTH));
  await loading;
  expect(selectPosts(store.getState(), RUTH)).toBeUndefined();
});

it('shows a whole page of long threads, and stores only the newest of them', async () => {
  const replies = Array(50).fill({
    id: 'reply',
    authorId: 'sam',
    authorName: 'Sam',
    body: 'x'.repeat(280),
    at: 1,
  });
  const posts = Array.from({ length: 20 }, (_, index) => postOf(`long-post-${index}`, replies));
  const store = helperStore(async () => pageOf(...posts));
  await store.dispatch(loadFeed(RUTH));
  expect(selectPosts(store.getState(), RUTH)).toHaveLength(20);
  expect(store.getState().feedCopies.byCircle[RUTH]).toEqual(posts.slice(0, 2));
});
