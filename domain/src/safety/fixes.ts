import { DAY_MS } from '../calendar';
import { remembered } from '../remembered';
import type { FixEntry } from './kinds';

const FIX_UNDO_MS = DAY_MS;

/** `replaced` arises only from a merge: one device reopened a fix while another found the hazard anew. */
export type FixStatus = 'open' | 'done' | 'dismissed' | 'replaced';

/** A fix as rules and screens read it. */
export interface Fix {
  id: string;
  roomId: string | null;
  /** Null for a fix that the member wrote. */
  questionId: string | null;
  title: string;
  photoKey: string | null;
  status: FixStatus;
  foundAt: number;
  /** When the member last said that the hazard was there. */
  seenAt: number;
  closedAt: number | null;
  /** The next fix for the same room and question. */
  successorId: string | null;
}

export function hazardKey(roomId: string, questionId: string): string {
  return `${roomId}:${questionId}`;
}

export function occurrenceOf(fixId: string): number {
  return Number(fixId.slice(fixId.lastIndexOf(':') + 1));
}

export function isFixTouched(entry: FixEntry): boolean {
  return entry.outcome !== null || entry.confirmedAt !== null || entry.moved || entry.photoKey !== null;
}

function readOne(entry: FixEntry): Fix | null {
  const findings = Object.values(entry.findings);
  const standing = findings.filter((finding) => finding.stands).map((finding) => finding.at);
  if (standing.length === 0 && !isFixTouched(entry)) return null;
  const foundAt = Math.min(...findings.map((finding) => finding.at), entry.outcome?.at ?? Infinity);
  const seenAt = Math.max(foundAt, ...standing, entry.confirmedAt ?? 0);
  // A Yes given on an offline device after the fix was closed elsewhere is the member's last word.
  const closed = entry.outcome?.status !== 'open' && entry.outcome && entry.outcome.at >= seenAt;
  const { id, roomId, questionId, title, photoKey } = entry;
  const outcome = closed ? entry.outcome : null;
  const state = { status: outcome?.status ?? 'open', closedAt: outcome?.at ?? null, successorId: null };
  return { id, roomId, questionId, title, photoKey, foundAt, seenAt, ...state };
}

function succeeded(fix: Fix, successor: Fix): Fix {
  if (fix.status !== 'open') return { ...fix, successorId: successor.id };
  const closedAt = Math.max(fix.foundAt, successor.foundAt);
  return { ...fix, status: 'replaced', closedAt, successorId: successor.id };
}

interface Occurrence {
  fix: Fix;
  hazard: string;
  number: number;
  succeededBy: (successor: Fix) => Fix;
}

// Unchanged records give the same objects, so a tap redraws one card and not a hundred.
const occurrenceIn = remembered((entry: FixEntry): Occurrence | null => {
  const fix = readOne(entry);
  if (!fix) return null;
  return {
    fix,
    hazard: fix.roomId && fix.questionId ? hazardKey(fix.roomId, fix.questionId) : fix.id,
    number: occurrenceOf(fix.id),
    succeededBy: remembered((successor) => succeeded(fix, successor)),
  };
});

/** Leaves out withdrawn fixes. Only the last occurrence of a hazard in a room can be open. */
export const readFixes: (entries: readonly FixEntry[]) => readonly Fix[] = remembered((entries) => {
  const hazards = new Map<string, Occurrence[]>();
  for (const entry of entries) {
    const occurrence = occurrenceIn(entry);
    if (!occurrence) continue;
    const others = hazards.get(occurrence.hazard);
    if (others) others.push(occurrence);
    else hazards.set(occurrence.hazard, [occurrence]);
  }
  const fixes: Fix[] = [];
  for (const occurrences of hazards.values()) {
    occurrences.sort((a, b) => a.number - b.number);
    occurrences.forEach(({ fix, succeededBy }, index) => {
      const next = occurrences[index + 1];
      fixes.push(next ? succeededBy(next.fix) : fix);
    });
  }
  return fixes;
});

export function latestFixFor(fixes: readonly Fix[], roomId: string, questionId: string): Fix | undefined {
  return fixes.find((fix) => fix.roomId === roomId && fix.questionId === questionId && !fix.successorId);
}

export function canUndoFix(fix: Fix, now: number): boolean {
  return fix.closedAt !== null && !fix.successorId && now - fix.closedAt <= FIX_UNDO_MS;
}

/** Done and dismissed fixes, newest first. */
export function finishedFixes(fixes: readonly Fix[]): Fix[] {
  return fixes
    .filter((fix) => fix.status === 'done' || fix.status === 'dismissed')
    .sort((a, b) => (b.closedAt ?? 0) - (a.closedAt ?? 0));
}

/** When each done fix was marked. A dismissed fix earns nothing, so it is not here. */
export function fixDoneTimes(entries: readonly FixEntry[]): number[] {
  return readFixes(entries).flatMap((fix) => (fix.status === 'done' && fix.closedAt ? [fix.closedAt] : []));
}
