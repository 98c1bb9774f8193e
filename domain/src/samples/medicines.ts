import { dayOf, lastDays, MINUTE_MS, startOf } from '../calendar';
import type { LabelRef } from '../labels';
import { doseKind, dosesOn, EVERY_WEEKDAY, type Medicine, medicineKind, withRoutine } from '../medicines';
import { editOf, type RecordEdit } from '../records';
import { type SampleHistory, seededRandom } from './history';
import { SAMPLE_LABEL_REFS } from './labels';

type Row = [name: string, doseText: string, times: string[], label?: LabelRef];

const FEW: Row[] = [
  ['Lisinopril', '10 mg, one tablet', ['08:00']],
  ['Metformin', '500 mg, with food', ['08:00', '18:00']],
  ['Sample Heartwell', '5 mg, one tablet', ['20:00'], SAMPLE_LABEL_REFS[0]],
  ['Sample Painaway', 'One tablet, when needed', [], SAMPLE_LABEL_REFS[1]],
];

/** With the four above: 12 medicines and 20 doses a day. */
const MANY: Row[] = [
  ...FEW,
  ['Amlodipine', '5 mg, one tablet', ['08:00']],
  ['Atorvastatin', '20 mg, one tablet', ['20:00']],
  ['Calcium', '600 mg, one tablet', ['12:00', '18:00']],
  ['Carvedilol', '6.25 mg, with food', ['08:00', '18:00']],
  ['Eye drops', 'One drop in each eye', ['08:00', '12:00', '18:00', '20:00']],
  ['Furosemide', '20 mg, one tablet', ['08:00', '12:00']],
  ['Gabapentin', '100 mg, one capsule', ['08:00', '12:00', '20:00']],
  ['Vitamin D', 'One capsule', ['12:00']],
];

function historyOf(rows: Row[]): SampleHistory {
  return ({ now, days, seed }) => {
    const random = seededRandom(seed);
    const calendar = lastDays(dayOf(now), days);
    const medicines = rows.map(([name, doseText, times, label], index): Medicine => {
      const routine = { weekdays: times.length > 0 ? [...EVERY_WEEKDAY] : [], times };
      return {
        id: `sample-medicine-${index + 1}`,
        identity: { name, label: label ?? null },
        doseText,
        schedule: withRoutine([], routine, startOf(calendar[0] ?? dayOf(now))),
        pharmacyId: null,
        prescriptionNumber: times.length > 0 ? `RX ${4_400_120 + index * 37}` : null,
      };
    });
    const logs = calendar
      .flatMap((day) => dosesOn({ medicines, logs: [] }, day))
      .flatMap(({ id, day, dueAt, name, doseText, time }): RecordEdit[] => {
        const at = dueAt + Math.floor(random() * 25) * MINUTE_MS;
        const dose = { name, doseText, time };
        if (day < dayOf(now) && random() < 0.04)
          return [editOf(doseKind, id, { fallback: { mark: { ...dose, status: 'skipped', at: null } } })];
        return at < now ? [editOf(doseKind, id, { set: { mark: { ...dose, status: 'taken', at } } })] : [];
      });
    return [...medicines.map(({ id, ...set }) => editOf(medicineKind, id, { set })), ...logs];
  };
}

/** The long list whatever the length of the history, for comparing like with like. */
export const manyMedicinesSample = historyOf(MANY);

export const medicinesSample: SampleHistory = (options) =>
  historyOf(options.days > 366 ? MANY : FEW)(options);
