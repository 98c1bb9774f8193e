import {
  actionPlan,
  answerQuestion,
  checkIdToOpen,
  closeFix,
  questionsOfRoom,
  safetyQuestion,
  undoFix,
} from '../../src';
import { SafetyDevice } from '../../src/samples/safetyDevice';

export const MONDAY = new Date(2027, 0, 4, 9).getTime();

/** A member using one device. Each action takes a second. */
export class Home extends SafetyDevice {
  now = MONDAY;

  do(build) {
    this.now += 1000;
    this.save(build(this.records, this.now), this.now);
  }

  open(roomId) {
    return checkIdToOpen(this.records.checks, roomId, this.now);
  }

  answer(checkId, questionId, value, askedFixIds = []) {
    const input = { checkId, question: safetyQuestion(questionId), value, askedFixIds };
    this.do((records, now) => answerQuestion(records, input, now));
  }

  /** Answers No to every question that `answers` leaves out. */
  check(roomId, answers = {}) {
    const checkId = this.open(roomId);
    for (const { id } of questionsOfRoom(roomId)) this.answer(checkId, id, answers[id] ?? 'no');
    return checkId;
  }

  close(fixId, status = 'done') {
    this.do(({ fixes }, now) => closeFix(fixes, fixId, status, now));
  }

  undo(fixId) {
    this.do(({ fixes }, now) => undoFix(fixes, fixId, now));
  }

  get plan() {
    return actionPlan(this.records).map((fix) => fix.id);
  }
}

export function sync(a, b) {
  a.pull(b);
  b.pull(a);
}
