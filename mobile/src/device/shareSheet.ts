import { Share } from 'react-native';

/** Offers `message` to the phone's share sheet. False when there is none; closing it is not a failure. */
export function shareText(message: string): Promise<boolean> {
  return Share.share({ message }).then(
    () => true,
    (error: unknown) => error instanceof Error && error.name === 'AbortError',
  );
}
