import {
  arrangeBoard,
  type BoardGroup,
  helpMarksOf,
  helpNewsSince,
  type HelpRequest,
  isLiveRequest,
  MINUTE_MS,
} from '@home-safety/domain';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { t } from '../../i18n';
import type { CircleView } from '../../store/circle';
import { markSeen, newsSentence, selectHelpNews, viewerIn } from '../../store/help';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { useUserId } from './useUserId';

const AWAY_MS = 2 * MINUTE_MS;

/** A request as it is now, and as it was when the board was laid out. */
export interface PlacedRequest {
  request: HelpRequest;
  asPlaced: HelpRequest;
  isNew: boolean;
}

interface Layout {
  groups: BoardGroup[];
  requests: HelpRequest[];
  newIds: string[];
  isFocused: boolean;
  loadedAt: number | null;
}

export interface SteadyBoard {
  sections: { section: BoardGroup['section']; items: PlacedRequest[] }[];
  /** Requests that came while the board was open, and have no place on it yet. */
  arrivals: number;
  showArrivals: () => void;
  /** The latest thing that someone else did while the board was open, for screen readers. */
  change: string | null;
}

/**
 * Lays the board out each time it comes to the front. After that a card changes where it stands, and what
 * arrives waits to be asked for, so that nothing moves under a finger.
 */
export function useSteadyBoard(circle: CircleView): SteadyBoard {
  const dispatch = useAppDispatch();
  const userId = useUserId();
  const isFocused = useIsFocused();
  const news = useAppSelector(selectHelpNews);
  const layOut = (): Layout => ({
    groups: arrangeBoard(circle.requests, viewerIn(circle, userId)),
    requests: circle.requests,
    newIds: news.filter((item) => item.circle.id === circle.id).map(({ request }) => request.id),
    isFocused,
    loadedAt: circle.loadedAt,
  });
  const [layout, setLayout] = useState(layOut);

  const hasCard = (id: string): boolean =>
    layout.requests.some((placed) => placed.id === id && isLiveRequest(placed));
  const arrivals = circle.requests.filter((request) => isLiveRequest(request) && !hasCard(request.id)).length;
  // A member's new request is their own doing, and on a board with no cards there is nothing to move.
  const placesAtOnce = circle.isMine || !layout.requests.some(isLiveRequest);
  // The first answer after time away replaces an old copy, whose layout is not worth keeping.
  const wasAway = (circle.loadedAt ?? 0) - (layout.loadedAt ?? 0) > AWAY_MS;
  if (wasAway || (arrivals > 0 && placesAtOnce) || (isFocused && !layout.isFocused)) setLayout(layOut());
  else if (layout.isFocused !== isFocused || layout.loadedAt !== circle.loadedAt) {
    setLayout({ ...layout, isFocused, loadedAt: circle.loadedAt });
  }

  useEffect(() => {
    if (isFocused)
      dispatch(
        markSeen(
          circle.id,
          layout.requests.map(({ id }) => id),
        ),
      );
  }, [dispatch, isFocused, circle.id, circle.requests, layout.requests]);

  const placed = (id: string): PlacedRequest[] => {
    const asPlaced = layout.requests.find((request) => request.id === id);
    if (!asPlaced) return [];
    const gone: HelpRequest = isLiveRequest(asPlaced)
      ? { ...asPlaced, status: 'withdrawn', closedAt: circle.loadedAt }
      : asPlaced;
    const request = circle.requests.find((current) => current.id === id) ?? gone;
    return [{ request, asPlaced, isNew: layout.newIds.includes(id) }];
  };
  const [latest] = helpNewsSince(circle.requests, viewerIn(circle, userId), helpMarksOf(layout.requests));
  return {
    change:
      isFocused && latest
        ? t('help.named', { label: newsSentence(latest), title: latest.request.title })
        : null,
    sections: layout.groups.map(({ section, ids }) => ({ section, items: ids.flatMap(placed) })),
    arrivals,
    showArrivals: () => setLayout(layOut()),
  };
}
