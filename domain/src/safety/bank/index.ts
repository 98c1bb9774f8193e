import type { RoomType } from '../kinds';
import { ANY_ROOM } from './anyRoom';
import { BATHROOM } from './bathroom';
import { BEDROOM } from './bedroom';
import { ENTRY } from './entry';
import { KITCHEN } from './kitchen';
import { LIVING_ROOM } from './livingRoom';
import { STAIRS } from './stairs';
import { UTILITY } from './utility';
import { WHOLE_HOME } from './wholeHome';
import type { SafetyQuestion } from './question';

export type { SafetyQuestion };

const BY_ID = new Map(
  [ANY_ROOM, BATHROOM, BEDROOM, KITCHEN, LIVING_ROOM, STAIRS, ENTRY, UTILITY, WHOLE_HOME]
    .flat()
    .map((question) => [question.id, question]),
);

/** Undefined for a fix of the member's own, and for a question from a newer release. */
export function safetyQuestion(id: string | null): SafetyQuestion | undefined {
  return id === null ? undefined : BY_ID.get(id);
}

const shared = (...ids: string[]): SafetyQuestion[] => ids.flatMap((id) => BY_ID.get(id) ?? []);

const WALKWAY = shared('loose-rug', 'floor-clutter', 'cord-across-path');

/** In the order they are asked. */
export const ROOM_QUESTIONS: Record<RoomType, readonly SafetyQuestion[]> = {
  bathroom: [...BATHROOM, ...shared('loose-rug')],
  bedroom: [...BEDROOM, ...WALKWAY, ...shared('switch-hard-to-reach')],
  kitchen: [...KITCHEN, ...shared('no-gfci', 'slick-floor', 'loose-rug')],
  living_room: [
    ...WALKWAY,
    ...shared('furniture-blocks-path', 'damaged-flooring'),
    ...LIVING_ROOM,
    ...shared('unsteady-furniture', 'dim-room', 'switch-hard-to-reach', 'cord-under-rug', 'heat-near-fabric'),
  ],
  stairs_hall: [...STAIRS, ...shared('loose-rug')],
  entry: [...shared('loose-rug'), ...ENTRY],
  other: [
    ...WALKWAY,
    ...shared('damaged-flooring', 'slick-floor', 'dim-room', 'switch-hard-to-reach', 'items-out-of-reach'),
    ...UTILITY,
  ],
  whole_home: WHOLE_HOME,
};
