import {
  BLANK_MEDICINE,
  keepLabel,
  type LabelNotes,
  labelRefOf,
  type MedicineDraft,
  readProduct,
  type RecordEdit,
  saveMedicine,
} from '@home-safety/domain';
import { longSampleLabelRecord } from '@home-safety/domain/src/samples/labelRecords';
import { readLabelsFile } from '../../stand-ins/openFda';

export const REAL_RECORDS = process.env.LABELS_FILE ? readLabelsFile(process.env.LABELS_FILE) : [];

export const notesOf = (record: unknown): LabelNotes => readProduct(record)!.notes;

/** A medicine with no reminders, whose id is its name without spaces. */
export function medicineEdits(name: string, more: Partial<MedicineDraft> = {}): RecordEdit[] {
  const draft = { ...BLANK_MEDICINE, name, doseText: '5 mg', howOften: 'noReminders' as const, ...more };
  return saveMedicine({ medicines: [], logs: [] }, { id: name.replace(/\W/g, ''), draft }, Date.now());
}

export function labeledMedicineEdits(name: string, notes: LabelNotes): RecordEdit[] {
  return [...medicineEdits(name, { label: labelRefOf(notes) }), ...keepLabel(notes)];
}

/** The largest of LABELS_FILE, or else samples that are larger still. */
export function twelveLargestLabels(): LabelNotes[] {
  const records =
    REAL_RECORDS.length > 0 ? REAL_RECORDS : Array.from({ length: 12 }, (_, n) => longSampleLabelRecord(n));
  return records
    .flatMap((record) => readProduct(record)?.notes ?? [])
    .sort((a, b) => JSON.stringify(b).length - JSON.stringify(a).length)
    .slice(0, 12);
}
