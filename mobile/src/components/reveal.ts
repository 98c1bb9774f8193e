import { createContext, useCallback, useEffect, useRef, type RefObject } from 'react';
import {
  Keyboard,
  TextInput,
  type HostInstance,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';

type Reveal = (part: HostInstance | null) => void;

/** Scrolls a part of the current screen into view. */
export const RevealContext = createContext<Reveal>(() => undefined);

/** Room for a field's label above it, and for its error below. */
const MARGIN = 72;

interface Revealer {
  reveal: Reveal;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

/** Keeps the field being typed in, and any part that asks, inside `viewport`. */
export function useRevealer(
  viewport: RefObject<HostInstance | null>,
  scrollTo: (y: number) => void,
): Revealer {
  const offset = useRef(0);
  const isMeasuring = useRef(false);

  const reveal = useCallback<Reveal>(
    (part) => {
      // Of several errors that appear together, the first is the one to show.
      if (!part || isMeasuring.current) return;
      isMeasuring.current = true;
      requestAnimationFrame(() => {
        isMeasuring.current = false;
        viewport.current?.measureInWindow((_x, top, _width, room) => {
          part.measureInWindow((_left, y, _across, height) => {
            const isInView = y >= top && y + height <= top + room;
            if (height === 0 || isInView) return;
            const spaceAbove = Math.max(0, room - height - MARGIN);
            scrollTo(Math.max(0, offset.current + y - top - spaceAbove));
          });
        });
      });
    },
    [viewport, scrollTo],
  );

  useEffect(() => {
    const shown = Keyboard.addListener('keyboardDidShow', () =>
      reveal(TextInput.State.currentlyFocusedInput()),
    );
    return () => shown.remove();
  }, [reveal]);

  const onScroll = useCallback<Revealer['onScroll']>((event) => {
    offset.current = event.nativeEvent.contentOffset.y;
  }, []);

  return { reveal, onScroll };
}
