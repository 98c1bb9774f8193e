import { MINUTE_MS } from '@home-safety/domain';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { t } from '../../i18n';
import { type Problem, useCircle } from '../../store/circle';
import { watchBoard } from '../../store/help';
import { useAppDispatch } from '../../store/hooks';
import { timeAgo, useNow } from '../../utils';

/** Keeps a board fresh while this screen is in front, and says in words how fresh it is. */
export function useLiveBoard(circleId: string): { freshness: string | undefined; isFailing: boolean } {
  const dispatch = useAppDispatch();
  const now = useNow();
  const circle = useCircle(circleId);
  const isOpenToUs = circle?.paused === false;
  const [trouble, setTrouble] = useState<Problem['kind'] | null>(null);
  useFocusEffect(
    useCallback(
      () => (isOpenToUs ? dispatch(watchBoard(circleId, setTrouble)) : undefined),
      [dispatch, circleId, isOpenToUs],
    ),
  );

  const isFailing = trouble !== null;
  if (!circle?.loadedAt) return { freshness: undefined, isFailing };
  // The time is kept to the minute, so a working board would read "1 minute ago" as each minute turns.
  const isLive = !isFailing && now - circle.loadedAt <= MINUTE_MS;
  const when = timeAgo(isLive ? now : circle.loadedAt, now);
  if (!isFailing) return { freshness: t('help.updated', { when }), isFailing };
  return {
    freshness: t(trouble === 'unreachable' ? 'help.updated.offline' : 'help.updated.failed', { when }),
    isFailing,
  };
}
