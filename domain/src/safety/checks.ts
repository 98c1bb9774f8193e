import { type Day, dayOf } from '../calendar';
import { editOf, type RecordEdit } from '../records';
import { ROOM_QUESTIONS, type SafetyQuestion } from './bank';
import { type AnswerEntry, type AnswerValue, type CheckEntry, checkKind } from './kinds';
import { roomTypeOf } from './rooms';

export type CheckAnswers = ReadonlyMap<string, AnswerEntry['answer']>;

function partsOf(checkId: string): { day: Day; roomId: string; nth: number } {
  const [day = '', roomId = '', nth = ''] = checkId.split('.');
  return { day, roomId, nth: Number(nth) };
}

export function roomIdOfCheck(checkId: string): string {
  return partsOf(checkId).roomId;
}

export function questionsOfRoom(roomId: string): readonly SafetyQuestion[] {
  return ROOM_QUESTIONS[roomTypeOf(roomId)];
}

/** Newest first. */
function compareCheckIds(a: string, b: string): number {
  const [first, second] = [partsOf(a), partsOf(b)];
  if (first.day === second.day) return second.nth - first.nth;
  return first.day < second.day ? 1 : -1;
}

/** A room's checks, newest first. */
export function checksOfRoom(checks: readonly CheckEntry[], roomId: string): CheckEntry[] {
  return checks.filter((check) => check.roomId === roomId).sort((a, b) => compareCheckIds(a.id, b.id));
}

/** Only a room's newest check can be continued, so two devices never leave it with two. */
export function unfinishedCheck(checks: readonly CheckEntry[], roomId: string): CheckEntry | undefined {
  const [newest] = checksOfRoom(checks, roomId);
  return newest?.completedAt === null ? newest : undefined;
}

/** The room's completed checks from before this one, newest first. */
export function checksBefore(checks: readonly CheckEntry[], checkId: string): CheckEntry[] {
  return checksOfRoom(checks, roomIdOfCheck(checkId)).filter(
    (check) => check.completedAt !== null && compareCheckIds(check.id, checkId) > 0,
  );
}

/** The check that picking the room opens. A new one is stored with its first answer, so a stray tap leaves nothing. */
export function checkIdToOpen(checks: readonly CheckEntry[], roomId: string, now: number): string {
  const [newest] = checksOfRoom(checks, roomId);
  if (newest?.completedAt === null) return newest.id;
  const last = newest && partsOf(newest.id);
  const today = dayOf(now);
  // The newest check can be dated ahead of today after travel, or by another device's clock.
  return last && last.day >= today ? `${last.day}.${roomId}.${last.nth + 1}` : `${today}.${roomId}.1`;
}

export function answersOfCheck(answers: readonly AnswerEntry[], checkId: string): CheckAnswers {
  const prefix = `${checkId}:`;
  return new Map(
    answers
      .filter(({ id }) => id.startsWith(prefix))
      .map(({ id, answer }) => [id.slice(prefix.length), answer]),
  );
}

export function questionsAnswered(
  roomId: string,
  answers: CheckAnswers,
  value: AnswerValue,
): SafetyQuestion[] {
  return questionsOfRoom(roomId).filter((question) => answers.get(question.id)?.value === value);
}

/** Where a check resumes. Two devices can answer everything between them; it then resumes at the end. */
export function resumeIndex(roomId: string, answers: CheckAnswers): number {
  const questions = questionsOfRoom(roomId);
  const index = questions.findIndex((question) => !answers.has(question.id));
  return index < 0 ? questions.length - 1 : index;
}

export function editCheck(
  checkId: string,
  set: Partial<Pick<CheckEntry, 'completedAt' | 'photoKey'>>,
  now: number,
): RecordEdit {
  const fallback = { roomId: roomIdOfCheck(checkId), startedAt: now, completedAt: null, photoKey: null };
  return editOf(checkKind, checkId, { set, fallback });
}
