import {
  answerDoses,
  applyEdit,
  BLANK_MEDICINE,
  dayOf,
  deleteMedicine,
  doseKind,
  dosesOn,
  draftOfMedicine,
  instantOf,
  medicineKind,
  merge,
  saveMedicine,
  skipUnmarkedDoses,
  toEntry,
  undoAnswer,
} from '../../src';

/** `at('2027-01-04 08:00')` on the wall clock of the zone in `process.env.TZ`. */
export const at = (text) => instantOf(text.slice(0, 10), text.slice(11));

/** One device's records, changed only through the app's own rules. */
export class Member {
  held = new Map([
    [medicineKind, new Map()],
    [doseKind, new Map()],
  ]);

  constructor(deviceId = 'phone') {
    this.deviceId = deviceId;
  }

  get records() {
    const entries = (kind) =>
      [...this.held.get(kind).values()].filter((it) => !it.values.removed).map(toEntry);
    return { medicines: entries(medicineKind), logs: entries(doseKind) };
  }

  apply(edits, now) {
    for (const edit of edits) {
      const held = this.held.get(edit.kind);
      held.set(edit.id, applyEdit(held.get(edit.id), edit, { now, deviceId: this.deviceId }));
    }
    return edits;
  }

  /** Adds or changes the medicine with this id, which is also its name unless one is given. */
  save(id, changes, now) {
    const held = this.records.medicines.find((medicine) => medicine.id === id);
    const base = held
      ? draftOfMedicine(held)
      : { ...BLANK_MEDICINE, name: id, doseText: '5 mg', howOften: 'daily' };
    return this.apply(saveMedicine(this.records, { id, draft: { ...base, ...changes } }, now), now);
  }

  delete(id, now) {
    this.apply(deleteMedicine(id), now);
  }

  answer(doseIds, now, answer = 'taken') {
    return this.apply(answerDoses(this.records, { doseIds: [doseIds].flat(), answer }, now), now);
  }

  undo(doseId, now) {
    return this.apply(undoAnswer(this.records, doseId, now), now);
  }

  skipUnmarked(now) {
    return this.apply(skipUnmarkedDoses(this.records, now), now);
  }

  dosesAt(now) {
    return dosesOn(this.records, dayOf(now));
  }

  timesOn(day) {
    return dosesOn(this.records, day).map((dose) => dose.time);
  }

  pullFrom(other) {
    for (const [kind, held] of this.held) {
      for (const [id, record] of other.held.get(kind)) held.set(id, merge(kind, held.get(id), record));
    }
  }
}
