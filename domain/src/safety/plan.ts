import { dayOf, monthOf } from '../calendar';
import { editOf, type RecordEdit } from '../records';
import { safetyQuestion } from './bank';
import { canUndoFix, type Fix, readFixes } from './fixes';
import { FIX_ORDER_ID, type FixEntry, fixKind, fixOrderKind, type SafetyRecords } from './kinds';

type PlanRecords = Pick<SafetyRecords, 'fixes' | 'order'>;

/** Listed fixes first, then the others, oldest first. */
export function inPlanOrder(fixes: readonly Fix[], order: readonly string[]): Fix[] {
  const places = new Map(order.map((id, place) => [id, place]));
  const placeOf = (fix: Fix): number => places.get(fix.id) ?? order.length;
  return [...fixes].sort(
    (a, b) => placeOf(a) - placeOf(b) || a.foundAt - b.foundAt || (a.id < b.id ? -1 : 1),
  );
}

/** The open fixes. A fix's priority is its index plus one, so priorities always read 1..n. */
export function actionPlan({ fixes, order }: PlanRecords): Fix[] {
  const open = readFixes(fixes).filter((fix) => fix.status === 'open');
  return inPlanOrder(open, order);
}

/** Open fixes that `fixIds` leaves out go last. A fix that can still be undone keeps its place. */
export function reorderPlan(
  { fixes, order }: PlanRecords,
  fixIds: readonly string[],
  now: number,
): RecordEdit[] {
  const held = inPlanOrder(
    readFixes(fixes).filter((fix) => fix.status === 'open' || canUndoFix(fix, now)),
    order,
  );
  const openIds = new Set(held.filter((fix) => fix.status === 'open').map((fix) => fix.id));
  const queue = [...new Set([...fixIds.filter((id) => openIds.has(id)), ...openIds])];
  const ordered = held.flatMap((fix) => (openIds.has(fix.id) ? queue.splice(0, 1) : fix.id));
  // The end of the list is left out while it is still oldest first, so a move near the top writes little.
  const ages = new Map(inPlanOrder(held, []).map((fix, age) => [fix.id, age]));
  const ageAt = (place: number): number => ages.get(ordered[place] ?? '') ?? Infinity;
  let length = ordered.length;
  while (length > 0 && ageAt(length - 1) < ageAt(length)) length--;
  return [editOf(fixOrderKind, FIX_ORDER_ID, { set: { fixIds: ordered.slice(0, length) } })];
}

/** `priority` counts from 1, and is held within the plan. */
export function moveFix(records: PlanRecords, fixId: string, priority: number, now: number): RecordEdit[] {
  const ids = actionPlan(records).map((fix) => fix.id);
  const from = ids.indexOf(fixId);
  const to = Math.min(Math.max(priority - 1, 0), ids.length - 1);
  if (from < 0 || from === to) return [];
  ids.splice(to, 0, ...ids.splice(from, 1));
  return [...reorderPlan(records, ids, now), editOf(fixKind, fixId, { set: { moved: true } })];
}

const SIZE_RANK = { free: 0, low: 1, big: 2 };
const DOER_RANK = { self: 0, helper: 1, trade: 2 };

/** Urgent fixes, then quick ones. Fixes that tie keep the member's order. */
export function suggestedOrder(plan: readonly Fix[]): string[] {
  const rankOf = (fix: Fix): number => {
    const { danger, size = 'low', doer = 'helper' } = safetyQuestion(fix.questionId) ?? {};
    return (danger ? 0 : 100) + SIZE_RANK[size] * 10 + DOER_RANK[doer];
  };
  return [...plan].sort((a, b) => rankOf(a) - rankOf(b)).map((fix) => fix.id);
}

export function markFix(fix: Fix, status: 'open' | 'done' | 'dismissed', now: number): RecordEdit {
  // Never before the hazard was last seen, even when this device's clock runs behind.
  return editOf(fixKind, fix.id, { set: { outcome: { status, at: Math.max(now, fix.seenAt) } } });
}

/** Does nothing to a fix that is not open, so a repeat changes nothing. */
export function closeFix(
  fixes: readonly FixEntry[],
  fixId: string,
  status: 'done' | 'dismissed',
  now: number,
): RecordEdit[] {
  const fix = readFixes(fixes).find(({ id }) => id === fixId);
  return fix?.status === 'open' ? [markFix(fix, status, now)] : [];
}

export function undoFix(fixes: readonly FixEntry[], fixId: string, now: number): RecordEdit[] {
  const fix = readFixes(fixes).find(({ id }) => id === fixId);
  return fix && canUndoFix(fix, now) ? [markFix(fix, 'open', now)] : [];
}

interface NewFix extends Pick<Fix, 'id' | 'roomId' | 'questionId' | 'title'> {
  source: string;
}

/** Blanks are fallbacks, so they never overwrite what another device did with the same fix. */
export function newFix(
  fixes: readonly FixEntry[],
  { id, source, ...about }: NewFix,
  now: number,
): RecordEdit {
  // Later than every other fix, so that it goes last whatever the clock says.
  const at = readFixes(fixes).reduce((latest, fix) => Math.max(latest, fix.foundAt + 1), now);
  return editOf(fixKind, id, {
    set: { findings: { [source]: { at, stands: true } } },
    fallback: { ...about, confirmedAt: null, outcome: null, moved: false, photoKey: null },
  });
}

export function ownFixId(random: string, now: number): string {
  return `own:${random}:${monthOf(dayOf(now))}`;
}

export function addOwnFix(
  fixes: readonly FixEntry[],
  about: Pick<Fix, 'id' | 'title' | 'roomId'>,
  now: number,
): RecordEdit[] {
  return [newFix(fixes, { questionId: null, source: 'own', ...about }, now)];
}

export function changeFix(
  fixId: string,
  set: Partial<Pick<Fix, 'title' | 'roomId' | 'photoKey'>>,
): RecordEdit[] {
  return [editOf(fixKind, fixId, { set })];
}
