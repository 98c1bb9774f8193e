import { type HelpAction, isLiveRequest } from '@home-safety/domain';
import { getHelpBoard, postHelpAction } from '../../api/help';
import type { Problem } from '../../api/problem';
import { isInForeground } from '../../device/foreground';
import { newId } from '../../device/ids';
import {
  cancelWaiting,
  inCircle,
  type Outcome,
  receiveCopy,
  selectOwnCircle,
  selectWaiting,
  sendOrWait,
  takeTicket,
  type WaitingOf,
} from '../circle';
import { sendNow } from '../sync';
import type { AppThunk, RootState } from '../types';

// With the time that a read takes, a claim shows within 5 seconds.
const WATCH_EVERY_MS = 2_500;

export interface RequestRef {
  circleId: string;
  requestId: string;
}

function refreshBoard(circleId: string): AppThunk<Promise<Outcome>> {
  return async (dispatch) => {
    const ticket = takeTicket();
    const outcome = await dispatch(inCircle(circleId, (api) => getHelpBoard(api, circleId)));
    if (outcome.ok) dispatch(receiveCopy({ id: circleId, requests: outcome.value }, ticket));
    return outcome;
  };
}

/** Reads a board again and again, one read at a time, while the app is in front. Returns the way to stop. */
export function watchBoard(
  circleId: string,
  onRead: (trouble: Problem['kind'] | null) => void,
): AppThunk<() => void> {
  return (dispatch, getState) => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let isStopped = false;
    let hadFailed = true;
    const read = async (): Promise<void> => {
      const outcome = isInForeground() ? await dispatch(refreshBoard(circleId)) : undefined;
      if (isStopped) return;
      if (outcome) onRead(outcome.ok ? null : outcome.problem.kind);
      // The server is back, so what waits need not sit out a long backoff.
      if (outcome?.ok && hadFailed && selectWaiting(getState()).length > 0) void dispatch(sendNow());
      if (outcome) hadFailed = !outcome.ok;
      timer = setTimeout(() => void read(), WATCH_EVERY_MS);
    };
    void read();
    return () => {
      isStopped = true;
      clearTimeout(timer);
    };
  };
}

export function waitingClose(state: RootState, requestId: string): WaitingOf<'helpAction'> | undefined {
  return selectWaiting(state)
    .filter((item) => item.kind === 'helpAction')
    .find(
      ({ payload }) => payload.requestId === requestId && ['done', 'withdraw'].includes(payload.action.type),
    );
}

/** Needs a connection. A refusal means that our copy was behind, so the board is read again. */
export function actOnRequest(
  { circleId, requestId }: RequestRef,
  action: HelpAction,
): AppThunk<Promise<Outcome>> {
  return async (dispatch, getState) => {
    if (waitingClose(getState(), requestId)) await dispatch(sendNow());
    const outcome = await dispatch(
      inCircle(circleId, (api) => postHelpAction(api, circleId, requestId, action)),
    );
    if (outcome.ok) dispatch(receiveCopy({ id: circleId, requests: outcome.value }));
    else if (outcome.problem.kind === 'refused') await dispatch(refreshBoard(circleId));
    return outcome;
  };
}

function actOrWait(
  { circleId, requestId }: RequestRef,
  id: string,
  action: HelpAction,
): AppThunk<Promise<boolean>> {
  return sendOrWait({ kind: 'helpAction', payload: { id, requestId, action } }, circleId);
}

/** Shows at once, and works offline. */
export function closeRequest(ref: RequestRef, type: 'done' | 'withdraw'): AppThunk<Promise<boolean>> {
  return actOrWait(ref, newId(), { type });
}

export function undoClosing(ref: RequestRef): AppThunk<Promise<Outcome>> {
  return async (dispatch, getState) => {
    const unsent = waitingClose(getState(), ref.requestId);
    if (!unsent) return dispatch(actOnRequest(ref, { type: 'reopen', keepHelper: true }));
    await dispatch(cancelWaiting(unsent.id));
    return { ok: true, value: undefined };
  };
}

export function writeNote(ref: RequestRef, body: string): AppThunk<Promise<boolean>> {
  const id = newId();
  return actOrWait(ref, id, { type: 'note', id, body });
}

/** Fixes with a request on the board or on its way there. */
export function selectAskedFixIds(state: RootState): string[] {
  const waiting = selectWaiting(state).flatMap((item) => (item.kind === 'helpRequest' ? [item.payload] : []));
  const live = selectOwnCircle(state)?.requests.filter(isLiveRequest) ?? [];
  return [...live, ...waiting].flatMap(({ subject }) => (subject?.kind === 'fix' ? [subject.id] : []));
}
