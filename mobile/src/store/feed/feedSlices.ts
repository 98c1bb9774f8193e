import { FEED_PAGE_SIZE, type FeedPage, type Post, sameValue } from '@home-safety/domain';
import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { circleForgotten, postSent, postTakenBack } from '../circle/actions';

/** A post that is already listed, as the server has it now. */
export const postChanged = createAction<{ circleId: string; post: Post }>('feed/postChanged');

const without = (posts: Post[], id: string): Post[] => posts.filter((post) => post.id !== id);
const withNew = (posts: Post[], post: Post): Post[] => [post, ...without(posts, post.id)];
const withChanged = (posts: Post[], post: Post): Post[] =>
  posts.map((old) => (old.id === post.id ? post : old));

/** The copies of every circle share one stored value, which must stay under 1 MB. */
const MAX_COPY_CHARACTERS = 40_000;

function worthKeeping(posts: Post[]): Post[] {
  let size = 0;
  return posts
    .slice(0, FEED_PAGE_SIZE)
    .filter((post) => (size += JSON.stringify(post).length) <= MAX_COPY_CHARACTERS);
}

const noCopies: { byCircle: Record<string, Post[]> } = { byCircle: {} };

/** The newest posts of each circle, for reading offline. */
export const feedCopiesSlice = createSlice({
  name: 'feedCopies',
  initialState: noCopies,
  reducers: {
    feedCopied({ byCircle }, { payload }: PayloadAction<{ circleId: string; posts: Post[] }>) {
      const kept = worthKeeping(payload.posts);
      if (!sameValue(byCircle[payload.circleId], kept)) byCircle[payload.circleId] = kept;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(postSent, ({ byCircle }, { payload: { circleId, post } }) => {
        byCircle[circleId] = worthKeeping(withNew(byCircle[circleId] ?? [], post));
      })
      .addCase(postChanged, ({ byCircle }, { payload: { circleId, post } }) => {
        const posts = byCircle[circleId];
        if (posts) byCircle[circleId] = worthKeeping(withChanged(posts, post));
      })
      .addCase(postTakenBack, ({ byCircle }, { payload: { circleId, postId } }) => {
        const posts = byCircle[circleId];
        if (posts) byCircle[circleId] = without(posts, postId);
      })
      .addCase(circleForgotten, ({ byCircle }, { payload }) => void delete byCircle[payload]),
});

export interface OpenFeed extends FeedPage {
  loadedAt: number;
}

interface OpenFeedsState {
  byCircle: Record<string, OpenFeed>;
  /** Counts changes to single posts, so that a page fetched before one is known to be out of date. */
  changes: number;
}

const noneOpen: OpenFeedsState = { byCircle: {}, changes: 0 };

function change(state: OpenFeedsState, circleId: string, edit: (posts: Post[]) => Post[]): void {
  state.changes += 1;
  const feed = state.byCircle[circleId];
  if (feed) feed.posts = edit(feed.posts);
}

/** The pages on screen. A refresh in the background leaves them alone, so the list holds still. */
export const openFeedsSlice = createSlice({
  name: 'openFeeds',
  initialState: noneOpen,
  reducers: {
    feedLoaded(state, { payload }: PayloadAction<{ circleId: string; feed: OpenFeed }>) {
      state.byCircle[payload.circleId] = payload.feed;
    },
    olderPostsLoaded(
      state,
      { payload }: PayloadAction<{ circleId: string; before: string; page: FeedPage }>,
    ) {
      const feed = state.byCircle[payload.circleId];
      if (feed?.next !== payload.before) return;
      feed.posts.push(...payload.page.posts);
      feed.next = payload.page.next;
    },
    feedClosed: (state, { payload }: PayloadAction<string>) => void delete state.byCircle[payload],
  },
  extraReducers: (builder) =>
    builder
      .addCase(postSent, (state, { payload }) =>
        change(state, payload.circleId, (posts) => withNew(posts, payload.post)),
      )
      .addCase(postChanged, (state, { payload }) =>
        change(state, payload.circleId, (posts) => withChanged(posts, payload.post)),
      )
      .addCase(postTakenBack, (state, { payload }) =>
        change(state, payload.circleId, (posts) => without(posts, payload.postId)),
      )
      .addCase(circleForgotten, (state, { payload }) => void delete state.byCircle[payload]),
});

export const { feedCopied } = feedCopiesSlice.actions;
export const { feedLoaded, olderPostsLoaded, feedClosed } = openFeedsSlice.actions;
