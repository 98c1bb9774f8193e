import { CircleRefusal, type CircleSeat, requireSeat } from '@home-safety/domain';
import { type AccessRule, requireOwnPlan } from './access';
import { isPaused, readCircle, readRoster, type StoredCircle, type StoredRoster } from './circles';
import type { Viewer } from './sessions';

type CircleRule<Grant> = AccessRule<Viewer, Grant, { query: { circle?: string } }>;

const SEAT_NAMES: Record<CircleSeat, string> = {
  anyone: 'The member and the active helpers of that circle',
  owner: 'The member whose circle it is',
  helper: 'An active helper in that circle, even while it is paused',
};

/** A circle that is not there, or is being deleted, looks the same as one that the caller is not in. */
function seatedAs<Grant extends StoredRoster>(
  seat: CircleSeat,
  read: (id: string) => Promise<Grant | undefined>,
): CircleRule<Grant> {
  return {
    name: SEAT_NAMES[seat],
    signedIn: true,
    async grant({ viewer, input, now }) {
      const id = input.query.circle ?? viewer.id;
      if (id === viewer.id) await requireOwnPlan(viewer, now);
      const circle = await read(id);
      if (!circle || circle.locked) throw new CircleRefusal('not_in_circle');
      requireSeat(circle, viewer.id, seat);
      if (seat !== 'helper' && isPaused(circle, now)) throw new CircleRefusal('circle_paused');
      return circle;
    },
  };
}

export const circlePeople: CircleRule<StoredRoster> = seatedAs('anyone', readRoster);
export const circleBoard: CircleRule<StoredCircle> = seatedAs('anyone', readCircle);
export const circleOwner: CircleRule<StoredCircle> = seatedAs('owner', readCircle);
export const circleHelper: CircleRule<StoredCircle> = seatedAs('helper', readCircle);
