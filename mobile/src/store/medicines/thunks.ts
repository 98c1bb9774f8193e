import {
  answerDoses,
  BLANK_MEDICINE,
  deleteMedicine,
  type DoseAnswer,
  draftOfMedicine,
  type MedicineDraft,
  type MedicineRecords,
  type RecordEdit,
  saveMedicine,
  skipUnmarkedDoses,
  undoAnswer,
} from '@home-safety/domain';
import { saveRecords } from '../records';
import type { AppThunk } from '../types';
import { selectMedicineRecords } from './selectors';

type Saved = AppThunk<Promise<boolean>>;

function save(rule: (records: MedicineRecords, now: number) => RecordEdit[]): Saved {
  return saveRecords((state) => rule(selectMedicineRecords(state), Date.now()));
}

export function markDoses(doseIds: readonly string[], answer: DoseAnswer): Saved {
  return save((records, now) => answerDoses(records, { doseIds, answer }, now));
}

export function unmarkDose(doseId: string): Saved {
  return save((records, now) => undoAnswer(records, doseId, now));
}

export function closePastDays(): Saved {
  return save(skipUnmarkedDoses);
}

/** Takes only what the member changed, so that an edit arriving from another device meanwhile is kept. */
export function storeMedicine(id: string, changes: Partial<MedicineDraft>): Saved {
  return save((records, now) => {
    const held = records.medicines.find((medicine) => medicine.id === id);
    const draft = { ...(held ? draftOfMedicine(held) : BLANK_MEDICINE), ...changes };
    // Past days are logged first, under the name and dose that they had.
    return [...skipUnmarkedDoses(records, now), ...saveMedicine(records, { id, draft }, now)];
  });
}

export function removeMedicine(id: string): Saved {
  return save((records, now) => [...skipUnmarkedDoses(records, now), ...deleteMedicine(id)]);
}
