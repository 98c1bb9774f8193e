import {
  addHelpRequest,
  applyHelpAction,
  type HelpAction,
  type HelpBoardReply,
  type NewHelpRequest,
  requestsSeenBy,
} from '@home-safety/domain';
import { changeCircle, type StoredCircle } from './circles';

export function boardSeenBy(circle: StoredCircle, userId: string): HelpBoardReply {
  return { requests: requestsSeenBy(circle, userId) };
}

export function askForHelp(
  circle: StoredCircle,
  request: NewHelpRequest,
  now: number,
): Promise<StoredCircle> {
  return changeCircle(circle, now, (state, at) => addHelpRequest(state, request, at));
}

/** The rule checks the person's seat again on every try, so a claim cannot slip past a removal. */
export function actOnHelpRequest(
  circle: StoredCircle,
  act: { requestId: string; action: HelpAction; userId: string },
  now: number,
): Promise<StoredCircle> {
  return changeCircle(circle, now, (state, at) =>
    applyHelpAction(state, act.requestId, act.action, act.userId, at),
  );
}
