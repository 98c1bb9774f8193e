import { type Day, dayOf, daysBetween, shiftDay, startOf } from '../calendar';
import type { CheckAnswers } from './checks';
import type { Fix } from './fixes';
import type { CheckEntry } from './kinds';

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

export interface OpenFixCount {
  day: Day;
  open: number;
}

/**
 * Fixes open at the end of each local day, up to today. It starts on the day of the first fix, or
 * `maxDays` ago if that is later.
 */
export function openFixesByDay(fixes: readonly Fix[], today: Day, maxDays: number): OpenFixCount[] {
  const firstFound = fixes.reduce((first, fix) => Math.min(first, fix.foundAt), startOf(today));
  const length = Math.min(daysBetween(dayOf(firstFound), today) + 1, maxDays);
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

export function fixTotals(fixes: readonly Fix[]): Record<'open' | 'done' | 'dismissed', number> {
  const count = (status: Fix['status']): number => fixes.filter((fix) => fix.status === status).length;
  return { open: count('open'), done: count('done'), dismissed: count('dismissed') };
}
