import type { Post } from '@home-safety/domain';
import type { RootState } from '../types';
import type { OpenFeed } from './feedSlices';

export function selectOpenFeed(state: RootState, circleId: string): OpenFeed | undefined {
  return state.openFeeds.byCircle[circleId];
}

/** Newest first. Undefined until the server has answered once. */
export function selectPosts(state: RootState, circleId: string): Post[] | undefined {
  return selectOpenFeed(state, circleId)?.posts ?? state.feedCopies.byCircle[circleId];
}

export function selectPost(state: RootState, circleId: string, postId: string): Post | undefined {
  return selectPosts(state, circleId)?.find(({ id }) => id === postId);
}

export function selectLastPostTime(state: RootState, circleId: string): number | undefined {
  return state.feedCopies.byCircle[circleId]?.[0]?.createdAt;
}
