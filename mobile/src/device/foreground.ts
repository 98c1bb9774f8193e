import { AppState } from 'react-native';

export function isInForeground(): boolean {
  return AppState.currentState !== 'background';
}

/** Calls `listener` each time the app comes to the front. Returns the way to stop. */
export function watchResume(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}
