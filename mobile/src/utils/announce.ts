import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say `message` once it has finished its sentence. */
export function announce(message: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}
