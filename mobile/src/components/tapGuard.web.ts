import type { GestureResponderEvent } from 'react-native';
import { DOUBLE_TAP_MS, DOUBLE_TAP_RADIUS } from './doubleTap';

/**
 * Covers the spot that was pressed with an unseen disc, which takes the second half of a double tap.
 * Browser automation waits for a covered control by itself, and an animation ignores a faked clock.
 */
export function acceptTap(event: GestureResponderEvent | undefined): boolean {
  const click: unknown = event?.nativeEvent;
  const isFromPointer = click instanceof MouseEvent && click.detail > 0;
  if (!isFromPointer) return true;

  const shield = document.createElement('div');
  shield.dataset.tapGuard = '';
  shield.style.cssText = `position:fixed;z-index:99999;border-radius:50%;touch-action:manipulation;
    left:${click.clientX - DOUBLE_TAP_RADIUS}px;top:${click.clientY - DOUBLE_TAP_RADIUS}px;
    width:${2 * DOUBLE_TAP_RADIUS}px;height:${2 * DOUBLE_TAP_RADIUS}px`;
  shield.onmousedown = (press) => press.preventDefault();
  document.body.append(shield);
  shield.animate(null, DOUBLE_TAP_MS).onfinish = () => shield.remove();
  return true;
}
