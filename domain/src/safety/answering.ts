import { editOf, type RecordEdit } from '../records';
import type { SafetyQuestion } from './bank';
import { answersOfCheck, editCheck, questionsOfRoom, roomIdOfCheck } from './checks';
import {
  canUndoFix,
  type Fix,
  hazardKey,
  isFixTouched,
  latestFixFor,
  occurrenceOf,
  readFixes,
} from './fixes';
import { answerKind, type AnswerValue, fixKind, type SafetyRecords } from './kinds';
import { markFix, newFix } from './plan';

export interface AnswerInput {
  checkId: string;
  question: SafetyQuestion;
  value: AnswerValue;
  /** Fixes with a help request, which count as touched. */
  askedFixIds?: readonly string[];
}

type Records = Pick<SafetyRecords, 'checks' | 'answers' | 'fixes'>;

/** Records an answer, with what it does to the fix and to the check. Needs that check's answers. */
export function answerQuestion(records: Records, input: AnswerInput, now: number): RecordEdit[] {
  const { checkId, question, value } = input;
  const roomId = roomIdOfCheck(checkId);
  const answers = answersOfCheck(records.answers, checkId);
  const check = records.checks.find(({ id }) => id === checkId);
  const completes =
    !check?.completedAt && questionsOfRoom(roomId).every(({ id }) => id === question.id || answers.has(id));
  const checkEdit = editCheck(checkId, completes ? { completedAt: now } : {}, now);
  const before = answers.get(question.id)?.value;
  if (before === value) return [checkEdit];

  const fix = latestFixFor(readFixes(records.fixes), roomId, question.id);
  // No, "Mark this fixed", then Back and Yes: the member is taking that back.
  const takesBack =
    before === 'no' && fix && canUndoFix(fix, now) && (fix.closedAt ?? 0) >= (check?.startedAt ?? now);
  const fixEdit =
    value === 'yes'
      ? hazardFound(records, input, fix?.status === 'open' || takesBack ? fix : undefined, now)
      : withdrawal(records, input, fix, now);
  const answer = { value, fixId: value === 'yes' && fixEdit ? fixEdit.id : null };
  const answerEdit = editOf(answerKind, `${checkId}:${question.id}`, { set: { answer } });
  return fixEdit ? [checkEdit, answerEdit, fixEdit] : [checkEdit, answerEdit];
}

function hazardFound(
  { fixes }: Records,
  { checkId, question }: AnswerInput,
  kept: Fix | undefined,
  now: number,
): RecordEdit {
  if (kept?.status === 'open')
    return editOf(fixKind, kept.id, { set: { confirmedAt: Math.max(now, kept.seenAt) } });
  if (kept) return markFix(kept, 'open', now);
  const roomId = roomIdOfCheck(checkId);
  const earlier = fixes.filter((fix) => fix.roomId === roomId && fix.questionId === question.id);
  const occurrence = Math.max(0, ...earlier.map((fix) => occurrenceOf(fix.id))) + 1;
  const id = `${hazardKey(roomId, question.id)}:${occurrence}`;
  return newFix(fixes, { id, roomId, questionId: question.id, title: question.fix, source: checkId }, now);
}

function withdrawal(
  { fixes }: Records,
  { checkId, askedFixIds = [] }: AnswerInput,
  fix: Fix | undefined,
  now: number,
): RecordEdit | undefined {
  const entry = fixes.find(({ id }) => id === fix?.id);
  const finding = entry?.findings[checkId];
  if (!entry || !finding?.stands || isFixTouched(entry) || askedFixIds.includes(entry.id)) return undefined;
  const findings = { ...entry.findings, [checkId]: { at: Math.max(now, finding.at + 1), stands: false } };
  return editOf(fixKind, entry.id, { set: { findings } });
}
