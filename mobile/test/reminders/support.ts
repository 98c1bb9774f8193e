import { BLANK_MEDICINE, doseKind, instantOf, type MedicineDraft } from '@home-safety/domain';
import { act } from '@testing-library/react-native';
import { currentStore } from '../../src/store/appStore';
import { storeMedicine } from '../../src/store/medicines';
import { selectRecords } from '../../src/store/records';
import { reconcileReminders } from '../../src/store/reminders';

export const MONDAY = '2027-01-04';
export const monday = (time: string) => instantOf(MONDAY, time);
export const tuesday = (time: string) => instantOf('2027-01-05', time);

/** Stops the phone's clock at `instant`. Timers stay real. */
export function setClock(instant: number) {
  jest.spyOn(Date, 'now').mockReturnValue(instant);
}

export async function dispatch(action) {
  const store = await currentStore();
  await act(async () => void (await store.dispatch(action)));
}

export const reconcile = () => dispatch(reconcileReminders());

export async function addMedicine(id: string, changes: Partial<MedicineDraft> = {}) {
  const draft = {
    ...BLANK_MEDICINE,
    name: id,
    doseText: '5 mg',
    howOften: 'daily',
    times: ['08:00'],
  } as MedicineDraft;
  await dispatch(storeMedicine(id, { ...draft, ...changes }));
  await reconcile();
}

export async function doseLogs() {
  return selectRecords((await currentStore()).getState(), doseKind);
}
