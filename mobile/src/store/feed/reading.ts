import type { FeedPage } from '@home-safety/domain';
import { getFeedPage, getPost } from '../../api/posts';
import { inCircle, type Outcome, postTakenBack, selectCircle, selectViewedCircle } from '../circle';
import type { AppThunk, RootState } from '../types';
import { feedCopied, feedLoaded, olderPostsLoaded, postChanged } from './feedSlices';

// Access can end while a page is on its way.
const mayKeep = (state: RootState, circleId: string): boolean =>
  selectCircle(state, circleId)?.paused === false;

function copyNewest(circleId: string): AppThunk<Promise<Outcome<FeedPage>>> {
  return async (dispatch, getState) => {
    const { changes } = getState().openFeeds;
    const outcome = await dispatch(inCircle(circleId, (api) => getFeedPage(api, circleId)));
    if (!outcome.ok || !mayKeep(getState(), circleId)) return outcome;
    if (changes !== getState().openFeeds.changes) return dispatch(copyNewest(circleId));
    dispatch(feedCopied({ circleId, posts: outcome.value.posts }));
    return outcome;
  };
}

/** Keeps the offline copy of the viewed circle current, so that a post taken back leaves this phone too. */
export function refreshViewedFeed(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const circle = selectViewedCircle(getState());
    if (circle && !circle.paused) await dispatch(copyNewest(circle.id));
  };
}

/** Shows the newest page, in place of whatever was loaded. */
export function loadFeed(circleId: string): AppThunk<Promise<Outcome>> {
  return async (dispatch, getState) => {
    const outcome = await dispatch(copyNewest(circleId));
    if (outcome.ok && mayKeep(getState(), circleId)) {
      dispatch(feedLoaded({ circleId, feed: { ...outcome.value, loadedAt: Date.now() } }));
    }
    return outcome;
  };
}

export function loadOlderPosts(circleId: string, before: string): AppThunk<Promise<Outcome>> {
  return async (dispatch) => {
    const outcome = await dispatch(inCircle(circleId, (api) => getFeedPage(api, circleId, before)));
    if (outcome.ok) dispatch(olderPostsLoaded({ circleId, before, page: outcome.value }));
    return outcome;
  };
}

export function refreshPost(circleId: string, postId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { changes } = getState().openFeeds;
    const outcome = await dispatch(inCircle(circleId, (api) => getPost(api, circleId, postId)));
    if (outcome.ok && changes === getState().openFeeds.changes) {
      dispatch(postChanged({ circleId, post: outcome.value }));
    } else if (!outcome.ok && outcome.problem.code === 'post_unknown') {
      dispatch(postTakenBack({ circleId, postId }));
    }
  };
}
