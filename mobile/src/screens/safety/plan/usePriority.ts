import { startTransition, useEffect, useState } from 'react';
import { useAppStore } from '../../../store/hooks';
import { selectPlan, selectPriority } from '../../../store/safety';

/** Finishing a fix renumbers every card below it. Those numbers wait, so that the tapped card is drawn first. */
export function usePriority(fixId: string): number {
  const store = useAppStore();
  const [shown, setShown] = useState(() => selectPriority(store.getState(), fixId));
  useEffect(() => {
    let last = { priority: NaN, count: 0 };
    const follow = (): void => {
      const state = store.getState();
      const [priority, count] = [selectPriority(state, fixId), selectPlan(state).length];
      const before = last;
      last = { priority, count };
      if (priority === before.priority) return;
      if (count < before.count) startTransition(() => setShown(priority));
      else setShown(priority);
    };
    follow();
    return store.subscribe(follow);
  }, [store, fixId]);
  return shown;
}
