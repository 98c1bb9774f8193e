import { useDeferredValue } from 'react';

/** True until the screen has been drawn once. What starts below its edge can wait for that. */
export function useIsFirstFrame(): boolean {
  return useDeferredValue(false, true);
}
