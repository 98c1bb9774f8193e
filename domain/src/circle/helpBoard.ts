import { type HelpRequest, type HelpSubject, isLiveRequest } from './helpRequest';

const BOARD_SECTIONS = ['toConfirm', 'mine', 'open', 'beingHelped', 'done', 'withdrawn'] as const;
export type BoardSection = (typeof BOARD_SECTIONS)[number];

export interface BoardViewer {
  userId: string;
  isOwner: boolean;
}

/** What waits on the viewer comes first: finished work for the member, their own promises for a helper. */
function boardSectionOf(request: HelpRequest, viewer: BoardViewer): BoardSection {
  if (request.status !== 'claimed') return request.status;
  if (viewer.isOwner && request.claim?.finished) return 'toConfirm';
  return request.claim?.userId === viewer.userId ? 'mine' : 'beingHelped';
}

const NO_DAY = '9999-12-31';
const dueDay = (request: HelpRequest): string => request.claim?.day ?? request.neededBy ?? NO_DAY;

/** Fire and shock hazards, then the soonest day, then the longest wait. Closed ones go newest first. */
function byBoardOrder(a: HelpRequest, b: HelpRequest): number {
  if (a.closedAt !== null && b.closedAt !== null) return b.closedAt - a.closedAt;
  return (
    Number(b.subject?.urgent ?? false) - Number(a.subject?.urgent ?? false) ||
    Date.parse(dueDay(a)) - Date.parse(dueDay(b)) ||
    a.createdAt - b.createdAt
  );
}

export interface BoardGroup {
  section: BoardSection;
  ids: string[];
}

export function arrangeBoard(requests: readonly HelpRequest[], viewer: BoardViewer): BoardGroup[] {
  return BOARD_SECTIONS.map((section) => ({
    section,
    ids: requests
      .filter((request) => boardSectionOf(request, viewer) === section)
      .sort(byBoardOrder)
      .map(({ id }) => id),
  })).filter(({ ids }) => ids.length > 0);
}

export function countOpenRequests(requests: readonly HelpRequest[]): number {
  return requests.filter(({ status }) => status === 'open').length;
}

export function isAbout(
  request: Pick<HelpRequest, 'subject'>,
  subject: Pick<HelpSubject, 'kind' | 'id'>,
): boolean {
  return request.subject?.kind === subject.kind && request.subject.id === subject.id;
}

export function liveRequestAbout(
  requests: readonly HelpRequest[],
  subject: Pick<HelpSubject, 'kind' | 'id'>,
): HelpRequest | undefined {
  return requests.find((request) => isLiveRequest(request) && isAbout(request, subject));
}

/** What `userId` has claimed and the member has not closed, in every circle: soonest first, finished last. */
export function promisesOf<C extends { requests: readonly HelpRequest[] }>(
  circles: readonly C[],
  userId: string,
): { circle: C; request: HelpRequest }[] {
  const finished = (request: HelpRequest): number => Number(request.claim?.finished);
  return circles
    .flatMap((circle) => circle.requests.map((request) => ({ circle, request })))
    .filter(({ request }) => request.status === 'claimed' && request.claim?.userId === userId)
    .sort((a, b) => finished(a.request) - finished(b.request) || byBoardOrder(a.request, b.request));
}
