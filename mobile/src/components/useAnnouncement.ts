import { useEffect } from 'react';
import { announce } from '../utils/announce';

/** Announces `message` when it appears or changes. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) announce(message);
  }, [message]);
}
