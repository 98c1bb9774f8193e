import {
  type BoardViewer,
  helpMarksOf,
  type HelpNews,
  helpNewsSince,
  helpNoticesSince,
} from '@home-safety/domain';
import { createSelector } from '@reduxjs/toolkit';
import { t } from '../../i18n';
import { type CircleView, selectCircle, selectCircles } from '../circle';
import { selectIsSignedIn, selectUser } from '../session/selectors';
import { syncNow } from '../sync';
import type { AppThunk, RootState } from '../types';
import type { RequestRef } from './board';
import { marked } from './marksSlice';

export interface CircleNews extends HelpNews {
  circle: CircleView;
}

export function viewerIn(circle: CircleView, userId: string | undefined): BoardViewer {
  return { userId: userId ?? '', isOwner: circle.isMine };
}

export function newsSentence({ event }: HelpNews): string {
  return t(`help.news.${event.kind}`, { name: event.byName });
}

/** What is new since the last look, in every circle, newest first. */
export const selectHelpNews: (state: RootState) => CircleNews[] = createSelector(
  [selectCircles, selectUser, (state: RootState) => state.helpMarks.seen],
  (circles, user, seen) =>
    circles
      .flatMap((circle) =>
        helpNewsSince(circle.requests, viewerIn(circle, user?.id), seen[circle.id] ?? {}).map((news) => ({
          ...news,
          circle,
        })),
      )
      .sort((a, b) => b.event.at - a.event.at),
);

/** Marks these requests as looked at, and drops the marks of requests that have left the board. */
export function markSeen(circleId: string, requestIds: readonly string[]): AppThunk {
  return (dispatch, getState) => {
    const circle = selectCircle(getState(), circleId);
    if (!circle) return;
    const before = getState().helpMarks.seen[circleId] ?? {};
    const marks = Object.entries(helpMarksOf(circle.requests)).map(
      ([id, latest]) => [id, requestIds.includes(id) ? latest : (before[id] ?? 0)] as const,
    );
    dispatch(marked({ as: 'seen', circleId, marks: Object.fromEntries(marks) }));
  };
}

export interface HelpNotice {
  id: string;
  title: string;
  body: string;
  /** What a tap should open. */
  screen: { name: 'HelpRequest'; params: RequestRef };
}

/**
 * For background work: syncs, then gives each new request or claim once. A notice can show on a locked phone,
 * so it never says what the request is for.
 */
export function collectHelpNotices(): AppThunk<Promise<HelpNotice[]>> {
  return async (dispatch, getState, { accountId, flush }) => {
    if (!selectIsSignedIn(getState())) return [];
    await dispatch(syncNow());
    const { seen, told } = getState().helpMarks;
    const notices = selectCircles(getState()).flatMap(({ id: circleId, requests, isMine }) => {
      dispatch(marked({ as: 'told', circleId, marks: helpMarksOf(requests) }));
      return helpNoticesSince(requests, { userId: accountId, isOwner: isMine }, seen[circleId] ?? {})
        .filter(({ request, event }) => event.at > (told[circleId]?.[request.id] ?? 0))
        .map((news): HelpNotice => ({
          id: `help.${news.request.id}`,
          title: newsSentence(news),
          body: t('help.noticeBody'),
          screen: { name: 'HelpRequest', params: { circleId, requestId: news.request.id } },
        }));
    });
    await flush();
    return notices;
  };
}
