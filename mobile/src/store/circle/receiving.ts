import { endsCircleAccess } from '@home-safety/domain';
import { isAxiosError } from 'axios';
import { type Problem, problemOf } from '../../api/problem';
import type { AppThunk, Services } from '../types';
import { boardChecked, circleForgotten } from './actions';
import { type CircleCopy, copyReceived } from './copiesSlice';

export type Outcome<Value = unknown> = { ok: true; value: Value } | { ok: false; problem: Problem };

// Replies can pass each other on a slow connection. A read takes its ticket when it starts and a write when
// it is answered, so that an older read never undoes what the person has just done.
let lastTicket = 0;
const newestTicketOf = new Map<string, number>();

export function takeTicket(): number {
  return ++lastTicket;
}

function isNewest(circleId: string, ticket: number): boolean {
  if (ticket < (newestTicketOf.get(circleId) ?? 0)) return false;
  newestTicketOf.set(circleId, ticket);
  return true;
}

export function receiveCopy(copy: Partial<CircleCopy> & { id: string }, ticket = takeTicket()): AppThunk {
  return (dispatch, getState) => {
    if (!isNewest(copy.id, ticket)) return;
    const { session, circleCopies } = getState();
    const before = circleCopies.byId[copy.id];
    if (copy.paused && before && !before.paused) dispatch(circleForgotten(copy.id));
    const user = session.standing?.user;
    dispatch(copyReceived(user?.id === copy.id ? { ownerName: user.displayName, ...copy } : copy));
    if (copy.requests) dispatch(boardChecked({ circleId: copy.id, at: Date.now() }));
  };
}

export function forgetCircle(circleId: string, ticket = takeTicket()): AppThunk {
  return (dispatch) => {
    if (isNewest(circleId, ticket)) dispatch(circleForgotten(circleId));
  };
}

/** Makes a call about one circle, and erases the phone's copy if that circle no longer lets us in. */
export function inCircle<Value>(
  circleId: string,
  call: (api: Services['api']) => Promise<Value>,
): AppThunk<Promise<Outcome<Value>>> {
  return async (dispatch, _, { api, report }) => {
    try {
      return { ok: true, value: await call(api) };
    } catch (error) {
      if (!isAxiosError(error)) report(error);
      const problem = problemOf(error);
      if (problem.code === 'circle_paused') {
        dispatch(receiveCopy({ id: circleId, paused: true, people: [], requests: [] }));
      } else if (endsCircleAccess(problem.code ?? '')) {
        dispatch(forgetCircle(circleId));
      }
      return { ok: false, problem };
    }
  };
}
