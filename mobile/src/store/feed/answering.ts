import type { NewReply } from '@home-safety/domain';
import { deletePost } from '../../api/circle';
import { postReply } from '../../api/posts';
import { inCircle, type Outcome, postTakenBack } from '../circle';
import type { AppThunk } from '../types';
import { postChanged } from './feedSlices';

export function sendReply(circleId: string, postId: string, reply: NewReply): AppThunk<Promise<Outcome>> {
  return async (dispatch) => {
    const outcome = await dispatch(inCircle(circleId, (api) => postReply(api, circleId, postId, reply)));
    if (outcome.ok) dispatch(postChanged({ circleId, post: outcome.value }));
    return outcome;
  };
}

/** It never waits for a connection: the member must know whether the post is still being shown. */
export function takeBackPost(circleId: string, postId: string): AppThunk<Promise<Outcome>> {
  return async (dispatch) => {
    const outcome = await dispatch(inCircle(circleId, (api) => deletePost(api, postId)));
    if (outcome.ok) dispatch(postTakenBack({ circleId, postId }));
    return outcome;
  };
}
