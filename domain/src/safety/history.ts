import { type Day, dayOf, daysBetween, shiftDay, startOf } from '../calendar';
import type { SafetyQuestion } from './bank';
import { type CheckAnswers, checksOfRoom, questionsAnswered } from './checks';
import { type Fix, latestFixFor } from './fixes';
import type { CheckEntry, FixEntry } from './kinds';

export type CompletedCheck = CheckEntry & { completedAt: number };

/** Newest first. */
export function completedChecks(checks: readonly CheckEntry[]): CompletedCheck[] {
  return checks
    .filter((check): check is CompletedCheck => check.completedAt !== null)
    .sort((a, b) => b.completedAt - a.completedAt);
}

/** The fix that an answer led to, or the one that took its place in a merge. */
export function fixOfAnswer(fixes: readonly Fix[], fixId: string | null): Fix | undefined {
  const fix = fixes.find(({ id }) => id === fixId);
  return fix?.status === 'replaced' ? fixOfAnswer(fixes, fix.successorId) : fix;
}

export function checkTally(answers: CheckAnswers, fixes: readonly Fix[]): { hazards: number; done: number } {
  const found = [...answers.values()].filter(({ value }) => value === 'yes');
  const done = found.filter(({ fixId }) => fixOfAnswer(fixes, fixId)?.status === 'done');
  return { hazards: found.length, done: done.length };
}

export interface CheckFindings {
  hazards: { question: SafetyQuestion; fix: Fix | undefined }[];
  /** Earlier fixes that this check found to be done. */
  fixed: Fix[];
}

export function checkFindings(
  check: CheckEntry,
  answers: CheckAnswers,
  fixes: readonly Fix[],
): CheckFindings {
  return {
    hazards: questionsAnswered(check.roomId, answers, 'yes').map((question) => ({
      question,
      fix: fixOfAnswer(fixes, answers.get(question.id)?.fixId ?? null),
    })),
    fixed: questionsAnswered(check.roomId, answers, 'no').flatMap((question) => {
      const fix = latestFixFor(fixes, check.roomId, question.id);
      return fix?.status === 'done' && (fix.closedAt ?? 0) >= check.startedAt ? fix : [];
    }),
  };
}

/** The room as it was when the hazard was found, or else its newest photo. */
export function roomPhotoFor(checks: readonly CheckEntry[], fix: FixEntry): string | null {
  const pictured = checksOfRoom(checks, fix.roomId ?? '').filter((check) => check.photoKey);
  return (pictured.find((check) => check.id in fix.findings) ?? pictured[0])?.photoKey ?? null;
}

export interface OpenFixCount {
  day: Day;
  open: number;
}

const SHORTEST_CHART_DAYS = 7;

/** Fixes open at the end of each local day, from the first fix to today, and for at least a week. */
export function openFixesByDay(fixes: readonly Fix[], today: Day): OpenFixCount[] {
  const firstFound = fixes.reduce((first, fix) => Math.min(first, fix.foundAt), startOf(today));
  const length = Math.max(daysBetween(dayOf(firstFound), today) + 1, SHORTEST_CHART_DAYS);
  const start = shiftDay(today, 1 - length);
  // Times from a clock that runs ahead count as today, so today always agrees with the plan.
  const indexOf = (instant: number): number =>
    Math.min(Math.max(daysBetween(start, dayOf(instant)), 0), length - 1);
  const changes = new Map<number, number>();
  const count = (instant: number, step: number): void => {
    const index = indexOf(instant);
    changes.set(index, (changes.get(index) ?? 0) + step);
  };
  for (const fix of fixes) {
    count(fix.foundAt, 1);
    if (fix.closedAt !== null) count(fix.closedAt, -1);
  }
  let open = 0;
  return Array.from({ length }, (_, index) => {
    open += changes.get(index) ?? 0;
    return { day: shiftDay(start, index), open };
  });
}

/** Evenly spaced days that end with the last, for a range too long to draw day by day. */
export function thinnedTo(counts: readonly OpenFixCount[], most: number): OpenFixCount[] {
  const step = Math.ceil(counts.length / most);
  return counts.filter((_, index) => (counts.length - 1 - index) % step === 0);
}

export function fixTotals(fixes: readonly Fix[]): Record<'open' | 'done' | 'dismissed', number> {
  const count = (status: Fix['status']): number => fixes.filter((fix) => fix.status === status).length;
  return { open: count('open'), done: count('done'), dismissed: count('dismissed') };
}
