import { useState } from 'react';
import { type CircleView, useCircle, useViewedCircle } from '../../store/circle';

/** The circle that was being viewed when the screen opened. Losing it never turns the screen to another. */
export function useOpenedCircle(): { circleId: string | undefined; circle: CircleView | undefined } {
  const [circleId] = useState(useViewedCircle()?.id);
  return { circleId, circle: useCircle(circleId) };
}
