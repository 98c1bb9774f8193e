import { membershipOf, nameInCircle, requestsSeenBy, requireSeat, type CircleSeat } from './access';
import { liveRequestAbout } from './helpBoard';
import {
  CLOSED_REQUESTS_KEPT,
  type HelpAction,
  type HelpEvent,
  type HelpRequest,
  isLiveRequest,
  MAX_LIVE_REQUESTS,
  MAX_REQUEST_NOTES,
  type NewHelpRequest,
} from './helpRequest';
import { CircleRefusal } from './refusal';
import type { CircleActor, CircleState } from './state';

const SEAT_FOR: Record<HelpAction['type'], CircleSeat> = {
  claim: 'helper',
  plan: 'helper',
  finish: 'helper',
  release: 'helper',
  edit: 'owner',
  done: 'owner',
  withdraw: 'owner',
  reopen: 'owner',
  thank: 'owner',
  note: 'anyone',
  removeNote: 'anyone',
};

// These tell of the present claim, and go when it goes.
const CLAIM_EVENTS: HelpEvent['kind'][] = ['claimed', 'planned', 'finished', 'thanked'];

function noting(request: HelpRequest, kind: HelpEvent['kind'], by: CircleActor, at: number): HelpRequest {
  const { events } = forgetting(request, [kind]);
  return { ...request, events: [...events, { kind, byId: by.id, byName: by.name, at }] };
}

function forgetting(request: HelpRequest, kinds: HelpEvent['kind'][]): HelpRequest {
  return { ...request, events: request.events.filter((event) => !kinds.includes(event.kind)) };
}

function unclaimed(request: HelpRequest): HelpRequest {
  return { ...forgetting(request, CLAIM_EVENTS), status: 'open', claim: null };
}

export function withoutHelper(request: HelpRequest, helper: CircleActor, now: number): HelpRequest {
  return noting(unclaimed(request), 'released', helper, now);
}

function requireLive(request: HelpRequest): void {
  if (!isLiveRequest(request)) throw new CircleRefusal('request_closed');
}

function requireOwnClaim(request: HelpRequest, helper: CircleActor): NonNullable<HelpRequest['claim']> {
  requireLive(request);
  if (request.claim?.userId !== helper.id) throw new CircleRefusal('not_your_claim');
  return request.claim;
}

function requirePlaceOnBoard(circle: CircleState, { subject }: NewHelpRequest): void {
  if (subject && liveRequestAbout(circle.requests, subject)) throw new CircleRefusal('already_asked');
  if (circle.requests.filter(isLiveRequest).length >= MAX_LIVE_REQUESTS)
    throw new CircleRefusal('board_full');
}

function reopened(circle: CircleState, request: HelpRequest, keepHelper: boolean): HelpRequest {
  if (!isLiveRequest(request)) requirePlaceOnBoard(circle, request);
  const live = { ...forgetting(request, ['done', 'withdrawn']), closedAt: null };
  const helperStays = keepHelper && request.claim && membershipOf(circle, request.claim.userId);
  if (helperStays) return { ...live, status: 'claimed' };
  const isFreshAsk = !keepHelper && !isLiveRequest(request);
  return { ...unclaimed(live), neededBy: isFreshAsk ? null : request.neededBy };
}

/** Gives back the same object when the action is already true. */
function changed(
  circle: CircleState,
  request: HelpRequest,
  action: HelpAction,
  actor: CircleActor,
  now: number,
): HelpRequest {
  const note = (kind: HelpEvent['kind'], changes: Partial<HelpRequest>): HelpRequest =>
    noting({ ...request, ...changes }, kind, actor, now);

  switch (action.type) {
    case 'claim': {
      requireLive(request);
      if (request.claim?.userId === actor.id) return request;
      if (request.claim) {
        throw new CircleRefusal('already_claimed', `${request.claim.name} has already claimed this.`);
      }
      const claim = { userId: actor.id, name: actor.name, day: null, finished: false, thanked: false };
      return note('claimed', { status: 'claimed', claim });
    }
    case 'plan': {
      const claim = requireOwnClaim(request, actor);
      return claim.day === action.day ? request : note('planned', { claim: { ...claim, day: action.day } });
    }
    case 'finish': {
      const claim = requireOwnClaim(request, actor);
      if (claim.finished === action.finished) return request;
      const next = note('finished', { claim: { ...claim, finished: action.finished } });
      return action.finished ? next : forgetting(next, ['finished']);
    }
    case 'release':
      requireLive(request);
      return request.claim?.userId === actor.id ? withoutHelper(request, actor, now) : request;
    case 'edit': {
      requireLive(request);
      const edit = { ...action.wording, photoKey: action.keepPhoto ? request.photoKey : null };
      const isSame = (Object.keys(edit) as (keyof typeof edit)[]).every((key) => edit[key] === request[key]);
      return isSame ? request : note('edited', edit);
    }
    case 'done':
      return isLiveRequest(request) ? note('done', { status: 'done', closedAt: now }) : request;
    case 'withdraw':
      return isLiveRequest(request) ? note('withdrawn', { status: 'withdrawn', closedAt: now }) : request;
    case 'reopen':
      if (request.status === 'open' || (request.status === 'claimed' && action.keepHelper)) return request;
      return note('reopened', reopened(circle, request, action.keepHelper));
    case 'thank':
      if (!request.claim) throw new CircleRefusal('nobody_to_thank');
      return request.claim.thanked
        ? request
        : note('thanked', { claim: { ...request.claim, thanked: true } });
    case 'note': {
      if (request.notes.some(({ id }) => id === action.id)) return request;
      if (request.notes.length >= MAX_REQUEST_NOTES) throw new CircleRefusal('notes_full');
      const added = { id: action.id, authorId: actor.id, authorName: actor.name, body: action.body, at: now };
      return note('noted', { notes: [...request.notes, added] });
    }
    case 'removeNote': {
      const gone = request.notes.find(({ id }) => id === action.id);
      if (!gone) return request;
      if (gone.authorId !== actor.id) requireSeat(circle, actor.id, 'owner');
      const events = request.events.filter((event) => event.kind !== 'noted' || event.at !== gone.at);
      return { ...request, events, notes: request.notes.filter((other) => other !== gone) };
    }
  }
}

function withoutOldestClosed(requests: HelpRequest[]): HelpRequest[] {
  const dropped = requests
    .filter((request) => !isLiveRequest(request))
    .sort((a, b) => (b.closedAt ?? 0) - (a.closedAt ?? 0))
    .slice(CLOSED_REQUESTS_KEPT);
  return requests.filter((request) => !dropped.includes(request));
}

export function addHelpRequest(circle: CircleState, asked: NewHelpRequest, now: number): CircleState {
  if (circle.requests.some(({ id }) => id === asked.id)) return circle;
  requirePlaceOnBoard(circle, asked);
  const request = noting(
    { ...asked, status: 'open', claim: null, notes: [], events: [], createdAt: now, closedAt: null },
    'asked',
    { id: circle.id, name: circle.ownerName },
    now,
  );
  return { ...circle, requests: [...circle.requests, request] };
}

export function applyHelpAction(
  circle: CircleState,
  requestId: string,
  action: HelpAction,
  userId: string,
  now: number,
): CircleState {
  requireSeat(circle, userId, SEAT_FOR[action.type]);
  const request = circle.requests.find(({ id }) => id === requestId);
  if (!request || !requestsSeenBy(circle, userId).some(({ id }) => id === requestId)) {
    throw new CircleRefusal('request_unknown');
  }
  const actor = { id: userId, name: nameInCircle(circle, userId) };
  const next = changed(circle, request, action, actor, now);
  if (next === request) return circle;
  return { ...circle, requests: withoutOldestClosed(circle.requests.map((r) => (r === request ? next : r))) };
}
