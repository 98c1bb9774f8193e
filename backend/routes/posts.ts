import {
  circleItemParamsSchema,
  circleQuerySchema,
  feedPageSchema,
  feedQuerySchema,
  newPostSchema,
  newReplySchema,
  postSchema,
} from '@home-safety/domain';
import { circleOwner, circlePeople } from '../services/circleAccess';
import { readFeed, readPost, replyToPost, sharePost, takePostBack } from '../services/posts';
import { defineRoute, type Route } from './route';

export const postRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/posts',
    summary: 'A page of the posts addressed to the caller, newest first',
    access: circlePeople,
    query: feedQuerySchema,
    reply: feedPageSchema,
    handle: ({ grant, viewer, query }) => readFeed(grant, viewer.id, query.before),
  }),
  defineRoute({
    method: 'post',
    path: '/posts',
    summary: 'Shares a snapshot with those of its recipients who may still get it',
    access: circleOwner,
    query: circleQuerySchema,
    body: newPostSchema,
    reply: postSchema,
    handle: ({ grant, body, now }) => sharePost(grant, body, now),
  }),
  defineRoute({
    method: 'get',
    path: '/posts/:id',
    summary: 'One post and its replies, for its audience',
    access: circlePeople,
    params: circleItemParamsSchema,
    query: circleQuerySchema,
    reply: postSchema,
    handle: ({ grant, viewer, params }) => readPost(grant, viewer.id, params.id),
  }),
  defineRoute({
    method: 'delete',
    path: '/posts/:id',
    summary: 'Takes a post back, with its replies',
    access: circleOwner,
    params: circleItemParamsSchema,
    query: circleQuerySchema,
    handle: ({ grant, params, now }) => takePostBack(grant.id, params.id, now),
  }),
  defineRoute({
    method: 'post',
    path: '/posts/:id/replies',
    summary: "Replies to a post's audience",
    access: circlePeople,
    params: circleItemParamsSchema,
    query: circleQuerySchema,
    body: newReplySchema,
    reply: postSchema,
    handle: ({ grant, viewer, params, body, now }) =>
      replyToPost(grant, { userId: viewer.id, postId: params.id, reply: body }, now),
  }),
];
