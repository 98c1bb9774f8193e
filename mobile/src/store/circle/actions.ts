import type { Post } from '@home-safety/domain';
import { createAction } from '@reduxjs/toolkit';

/** The circle no longer lets this person in: every slice erases what it holds of it. */
export const circleForgotten = createAction<string>('circle/forgotten');

export const postSent = createAction<{ circleId: string; post: Post }>('circle/postSent');
export const postTakenBack = createAction<{ circleId: string; postId: string }>('circle/postTakenBack');

/** The server has answered for this circle's board, whether or not anything changed. */
export const boardChecked = createAction<{ circleId: string; at: number }>('circle/boardChecked');
