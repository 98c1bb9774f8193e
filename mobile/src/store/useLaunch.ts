import { useEffect, useState } from 'react';
import { currentStore, watchStore } from './appStore';
import type { AppStore } from './types';

const SLOW_AFTER_MS = 3_000;

type Launch =
  | { status: 'opening' | 'slow' }
  | { status: 'failed'; retry: () => void }
  /** `turn` changes with the store, so that nothing on screen carries over to another account. */
  | { status: 'open'; store: AppStore; turn: number };

/** Follows the store through launch, sign-in and sign-out. A slow read is waited for, however long it takes. */
export function useLaunch(): Launch {
  const [launch, setLaunch] = useState<Launch>({ status: 'opening' });
  useEffect(() => {
    let latest = 0;
    let slowTimer: ReturnType<typeof setTimeout> | undefined;
    const follow = (opening: Promise<AppStore>): void => {
      const turn = ++latest;
      const settle = (next: Launch): void => {
        if (turn !== latest) return;
        clearTimeout(slowTimer);
        setLaunch(next);
      };
      clearTimeout(slowTimer);
      slowTimer = setTimeout(() => setLaunch({ status: 'slow' }), SLOW_AFTER_MS);
      opening.then(
        (store) => settle({ status: 'open', store, turn }),
        () => settle({ status: 'failed', retry: () => follow(currentStore()) }),
      );
    };
    follow(currentStore());
    const stopWatching = watchStore(follow);
    return () => {
      latest = -1;
      clearTimeout(slowTimer);
      stopWatching();
    };
  }, []);
  return launch;
}
