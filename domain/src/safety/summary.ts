import { dayOf } from '../calendar';
import type { PostContent } from '../circle';
import { readFixes } from './fixes';
import { fixTotals } from './history';
import type { SafetyRecords } from './kinds';
import { roomOverviews } from './overview';
import { actionPlan } from './plan';

export type SafetySummary = Extract<PostContent, { type: 'safety_summary' }>;

const MAX_SUMMARY_ROOMS = 50;
const MAX_SUMMARY_FIXES = 10;

/** A snapshot to share with the circle. It needs no answers. */
export function safetySummary(
  records: Omit<SafetyRecords, 'answers'>,
  nameOf: (roomId: string | null) => string,
  now: number,
): SafetySummary {
  const { open, done } = fixTotals(readFixes(records.fixes));
  const rooms = roomOverviews({ ...records, answers: [] }).flatMap(({ room, lastCheck, openFixes }) =>
    lastCheck?.completedAt && (!room.hidden || openFixes > 0)
      ? { name: nameOf(room.id), checkedOn: dayOf(lastCheck.completedAt), openCount: openFixes }
      : [],
  );
  return {
    type: 'safety_summary',
    day: dayOf(now),
    openCount: open,
    doneCount: done,
    rooms: rooms.slice(0, MAX_SUMMARY_ROOMS),
    openFixes: actionPlan(records)
      .slice(0, MAX_SUMMARY_FIXES)
      .map((fix) => ({ title: fix.title, room: nameOf(fix.roomId) })),
  };
}
