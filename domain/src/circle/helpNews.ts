import type { BoardViewer } from './helpBoard';
import { type HelpEvent, type HelpRequest, isLiveRequest } from './helpRequest';

export interface HelpNews {
  request: HelpRequest;
  event: HelpEvent;
}

/** For each request's id, its latest event that was seen. These are the server's times, so a wrong clock hides nothing. */
export type HelpMarks = Record<string, number>;

// When several things happened to one request, the earliest kind here is the one to tell.
const WEIGHTIEST_FIRST: HelpEvent['kind'][] = [
  'withdrawn',
  'thanked',
  'done',
  'finished',
  'claimed',
  'asked',
  'reopened',
  'released',
  'planned',
  'edited',
  'noted',
];

function concerns(viewer: BoardViewer, request: HelpRequest, event: HelpEvent): boolean {
  // Whoever acts on a request has seen it, on this phone or another.
  const isOvertaken = request.events.some(({ byId, at }) => byId === viewer.userId && at >= event.at);
  if (isOvertaken || event.at < (request.closedAt ?? 0)) return false;
  if (event.kind === 'released' && request.status !== 'open') return false;
  if (viewer.isOwner || request.claim?.userId === viewer.userId) return true;
  if (event.kind === 'noted') {
    return isLiveRequest(request) && request.notes.some(({ authorId }) => authorId === viewer.userId);
  }
  return request.status === 'open' && ['asked', 'reopened', 'released'].includes(event.kind);
}

/** What others did since the marks that matters to the viewer: one line a request, newest first. */
export function helpNewsSince(
  requests: readonly HelpRequest[],
  viewer: BoardViewer,
  marks: HelpMarks,
): HelpNews[] {
  return requests
    .flatMap((request) =>
      request.events
        .filter((event) => event.at > (marks[request.id] ?? 0) && concerns(viewer, request, event))
        .sort((a, b) => WEIGHTIEST_FIRST.indexOf(a.kind) - WEIGHTIEST_FIRST.indexOf(b.kind))
        .slice(0, 1)
        .map((event) => ({ request, event })),
    )
    .sort((a, b) => b.event.at - a.event.at);
}

export function helpMarksOf(requests: readonly HelpRequest[]): HelpMarks {
  return Object.fromEntries(
    requests.map(({ id, events }) => [id, Math.max(0, ...events.map(({ at }) => at))]),
  );
}

/** The news that earns a notice on the phone: a request that needs a helper, or a claim. */
export function helpNoticesSince(
  requests: readonly HelpRequest[],
  viewer: BoardViewer,
  marks: HelpMarks,
): HelpNews[] {
  const kinds = viewer.isOwner ? ['claimed', 'finished', 'released'] : ['asked', 'reopened', 'withdrawn'];
  return helpNewsSince(requests, viewer, marks).filter(({ event }) => kinds.includes(event.kind));
}
