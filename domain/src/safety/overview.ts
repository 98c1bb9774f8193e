import { DAY_MS } from '../calendar';
import type { SafetyQuestion } from './bank';
import { answersOfCheck, checksOfRoom, questionsAnswered, unfinishedCheck } from './checks';
import { readFixes } from './fixes';
import type { CheckEntry, SafetyRecords } from './kinds';
import { allRooms, type Room } from './rooms';

const RECHECK_AFTER_DAYS = 182;

export interface RoomOverview {
  room: Room;
  lastCheck: CheckEntry | undefined;
  unfinished: CheckEntry | undefined;
  /** How many questions the unfinished check has answers for. */
  answered: number;
  openFixes: number;
  /** "Take another look": questions whose latest answer is Not sure. */
  unsure: SafetyQuestion[];
  clear: boolean;
}

function currentChecks(
  checks: readonly CheckEntry[],
  roomId: string,
): Pick<RoomOverview, 'lastCheck' | 'unfinished'> {
  const lastCheck = checksOfRoom(checks, roomId).find((check) => check.completedAt !== null);
  return { lastCheck, unfinished: unfinishedCheck(checks, roomId) };
}

/** The checks whose answers `roomOverviews` reads. */
export function currentCheckIds(checks: readonly CheckEntry[]): string[] {
  return [...new Set(checks.map((check) => check.roomId))].flatMap((roomId) => {
    const { lastCheck, unfinished } = currentChecks(checks, roomId);
    return [lastCheck, unfinished].flatMap((check) => check?.id ?? []);
  });
}

export function roomOverviews(records: Omit<SafetyRecords, 'order'>): RoomOverview[] {
  const open = readFixes(records.fixes).filter((fix) => fix.status === 'open');
  return allRooms(records.rooms).map((room) => {
    const { lastCheck, unfinished } = currentChecks(records.checks, room.id);
    const [last = [], ongoing = []] = [lastCheck, unfinished].map((check) =>
      check ? [...answersOfCheck(records.answers, check.id)] : [],
    );
    const unsure = questionsAnswered(room.id, new Map([...last, ...ongoing]), 'unsure');
    const openFixes = open.filter((fix) => fix.roomId === room.id).length;
    const clear = lastCheck !== undefined && openFixes === 0 && unsure.length === 0;
    return { room, lastCheck, unfinished, answered: ongoing.length, openFixes, unsure, clear };
  });
}

export interface NextRoom {
  overview: RoomOverview;
  reason: 'unfinished' | 'never' | 'due';
}

/** An unfinished check, else a room never checked, else the longest unchecked once it is due. */
export function roomToCheckNext(overviews: readonly RoomOverview[], now: number): NextRoom | undefined {
  const listed = overviews.filter(({ room }) => !room.hidden);
  const [started] = listed
    .filter(({ unfinished }) => unfinished)
    .sort((a, b) => (b.unfinished?.startedAt ?? 0) - (a.unfinished?.startedAt ?? 0));
  if (started) return { overview: started, reason: 'unfinished' };
  // Not every home has an "other" room. Alarms come right after the first room.
  const never = listed.filter(({ room, lastCheck }) => !lastCheck && (room.id !== 'other' || room.label));
  const begun = overviews.some(({ lastCheck }) => lastCheck);
  const fresh = never.find(({ room }) => begun && room.type === 'whole_home') ?? never[0];
  if (fresh) return { overview: fresh, reason: 'never' };
  const checkedAt = ({ lastCheck }: RoomOverview): number => lastCheck?.completedAt ?? now;
  const [oldest] = listed.sort((a, b) => checkedAt(a) - checkedAt(b));
  const due = oldest && now - checkedAt(oldest) >= RECHECK_AFTER_DAYS * DAY_MS;
  return due ? { overview: oldest, reason: 'due' } : undefined;
}
