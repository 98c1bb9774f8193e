import type { Circle } from '@home-safety/domain';
import { deletePerson, getCircles, patchPerson, postJoin, postLeave } from '../../api/circle';
import { syncNow } from '../sync';
import type { AppThunk, Services } from '../types';
import { personRemoved, viewCircle } from './marksSlice';
import { forgetCircle, inCircle, type Outcome, receiveCopy, takeTicket } from './receiving';

// For a call that is about no single circle, or none that is known yet.
const NO_CIRCLE = '';

export function fetchCircles(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api, accountId }) => {
    const ticket = takeTicket();
    const circles = await getCircles(api);
    for (const circle of circles) dispatch(receiveCopy(circle, ticket));
    for (const id of Object.keys(getState().circleCopies.byId)) {
      if (!circles.some((circle) => circle.id === id)) dispatch(forgetCircle(id, ticket));
    }
    const { removedIds } = getState().circleMarks;
    for (const { id } of circles.find((circle) => circle.id === accountId)?.people ?? []) {
      if (removedIds.includes(id)) dispatch(receiveCopy(await deletePerson(api, id)));
    }
  };
}

export function refreshCircles(): AppThunk<Promise<Outcome>> {
  return (dispatch) => dispatch(inCircle(NO_CIRCLE, () => dispatch(fetchCircles())));
}

function changePeople(call: (api: Services['api']) => Promise<Circle>): AppThunk<Promise<Outcome<Circle>>> {
  return async (dispatch) => {
    const outcome = await dispatch(inCircle(NO_CIRCLE, call));
    if (outcome.ok) dispatch(receiveCopy(outcome.value));
    return outcome;
  };
}

/** Joins, and makes that circle the viewed one. */
export function joinCircle(code: string): AppThunk<Promise<Outcome<Circle>>> {
  return async (dispatch) => {
    const outcome = await dispatch(changePeople((api) => postJoin(api, code)));
    if (outcome.ok) {
      dispatch(viewCircle(outcome.value.id));
      void dispatch(syncNow());
    }
    return outcome;
  };
}

/** Cancels an invite or removes a helper. */
export function removePerson(id: string): AppThunk<Promise<Outcome<Circle>>> {
  return async (dispatch) => {
    const outcome = await dispatch(changePeople((api) => deletePerson(api, id)));
    if (outcome.ok) {
      dispatch(personRemoved(id));
      void dispatch(syncNow());
    }
    return outcome;
  };
}

export function setLocationSharing(id: string, on: boolean): AppThunk<Promise<Outcome<Circle>>> {
  return changePeople((api) => patchPerson(api, id, on));
}

export function leaveCircle(circleId: string): AppThunk<Promise<Outcome>> {
  return async (dispatch) => {
    const outcome = await dispatch(inCircle(circleId, (api) => postLeave(api, circleId)));
    if (!outcome.ok && outcome.problem.code !== 'not_in_circle') return outcome;
    dispatch(forgetCircle(circleId));
    void dispatch(syncNow());
    return { ok: true, value: undefined };
  };
}
