import {
  circleItemParamsSchema,
  circleQuerySchema,
  helpActionSchema,
  helpBoardReplySchema,
  newHelpRequestSchema,
} from '@home-safety/domain';
import { circleBoard, circleOwner } from '../services/circleAccess';
import { actOnHelpRequest, askForHelp, boardSeenBy } from '../services/helpRequests';
import { defineRoute, type Route } from './route';

export const helpRequestRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/help-requests',
    summary: "A circle's help board",
    access: circleBoard,
    query: circleQuerySchema,
    reply: helpBoardReplySchema,
    handle: ({ grant, viewer }) => boardSeenBy(grant, viewer.id),
  }),
  defineRoute({
    method: 'post',
    path: '/help-requests',
    summary: 'Asks the whole circle for help. A fix has one live request at most',
    access: circleOwner,
    query: circleQuerySchema,
    body: newHelpRequestSchema,
    reply: helpBoardReplySchema,
    handle: async ({ grant, body, now }) => boardSeenBy(await askForHelp(grant, body, now), grant.id),
  }),
  defineRoute({
    method: 'post',
    path: '/help-requests/:id/actions',
    summary:
      'A helper claims, plans, finishes or releases; the member edits, closes, reopens or thanks; both write notes',
    access: circleBoard,
    params: circleItemParamsSchema,
    query: circleQuerySchema,
    body: helpActionSchema,
    reply: helpBoardReplySchema,
    async handle({ grant, viewer, params, body, now }) {
      const circle = await actOnHelpRequest(
        grant,
        { requestId: params.id, action: body, userId: viewer.id },
        now,
      );
      return boardSeenBy(circle, viewer.id);
    },
  }),
];
