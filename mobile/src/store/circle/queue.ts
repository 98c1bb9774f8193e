import { locationNeedsConfirming } from '@home-safety/domain';
import { deletePerson, deletePost, postInvite, postToCircle } from '../../api/circle';
import { postHelpAction, postHelpRequest } from '../../api/help';
import { problemOf } from '../../api/problem';
import { newId } from '../../device/ids';
import { removePhoto, uploadPhoto } from '../photos';
import { selectHasOwnPlan } from '../session/selectors';
import { selectIsOnline, sendNow } from '../sync';
import type { AppThunk, RootState } from '../types';
import { postSent, postTakenBack } from './actions';
import { receiveCopy } from './receiving';
import { type Outgoing, type Waiting, waitingAdded, waitingChanged, waitingRemoved } from './waitingSlice';

const firstState = (state: RootState): Waiting['state'] => (selectIsOnline(state) ? 'sending' : 'waiting');

/**
 * Stores it on the phone, then starts sending without waiting for the answer. False if the phone could not
 * store it. Until the server has it, it is listed by `useWaiting`, with the reason if it was refused.
 */
export function sendOrWait(outgoing: Outgoing, circleId?: string): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { accountId, flush }) => {
    const item: Waiting = {
      ...outgoing,
      id: outgoing.payload.id,
      circleId: circleId ?? accountId,
      state: firstState(getState()),
      message: null,
      confirmedAt: Date.now(),
      mayHaveArrived: false,
    };
    dispatch(waitingAdded(item));
    const stored = await flush();
    if (stored) void dispatch(sendNow());
    else dispatch(waitingRemoved(item));
    return stored;
  };
}

/** What takes an item back, should the server have it already. */
function recallOf(item: Waiting): Outgoing | undefined {
  if (item.kind === 'invite') return { kind: 'inviteRecall', payload: { id: item.id } };
  if (item.kind === 'post') return { kind: 'postRecall', payload: { id: item.id } };
  const id = newId();
  if (item.kind === 'helpRequest') {
    return { kind: 'helpAction', payload: { id, requestId: item.id, action: { type: 'withdraw' } } };
  }
  if (item.kind !== 'helpAction') return undefined;
  const { requestId, action } = item.payload;
  const opposite =
    action.type === 'note'
      ? ({ type: 'removeNote', id: action.id } as const)
      : ({ type: 'reopen', keepHelper: true } as const);
  return { kind: 'helpAction', payload: { id, requestId, action: opposite } };
}

function photoOf(item: Waiting): string | null {
  if (item.kind === 'helpRequest') return item.payload.photoKey;
  return item.kind === 'post' && item.payload.content.type === 'photo' ? item.payload.content.photoKey : null;
}

export function cancelWaiting(id: string): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { flush }) => {
    const item = getState().circleWaiting.items.find((other) => other.id === id);
    if (!item) return true;
    dispatch(waitingRemoved(item));
    // A post's photo was taken for that post. A request's belongs to its fix.
    const photoKey = item.kind === 'post' && photoOf(item);
    if (photoKey) await dispatch(removePhoto(photoKey));
    const recall = item.mayHaveArrived && recallOf(item);
    return recall ? dispatch(sendOrWait(recall, item.circleId)) : flush();
  };
}

/** Tries a refused item again, or confirms a location that has waited too long. */
export function retryWaiting(id: string): AppThunk {
  return (dispatch, getState) => {
    dispatch(waitingChanged({ id, state: firstState(getState()), message: null, confirmedAt: Date.now() }));
    void dispatch(sendNow());
  };
}

function deliver(item: Waiting): AppThunk<Promise<unknown>> {
  return async (dispatch, getState, { api }) => {
    const { circleId } = item;
    const photoKey = photoOf(item);
    if (photoKey) await dispatch(uploadPhoto(photoKey));
    // It may have been canceled while its photo was going up.
    if (!getState().circleWaiting.items.some(({ id, kind }) => id === item.id && kind === item.kind)) return;
    switch (item.kind) {
      case 'invite':
        return dispatch(receiveCopy(await postInvite(api, item.payload)));
      case 'inviteRecall':
        return dispatch(receiveCopy(await deletePerson(api, item.id)));
      case 'post':
        return dispatch(postSent({ circleId, post: await postToCircle(api, item.payload) }));
      case 'postRecall':
        await deletePost(api, item.id);
        return dispatch(postTakenBack({ circleId, postId: item.id }));
      case 'helpRequest':
        return dispatch(receiveCopy({ id: circleId, requests: await postHelpRequest(api, item.payload) }));
      case 'helpAction': {
        const requests = await postHelpAction(api, circleId, item.payload.requestId, item.payload.action);
        return dispatch(receiveCopy({ id: circleId, requests }));
      }
    }
  };
}

/** The person's own words are kept when refused. Anything else is moot by then. */
function isDraft(item: Waiting): boolean {
  if (item.kind === 'helpAction') return item.payload.action.type === 'note';
  return item.kind === 'invite' || item.kind === 'post' || item.kind === 'helpRequest';
}

function sendOne(item: Waiting): AppThunk<Promise<void>> {
  return async (dispatch, getState, { flush }) => {
    const { id } = item;
    if (item.kind === 'post' && locationNeedsConfirming(item.payload, item.confirmedAt, Date.now())) {
      dispatch(waitingChanged({ id, state: 'stale' }));
      return;
    }
    if (selectIsOnline(getState())) {
      dispatch(waitingChanged({ id, mayHaveArrived: true }));
      await flush();
    }
    try {
      await dispatch(deliver(item));
      dispatch(waitingRemoved(item));
    } catch (error) {
      const { kind, message } = problemOf(error);
      if (kind !== 'refused') throw error;
      if (!isDraft(item)) dispatch(waitingRemoved(item));
      else dispatch(waitingChanged({ id, state: 'refused', message, mayHaveArrived: item.mayHaveArrived }));
    }
  };
}

/** Sends in order. A refused item does not hold back the rest; no answer stops the run until the next try. */
export function sendWaiting(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { accountId }) => {
    const unsent = (): Waiting[] =>
      getState().circleWaiting.items.filter(({ state }) => state === 'sending' || state === 'waiting');
    const next = (): Waiting | undefined =>
      unsent().find(({ circleId }) => circleId !== accountId || selectHasOwnPlan(getState()));
    try {
      for (let item = next(); item; item = next()) await dispatch(sendOne(item));
    } finally {
      for (const { id } of unsent()) dispatch(waitingChanged({ id, state: 'waiting' }));
    }
  };
}
