import { isInForeground } from '../device/foreground';

// Long enough for the tap, or Home, to be drawn first.
const AFTER_PAINT_MS = 120;

export interface AfterPaint {
  /** Calls made close together share one run. */
  request: () => void;
  cancel: () => void;
}

/** Keeps `work` out of the time between a tap and its result on screen. */
export function afterPaint(work: () => void): AfterPaint {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const cancel = (): void => clearTimeout(timer);
  return {
    request() {
      cancel();
      // Android's timers stand still in the background.
      if (isInForeground()) timer = setTimeout(work, AFTER_PAINT_MS);
      else work();
    },
    cancel,
  };
}
