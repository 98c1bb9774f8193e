import type { GestureResponderEvent } from 'react-native';
import { DOUBLE_TAP_MS, DOUBLE_TAP_RADIUS } from './doubleTap';

let lastTap = { x: 0, y: 0, at: -Infinity };

/** False for the second half of a double tap, whichever control has come under the finger since the first. */
export function acceptTap(event: GestureResponderEvent | undefined): boolean {
  // A press from a screen reader or a keyboard has no position.
  if (!event || !Number.isFinite(event.nativeEvent.pageX)) return true;
  // The touch's own monotonic time, so that a slow render between the taps does not part them.
  const { pageX: x, pageY: y, timestamp: at } = event.nativeEvent;
  const isRepeat =
    at - lastTap.at < DOUBLE_TAP_MS && Math.hypot(x - lastTap.x, y - lastTap.y) < DOUBLE_TAP_RADIUS;
  if (!isRepeat) lastTap = { x, y, at };
  return !isRepeat;
}
