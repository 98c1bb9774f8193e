import { useMemo } from 'react';
import { useAppSelector } from '../hooks';
import {
  type CircleView,
  selectCircle,
  selectCircles,
  selectOwnCircle,
  selectViewedCircle,
  selectWaiting,
} from './selectors';
import type { Outgoing, WaitingOf } from './waitingSlice';

export function useCircles(): CircleView[] {
  return useAppSelector(selectCircles);
}

export function useCircle(circleId: string | undefined): CircleView | undefined {
  return useAppSelector((state) => selectCircle(state, circleId));
}

export function useOwnCircle(): CircleView | undefined {
  return useAppSelector(selectOwnCircle);
}

export function useViewedCircle(): CircleView | undefined {
  return useAppSelector(selectViewedCircle);
}

export function useWaiting<Kind extends Outgoing['kind']>(kind: Kind): WaitingOf<Kind>[] {
  const items = useAppSelector(selectWaiting);
  return useMemo(() => items.filter((item): item is WaitingOf<Kind> => item.kind === kind), [items, kind]);
}
