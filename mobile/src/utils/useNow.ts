import { dayOf, MINUTE_MS, type Day } from '@home-safety/domain';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function onEachMinute(tick: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const wait = (): void => {
    timer = setTimeout(wake, MINUTE_MS - (Date.now() % MINUTE_MS));
  };
  const wake = (): void => {
    clearTimeout(timer);
    tick();
    wait();
  };
  wait();
  // Timers stand still while the app is in the background.
  const resumes = AppState.addEventListener('change', wake);
  return () => {
    clearTimeout(timer);
    resumes.remove();
  };
}

const thisMinute = (): number => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
const thisDay = (): Day => dayOf(Date.now());

/** The start of the current minute, for display. Stamp what is saved with `Date.now()`. */
export function useNow(): number {
  return useSyncExternalStore(onEachMinute, thisMinute);
}

/** Renders again only when the day changes. */
export function useToday(): Day {
  return useSyncExternalStore(onEachMinute, thisDay);
}
