import {
  addOwnFix,
  addRoom,
  type AnswerInput,
  answerQuestion,
  changeFix,
  changeRoom,
  closeFix,
  editCheck,
  type Fix,
  moveFix,
  type RecordEdit,
  reorderPlan,
  type Room,
  type SafetyRecords,
  undoFix,
} from '@home-safety/domain';
import { saveRecords } from '../records';
import type { AppThunk, RootState } from '../types';
import { selectPriority, selectSafetyRecords } from './selectors';

/** Resolves true once the change is on this phone. */
type Save = AppThunk<Promise<boolean>>;

function save(rule: (records: SafetyRecords, now: number, state: RootState) => RecordEdit[]): Save {
  return saveRecords((state) => rule(selectSafetyRecords(state), Date.now(), state));
}

export function saveAnswer(input: AnswerInput): Save {
  return save((records, now) => answerQuestion(records, input, now));
}

export function saveCheckPhoto(checkId: string, photoKey: string | null): Save {
  return save((_, now) => [editCheck(checkId, { photoKey }, now)]);
}

export function saveNewRoom(roomId: string, label: string): Save {
  return save((_, now) => addRoom(roomId, label, now));
}

export function saveRoom(roomId: string, change: Partial<Pick<Room, 'label' | 'hidden'>>): Save {
  return save(() => changeRoom(roomId, change));
}

export function finishFix(fixId: string, status: 'done' | 'dismissed'): Save {
  return save(({ fixes }, now) => closeFix(fixes, fixId, status, now));
}

export function reopenFix(fixId: string): Save {
  return save(({ fixes }, now) => undoFix(fixes, fixId, now));
}

/** A negative `places` moves it up. */
export function shiftFix(fixId: string, places: number): Save {
  return save((records, now, state) => moveFix(records, fixId, selectPriority(state, fixId) + places, now));
}

export function placeFix(fixId: string, priority: number): Save {
  return save((records, now) => moveFix(records, fixId, priority, now));
}

export function saveFixOrder(fixIds: readonly string[]): Save {
  return save((records, now) => reorderPlan(records, fixIds, now));
}

export function saveNewFix(about: Pick<Fix, 'id' | 'title' | 'roomId'>): Save {
  return save(({ fixes }, now) => addOwnFix(fixes, about, now));
}

export function saveFix(fixId: string, change: Partial<Pick<Fix, 'title' | 'roomId' | 'photoKey'>>): Save {
  return save(() => changeFix(fixId, change));
}
