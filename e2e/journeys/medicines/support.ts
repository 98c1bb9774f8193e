import {
  BLANK_MEDICINE,
  doseKind,
  type DoseLog,
  type MedicineDraft,
  saveMedicine,
  startOf,
} from '@home-safety/domain';
import { pharmacySample } from '@home-safety/domain/src/samples/pharmacy';
import type { Account, Phone } from '../../support';

export const MONDAY = '2027-01-04';
export const monday = (time: string): string => `${MONDAY}T${time}:00-05:00`;
export const tuesday = (time: string): string => `2027-01-05T${time}:00-05:00`;

/** Gives the member two pharmacies and these medicines, by id, from the start of Monday. */
export async function giveMedicines(member: Account, medicines: Record<string, Partial<MedicineDraft>>) {
  const now = startOf(MONDAY);
  const edits = Object.entries(medicines).flatMap(([id, changes]) => {
    const draft = {
      ...BLANK_MEDICINE,
      name: id,
      doseText: '10 mg, one tablet',
      howOften: 'daily' as const,
      ...changes,
    };
    return saveMedicine({ medicines: [], logs: [] }, { id, draft }, now);
  });
  await member.save([...pharmacySample({ now, days: 1, seed: 1 }), ...edits], now);
}

/** The status of each dose log on the server, by id. */
export async function logOf(member: Account) {
  const records = await member.records(doseKind);
  return Object.fromEntries(records.map(({ id, values }) => [id, (values.mark as DoseLog['mark']).status]));
}

/** From Medicines to the step that asks how often. */
export async function startAdding(phone: Phone, name: string, dose: string) {
  await phone.press('Add a medicine');
  await phone.field('Medicine name').fill(name);
  await phone.press('Next');
  await phone.press(/^(Go on without a label|None of these)/);
  await phone.field('Dose').fill(dose);
  await phone.press('Next');
}
